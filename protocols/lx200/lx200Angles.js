import { splitSexagesimal, sumSexagesimal } from '../../utils/sexagesimal'
import { DEGREES_PER_HOUR } from '../../utils/units'

// Minutes are either decimal (low precision) or followed by seconds. 0xDF is Meade's degree mark.
const RA_PATTERN = /^ *(\d{1,2}):([0-5]\d(?:\.\d+)?)(?::([0-5]\d(?:\.\d+)?))?$/
const DEC_PATTERN = /^ *([+-]?)(\d{1,2})[*:\xdf]([0-5]\d)(?:[:']([0-5]\d(?:\.\d+)?))?$/

function padNumber(value, digitCount = 2) {
  return String(value).padStart(digitCount, '0')
}

/** Parses the argument of `:Sr` to degrees, or null. INDI rounds up to 24:00:00, which is 0. */
export function parseLx200Ra(text) {
  const match = RA_PATTERN.exec(text)
  if (!match) return null
  const hours = sumSexagesimal(...match.slice(1))
  return hours <= 24 ? (hours % 24) * DEGREES_PER_HOUR : null
}

/** Parses the argument of `:Sd` to degrees, or null. */
export function parseLx200Dec(text) {
  const match = DEC_PATTERN.exec(text)
  if (!match) return null
  const magnitudeDeg = sumSexagesimal(...match.slice(2))
  if (magnitudeDeg > 90) return null
  return match[1] === '-' ? -magnitudeDeg : magnitudeDeg
}

/** Formats an angle as `HH:MM:SS`, or `HH:MM.T` at low precision. */
export function formatLx200Hours(angleDeg, isHighPrecision) {
  const precision = isHighPrecision ? { partCount: 3 } : { partCount: 2, decimals: 1 }
  const { whole, minutes, seconds } = splitSexagesimal(angleDeg / DEGREES_PER_HOUR, {
    ...precision,
    modulus: 24,
  })
  return isHighPrecision
    ? `${padNumber(whole)}:${padNumber(minutes)}:${padNumber(seconds)}`
    : `${padNumber(whole)}:${padNumber(minutes.toFixed(1), 4)}`
}

// Stellarium rejects the apostrophe that Meade's specification puts before the seconds.
function joinDegreeParts({ whole, minutes, seconds }, digitCount, isHighPrecision) {
  const text = `${padNumber(whole, digitCount)}*${padNumber(minutes)}`
  return isHighPrecision ? `${text}:${padNumber(seconds)}` : text
}

/** Formats an angle as `sDD*MM:SS`, or `sDD*MM` at low precision. */
export function formatLx200SignedDegrees(angleDeg, isHighPrecision, digitCount = 2) {
  const parts = splitSexagesimal(angleDeg, { partCount: isHighPrecision ? 3 : 2 })
  return (parts.isNegative ? '-' : '+') + joinDegreeParts(parts, digitCount, isHighPrecision)
}

/** Formats an azimuth as `DDD*MM:SS`, or `DDD*MM` at low precision. */
export function formatLx200Azimuth(azimuthDeg, isHighPrecision) {
  const parts = splitSexagesimal(azimuthDeg, { partCount: isHighPrecision ? 3 : 2, modulus: 360 })
  return joinDegreeParts(parts, 3, isHighPrecision)
}
