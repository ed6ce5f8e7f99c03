import { getExcursionDeg, getMeanRate } from './gyroHistory'

/** A tube that stays within this angle, about one pixel, counts as still. */
export const MAX_STILL_EXCURSION_DEG = 0.05
/** Steadiness is judged over this span. It delays the fresh exposure after a push. */
export const STEADINESS_WINDOW_MS = 200
/** Longer trails do not solve, unless the tube also paused. */
export const MAX_SOLVABLE_TRAIL_DEG = 0.5

const START_MOVING_EXCURSION_DEG = 0.04
const STOP_MOVING_EXCURSION_DEG = 0.02
const SOLVE_ERROR_DEG = 0.015
// A trail's centroid is uncertain by a part of its length.
const TRAIL_ERROR_FRACTION = 0.1
const MAX_TRAIL_ERROR_DEG = 0.04
// Covers a pause of a fifth of the exposure. A shorter one hardly shifts a short trail's centroid.
const UNEVEN_MOTION_FACTOR = 3

/** Returns whether the tube is steady over `steps`, with hysteresis. */
export function getNextSteadiness(wasSteady, steps, bias) {
  const limitDeg = wasSteady ? START_MOVING_EXCURSION_DEG : STOP_MOVING_EXCURSION_DEG
  const driftDeg = (2 * bias.errorDegPerS * STEADINESS_WINDOW_MS) / 1000
  return getExcursionDeg(steps, bias.rate) <= limitDeg + driftDeg
}

/**
 * Returns how far a solve can lie from the attitude at mid-exposure. Even motion centers each
 * trail there, but uneven motion leaves the stars wherever the tube paused.
 */
export function getSolveErrorDeg(exposureSteps, biasRate) {
  const excursionDeg = getExcursionDeg(exposureSteps, biasRate)
  const unevennessDeg = getExcursionDeg(exposureSteps, getMeanRate(exposureSteps))
  // A large but even rate in a frame that solved is not motion but an error in the bias.
  const isJerk = excursionDeg > MAX_SOLVABLE_TRAIL_DEG && unevennessDeg > MAX_STILL_EXCURSION_DEG
  if (isJerk) return excursionDeg
  return Math.hypot(
    SOLVE_ERROR_DEG,
    Math.min(TRAIL_ERROR_FRACTION * excursionDeg, MAX_TRAIL_ERROR_DEG),
    Math.min(UNEVEN_MOTION_FACTOR * unevennessDeg, excursionDeg)
  )
}
