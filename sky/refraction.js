import { Refraction } from 'astronomy-engine'
import { vec3 } from 'gl-matrix'
import { RADIANS_PER_DEGREE } from './angles'
import { getSeparationDeg } from './vectors'

// Each iteration cuts the error at least fivefold, so this leaves under a milliarcsecond.
const INVERSE_ITERATION_COUNT = 10

/** Returns the refraction at an airless altitude, for 10 °C and 1010 hPa. */
function getRefractionDeg(airlessAltitudeDeg) {
  // The formula dips just below zero at the zenith.
  return Math.max(0, Refraction('normal', airlessAltitudeDeg))
}

/**
 * Returns the airless altitude of a direction seen at `apparentAltitudeDeg`. The library's own
 * InverseRefraction is avoided because its loop has no iteration limit.
 */
export function getAirlessAltitudeDeg(apparentAltitudeDeg) {
  let altitudeDeg = apparentAltitudeDeg
  for (let iteration = 0; iteration < INVERSE_ITERATION_COUNT; iteration++) {
    altitudeDeg = apparentAltitudeDeg - getRefractionDeg(altitudeDeg)
  }
  return altitudeDeg
}

/** Returns the altitude at which a direction at `airlessAltitudeDeg` is seen. */
export function getApparentAltitudeDeg(airlessAltitudeDeg) {
  return airlessAltitudeDeg + getRefractionDeg(airlessAltitudeDeg)
}

function changeAltitude(vector, zenith, getNextAltitudeDeg) {
  const altitude = getNextAltitudeDeg(90 - getSeparationDeg(vector, zenith)) * RADIANS_PER_DEGREE
  const result = vec3.scaleAndAdd([], vector, zenith, -vec3.dot(vector, zenith))
  vec3.scale(result, vec3.normalize(result, result), Math.cos(altitude))
  return vec3.scaleAndAdd(result, result, zenith, Math.sin(altitude))
}

/** Lifts an airless direction to where it is seen. `zenith` is in the same frame as `vector`. */
export function applyRefraction(vector, zenith) {
  return changeAltitude(vector, zenith, getApparentAltitudeDeg)
}

/** The inverse of `applyRefraction`. */
export function removeRefraction(vector, zenith) {
  return changeAltitude(vector, zenith, getAirlessAltitudeDeg)
}
