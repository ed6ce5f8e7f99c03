import { createLens, getHalfDiagonalPx } from '../lens'
import { getLensParameters, LENS_PARAMETER_COUNT } from './cameraParameters'

// A prior is a Gaussian over the lens parameters: `{mean, covariance}`.

// Standard deviations: relative, in half diagonals, and as a multiple of DISTORTION_MODES.
const GENERIC_SIGMAS = { focalLength: 0.05, principalPoint: 0.015, distortion: 1 }
const CROPPED_PRINCIPAL_POINT_SIGMA = 0.3
// Drift from one frame to the next, through focus, temperature and a floating stabilizer. It also
// stops many frames of one star field from counting as independent measurements.
const DRIFT_SIGMAS = { focalLength: 0.0001, principalPoint: 0.0003, distortion: 0.005 }

// Independent kinds of distortion, each as the coefficients of its typical amount: barrel, the
// mustache shape of phone lenses that vanishes at the corners, and a smaller ripple.
const DISTORTION_MODES = [
  [0.025, 0, 0],
  [0.05, -0.05, 0],
  [0.015, -0.05, 0.035],
]

/** What is known of any phone's lens with about this focal length. */
export function createGenericPrior(lens, mayBeCropped = false) {
  const covariance = new Float64Array(LENS_PARAMETER_COUNT * LENS_PARAMETER_COUNT)
  const pinhole = createLens(lens)
  // A principal point far from the center means a cropped picture, where it could be anywhere.
  const offsetPx = Math.hypot(
    lens.principalX - pinhole.principalX,
    lens.principalY - pinhole.principalY
  )
  const principalPoint = Math.max(
    mayBeCropped ? CROPPED_PRINCIPAL_POINT_SIGMA : GENERIC_SIGMAS.principalPoint,
    offsetPx / getHalfDiagonalPx(lens)
  )
  addUncertainty(covariance, lens, { ...GENERIC_SIGMAS, principalPoint })
  return { mean: getLensParameters(pinhole), covariance }
}

/** What earlier frames have measured of this lens. */
export function createCachedLensPrior(lens) {
  const covariance = Float64Array.from(lens.covariance)
  addUncertainty(covariance, lens, DRIFT_SIGMAS)
  return { mean: getLensParameters(lens), covariance }
}

function addUncertainty(covariance, lens, { focalLength, principalPoint, distortion }) {
  const size = LENS_PARAMETER_COUNT
  const principalPointVariance = (principalPoint * getHalfDiagonalPx(lens)) ** 2
  covariance[0] += (focalLength * lens.focalLengthPx) ** 2
  covariance[size + 1] += principalPointVariance
  covariance[2 * size + 2] += principalPointVariance
  for (const mode of DISTORTION_MODES) {
    for (let row = 0; row < 3; row++) {
      for (let column = 0; column < 3; column++) {
        covariance[(3 + row) * size + 3 + column] += distortion ** 2 * mode[row] * mode[column]
      }
    }
  }
}
