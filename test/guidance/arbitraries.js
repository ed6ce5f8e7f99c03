import * as fc from 'fast-check'
import { quat } from 'gl-matrix'
import { convertAltAzToVector } from '../../sky/vectors'

/** Uniform in steps of 0.001°. `fc.double` would spend most runs near zero. */
export function anyAngleDeg(minDeg, maxDeg) {
  return fc.integer({ min: 1000 * minDeg, max: 1000 * maxDeg }).map((count) => count / 1000)
}

export const anyAttitude = fc
  .tuple(anyAngleDeg(0, 360), anyAngleDeg(-90, 90), anyAngleDeg(0, 360))
  .map((anglesDeg) => quat.fromEuler([], ...anglesDeg))

export const anySkyVector = fc
  .record({ altitudeDeg: anyAngleDeg(0, 90), azimuthDeg: anyAngleDeg(0, 360) })
  .map(convertAltAzToVector)
