import { quat } from 'gl-matrix'
import { getHalfDiagonalPx } from '../lens'
import { getMedian } from '../statistics'
import { solveSymmetric } from './cholesky'
import { applyLensParameters, getLensParameters, LENS_PARAMETER_COUNT } from './lensPrior'
import { linearizeMatches } from './linearizeMatches'

export const ROTATION_PARAMETER_COUNT = 3
export const PARAMETER_COUNT = ROTATION_PARAMETER_COUNT + LENS_PARAMETER_COUNT

const ITERATION_COUNT = 3
// The median of a squared two-dimensional Gaussian residual, in variances.
const MEDIAN_SQUARED_RESIDUAL = 2 * Math.LN2
// The parameters absorb about this many stars' worth of residual.
const ABSORBED_MATCH_COUNT = 3
const MIN_SIGMA_PX = 0.1
// A residual of this many sigmas halves a match's weight.
const CAUCHY_SIGMAS = 3
// A match is an outlier beyond this many sigmas, within limits that are in half diagonals.
const OUTLIER_SIGMAS = 5
const MIN_OUTLIER_DISTANCE = 0.002
const MAX_OUTLIER_DISTANCE = 0.007

/**
 * Fits rotation and lens to the matches by robust Gauss-Newton iteration. Returns `{camera, matches
 * (inliers), sigmaPx, information}`, or null if the fit diverges.
 */
export function fitCamera(initialCamera, matches, prior) {
  let camera = initialCamera
  let rows = linearizeMatches(camera, matches)
  let equations

  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    equations = createPriorEquations(prior, camera.lens)
    addMatchEquations(equations, rows, estimateSigmaPx(rows))
    camera = applyStep(camera, solveSymmetric(equations.information, equations.gradient))
    if (!(camera.lens.focalLengthPx > 0)) return null
    rows = linearizeMatches(camera, matches)
  }

  const sigmaPx = estimateSigmaPx(rows)
  const halfDiagonalPx = getHalfDiagonalPx(camera.lens)
  const outlierDistancePx = Math.min(
    Math.max(OUTLIER_SIGMAS * sigmaPx, MIN_OUTLIER_DISTANCE * halfDiagonalPx),
    MAX_OUTLIER_DISTANCE * halfDiagonalPx
  )
  const inliers = matches.filter((_, index) => rows[index].squaredResidual < outlierDistancePx ** 2)
  return { camera, matches: inliers, sigmaPx, information: equations.information }
}

function estimateSigmaPx(rows) {
  const variance = getMedian(rows.map((row) => row.squaredResidual)) / MEDIAN_SQUARED_RESIDUAL
  const freedomFraction = 1 - ABSORBED_MATCH_COUNT / rows.length
  return Math.max(Math.sqrt(variance / freedomFraction), MIN_SIGMA_PX)
}

function createPriorEquations(prior, lens) {
  const information = new Array(PARAMETER_COUNT ** 2).fill(0)
  const gradient = new Array(PARAMETER_COUNT).fill(0)
  const parameters = getLensParameters(lens)
  for (let lensRow = 0; lensRow < parameters.length; lensRow++) {
    const row = ROTATION_PARAMETER_COUNT + lensRow
    for (let column = 0; column < parameters.length; column++) {
      const value = prior.information[lensRow * parameters.length + column]
      information[row * PARAMETER_COUNT + ROTATION_PARAMETER_COUNT + column] = value
      gradient[row] += value * (prior.mean[column] - parameters[column])
    }
  }
  return { information, gradient }
}

function addMatchEquations({ information, gradient }, rows, sigmaPx) {
  const size = gradient.length
  for (const { residualX, residualY, squaredResidual, gradientX, gradientY } of rows) {
    const weight = 1 / (sigmaPx * sigmaPx + squaredResidual / (CAUCHY_SIGMAS * CAUCHY_SIGMAS))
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

function applyStep({ lens, rotation }, step) {
  // The step turns the sky, so the camera turns the opposite way.
  const turned = quat.multiply([], rotation, [-step[0] / 2, -step[1] / 2, -step[2] / 2, 1])
  const parameters = getLensParameters(lens).map(
    (value, index) => value + step[ROTATION_PARAMETER_COUNT + index]
  )
  return { lens: applyLensParameters(lens, parameters), rotation: quat.normalize(turned, turned) }
}
