import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { useRuntime } from './useRuntime'

/** Returns the observer's UTC time, refreshed every `intervalMs` while the screen is focused. */
export function useTimeMs(intervalMs) {
  const { observer, services } = useRuntime()
  const [timeMs, setTimeMs] = useState(observer.getTimeMs)

  useFocusEffect(
    useCallback(() => {
      let timerId
      function refreshTime() {
        setTimeMs(observer.getTimeMs())
        timerId = services.clock.setTimeout(refreshTime, intervalMs)
      }
      refreshTime()
      return () => services.clock.clearTimeout(timerId)
    }, [intervalMs, observer, services])
  )

  return timeMs
}
