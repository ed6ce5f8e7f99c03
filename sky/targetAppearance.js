import { ARCMIN_PER_DEGREE, ARCSEC_PER_ARCMIN } from '../utils/units'
import { findConstellation } from './constellations'
import { getDiskRadiusDeg } from './planets'
import { getTargetRaDec } from './targetPosition'
import { isPlanetOrMoon } from './targetTypes'

/** Returns the major axis, a planet's diameter or a double's separation; null when unknown. */
export function getTargetSizeArcmin(target, timeMs) {
  if (isPlanetOrMoon(target)) return 2 * ARCMIN_PER_DEGREE * getDiskRadiusDeg(target, null, timeMs)
  return target.type === 'doubleStar'
    ? target.separationArcsec / ARCSEC_PER_ARCMIN
    : target.sizeArcmin
}

/** Returns the full name of the constellation that the target is in. */
export function getTargetConstellation(target, timeMs) {
  return target.constellation ?? findConstellation(getTargetRaDec(target, null, timeMs)).name
}

function classifyFit(target, fieldFraction) {
  if (target.type === 'star') return 'point'
  if (fieldFraction === null) return 'unknown'
  return fieldFraction <= 1 ? 'fits' : 'tooLarge'
}

/**
 * Returns `{ fit, sizeArcmin, minorSizeArcmin, fieldFraction }`, where `fit` is 'point', 'fits',
 * 'tooLarge' or 'unknown'.
 */
export function getEyepieceFit(target, eyepieceFovArcmin, timeMs) {
  const sizeArcmin = getTargetSizeArcmin(target, timeMs)
  const fieldFraction = sizeArcmin === null ? null : sizeArcmin / eyepieceFovArcmin
  return {
    fit: classifyFit(target, fieldFraction),
    sizeArcmin,
    minorSizeArcmin: target.minorSizeArcmin,
    fieldFraction,
  }
}
