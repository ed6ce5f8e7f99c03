import { quat, vec3 } from 'gl-matrix'
import { getAttitude } from '../fitting/cameraParameters'
import { convertCameraVectorToPixel, convertPixelToCameraVector } from '../lens'
import { getApparentStarVector } from './matchStars'

/** Returns the pixels at which `camera` shows the `count` brightest stars of its frame. */
export function predictStarPixels(sky, camera, count) {
  const { starVectors } = sky.starIndex
  const { lens } = camera
  const attitude = getAttitude(camera)
  const skyToCamera = quat.conjugate([], attitude)
  const [axisX, axisY, axisZ] = vec3.transformQuat([], [0, 0, 1], attitude)
  const cornerCosine = convertPixelToCameraVector(lens, 0, 0)[2]
  const pixels = []

  for (let offset = 0; offset < starVectors.length && pixels.length < count; offset += 3) {
    const cosine =
      starVectors[offset] * axisX +
      starVectors[offset + 1] * axisY +
      starVectors[offset + 2] * axisZ
    if (cosine < cornerCosine) continue
    const vector = vec3.transformQuat([], getApparentStarVector(sky, offset / 3), skyToCamera)
    const { x, y } = convertCameraVectorToPixel(lens, vector)
    if (x >= 0 && y >= 0 && x < lens.width && y < lens.height) pixels.push({ x, y })
  }
  return pixels
}
