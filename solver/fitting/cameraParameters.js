import { quat, vec3 } from 'gl-matrix'
import { convertPixelToOpticalVector, getCameraToOpticalRotation } from '../lens'

// A camera is `{lens, rotation}`, where `rotation` turns optical-frame vectors into J2000. Its
// parameters are three small rotations of the sky about the optical axes, then the lens's six.

export const ROTATION_PARAMETER_COUNT = 3
export const LENS_PARAMETER_COUNT = 6
export const PARAMETER_COUNT = ROTATION_PARAMETER_COUNT + LENS_PARAMETER_COUNT

/** Returns the rotation that turns camera-frame vectors into J2000. */
export function getAttitude({ lens, rotation }) {
  return quat.multiply([], rotation, getCameraToOpticalRotation(lens))
}

/** The inverse of `getAttitude`. */
export function createCamera(lens, attitude) {
  const opticalToCamera = quat.conjugate([], getCameraToOpticalRotation(lens))
  return { lens, rotation: quat.multiply([], attitude, opticalToCamera) }
}

export function convertPixelToSkyVector({ lens, rotation }, { x, y }) {
  const vector = convertPixelToOpticalVector(lens, x, y)
  return vec3.transformQuat(vector, vector, rotation)
}

export function getLensParameters({ focalLengthPx, principalX, principalY, distortion }) {
  return [focalLengthPx, principalX, principalY, distortion[0], distortion[1], distortion[2]]
}

/** Returns the camera whose parameters differ by `step`. */
export function applyStep({ lens, rotation }, step) {
  const { distortion } = lens
  // The step turns the sky, so the camera turns the opposite way.
  const stepRotation = [-step[0] / 2, -step[1] / 2, -step[2] / 2, 1]
  return {
    rotation: quat.normalize(stepRotation, quat.multiply(stepRotation, rotation, stepRotation)),
    lens: {
      width: lens.width,
      height: lens.height,
      mirrored: lens.mirrored,
      focalLengthPx: lens.focalLengthPx + step[3],
      principalX: lens.principalX + step[4],
      principalY: lens.principalY + step[5],
      distortion: [distortion[0] + step[6], distortion[1] + step[7], distortion[2] + step[8]],
    },
  }
}

/** Embeds a matrix over the lens parameters in one over all parameters. */
export function expandLensMatrix(lensMatrix, rotationDiagonal) {
  const matrix = new Float64Array(PARAMETER_COUNT * PARAMETER_COUNT)
  for (let axis = 0; axis < ROTATION_PARAMETER_COUNT; axis++) {
    matrix[axis * (PARAMETER_COUNT + 1)] = rotationDiagonal
  }
  for (let index = 0; index < lensMatrix.length; index++) {
    matrix[getExpandedIndex(index)] = lensMatrix[index]
  }
  return matrix
}

/** The inverse of `expandLensMatrix`. Returns a plain array, which survives JSON. */
export function extractLensMatrix(matrix) {
  const length = LENS_PARAMETER_COUNT * LENS_PARAMETER_COUNT
  return Array.from({ length }, (_, index) => matrix[getExpandedIndex(index)])
}

function getExpandedIndex(lensIndex) {
  const row = ROTATION_PARAMETER_COUNT + Math.floor(lensIndex / LENS_PARAMETER_COUNT)
  return row * PARAMETER_COUNT + ROTATION_PARAMETER_COUNT + (lensIndex % LENS_PARAMETER_COUNT)
}
