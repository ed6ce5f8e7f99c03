import { normalizeText } from './normalizeText'
import { sumSexagesimal } from './sexagesimal'
import { DEGREES_PER_HOUR } from './units'

// Each parser returns `{ value }` in degrees, or `{ error }`, a key in localization/en/forms.js.

const LABEL_PATTERN =
  /^\s*(right ascension|r\.?a|declination|decl?|latitude|lat|longitude|long?|lng|α|δ)\.?\s*[:=]?/i
// An epoch or a footnote mark, copied from a web page with the coordinate.
const ANNOTATION_PATTERN = /\(?J2000(\.0)?\)?|\[\d+\]$/gi
// After minutes marked "m" or "min", "s" is seconds. "S" is south, unless all is in capitals.
const SECONDS_LETTER_PATTERN =
  /([mM](?:in\w*?)?\s*[\d.,]+\s*)s(?!ec|outh)|(M(?:IN\w*?)?\s*[\d.,]+\s*)S(?!EC|ec|OUTH|outh)/
const NUMBER = String.raw`(\d+(?:\.\d*)?|\.\d+)`
const ANGLE_PATTERN = new RegExp(
  `^([+-]?)${NUMBER}(?:([h°: ])(?:${NUMBER}(?:[': ](?:${NUMBER}"?)?)?)?)?$`
)

function removeLabels(text) {
  return text.trim().replace(ANNOTATION_PATTERN, '').replace(LABEL_PATTERN, '')
}

/** Rewrites the ways of marking sexagesimal parts to `h`, `°`, `'`, `"`, `:` or one space. */
function normalizeAngle(text) {
  return (
    normalizeText(removeLabels(text))
      .replace(SECONDS_LETTER_PATTERN, '$1$2"')
      .toLowerCase()
      .replace(/hours?|hrs?|ʰ/g, 'h')
      .replace(/(arc)?sec(ond)?s?|['′’‘´`]{2}|[″”“ˢ]/g, '"')
      .replace(/(arc)?min(ute)?s?|[m′’‘´`ᵐ]/g, "'")
      .replace(/deg(ree)?s?|[dº˚*]/g, '°')
      .replace(/,(\s|$)/g, ' ')
      .replace(/,/g, '.')
      .replace(/\s+/g, ' ')
      .replace(/ ?([h°'":]) ?/g, '$1')
      // Almanacs put the unit before the decimals: 27".5.
      .replace(/([h°'"])(\.\d+)/, '$2$1')
      // Catalog names pack the three parts together: 213327.0.
      .replace(/^([+-]?\d\d)(\d\d)(\d\d(\.\d+)?)$/, '$1:$2:$3')
      .trim()
  )
}

/** Returns `{ value, unit, hasSign, isSexagesimal }` for normalized text, or `{ error }`. */
function parseAngle(normalized, formatError) {
  const match = ANGLE_PATTERN.exec(normalized)
  if (!match) return { error: formatError }

  const [, sign, whole, unit, minutes, seconds] = match
  const parts = [whole, minutes, seconds].filter((part) => part !== undefined)
  if (parts.slice(0, -1).some((part) => part.includes('.'))) return { error: 'fractionNotLast' }
  if (Number(minutes) >= 60) return { error: 'minutesRange' }
  if (Number(seconds) >= 60) return { error: 'secondsRange' }

  const absoluteValue = sumSexagesimal(...parts)
  return {
    // Subtracting from zero avoids -0.
    value: sign === '-' ? 0 - absoluteValue : absoluteValue,
    unit,
    hasSign: sign !== '',
    isSexagesimal: parts.length > 1,
  }
}

/** Parses an angle whose sign may be given as a compass direction before or after it. */
function parseSignedAngle(text, { name, limitDeg, positiveDirection, negativeDirection }) {
  if (text.trim() === '') return { error: 'required' }
  const [, prefix, numberText, suffix] = /^([a-z]*) ?(.*?) ?([a-z]*)$/.exec(normalizeAngle(text))
  const direction = prefix + suffix
  const isNegative = [negativeDirection, negativeDirection[0]].includes(direction)
  const isPositive = [positiveDirection, positiveDirection[0]].includes(direction)

  const angle = parseAngle(numberText, `${name}Format`)
  if (angle.error) return angle
  if (angle.unit === 'h' || (direction && !isNegative && !isPositive)) {
    return { error: `${name}Format` }
  }
  if ((isNegative && angle.hasSign) || (isPositive && angle.value < 0)) {
    return { error: 'signAndDirection' }
  }
  if (Math.abs(angle.value) > limitDeg) return { error: `${name}Range` }
  return { value: isNegative ? 0 - angle.value : angle.value }
}

/** Sexagesimal input is in hours unless marked as degrees. A bare number to 24 is ambiguous. */
export function parseRightAscension(text) {
  if (text.trim() === '') return { error: 'required' }
  const angle = parseAngle(normalizeAngle(text.toLowerCase()), 'rightAscensionFormat')
  if (angle.error) return angle

  const { value, unit, isSexagesimal } = angle
  const isHours = unit === 'h' || (isSexagesimal && unit !== '°')
  if (!isHours && unit !== '°' && value > 0 && value < 24) return { error: 'hoursOrDegrees' }
  const raDeg = isHours ? value * DEGREES_PER_HOUR : value
  return raDeg >= 0 && raDeg < 360 ? { value: raDeg } : { error: 'rightAscensionRange' }
}

const NORTH_SOUTH_AXIS = { limitDeg: 90, positiveDirection: 'north', negativeDirection: 'south' }
const EAST_WEST_AXIS = { limitDeg: 180, positiveDirection: 'east', negativeDirection: 'west' }

export function parseDeclination(text) {
  return parseSignedAngle(text, { name: 'declination', ...NORTH_SOUTH_AXIS })
}

export function parseLatitude(text) {
  return parseSignedAngle(text, { name: 'latitude', ...NORTH_SOUTH_AXIS })
}

/** East is positive. */
export function parseLongitude(text) {
  return parseSignedAngle(text, { name: 'longitude', ...EAST_WEST_AXIS })
}
