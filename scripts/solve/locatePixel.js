import { vec3 } from 'gl-matrix'
import { convertPixelToCameraVector } from '../../solver/lens'

/** Returns the J2000 unit vector that a solved result puts at the pixel. */
export function locatePixel({ lens, attitude }, { x, y }) {
  return vec3.transformQuat([], convertPixelToCameraVector(lens, x, y), attitude)
}
