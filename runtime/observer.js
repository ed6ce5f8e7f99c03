import { createObserverFrame } from '../sky/observerFrame'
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

  /** Returns null when no location has been saved. */
  function getObserverFrame(timeMs = getTimeMs()) {
    const site = getSite()
    return site && createObserverFrame(site, timeMs)
  }

  return { getSite, getTimeMs, getObserverFrame }
}
