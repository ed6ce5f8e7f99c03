import { useAppStore } from './useAppStore'
import { useRuntime } from './useRuntime'

function selectControlState(camera) {
  return {
    exposure: camera.exposure,
    exposureAdvice: camera.exposureAdvice,
    focusSweep: camera.focusSweep,
    hasManualControl: camera.hasManualControl,
    hasManualFocus: camera.hasManualFocus,
    canFocus: camera.hasManualFocus && camera.activeAdapter === 'manual' && !camera.isInterrupted,
    hasFallenBack: camera.hasFallenBack,
    isInterrupted: camera.isInterrupted,
  }
}

/** Returns the state and actions of CameraPanel and CameraNotice. */
export function useCameraControls() {
  const { frameSource } = useRuntime()
  const controlState = useAppStore('camera', selectControlState)
  const preset = useAppStore('settings', (settings) => settings.exposurePreset)
  const updateSettings = useAppStore('settings', (settings) => settings.updateFields)

  return {
    ...controlState,
    preset,
    onPresetChange: (exposurePreset) => updateSettings({ exposurePreset }),
    onStartFocus: frameSource.startFocusSweep,
    onCancelFocus: frameSource.cancelFocusSweep,
    onRetryManual: frameSource.retryManualAdapter,
  }
}
