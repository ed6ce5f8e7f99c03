import { GeoVector, Illumination, ObserverVector } from 'astronomy-engine'
import { vec3 } from 'gl-matrix'
import { getYearsSinceJ2000 } from '../utils/julianDate'
import { applyAberration } from './aberration'
import { RADIANS_PER_DEGREE, wrapDegrees360 } from './angles'
import { getCometMagnitude, getCometPositionAu } from './comet'
import { convertJ2000ToHorizontal, convertSiteToObserver } from './observerFrame'
import { isPlanetOrMoon, isSolarSystemBody } from './targetTypes'
import {
  convertRaDecToVector,
  convertVectorToAltAz,
  convertVectorToRaDec,
  getSeparationDeg,
} from './vectors'

const MAS_PER_DEGREE = 3.6e6

function convertToArray({ x, y, z }) {
  return [x, y, z]
}

/**
 * Returns a solar-system body's J2000 position in au from `site`, or from the Earth's center when
 * `site` is null. Aberration is left out, as it is for the stars that a plate solve measures.
 */
export function getBodyPositionAu(target, site, timeMs) {
  const date = new Date(timeMs)
  const geocentric = target.orbit
    ? getCometPositionAu(target.orbit, timeMs)
    : convertToArray(GeoVector(target.id, date, false))
  if (site === null) return geocentric
  const sitePosition = convertToArray(ObserverVector(date, convertSiteToObserver(site), false))
  return vec3.subtract([], geocentric, sitePosition)
}

/** Returns the J2000 `{ raDeg, decDeg }` with proper motion. `site` may be null. */
export function getTargetRaDec(target, site, timeMs) {
  if (isSolarSystemBody(target)) {
    return convertVectorToRaDec(getBodyPositionAu(target, site, timeMs))
  }
  const { raDeg, decDeg, properMotion } = target
  if (!properMotion) return { raDeg, decDeg }

  const years = getYearsSinceJ2000(timeMs)
  const eastDeg = (properMotion.eastMasPerYear * years) / MAS_PER_DEGREE
  return {
    raDeg: wrapDegrees360(raDeg + eastDeg / Math.cos(decDeg * RADIANS_PER_DEGREE)),
    decDeg: decDeg + (properMotion.northMasPerYear * years) / MAS_PER_DEGREE,
  }
}

/** Returns the topocentric J2000 unit vector. */
export function getTargetVector(target, frame) {
  return convertRaDecToVector(getTargetRaDec(target, frame.site, frame.timeMs))
}

/** Returns the apparent (refracted) `{ altitudeDeg, azimuthDeg }`. */
export function getTargetAltAz(target, frame) {
  return convertVectorToAltAz(convertJ2000ToHorizontal(getTargetVector(target, frame), frame))
}

/**
 * Returns the J2000 vector with aberration, as almanacs use it to time events. It shifts the transit
 * of Polaris by up to two minutes. The Moon shares the Earth's motion, so it needs none.
 */
export function getTargetAberratedVector(target, frame) {
  const vector = getTargetVector(target, frame)
  return target.type === 'moon' ? vector : applyAberration(vector, frame.timeMs)
}

/** Returns the altitude without refraction, by which almanacs define events. */
export function getTargetAirlessAltitudeDeg(target, frame) {
  return 90 - getSeparationDeg(getTargetAberratedVector(target, frame), frame.zenith)
}

/** Returns the visual magnitude, or null when it is unknown. */
export function getTargetMagnitude(target, timeMs) {
  if (isPlanetOrMoon(target)) return Illumination(target.id, new Date(timeMs)).mag
  return target.orbit ? getCometMagnitude(target, timeMs) : target.magnitude
}
