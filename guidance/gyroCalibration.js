import { mat3, vec3 } from 'gl-matrix'
import { addEvidence, createEvidence, fitAxes, IDENTITY_AXES } from './gyroAxes'
import { getPathDeg, getTotalSeconds, integrateSteps } from './gyroHistory'
import { convertQuaternionToTurn } from './turns'

// iOS reports raw rates, whose bias can reach this.
const INITIAL_BIAS_ERROR_DEG_PER_S = 1
// Random walks of a phone's gyroscope after one second.
const BIAS_WALK_DEG_PER_S = 0.001
const ANGLE_WALK_DEG = 0.01
// A phone that cools by 10 °C in ten minutes shifts the bias by about 0.2°/s.
const THERMAL_DRIFT_DEG_PER_S2 = 0.0003
// What scale errors add, as a fraction of the path: at most, and after calibration.
const MAX_PATH_ERROR = 0.05
const RESIDUAL_PATH_ERROR = 0.002
const OUTLIER_SIGMA_COUNT = 3
// Smaller turns between two solves measure the bias, and larger ones the axes.
const MIN_PUSH_DEG = 1
// A push that the gyroscope saw less of than this fraction counts as missed. One can come
// from a poor solve, but a second in a row means that the gyroscope is stuck.
const MISSED_PUSH_FRACTION = 0.1

/** Learns the gyroscope's bias and axes by comparing it with the turns between solves. */
export function createGyroCalibration() {
  let bias = { rate: [0, 0, 0], errorDegPerS: INITIAL_BIAS_ERROR_DEG_PER_S }
  let biasMonotonicMs = null
  let evidence = createEvidence(null)
  let fit = null
  let agreesWithSolves = true
  let wasLastPushMissed = false

  /** One step of a Kalman filter. An outlier means that the system has recalibrated the sensor. */
  function measureBias(rate, errorDegPerS, monotonicMs) {
    const elapsedSeconds = Math.abs(monotonicMs - (biasMonotonicMs ?? monotonicMs)) / 1000
    let variance =
      bias.errorDegPerS ** 2 +
      BIAS_WALK_DEG_PER_S ** 2 * elapsedSeconds +
      (THERMAL_DRIFT_DEG_PER_S2 * elapsedSeconds) ** 2
    const innovation = vec3.distance(rate, bias.rate)
    if (innovation > OUTLIER_SIGMA_COUNT * Math.sqrt(variance + errorDegPerS ** 2)) {
      variance = innovation ** 2
    }
    const gain = variance / (variance + errorDegPerS ** 2)
    bias = {
      rate: vec3.lerp([], bias.rate, rate, gain),
      errorDegPerS: Math.sqrt((1 - gain) * variance),
    }
    biasMonotonicMs = monotonicMs
  }

  function measurePush(push, pathDeg) {
    const gyroAngleDeg = vec3.length(push.deviceTurn)
    const cameraAngleDeg = vec3.length(push.cameraTurn)
    const isMissed = gyroAngleDeg < MISSED_PUSH_FRACTION * cameraAngleDeg
    const isFirstMiss = isMissed && !wasLastPushMissed
    wasLastPushMissed = isMissed
    if (isFirstMiss) return

    const toleranceDeg = OUTLIER_SIGMA_COUNT * push.errorDeg + MAX_PATH_ERROR * pathDeg
    agreesWithSolves = Math.abs(gyroAngleDeg - cameraAngleDeg) <= toleranceDeg
    if (!agreesWithSolves) return
    evidence = addEvidence(evidence, push)
    fit = fitAxes(evidence)
  }

  /** `steps` span two solves, between which the camera made `cameraTurn` ± `solveErrorDeg`. */
  function compareWithSolves({ steps, cameraTurn, solveErrorDeg, monotonicMs }) {
    // Rotations do not commute, so the scales are applied while integrating and then taken out.
    const axes = fit?.axes ?? IDENTITY_AXES
    const gyroTurn = convertQuaternionToTurn(integrateSteps(steps, bias.rate, axes))
    const cameraToDevice = mat3.invert([], axes)
    const deviceTurn = vec3.transformMat3([], gyroTurn, cameraToDevice)
    const seconds = getTotalSeconds(steps)
    const pathDeg = getPathDeg(steps, bias.rate)
    const noiseDeg = Math.hypot(solveErrorDeg, ANGLE_WALK_DEG * Math.sqrt(seconds))

    if (vec3.length(cameraTurn) < MIN_PUSH_DEG) {
      const trueTurn = fit ? vec3.transformMat3([], cameraTurn, cameraToDevice) : [0, 0, 0]
      const drift = vec3.subtract([], deviceTurn, trueTurn)
      const rate = vec3.scaleAndAdd([], bias.rate, drift, 1 / seconds)
      const errorDeg = Math.hypot(noiseDeg, vec3.length(cameraTurn), MAX_PATH_ERROR * pathDeg)
      measureBias(rate, errorDeg / seconds, monotonicMs)
    } else {
      const driftDeg = bias.errorDegPerS * seconds
      const errorDeg = Math.hypot(noiseDeg, driftDeg, RESIDUAL_PATH_ERROR * pathDeg)
      measurePush({ deviceTurn, cameraTurn, errorDeg }, pathDeg)
    }
  }

  return {
    measureBias,
    compareWithSolves,
    getBias: () => bias,

    /** Returns null while the axes are unknown or the gyroscope disagrees with the solves. */
    getAxes: () => (agreesWithSolves && fit ? fit.axes : null),

    /** Starts over for another camera from `axes`, which may be null. The bias is kept. */
    resetAxes(axes) {
      evidence = createEvidence(axes)
      fit = axes && { ...fitAxes(evidence), axes }
      agreesWithSolves = true
    },
  }
}
