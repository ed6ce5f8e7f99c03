import { useAppStore } from './useAppStore'
import { useMayHaveManualControl } from './useMayHaveManualControl'
import { useRuntime } from './useRuntime'

/** Returns the props of BackgroundPanel. */
export function useBackgroundSolving() {
  const { services, backgroundSolving } = useRuntime()
  const { isOn, error } = useAppStore('connections', (connections) => connections.background)
  const mayHaveManualControl = useMayHaveManualControl()

  return {
    isSupported: services.background.isSupported() && mayHaveManualControl,
    isOn,
    error,
    onChange: backgroundSolving.setEnabled,
    onAllowNotifications: backgroundSolving.allowNotifications,
  }
}
