import { createLens, getHalfDiagonalPx } from '../lens'
import { invertSymmetric } from './cholesky'

// A prior is a Gaussian over the lens parameters: `{mean, information}` (inverse covariance).

export const LENS_PARAMETER_COUNT = 6

// Standard deviations among phone cameras: relative, in half diagonals, and per coefficient.
const GENERIC_SIGMAS = { focalLength: 0.2, principalPoint: 0.03, distortion: 0.03 }
// Drift from one frame to the next, through focus, temperature and a floating stabilizer. It also
// stops many frames of one star field from counting as independent measurements.
const DRIFT_SIGMAS = { focalLength: 0.0001, principalPoint: 0.0003, distortion: 0.0001 }

export function getLensParameters(lens) {
  return [lens.focalLengthPx, lens.principalX, lens.principalY].concat(lens.distortion)
}

export function applyLensParameters({ width, height, mirrored }, parameters) {
  return {
    width,
    height,
    mirrored,
    focalLengthPx: parameters[0],
    principalX: parameters[1],
    principalY: parameters[2],
    distortion: parameters.slice(3),
  }
}

/** What is known of any phone's lens with about this focal length. */
export function createGenericPrior(lens) {
  const information = new Array(LENS_PARAMETER_COUNT ** 2).fill(0)
  getVariances(lens, GENERIC_SIGMAS).forEach((variance, index) => {
    information[index * (LENS_PARAMETER_COUNT + 1)] = 1 / variance
  })
  return { mean: getLensParameters(createLens(lens)), information }
}

/** What earlier frames have measured of this lens. */
export function createKeptPrior(lens) {
  const covariance = lens.covariance.slice()
  getVariances(lens, DRIFT_SIGMAS).forEach((variance, index) => {
    covariance[index * (LENS_PARAMETER_COUNT + 1)] += variance
  })
  return { mean: getLensParameters(lens), information: invertSymmetric(covariance) }
}

function getVariances(lens, { focalLength, principalPoint, distortion }) {
  const principalPointPx = principalPoint * getHalfDiagonalPx(lens)
  return getLensParameters({
    focalLengthPx: focalLength * lens.focalLengthPx,
    principalX: principalPointPx,
    principalY: principalPointPx,
    distortion: [distortion, distortion, distortion],
  }).map((sigma) => sigma * sigma)
}
