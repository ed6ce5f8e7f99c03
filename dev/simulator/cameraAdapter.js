import { clampToRange } from './geometry'

export const CAMERA_ID = 'simulated'
const ISO_RANGE = { min: 50, max: 6400 }
const MIN_EXPOSURE_MS = 0.1
const MIN_FRAME_INTERVAL_MS = 33
// A phone's automatic exposure at night, and the time that it needs for each photo.
const AUTO_SETTINGS = { exposureMs: 333, iso: 3200, frameIntervalMs: 800 }

/**
 * One camera path, manual or automatic. While started it exposes frames back to back, and renders
 * with `createFrame(exposure)` only those that a caller waits for.
 */
export function createCameraAdapter({ isManual, clock, store, createFrame }) {
  let stream = null
  let pendingCaptures = []
  let timerId = null

  function getCapabilities() {
    const { hasManualControl, maxExposureMs } = store.getState().phone
    return {
      cameraId: CAMERA_ID,
      hasManualControl: isManual && hasManualControl,
      hasManualFocus: isManual && hasManualControl,
      exposureRangeMs: { min: MIN_EXPOSURE_MS, max: maxExposureMs },
      isoRange: ISO_RANGE,
    }
  }

  function getAvailabilityError() {
    const { cameraPermission, isCameraInterrupted, phone } = store.getState()
    if (cameraPermission !== 'granted') return new Error(`Camera permission is ${cameraPermission}`)
    if (isCameraInterrupted) {
      return Object.assign(new Error('Camera is in use'), { code: 'ERR_CAMERA_INTERRUPTED' })
    }
    if (isManual && !phone.hasManualControl) return new Error('Camera has no manual control')
    return null
  }

  function resolveSettings(requested) {
    const { maxExposureMs, infinityFocusPosition } = store.getState().phone
    if (!isManual) return { ...AUTO_SETTINGS, focusPosition: infinityFocusPosition }
    const exposureMs = clampToRange(requested.exposureMs, MIN_EXPOSURE_MS, maxExposureMs)
    return {
      exposureMs,
      iso: clampToRange(requested.iso, ISO_RANGE.min, ISO_RANGE.max),
      focusPosition: requested.focusPosition,
      frameIntervalMs: Math.max(Math.ceil(exposureMs), MIN_FRAME_INTERVAL_MS),
    }
  }

  function takePendingCaptures() {
    const captures = pendingCaptures
    pendingCaptures = []
    return captures
  }

  function scheduleDelivery() {
    const { startMs, frameIntervalMs, exposureMs, iso, focusPosition } = stream
    const nowMs = clock.getMonotonicMs()
    const finishedCount = Math.floor((nowMs - startMs) / frameIntervalMs)
    // A timer can fire just before its time, which must not deliver one frame twice.
    stream.frameNumber = Math.max(finishedCount, stream.frameNumber) + 1
    const endMs = startMs + stream.frameNumber * frameIntervalMs

    clock.clearTimeout(timerId)
    timerId = clock.setTimeout(
      () => {
        const frame = createFrame({
          startMonotonicMs: endMs - frameIntervalMs,
          exposureMs,
          iso,
          focusPosition,
        })
        for (const { resolve } of takePendingCaptures()) resolve(frame)
      },
      Math.ceil(endMs - nowMs)
    )
  }

  function endStream(error) {
    stream = null
    clock.clearTimeout(timerId)
    for (const { reject } of takePendingCaptures()) reject(error)
  }

  store.subscribe(() => {
    const error = getAvailabilityError()
    if (error) endStream(error)
  })

  return {
    getCapabilities: async () => getCapabilities(),
    stop: async () => endStream(new Error('Camera was stopped')),

    async start(settings) {
      const error = getAvailabilityError()
      if (error) throw error
      stream = { ...resolveSettings(settings), startMs: clock.getMonotonicMs(), frameNumber: 0 }
      if (pendingCaptures.length > 0) scheduleDelivery()
    },

    async captureFrame() {
      if (!stream) throw getAvailabilityError() ?? new Error('Camera is not started')
      return new Promise((resolve, reject) => {
        pendingCaptures.push({ resolve, reject })
        if (pendingCaptures.length === 1) scheduleDelivery()
      })
    },
  }
}
