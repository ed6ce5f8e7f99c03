import { z } from 'zod'
import { createStore } from 'zustand/vanilla'
import { loadRecordStore } from './recordStore'

const cameraFocusSchema = z.object({
  positionsByCameraId: z.record(z.string(), z.number().min(0).max(1)).default({}),
})

/** The camera's live state. Only `runtime.frameSource` writes it. */
export function createCameraStore() {
  return createStore(() => ({
    // 'granted', 'denied' or 'undetermined'.
    permission: 'undetermined',
    hasManualControl: false,
    hasManualFocus: false,
    // Only the manual adapter delivers frames while the app is in the background.
    canRunInBackground: false,
    // 'manual' or 'auto', or null while the camera is off.
    activeAdapter: null,
    hasFallenBack: false,
    isInterrupted: false,
    // `{ exposureMs, iso, stackCount }` of the newest frame, per single exposure, or null.
    exposure: null,
    // See `getExposureAdvice`.
    exposureAdvice: null,
    // `{ status: 'running' | 'done' | 'noStars', progress }`, or null before any sweep.
    focusSweep: null,
  }))
}

/** The focus position that the last successful sweep found for each camera. */
export function loadCameraFocusStore(repository) {
  return loadRecordStore(repository, 'cameraFocus', cameraFocusSchema)
}
