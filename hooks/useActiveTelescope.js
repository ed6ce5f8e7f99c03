import { selectActiveTelescope } from '../stores/telescopesStore'
import { useAppStore } from './useAppStore'

export function useActiveTelescope() {
  return useAppStore('telescopes', selectActiveTelescope)
}
