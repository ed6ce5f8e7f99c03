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
        services.clock.clearTimeout(timerId)
        timerId = services.clock.setTimeout(refreshTime, intervalMs)
      }
      refreshTime()
      // Timers are suspended while the phone sleeps.
      const unsubscribe = services.lifecycle.subscribe(refreshTime)
      return () => {
        services.clock.clearTimeout(timerId)
        unsubscribe()
      }
    }, [intervalMs, observer, services])
  )

  return timeMs
}
