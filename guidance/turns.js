import { quat, vec3 } from 'gl-matrix'
import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from '../sky/angles'
import { MS_PER_SIDEREAL_DAY } from '../utils/units'

// A turn is a rotation vector: its direction is the axis and its length the angle in degrees.

const CELESTIAL_POLE = [0, 0, 1]

export function convertTurnToQuaternion(turn) {
  const axis = vec3.normalize([0, 0, 0], turn)
  return quat.setAxisAngle([0, 0, 0, 1], axis, vec3.length(turn) * RADIANS_PER_DEGREE)
}

/** Returns the shorter of the two turns that a quaternion stands for. */
export function convertQuaternionToTurn([x, y, z, w]) {
  const angleDeg = 2 * Math.atan2(Math.hypot(x, y, z), Math.abs(w)) * DEGREES_PER_RADIAN
  return vec3.scale([], vec3.normalize([], [x, y, z]), w < 0 ? -angleDeg : angleDeg)
}

/** Returns the turn between two attitudes, in the camera's own axes. */
export function getTurnBetween(fromAttitude, toAttitude) {
  return convertQuaternionToTurn(quat.multiply([], quat.conjugate([], fromAttitude), toAttitude))
}

/** The inverse of `getTurnBetween`, with `turn` scaled by `fraction`. */
export function applyTurn(attitude, turn, fraction = 1) {
  return quat.multiply([], attitude, convertTurnToQuaternion(vec3.scale([], turn, fraction)))
}

/**
 * Returns the J2000 attitude at `monotonicMs` of a camera that has not moved against the ground
 * since `pose`. This needs no site or wall clock, so a change of either cannot disturb tracking.
 */
export function getRestingAttitude(pose, monotonicMs) {
  const angle = (2 * Math.PI * (monotonicMs - pose.monotonicMs)) / MS_PER_SIDEREAL_DAY
  return quat.multiply([], quat.setAxisAngle([], CELESTIAL_POLE, angle), pose.attitude)
}

/** Returns the turn against the ground between two `{ attitude, monotonicMs }` poses. */
export function getGroundTurn(fromPose, toPose) {
  return getTurnBetween(getRestingAttitude(fromPose, toPose.monotonicMs), toPose.attitude)
}
