import { Illumination, KM_PER_AU, PairLongitude } from 'astronomy-engine'
import { vec3 } from 'gl-matrix'
import { DEGREES_PER_RADIAN } from './angles'
import { getBodyPositionAu } from './targetPosition'
import { createTarget } from './targetTypes'

const EQUATORIAL_RADII_KM = {
  Sun: 695700,
  Moon: 1738,
  Mercury: 2441,
  Venus: 6052,
  Mars: 3396,
  Jupiter: 71492,
  Saturn: 60268,
  Uranus: 25559,
  Neptune: 24764,
}

function createBody(name, type, interest) {
  return createTarget({ id: name, name, type, interest })
}

export const MOON = createBody('Moon', 'moon', 5)

export const PLANETS_AND_MOON = [
  MOON,
  createBody('Saturn', 'planet', 5),
  createBody('Jupiter', 'planet', 5),
  createBody('Mars', 'planet', 4),
  createBody('Venus', 'planet', 3),
  createBody('Uranus', 'planet', 3),
  createBody('Mercury', 'planet', 2),
  createBody('Neptune', 'planet', 2),
]

/** Returns the angular radius of the Sun, the Moon or a planet. `site` may be null. */
export function getDiskRadiusDeg(body, site, timeMs) {
  const distanceKm = vec3.length(getBodyPositionAu(body, site, timeMs)) * KM_PER_AU
  return Math.asin(EQUATORIAL_RADII_KM[body.id] / distanceKm) * DEGREES_PER_RADIAN
}

/** Returns `{ illuminatedFraction, isLitFromWest, ringTiltDeg }`. Only Saturn has a ring tilt. */
export function getPlanetAspect(planet, timeMs) {
  const date = new Date(timeMs)
  const illumination = Illumination(planet.id, date)
  return {
    illuminatedFraction: illumination.phase_fraction,
    isLitFromWest: PairLongitude(planet.id, 'Sun', date) < 180,
    ringTiltDeg: illumination.ring_tilt ?? null,
  }
}
