import { quat, vec3 } from 'gl-matrix'
import { RADIANS_PER_DEGREE } from '../sky/angles'
import { getSeparationDeg } from '../sky/vectors'

// Two frames meet here. The optical frame's z axis passes through the fitted principal point,
// which moves as the lens is refined. The camera frame's z axis passes through the center pixel,
// which does not, so it is the only frame that leaves the solver.

// Each iteration cuts the error about tenfold for a phone's lens.
const INVERSE_ITERATION_COUNT = 12

/** Returns a pinhole lens whose principal point is the center of the frame. */
export function createLens({ width, height, focalLengthPx }) {
  return {
    width,
    height,
    mirrored: false,
    focalLengthPx,
    principalX: (width - 1) / 2,
    principalY: (height - 1) / 2,
    distortion: [0, 0, 0],
  }
}

export function convertFovToFocalLengthPx(fovDeg, width) {
  return width / 2 / Math.tan((fovDeg * RADIANS_PER_DEGREE) / 2)
}

export function getHalfDiagonalPx({ width, height }) {
  return Math.sqrt(width * width + height * height) / 2
}

/** Returns pinhole radius / measured radius. Radii are in half diagonals. */
export function getUndistortionScale(lens, squaredRadius) {
  const { distortion } = lens
  // The polynomial is unconstrained beyond the farthest corner, so it is held constant there.
  const square =
    squaredRadius <= 1 ? squaredRadius : Math.min(squaredRadius, getSquaredCornerRadius(lens))
  return 1 + square * (distortion[0] + square * (distortion[1] + square * distortion[2]))
}

export function convertPixelToOpticalVector(lens, x, y) {
  const offsetX = lens.mirrored ? lens.principalX - x : x - lens.principalX
  const offsetY = y - lens.principalY
  const squaredHalfDiagonal = (lens.width * lens.width + lens.height * lens.height) / 4
  const squaredRadius = (offsetX * offsetX + offsetY * offsetY) / squaredHalfDiagonal
  const depth = lens.focalLengthPx / getUndistortionScale(lens, squaredRadius)
  const length = Math.sqrt(offsetX * offsetX + offsetY * offsetY + depth * depth)
  return [offsetX / length, offsetY / length, depth / length]
}

/** Returns the shortest rotation that turns camera-frame vectors into optical-frame vectors. */
export function getCameraToOpticalRotation(lens) {
  const center = convertPixelToOpticalVector(lens, (lens.width - 1) / 2, (lens.height - 1) / 2)
  // quat.rotationTo rounds angles under 5 arcminutes to zero.
  return quat.normalize([], [-center[1], center[0], 0, 1 + center[2]])
}

/** Returns the unit vector in the camera frame that the pixel looks along. */
export function convertPixelToCameraVector(lens, x, y) {
  const opticalToCamera = quat.conjugate([], getCameraToOpticalRotation(lens))
  return vec3.transformQuat([], convertPixelToOpticalVector(lens, x, y), opticalToCamera)
}

/** Returns `{x, y}`, which may lie outside the frame, or null for a vector behind the camera. */
export function convertCameraVectorToPixel(lens, vector) {
  const [x, y, z] = vec3.transformQuat([], vector, getCameraToOpticalRotation(lens))
  if (z <= 0) return null

  const pinholeRadius = (lens.focalLengthPx * Math.hypot(x, y)) / z / getHalfDiagonalPx(lens)
  let undistortionScale = 1
  for (let iteration = 0; iteration < INVERSE_ITERATION_COUNT; iteration++) {
    undistortionScale = getUndistortionScale(lens, (pinholeRadius / undistortionScale) ** 2)
  }
  const scale = lens.focalLengthPx / z / undistortionScale
  return { x: lens.principalX + (lens.mirrored ? -x : x) * scale, y: lens.principalY + y * scale }
}

/** Returns the angle between the middles of the frame's left and right edges. */
export function getFovDeg(lens) {
  const middleY = (lens.height - 1) / 2
  return getSeparationDeg(
    convertPixelToOpticalVector(lens, -0.5, middleY),
    convertPixelToOpticalVector(lens, lens.width - 0.5, middleY)
  )
}

/** Returns the derivative of `getUndistortionScale` with respect to `squaredRadius`, in the frame. */
export function getUndistortionSlope({ distortion }, squaredRadius) {
  return distortion[0] + squaredRadius * (2 * distortion[1] + 3 * squaredRadius * distortion[2])
}

function getSquaredCornerRadius(lens) {
  const x = Math.max(lens.principalX + 0.5, lens.width - 0.5 - lens.principalX)
  const y = Math.max(lens.principalY + 0.5, lens.height - 0.5 - lens.principalY)
  return (x * x + y * y) / getHalfDiagonalPx(lens) ** 2
}
