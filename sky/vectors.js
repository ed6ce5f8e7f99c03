import { vec3 } from 'gl-matrix'
import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE, wrapDegrees360 } from './angles'

/** Returns the equatorial unit vector: x toward RA 0°, z toward the north pole. */
export function convertRaDecToVector({ raDeg, decDeg }) {
  const ra = raDeg * RADIANS_PER_DEGREE
  const dec = decDeg * RADIANS_PER_DEGREE
  return [Math.cos(dec) * Math.cos(ra), Math.cos(dec) * Math.sin(ra), Math.sin(dec)]
}

export function convertVectorToRaDec(vector) {
  return {
    raDeg: wrapDegrees360(Math.atan2(vector[1], vector[0]) * DEGREES_PER_RADIAN),
    decDeg: Math.atan2(vector[2], Math.hypot(vector[0], vector[1])) * DEGREES_PER_RADIAN,
  }
}

/** Returns the horizontal unit vector: x north, y west, z up. Azimuth runs north through east. */
export function convertAltAzToVector({ altitudeDeg, azimuthDeg }) {
  return convertRaDecToVector({ raDeg: -azimuthDeg, decDeg: altitudeDeg })
}

export function convertVectorToAltAz(vector) {
  const { raDeg, decDeg } = convertVectorToRaDec(vector)
  return { altitudeDeg: decDeg, azimuthDeg: wrapDegrees360(-raDeg) }
}

/** Returns the angle between two directions. Unlike acos, atan2 stays precise near 0° and 180°. */
export function getSeparationDeg(first, second) {
  const sine = vec3.length(vec3.cross([0, 0, 0], first, second))
  return Math.atan2(sine, vec3.dot(first, second)) * DEGREES_PER_RADIAN
}
