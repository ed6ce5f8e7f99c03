import { selectSite } from '../stores/settingsStore'

/** Where and when the user observes, according to Settings. */
export function createObserver({ services, stores }) {
  function getSite() {
    return selectSite(stores.settings.getState())
  }

  function getTimeMs() {
    const { timeSource, gpsClockOffsetMs } = stores.settings.getState()
    return services.clock.getTimeMs() + (timeSource === 'gps' ? gpsClockOffsetMs : 0)
  }

  return { getSite, getTimeMs }
}
