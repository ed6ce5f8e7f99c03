import { createAttitudeTracker } from '../guidance/attitudeTracker'
import { REAR_CAMERA_AXES } from '../guidance/gyroAxes'
import { createGyroCalibration } from '../guidance/gyroCalibration'
import { createMotionModel } from '../guidance/motionModel'
import { MAX_SOLVABLE_TRAIL_DEG } from '../guidance/stillness'
import { createCalibrationCache } from './calibrationCache'

/**
 * Follows the camera's attitude from the solves and gyroscope samples that the solve loop hands in.
 * Listeners are called after each change, with the solve if there is a new one.
 */
export function createTracking({ services, stores }) {
  const { clock } = services
  const axesCache = createCalibrationCache({ services, stores }, 'gyroAxes')
  const calibration = createGyroCalibration()
  const listeners = new Set()
  let motion, tracker, latestSolve
  let calibratedGeometryId = null

  function notifyListeners(solve = null) {
    for (const listener of listeners) listener(solve)
  }

  /** Discards the position. The gyroscope's calibration is kept. */
  function reset() {
    motion = createMotionModel(calibration)
    tracker = createAttitudeTracker(motion)
    latestSolve = null
    notifyListeners()
  }

  function addSample(sample) {
    motion.addSample(sample)
    tracker.integrateNewSamples()
    notifyListeners()
  }

  function switchGeometry({ geometryId, mirrored }) {
    const defaultAxes = mirrored ? null : REAR_CAMERA_AXES
    calibration.resetAxes(axesCache.getValue(geometryId) ?? defaultAxes)
    calibratedGeometryId = geometryId
    motion.clearSolves()
    tracker = createAttitudeTracker(motion)
  }

  function addSolve({ cameraId, startMonotonicMs, exposureMs }, result, timeMs) {
    const solve = {
      ...result,
      cameraId,
      geometryId: result.mirrored ? `${cameraId}/mirrored` : cameraId,
      monotonicMs: startMonotonicMs + exposureMs / 2,
      exposureMs,
      timeMs,
    }
    if (solve.geometryId !== calibratedGeometryId) switchGeometry(solve)
    latestSolve = { ...solve, ...tracker.addSolve(solve, clock.getMonotonicMs()) }
    const axes = calibration.getAxes()
    if (axes) axesCache.setValue(solve.geometryId, axes)
    notifyListeners(latestSolve)
  }

  function predictAttitude({ cameraId, startMonotonicMs, exposureMs }) {
    if (cameraId !== latestSolve?.cameraId) return undefined
    const midExposureMs = startMonotonicMs + exposureMs / 2
    return tracker.getCarriedAttitude(midExposureMs) ?? tracker.getEstimate(midExposureMs).attitude
  }

  /** Returns whether the stars trailed in both halves of the exposure. */
  function isSmeared({ startMonotonicMs, exposureMs }) {
    if (!motion.isBiasMeasured()) return false
    const halfMs = exposureMs / 2
    return [startMonotonicMs, startMonotonicMs + halfMs].every(
      (fromMs) => motion.getExcursionDeg(fromMs, fromMs + halfMs) > MAX_SOLVABLE_TRAIL_DEG
    )
  }

  function subscribe(listener) {
    listeners.add(listener)
    return () => listeners.delete(listener)
  }

  reset()

  return {
    reset,
    addSample,
    addSolve,
    predictAttitude,
    isSmeared,
    subscribe,
    getLatestSolve: () => latestSolve,
    getEstimate: () => tracker.getEstimate(clock.getMonotonicMs()),
    getCarriedAttitude: (monotonicMs) => tracker.getCarriedAttitude(monotonicMs),
    getMotionFlags: () => motion.getFlags(clock.getMonotonicMs()),
    getExcursionDeg: (fromMs, toMs) => motion.getExcursionDeg(fromMs, toMs),
  }
}
