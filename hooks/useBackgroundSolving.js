import { useAppStore } from './useAppStore'
import { useRuntime } from './useRuntime'

// The camera's abilities are unknown until it is allowed.
function selectMayHaveManualControl(camera) {
  return camera.hasManualControl || camera.permission !== 'granted'
}

/** Returns the props of BackgroundPanel. */
export function useBackgroundSolving() {
  const { services, backgroundSolving } = useRuntime()
  const { isOn, error } = useAppStore('connections', (connections) => connections.background)
  const mayHaveManualControl = useAppStore('camera', selectMayHaveManualControl)

  return {
    isSupported: services.background.isSupported() && mayHaveManualControl,
    isOn,
    error,
    onChange: backgroundSolving.setEnabled,
    onAllowNotifications: backgroundSolving.allowNotifications,
  }
}
