import { RADIANS_PER_DEGREE } from '../sky/angles'
import { getSeparationDeg } from '../sky/vectors'

export const OPTICAL_AXIS = [0, 0, 1]

/**
 * Returns the east and north angles from the solved center to a camera vector. `rollDeg` is the
 * position angle of picture-up, from north through east.
 */
export function convertAxisToOffset(axis, rollDeg) {
  const distanceDeg = getSeparationDeg(axis, OPTICAL_AXIS)
  const positionAngle = rollDeg * RADIANS_PER_DEGREE + Math.atan2(-axis[0], -axis[1])
  return {
    offsetRaDeg: distanceDeg * Math.sin(positionAngle),
    offsetDecDeg: distanceDeg * Math.cos(positionAngle),
    rollDeg,
  }
}

/** The inverse of `convertAxisToOffset`: the tube's axis as a camera vector. */
export function convertOffsetToAxis({ offsetRaDeg, offsetDecDeg, rollDeg }) {
  const distance = Math.hypot(offsetRaDeg, offsetDecDeg) * RADIANS_PER_DEGREE
  const bearing = Math.atan2(offsetRaDeg, offsetDecDeg) - rollDeg * RADIANS_PER_DEGREE
  const radius = Math.sin(distance)
  return [-radius * Math.sin(bearing), -radius * Math.cos(bearing), Math.cos(distance)]
}
