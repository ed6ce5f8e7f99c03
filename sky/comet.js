import { Body, C_AUDAY, HelioVector } from 'astronomy-engine'
import { quat, vec3 } from 'gl-matrix'
import { convertTimeMsToJulianDate } from '../utils/julianDate'
import { RADIANS_PER_DEGREE } from './angles'
import { ECLIPTIC_TO_J2000 } from './rotations'

const GAUSSIAN_GRAVITATIONAL_CONSTANT = 0.01720209895
// Below this |z| the closed forms of the Stumpff functions lose precision to cancellation.
const STUMPFF_SERIES_LIMIT = 0.1
const STUMPFF_TERM_COUNT = 8
// Enough halvings to exhaust a double's 53 bits.
const BISECTION_COUNT = 60
const LIGHT_TIME_ITERATION_COUNT = 3
// The Minor Planet Center's value for a comet whose brightening has not been measured.
const DEFAULT_MAGNITUDE_SLOPE = 4

/** Returns the Stumpff functions C(z) and S(z). */
function computeStumpff(z) {
  if (z >= STUMPFF_SERIES_LIMIT) {
    const root = Math.sqrt(z)
    return { c: (1 - Math.cos(root)) / z, s: (root - Math.sin(root)) / (root * z) }
  }
  if (z <= -STUMPFF_SERIES_LIMIT) {
    const root = Math.sqrt(-z)
    return { c: (1 - Math.cosh(root)) / z, s: (root - Math.sinh(root)) / (root * z) }
  }
  let c = 0
  let s = 0
  let term = 1 / 2
  for (let index = 0; index < STUMPFF_TERM_COUNT; index++) {
    c += term
    term /= 2 * index + 3
    s += term
    term *= -z / (2 * index + 4)
  }
  return { c, s }
}

/**
 * Solves Kepler's equation in its universal form, q·χ + e·χ³·S = k·t, for the anomaly χ.
 * The left side is odd and increasing in χ for every conic, so bisection always converges.
 */
function solveUniversalAnomaly({ e, q }, daysSincePerihelion) {
  const scaledTime = GAUSSIAN_GRAVITATIONAL_CONSTANT * Math.abs(daysSincePerihelion)

  function isBelowRoot(anomaly) {
    const { s } = computeStumpff((anomaly * anomaly * (1 - e)) / q)
    return q * anomaly + e * anomaly ** 3 * s < scaledTime
  }

  let lower = 0
  let upper = 1
  while (isBelowRoot(upper)) upper *= 2
  for (let iteration = 0; iteration < BISECTION_COUNT; iteration++) {
    const middle = (lower + upper) / 2
    if (isBelowRoot(middle)) lower = middle
    else upper = middle
  }
  return Math.sign(daysSincePerihelion) * lower
}

/** Returns the two-body heliocentric position in au (ecliptic J2000) at a Julian date (TT). */
export function getHeliocentricPositionAu(orbit, julianDate) {
  const { e, q } = orbit
  const anomaly = solveUniversalAnomaly(orbit, julianDate - orbit.tp)
  const z = (anomaly * anomaly * (1 - e)) / q
  const { c, s } = computeStumpff(z)
  const inPlane = [q - anomaly * anomaly * c, Math.sqrt(q * (1 + e)) * anomaly * (1 - z * s), 0]

  const planeToEcliptic = quat.identity([])
  quat.rotateZ(planeToEcliptic, planeToEcliptic, orbit.om * RADIANS_PER_DEGREE)
  quat.rotateX(planeToEcliptic, planeToEcliptic, orbit.i * RADIANS_PER_DEGREE)
  quat.rotateZ(planeToEcliptic, planeToEcliptic, orbit.w * RADIANS_PER_DEGREE)
  return vec3.transformQuat([], inPlane, planeToEcliptic)
}

/** Returns the geocentric J2000 position in au, corrected for light time. */
export function getCometPositionAu(orbit, timeMs) {
  const julianDate = convertTimeMsToJulianDate(timeMs)
  const { x, y, z } = HelioVector(Body.Earth, new Date(timeMs))
  const position = [0, 0, 0]
  for (let iteration = 0; iteration < LIGHT_TIME_ITERATION_COUNT; iteration++) {
    const emissionDate = julianDate - vec3.length(position) / C_AUDAY
    vec3.transformQuat(position, getHeliocentricPositionAu(orbit, emissionDate), ECLIPTIC_TO_J2000)
    vec3.subtract(position, position, [x, y, z])
  }
  return position
}

/** Returns the predicted total magnitude, or null when `absoluteMagnitude` is unknown. */
export function getCometMagnitude({ orbit, absoluteMagnitude, slope }, timeMs) {
  if (absoluteMagnitude === null) return null
  const sunDistanceAu = vec3.length(
    getHeliocentricPositionAu(orbit, convertTimeMsToJulianDate(timeMs))
  )
  const earthDistanceAu = vec3.length(getCometPositionAu(orbit, timeMs))
  return (
    absoluteMagnitude +
    5 * Math.log10(earthDistanceAu) +
    2.5 * (slope ?? DEFAULT_MAGNITUDE_SLOPE) * Math.log10(sunDistanceAu)
  )
}

/** Returns the days since the elements' epoch (0 for a future epoch), or null with no epoch. */
export function getElementsAgeDays({ epoch }, timeMs) {
  return epoch === null ? null : Math.max(0, convertTimeMsToJulianDate(timeMs) - epoch)
}
