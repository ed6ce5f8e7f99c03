import { getHalfDiagonalPx } from '../lens'
import { applyStep, expandLensMatrix } from './cameraParameters'
import { createGenericPrior } from './lensPrior'
import { linearizeMatches } from './linearizeMatches'
import { getDotProduct, multiplyMatrixByVector } from './matrices'

// An extended Kalman filter, `{camera, covariance}`, that takes in one matched star at a time.

// Both in half diagonals.
const ATTITUDE_SIGMA = 0.04
const POSITION_SIGMA = 0.0008
// A centroid's error as a fraction of the star's own sigma.
const CENTROID_ERROR_FRACTION = 0.25

export function createCameraFilter(camera) {
  const { lens } = camera
  const attitudeSigmaRad = (ATTITUDE_SIGMA * getHalfDiagonalPx(lens)) / lens.focalLengthPx
  const { covariance } = createGenericPrior(lens)
  return { camera, covariance: expandLensMatrix(covariance, attitudeSigmaRad ** 2) }
}

/**
 * Compares a match with the filter's prediction. The result's `density` is the probability per
 * square pixel of finding the star where the detection is.
 */
export function measureInnovation({ camera, covariance }, match) {
  const { residualX, residualY, gradientX, gradientY } = linearizeMatches(camera, [match])[0]
  const measurementVariance =
    (POSITION_SIGMA * getHalfDiagonalPx(camera.lens)) ** 2 +
    (CENTROID_ERROR_FRACTION * match.detection.sigmaPx) ** 2
  const crossX = multiplyMatrixByVector(covariance, gradientX)
  const crossY = multiplyMatrixByVector(covariance, gradientY)
  const varianceX = getDotProduct(gradientX, crossX) + measurementVariance
  const covarianceXY = getDotProduct(gradientX, crossY)

  // Removing from y what x already explains leaves two independent scalar measurements.
  const slope = covarianceXY / varianceX
  const x = { residual: residualX, variance: varianceX, cross: crossX }
  const y = {
    residual: residualY - slope * residualX,
    variance: getDotProduct(gradientY, crossY) + measurementVariance - slope * covarianceXY,
    cross: crossY.map((value, index) => value - slope * crossX[index]),
  }

  // Student's t with 4 degrees of freedom, because blends and lens flaws give heavy tails.
  const squaredDistance = x.residual ** 2 / x.variance + y.residual ** 2 / y.variance
  const peakDensity = 1 / (2 * Math.PI * Math.sqrt(x.variance * y.variance))
  return { x, y, density: peakDensity / (1 + squaredDistance / 4) ** 3 }
}

/** Updates `filter` in place with the result of `measureInnovation`. */
export function applyInnovation(filter, { x, y }) {
  const { covariance } = filter
  const crossX = x.cross
  const crossY = y.cross
  const size = crossX.length
  const step = []
  for (let row = 0; row < size; row++) {
    const gainX = crossX[row] / x.variance
    const gainY = crossY[row] / y.variance
    step.push(gainX * x.residual + gainY * y.residual)
    for (let column = 0; column < size; column++) {
      covariance[row * size + column] -= gainX * crossX[column] + gainY * crossY[column]
    }
  }
  filter.camera = applyStep(filter.camera, step)
}
