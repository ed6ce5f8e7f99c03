import { splitSexagesimal } from './sexagesimal'
import { ARCMIN_PER_DEGREE, ARCSEC_PER_ARCMIN, DEGREES_PER_HOUR } from './units'

const MINUS_SIGN = '\u2212'

function formatTwoDigits(value, decimals = 0) {
  return (value < 10 ? '0' : '') + value.toFixed(decimals)
}

/** Formats a number with a true minus sign, which a value that rounds to zero does not get. */
export function formatDecimal(value, decimals) {
  const digits = Math.abs(value).toFixed(decimals)
  return value < 0 && Number(digits) > 0 ? MINUS_SIGN + digits : digits
}

/** Formats as `12.3°`, or as `12° 18′` when `angleUnit` is 'sexagesimal' and `decimals` > 0. */
export function formatAngle(angleDeg, angleUnit, decimals = 1) {
  if (angleUnit !== 'sexagesimal' || decimals === 0) return `${formatDecimal(angleDeg, decimals)}°`
  const { isNegative, whole, minutes } = splitSexagesimal(angleDeg, { partCount: 2 })
  return `${isNegative ? MINUS_SIGN : ''}${whole}° ${formatTwoDigits(minutes)}′`
}

/** Formats as `00h 42m 44.4s`. */
export function formatRightAscension(raDeg) {
  const { whole, minutes, seconds } = splitSexagesimal(raDeg / DEGREES_PER_HOUR, {
    decimals: 1,
    modulus: 24,
  })
  return `${formatTwoDigits(whole)}h ${formatTwoDigits(minutes)}m ${formatTwoDigits(seconds, 1)}s`
}

/** Formats as `+41° 16′ 08″`. */
export function formatDeclination(decDeg) {
  const { isNegative, whole, minutes, seconds } = splitSexagesimal(decDeg)
  const degrees = (isNegative ? MINUS_SIGN : '+') + formatTwoDigits(whole)
  return `${degrees}° ${formatTwoDigits(minutes)}′ ${formatTwoDigits(seconds)}″`
}

function roundForDisplay(value) {
  return Number(value.toFixed(value < 10 ? 1 : 0))
}

/** Formats an apparent size as `3.2°`, `17′` or `42″`. `unitReferenceArcmin` picks the unit. */
export function formatAngularSize(sizeArcmin, unitReferenceArcmin = sizeArcmin) {
  if (unitReferenceArcmin >= 120) return `${roundForDisplay(sizeArcmin / ARCMIN_PER_DEGREE)}°`
  if (unitReferenceArcmin >= 1) return `${roundForDisplay(sizeArcmin)}′`
  return `${roundForDisplay(sizeArcmin * ARCSEC_PER_ARCMIN)}″`
}
