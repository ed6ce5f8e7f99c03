import { useAppStore } from './useAppStore'
import { useRuntime } from './useRuntime'

/** `status` is `idle`, `locating`, `fixed`, `noFix` or `denied`. */
export function useGps() {
  const { gps, services } = useRuntime()
  const { permission, fixStatus } = useAppStore('gps', (state) => state)

  return {
    permission,
    status: permission === 'denied' ? 'denied' : fixStatus,
    requestFix: gps.requestFix,
    openSystemSettings: services.system.openSettings,
  }
}
