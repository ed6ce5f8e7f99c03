import { MIN_SUN_ALTITUDES_DEG } from '../sky/night'
import { getSunAltitudeDeg } from '../sky/sun'

// Local hours that stand in for sunset and sunrise until a location is known.
const NIGHT_START_HOUR = 18
const NIGHT_END_HOUR = 6

/** Decides from Settings and the Sun whether the app is red. */
export function createNightMode({ stores, observer }) {
  function isAfterSunset() {
    const frame = observer.getObserverFrame()
    if (frame) return getSunAltitudeDeg(frame) < MIN_SUN_ALTITUDES_DEG.day

    const localHour = new Date(observer.getTimeMs()).getHours()
    return localHour >= NIGHT_START_HOUR || localHour < NIGHT_END_HOUR
  }

  return {
    isNight() {
      const { nightMode } = stores.settings.getState()
      return nightMode === 'auto' ? isAfterSunset() : nightMode === 'on'
    },
  }
}
