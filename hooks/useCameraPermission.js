import { useAppStore } from './useAppStore'
import { useRuntime } from './useRuntime'

/** `permission` is 'granted', 'denied' or 'undetermined'; `requestPermission` resolves to it. */
export function useCameraPermission() {
  const { frameSource } = useRuntime()
  const permission = useAppStore('camera', (camera) => camera.permission)
  return { permission, requestPermission: frameSource.requestPermission }
}
