import { quat, vec3 } from 'gl-matrix'

// The simulator imports no maths from the app, so an error in one cannot cancel out in the other.
// Directions are unit vectors. Horizontal axes are x north, y west, z up.

export const RADIANS_PER_DEG = Math.PI / 180

export function createDirection(longitudeDeg, latitudeDeg) {
  const longitude = longitudeDeg * RADIANS_PER_DEG
  const latitude = latitudeDeg * RADIANS_PER_DEG
  const radius = Math.cos(latitude)
  return [radius * Math.cos(longitude), radius * Math.sin(longitude), Math.sin(latitude)]
}

/** Returns the longitude from 0° to 360°. */
export function getLongitudeDeg([x, y]) {
  return (Math.atan2(y, x) / RADIANS_PER_DEG + 360) % 360
}

export function getLatitudeDeg([x, y, z]) {
  return Math.atan2(z, Math.sqrt(x * x + y * y)) / RADIANS_PER_DEG
}

export function getAltAz(direction) {
  return {
    altitudeDeg: getLatitudeDeg(direction),
    azimuthDeg: (360 - getLongitudeDeg(direction)) % 360,
  }
}

export function getAngleDeg(first, second) {
  return vec3.angle(first, second) / RADIANS_PER_DEG
}

/** Returns the equivalent angle from −180° to 180°. */
export function getShortestTurnDeg(angleDeg) {
  return angleDeg - 360 * Math.round(angleDeg / 360)
}

export function createRotation(axis, angleDeg) {
  return quat.setAxisAngle([], axis, angleDeg * RADIANS_PER_DEG)
}

/** Multiplies quaternions. The last one is applied first. */
export function composeRotations(...rotations) {
  return rotations.reduce((product, rotation) => quat.multiply([], product, rotation))
}

/** Returns the turn between two attitudes as axis × angle in radians, in the body's own axes. */
export function getBodyTurn(fromAttitude, toAttitude) {
  const [x, y, z, w] = quat.multiply([], quat.conjugate([], fromAttitude), toAttitude)
  const sine = Math.sqrt(x * x + y * y + z * z)
  if (sine === 0) return [0, 0, 0]
  return vec3.scale([], [x, y, z], (2 * Math.atan(sine / w)) / sine)
}

export function clampToRange(value, min, max) {
  return Math.min(max, Math.max(min, value))
}
