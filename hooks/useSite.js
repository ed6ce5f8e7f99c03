import { selectSite } from '../stores/settingsStore'
import { useAppStore } from './useAppStore'

/** Returns `{ latitude, longitude, elevationM }`, or null when no location has been saved. */
export function useSite() {
  return useAppStore('settings', selectSite)
}
