import { mat3, vec3 } from 'gl-matrix'

// `axes` is the 3×3 matrix from the gyroscope's axes to the camera's, scale errors included.
// `evidence` holds the two weighted sums of outer products that a least-squares fit of it needs.

export const IDENTITY_AXES = mat3.identity([])
/** The rear sensor of nearly every phone: picture right is device down, picture down is left. */
export const REAR_CAMERA_AXES = [0, -1, 0, -1, 0, 0, 0, 0, -1]

// Errors as a fraction of the angle turned.
const INITIAL_AXES_ERROR = 0.01
const TYPICAL_SCALE_ERROR = 0.015
const MAX_USABLE_FIT_ERROR = 0.05
// A residual below this can come from one poor solve, so it discards no evidence.
const MIN_TOLERANCE_DEG = 0.1
const TOLERANCE_SIGMA_COUNT = 3
const POLAR_ITERATION_COUNT = 30

function scaleMatrix(matrix, factor) {
  return mat3.multiplyScalar([], matrix, factor)
}

function getOuterProduct(column, row) {
  return row.flatMap((factor) => vec3.scale([], column, factor))
}

function getTrace(matrix) {
  return matrix[0] + matrix[4] + matrix[8]
}

/** Polar decomposition by Newton's iteration. The cofactors complete a matrix of rank two. */
function findNearestRotation(matrix) {
  const normalized = scaleMatrix(matrix, 1 / mat3.frob(matrix))
  let rotation = mat3.add([], normalized, mat3.transpose([], mat3.adjoint([], normalized)))
  for (let iteration = 0; iteration < POLAR_ITERATION_COUNT; iteration++) {
    const inverse = mat3.invert([], rotation)
    if (!inverse) return null
    rotation = scaleMatrix(mat3.add([], rotation, mat3.transpose([], inverse)), 0.5)
  }
  return rotation
}

/** Returns weak evidence for `axes`, or none when `axes` is null. */
export function createEvidence(axes) {
  const weight = axes ? 1 / INITIAL_AXES_ERROR ** 2 : 0
  return {
    deviceProducts: scaleMatrix(IDENTITY_AXES, weight),
    mixedProducts: scaleMatrix(axes ?? IDENTITY_AXES, weight),
  }
}

/** Returns `{ axes, relativeError }`, or null until turns about two different axes were seen. */
export function fitAxes({ deviceProducts, mixedProducts }) {
  const totalWeight = scaleMatrix(IDENTITY_AXES, getTrace(deviceProducts) + 1)
  const covariance = mat3.invert([], mat3.subtract([], totalWeight, deviceProducts))
  const relativeError = Math.sqrt(getTrace(covariance))
  const rotation = relativeError <= MAX_USABLE_FIT_ERROR && findNearestRotation(mixedProducts)
  if (!rotation) return null

  // Ridge regression toward the rotation: measured directions get their own scale.
  const ridge = 1 / TYPICAL_SCALE_ERROR ** 2
  const numerator = mat3.multiplyScalarAndAdd([], mixedProducts, rotation, ridge)
  const denominator = mat3.multiplyScalarAndAdd([], deviceProducts, IDENTITY_AXES, ridge)
  return { axes: mat3.multiply([], numerator, mat3.invert([], denominator)), relativeError }
}

/**
 * Adds one push as both sensors measured it. Earlier evidence fades as far as the push
 * contradicts it, so a moved mirror is relearned at once instead of being averaged in.
 */
export function addEvidence(evidence, { deviceTurn, cameraTurn, errorDeg }) {
  const fit = fitAxes(evidence)
  let retention = 1
  if (fit) {
    const residualDeg = vec3.distance(vec3.transformMat3([], deviceTurn, fit.axes), cameraTurn)
    const sigmaDeg = Math.hypot(errorDeg, fit.relativeError * vec3.length(cameraTurn))
    const toleranceDeg = MIN_TOLERANCE_DEG + TOLERANCE_SIGMA_COUNT * sigmaDeg
    retention = Math.exp(-((residualDeg / toleranceDeg) ** 2))
  }

  function addOuterProduct(sum, turn) {
    const product = getOuterProduct(turn, deviceTurn)
    return mat3.multiplyScalarAndAdd([], scaleMatrix(sum, retention), product, 1 / errorDeg ** 2)
  }

  return {
    deviceProducts: addOuterProduct(evidence.deviceProducts, deviceTurn),
    mixedProducts: addOuterProduct(evidence.mixedProducts, cameraTurn),
  }
}
