import { DEGREES_PER_RADIAN } from '../../sky/angles'
import { clampToRange } from '../../utils/numbers'
import { getHalfDiagonalPx } from '../lens'
import { getMedian } from '../statistics'
import {
  applyStep,
  convertPixelToSkyVector,
  expandLensMatrix,
  getLensParameters,
} from './cameraParameters'
import { linearizeMatches } from './linearizeMatches'
import { getDotProduct, invertSymmetric, multiplyMatrixByVector, solveSymmetric } from './matrices'

const ITERATION_COUNT = 2
// The median of a squared two-dimensional Gaussian residual, in variances.
const MEDIAN_SQUARED_RESIDUAL = 2 * Math.LN2
// The parameters absorb about this many stars' worth of residual.
const ABSORBED_MATCH_COUNT = 4
// Few stars can fit well by luck, so their scatter is averaged with a typical one.
const TYPICAL_SIGMA_PX = 0.6
const TYPICAL_SIGMA_WEIGHT = 3
// A residual of this many sigmas halves a match's weight.
const CAUCHY_SIGMAS = 3
// A match is an outlier beyond this many sigmas, within limits that are in half diagonals.
const OUTLIER_SIGMAS = 5
const MIN_OUTLIER_DISTANCE = 0.003
const MAX_OUTLIER_DISTANCE = 0.008

/**
 * Fits rotation and lens to five or more matches by robust Gauss-Newton iteration. Returns
 * `{camera, matches (inliers), sigmaPx, information}`. A fit that diverges has no inliers.
 */
export function* fitCamera(initialCamera, matches, prior) {
  const priorInformation = expandLensMatrix(invertSymmetric(prior.covariance), 0)
  let camera = initialCamera
  let rows = linearizeMatches(camera, matches)
  let information

  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    yield
    const offsets = getLensParameters(camera.lens).map((value, index) => prior.mean[index] - value)
    const gradient = multiplyMatrixByVector(priorInformation, [0, 0, 0].concat(offsets))
    information = priorInformation.slice()
    addMatchEquations(information, gradient, rows)
    camera = applyStep(camera, solveSymmetric(information, gradient))
    rows = linearizeMatches(camera, matches)
  }

  const sigmaPx = estimateSigmaPx(rows)
  const halfDiagonalPx = getHalfDiagonalPx(camera.lens)
  const outlierDistancePx = clampToRange(
    OUTLIER_SIGMAS * sigmaPx,
    MIN_OUTLIER_DISTANCE * halfDiagonalPx,
    MAX_OUTLIER_DISTANCE * halfDiagonalPx
  )
  const inliers = matches.filter((_, index) => rows[index].squaredResidual < outlierDistancePx ** 2)
  return { camera, matches: inliers, sigmaPx, information }
}

/** Returns the standard error of the direction that a fit gives to the frame's center. */
export function getCenterErrorDeg({ camera, information }) {
  const { width, height, focalLengthPx } = camera.lens
  const center = { x: (width - 1) / 2, y: (height - 1) / 2 }
  const vector = convertPixelToSkyVector(camera, center)
  const { gradientX, gradientY } = linearizeMatches(camera, [{ detection: center, vector }])[0]
  const variance =
    getDotProduct(gradientX, solveSymmetric(information, gradientX)) +
    getDotProduct(gradientY, solveSymmetric(information, gradientY))
  return (Math.sqrt(variance) / focalLengthPx) * DEGREES_PER_RADIAN
}

function estimateSigmaPx(rows) {
  const variance = getMedian(rows.map((row) => row.squaredResidual)) / MEDIAN_SQUARED_RESIDUAL
  const varianceSum = rows.length * variance + TYPICAL_SIGMA_WEIGHT * TYPICAL_SIGMA_PX ** 2
  return Math.sqrt(varianceSum / (rows.length - ABSORBED_MATCH_COUNT + TYPICAL_SIGMA_WEIGHT))
}

// Accumulates the normal equations. Only the lower triangle of `information` is written.
function addMatchEquations(information, gradient, rows) {
  const size = gradient.length
  const variance = estimateSigmaPx(rows) ** 2
  for (let index = 0; index < rows.length; index++) {
    const { residualX, residualY, squaredResidual, gradientX, gradientY } = rows[index]
    const weight = 1 / (variance + squaredResidual / (CAUCHY_SIGMAS * CAUCHY_SIGMAS))
    for (let row = 0; row < size; row++) {
      const weightedX = weight * gradientX[row]
      const weightedY = weight * gradientY[row]
      const rowOffset = row * size
      gradient[row] += weightedX * residualX + weightedY * residualY
      for (let column = 0; column <= row; column++) {
        information[rowOffset + column] +=
          weightedX * gradientX[column] + weightedY * gradientY[column]
      }
    }
  }
}
