import { useAppStore } from './useAppStore'
import { useRuntime } from './useRuntime'
import { useSettings } from './useSettings'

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
  const { settings, updateSettings } = useSettings()

  return {
    ...controlState,
    preset: settings.exposurePreset,
    onPresetChange: (exposurePreset) => updateSettings({ exposurePreset }),
    onStartFocus: frameSource.startFocusSweep,
    onCancelFocus: frameSource.cancelFocusSweep,
    onRetryManual: frameSource.retryManualAdapter,
  }
}
