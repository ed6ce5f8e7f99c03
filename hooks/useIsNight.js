import { useEffect, useState } from 'react'
import { MS_PER_MINUTE } from '../utils/units'
import { useRuntime } from './useRuntime'

/** Follows night mode for the theme. Everything below ThemeProvider reads `useTheme().isNight`. */
export function useIsNight() {
  const { nightMode, services, stores } = useRuntime()
  const [isNight, setIsNight] = useState(nightMode.isNight)

  useEffect(() => {
    let timerId
    function updateIsNight() {
      services.clock.clearTimeout(timerId)
      timerId = services.clock.setTimeout(updateIsNight, MS_PER_MINUTE)
      setIsNight(nightMode.isNight())
    }

    updateIsNight()
    const unsubscribeSettings = stores.settings.subscribe(updateIsNight)
    const unsubscribeLifecycle = services.lifecycle.subscribe(updateIsNight)
    return () => {
      services.clock.clearTimeout(timerId)
      unsubscribeSettings()
      unsubscribeLifecycle()
    }
  }, [nightMode, services, stores])

  return isNight
}
