import { getDwellRadiusDeg, getExcursionDeg, getMeanRate } from './gyroHistory'

/** A tube that stays within this angle, about one pixel, counts as still. */
export const MAX_STILL_EXCURSION_DEG = 0.05
/** Motion within this angle, which goes on while the solves stay at one position, is wind. */
export const MAX_VIBRATION_DEG = 0.2
/** Motion is judged over this span. It delays the fresh exposure after a push. */
export const MOTION_WINDOW_MS = 200
/** Longer trails do not solve, unless the tube also paused. */
export const MAX_SOLVABLE_TRAIL_DEG = 0.5

// Excursions over MOTION_WINDOW_MS. Each pair differs, so that neither flag flickers.
const MOVING_LIMITS = { startDeg: 0.04, stopDeg: 0.02 }
const SMEARING_LIMITS = { startDeg: 0.15, stopDeg: 0.08 }

const SOLVE_ERROR_DEG = 0.015
// A trail's centroid is uncertain by a part of its length.
const TRAIL_ERROR_FRACTION = 0.1
const MAX_TRAIL_ERROR_DEG = 0.04
// Covers a pause of a fifth of the exposure. A shorter one hardly shifts a short trail's centroid.
const UNEVEN_MOTION_FACTOR = 3
// A pause this long outshines anything else that the exposure holds.
const DOMINANT_PAUSE_FRACTION = 0.6

/** Returns the largest turn since a solve that does not count as a push. */
export function getStillLimitDeg({ isVibrating }) {
  return isVibrating ? MAX_VIBRATION_DEG : MAX_STILL_EXCURSION_DEG
}

/** `isMoving` is any motion that the eyepiece shows, and `isSmearing` motion too fast to solve. */
export function getNextMotionFlags({ isMoving, isSmearing }, steps, bias) {
  const driftDeg = (2 * bias.errorDegPerS * MOTION_WINDOW_MS) / 1000
  const excursionDeg = getExcursionDeg(steps, bias.rate) - driftDeg
  const exceedsLimit = (wasSet, limits) =>
    excursionDeg > (wasSet ? limits.stopDeg : limits.startDeg)
  return {
    isMoving: exceedsLimit(isMoving, MOVING_LIMITS),
    isSmearing: exceedsLimit(isSmearing, SMEARING_LIMITS),
  }
}

/**
 * Returns how far a solve can lie from the attitude at mid-exposure. Even motion centers each
 * trail there, but uneven motion leaves the stars wherever the tube paused.
 */
export function getSolveErrorDeg(exposureSteps, biasRate) {
  const excursionDeg = getExcursionDeg(exposureSteps, biasRate)
  const unevennessDeg = getExcursionDeg(exposureSteps, getMeanRate(exposureSteps))
  const dwellRadiusDeg = getDwellRadiusDeg(exposureSteps, biasRate, DOMINANT_PAUSE_FRACTION)
  return Math.hypot(
    SOLVE_ERROR_DEG,
    Math.min(TRAIL_ERROR_FRACTION * excursionDeg, MAX_TRAIL_ERROR_DEG),
    Math.min(UNEVEN_MOTION_FACTOR * unevennessDeg, dwellRadiusDeg)
  )
}
