import { useAppStore } from './useAppStore'

/** Returns false only once manual control is ruled out, which takes the camera permission. */
export function useMayHaveManualControl() {
  return useAppStore(
    'camera',
    (camera) => camera.hasManualControl || camera.permission !== 'granted'
  )
}
