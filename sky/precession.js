import { Rotation_EQD_EQJ, Rotation_EQJ_EQD } from 'astronomy-engine'
import { vec3 } from 'gl-matrix'
import { convertRotationToQuaternion } from './rotations'

/** Turns a J2000 vector to the true equator and equinox of date (precession and nutation). */
export function convertJ2000ToOfDate(vector, timeMs) {
  const rotation = Rotation_EQJ_EQD(new Date(timeMs))
  return vec3.transformQuat([], vector, convertRotationToQuaternion(rotation))
}

/** The inverse of `convertJ2000ToOfDate`. */
export function convertOfDateToJ2000(vector, timeMs) {
  const rotation = Rotation_EQD_EQJ(new Date(timeMs))
  return vec3.transformQuat([], vector, convertRotationToQuaternion(rotation))
}
