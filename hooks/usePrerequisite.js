import { useActiveTelescope } from './useActiveTelescope'
import { useAppStore } from './useAppStore'
import { useCameraPermission } from './useCameraPermission'
import { useGuideTarget } from './useGuideTarget'
import { useOpenScreen } from './useOpenScreen'
import { useRuntime } from './useRuntime'
import { useSite } from './useSite'

const RESOLVING_SCREENS = {
  location: 'Settings',
  telescope: 'Telescopes',
  alignment: 'Align',
  target: 'Catalog',
}

/**
 * Checks the camera permission and then each of `requiredNames` in order. Returns the first that
 * is missing as `{ name, onResolve }`, or null.
 */
export function usePrerequisite(requiredNames) {
  const { system } = useRuntime().services
  const openScreen = useOpenScreen()
  const { permission, requestPermission } = useCameraPermission()
  const isMet = {
    location: useSite() !== null,
    telescope: useActiveTelescope() !== null,
    alignment: useAppStore('telescopes', ({ alignments }) => alignments.length > 0),
    target: useGuideTarget() !== null,
  }

  if (permission === 'denied') return { name: 'cameraDenied', onResolve: system.openSettings }
  if (permission !== 'granted') return { name: 'cameraUndetermined', onResolve: requestPermission }
  const name = requiredNames.find((requiredName) => !isMet[requiredName])
  return name ? { name, onResolve: () => openScreen(RESOLVING_SCREENS[name]) } : null
}
