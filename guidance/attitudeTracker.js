import { quat, vec3 } from 'gl-matrix'
import { LOST_AFTER_MS } from './guideState'
import { getStillLimitDeg, MAX_VIBRATION_DEG } from './stillness'
import { applyTurn, convertQuaternionToTurn, getRestingAttitude, getTurnBetween } from './turns'

// After this long without a solve, the gyroscope's drift can exceed an eyepiece field.
const MAX_ESTIMATE_AGE_MS = 60_000
// Longer than a stall of the JavaScript thread, after which queued samples still arrive.
const MAX_SAMPLE_DELAY_MS = 2000
// Turns below this are mostly noise. They fade in, so that a resting chart does not tremble.
const NOISE_TURN_DEG = 0.03
// A solve with this error or less replaces the estimate.
const MAX_PRECISE_SOLVE_ERROR_DEG = 0.06

/** Carries the camera's J2000 attitude from the last solve to the present, using `motion`. */
export function createAttitudeTracker(motion) {
  let anchor = null
  // The gyroscope's rotation from the anchor until `untilMs`.
  let carry = null

  function isCarrying(monotonicMs) {
    return (
      carry.isCalibrated &&
      !carry.isInterrupted &&
      monotonicMs - carry.untilMs <= MAX_SAMPLE_DELAY_MS &&
      monotonicMs - anchor.acceptedAtMs <= MAX_ESTIMATE_AGE_MS
    )
  }

  /** Takes in the samples that `motion` has received since the last call. */
  function integrateNewSamples() {
    const latestMs = motion.getLatestMs()
    if (!anchor || carry.isInterrupted || latestMs <= carry.untilMs) return
    const rotation = motion.getRotation(carry.untilMs, latestMs)
    if (!rotation || latestMs - anchor.acceptedAtMs > MAX_ESTIMATE_AGE_MS) {
      carry.isInterrupted = true
    } else {
      quat.multiply(carry.rotation, carry.rotation, rotation)
      carry.untilMs = latestMs
    }
  }

  /** Returns the attitude that the gyroscope gives for a past moment, or null if it gives none. */
  function getCarriedAttitude(monotonicMs) {
    if (!anchor || !isCarrying(monotonicMs) || !motion.isCalibrated()) return null
    const laterRotation = motion.getRotation(monotonicMs, carry.untilMs)
    if (!laterRotation) return null
    const rotation = quat.multiply([], carry.rotation, quat.conjugate([], laterRotation))
    return quat.multiply([], getRestingAttitude(anchor, monotonicMs), rotation)
  }

  /** An imprecise solve moves the estimate only until it lies within `errorDeg` of the solve. */
  function correctAttitude(carriedAttitude, solvedAttitude, errorDeg) {
    if (!carriedAttitude || errorDeg <= MAX_PRECISE_SOLVE_ERROR_DEG) return solvedAttitude
    const residual = getTurnBetween(carriedAttitude, solvedAttitude)
    return applyTurn(carriedAttitude, residual, Math.max(0, 1 - errorDeg / vec3.length(residual)))
  }

  /**
   * Takes a solve of `{ attitude, monotonicMs (mid-exposure), exposureMs }`.
   * Returns the motion model's description of its exposure.
   */
  function addSolve(solve, acceptedAtMs) {
    const { monotonicMs } = solve
    const carriedAttitude = getCarriedAttitude(monotonicMs)
    const exposure = motion.addSolve(solve)
    const attitude = correctAttitude(carriedAttitude, solve.attitude, exposure.errorDeg)
    anchor = { ...exposure, attitude, monotonicMs, acceptedAtMs }
    carry = {
      rotation: quat.identity([]),
      untilMs: monotonicMs,
      isCalibrated: motion.isCalibrated(),
      isInterrupted: motion.getFlags(monotonicMs) === null,
    }
    integrateNewSamples()
    return exposure
  }

  /**
   * Returns null before the first solve. `unmappedTurnDeg` is how far the tube has turned since
   * the solve in a direction that is not known, and that `attitude` therefore leaves out.
   */
  function getEstimate(monotonicMs) {
    if (!anchor) return null
    const turn = convertQuaternionToTurn(carry.rotation)
    const turnDeg = vec3.length(turn)
    const noiseDeg = anchor.isVibrating ? MAX_VIBRATION_DEG : NOISE_TURN_DEG
    const hasMoved = turnDeg > getStillLimitDeg(anchor)
    const fraction = carry.isCalibrated ? Math.min(1, (turnDeg / noiseDeg) ** 2) : 0
    const solveAgeMs = monotonicMs - anchor.acceptedAtMs
    const isFresh = solveAgeMs < LOST_AFTER_MS
    const differsFromSolve = carry.isCalibrated && (hasMoved || anchor.isMoving)

    return {
      attitude: applyTurn(getRestingAttitude(anchor, monotonicMs), turn, fraction),
      isEstimated: isFresh ? differsFromSolve : isCarrying(monotonicMs),
      unmappedTurnDeg: hasMoved && !carry.isCalibrated ? turnDeg : 0,
      solveAgeMs,
      isFresh,
    }
  }

  return { integrateNewSamples, addSolve, getEstimate, getCarriedAttitude }
}
