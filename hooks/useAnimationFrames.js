import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'

/** Calls the memoized `onFrame(timestampMs)` on every display frame while the screen is focused. */
export function useAnimationFrames(onFrame) {
  useFocusEffect(
    useCallback(() => {
      let requestId = requestAnimationFrame(function runFrame(timestampMs) {
        requestId = requestAnimationFrame(runFrame)
        onFrame(timestampMs)
      })
      return () => cancelAnimationFrame(requestId)
    }, [onFrame])
  )
}
