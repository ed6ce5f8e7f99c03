import { vec3 } from 'gl-matrix'
import { IDENTITY_AXES } from './gyroAxes'
import { createGyroHistory, getExcursionDeg, getMeanRate, integrateSteps } from './gyroHistory'
import {
  getNextMotionFlags,
  getSolveErrorDeg,
  MAX_STILL_EXCURSION_DEG,
  MAX_VIBRATION_DEG,
  MOTION_WINDOW_MS,
} from './stillness'
import { getGroundTurn } from './turns'

// A frame that solves was exposed at about this rate or less, which bounds the bias at once.
const MAX_SOLVABLE_RATE_DEG_PER_S = 0.1
const MAX_PRECISE_BIAS_ERROR_DEG_PER_S = 0.04
const MAX_CALIBRATION_SOLVE_ERROR_DEG = 0.1
// Motion during this many solves at one position is either vibration or a faulty gyroscope.
const MIN_RESTING_MOTION_COUNT = 3
const NO_RESTING_MOTION = { solveCount: 0, minExcursionDeg: Infinity }

/**
 * What the gyroscope knows about the tube's motion while the camera runs. Every answer is null
 * when the gyroscope is missing, was silent for part of the span, or is contradicted by the solves.
 */
export function createMotionModel(calibration) {
  const history = createGyroHistory()
  let previousSolve = null
  let reference = null
  let restingMotion = NO_RESTING_MOTION
  let flags = { isMoving: false, isSmearing: false }

  const hasRestingMotion = () => restingMotion.solveCount >= MIN_RESTING_MOTION_COUNT
  const isContradicted = () =>
    hasRestingMotion() && restingMotion.minExcursionDeg > MAX_VIBRATION_DEG

  function listTrustedSteps(fromMs, toMs) {
    return isContradicted() ? null : history.listSteps(fromMs, toMs)
  }

  function addSample(sample) {
    history.addSample(sample)
    const latestMs = history.getLatestMs()
    const steps = history.listSteps(latestMs - MOTION_WINDOW_MS, latestMs)
    if (steps) flags = getNextMotionFlags(flags, steps, calibration.getBias())
  }

  function calibrateWithSolve(solve, exposureSteps) {
    const errorDeg = getSolveErrorDeg(exposureSteps, calibration.getBias().rate)
    if (errorDeg > MAX_CALIBRATION_SOLVE_ERROR_DEG) return

    const { monotonicMs } = solve
    const steps = reference && history.listSteps(reference.solve.monotonicMs, monotonicMs)
    if (steps?.length > 0) {
      calibration.compareWithSolves({
        steps,
        cameraTurn: getGroundTurn(reference.solve, solve),
        solveErrorDeg: Math.hypot(reference.errorDeg, errorDeg),
        monotonicMs,
      })
    } else {
      calibration.measureBias(getMeanRate(exposureSteps), MAX_SOLVABLE_RATE_DEG_PER_S, monotonicMs)
    }
    reference = { solve, errorDeg }
  }

  /**
   * Learns from a solve and describes its exposure: `isMoving` if the gyroscope saw motion,
   * `isStill` if it or else the previous solve proves there was none, `isVibrating` in wind,
   * and the solve's `errorDeg`.
   */
  function addSolve(solve) {
    const isFirst = previousSolve === null
    const isRepeated =
      !isFirst && vec3.length(getGroundTurn(previousSolve, solve)) <= MAX_STILL_EXCURSION_DEG
    const withoutGyroscope = { isMoving: false, isStill: isRepeated, errorDeg: 0 }
    previousSolve = solve

    const halfExposureMs = solve.exposureMs / 2
    const { monotonicMs } = solve
    const steps = history.listSteps(monotonicMs - halfExposureMs, monotonicMs + halfExposureMs)
    if (!(steps?.length > 0)) return withoutGyroscope

    calibrateWithSolve(solve, steps)
    const bias = calibration.getBias()
    const excursionDeg = getExcursionDeg(steps, bias.rate)
    const isMoving = excursionDeg > MAX_STILL_EXCURSION_DEG
    if (isMoving && isRepeated) {
      const minExcursionDeg = Math.min(restingMotion.minExcursionDeg, excursionDeg)
      restingMotion = { solveCount: restingMotion.solveCount + 1, minExcursionDeg }
    } else if (!isMoving || !hasRestingMotion()) {
      restingMotion = NO_RESTING_MOTION
    }
    // An exposure averages vibration out, so its solve is as good as a still one.
    const isVibrating = hasRestingMotion() && excursionDeg <= MAX_VIBRATION_DEG
    if (isVibrating || isContradicted()) return { ...withoutGyroscope, isVibrating }
    if (isMoving) return { isMoving, isStill: false, errorDeg: getSolveErrorDeg(steps, bias.rate) }

    // A roughly known bias can hide a slow, even push, which the solves then have to rule out.
    const isStill = isRepeated || bias.errorDegPerS <= MAX_PRECISE_BIAS_ERROR_DEG_PER_S
    return { isMoving: !isStill && !isFirst, isStill, errorDeg: 0 }
  }

  const isBiasMeasured = () => calibration.getBias().errorDegPerS <= MAX_SOLVABLE_RATE_DEG_PER_S

  return {
    addSample,
    addSolve,
    isBiasMeasured,
    isCalibrated: () => isBiasMeasured() && calibration.getAxes() !== null,
    getLatestMs: history.getLatestMs,
    getFlags: (monotonicMs) => (listTrustedSteps(monotonicMs, monotonicMs) ? flags : null),

    getExcursionDeg(fromMs, toMs) {
      const steps = listTrustedSteps(fromMs, toMs)
      return steps && getExcursionDeg(steps, calibration.getBias().rate)
    },

    /** Returns a quaternion in camera axes. Until `isCalibrated()`, only its angle has a meaning. */
    getRotation(fromMs, toMs) {
      const steps = listTrustedSteps(fromMs, toMs)
      const axes = calibration.getAxes() ?? IDENTITY_AXES
      return steps && integrateSteps(steps, calibration.getBias().rate, axes)
    },

    /** Keeps the next solve from being compared with those of a different camera. */
    clearSolves() {
      previousSolve = null
      reference = null
    },
  }
}
