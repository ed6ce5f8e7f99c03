import { parseLatitude, parseLongitude } from './parseCoordinates'

/** Bounds the work that pasted text can cause. */
export const MAX_PAIR_LENGTH = 100
// Brackets, a geo: URI with its uncertainty, or a map link's "@" with its zoom level.
const WRAPPER_PATTERN = /^(geo:|[([@])|([)\]]|;u=[\d.]+|,[\d.]+z)$/gi
const SEPARATOR_PATTERN = /\s*[,，;/]\s*|\s+/g
const NUMBER_PATTERN = /\d+([.,]\d+)?/g
const LONGITUDE_MARK_PATTERN = /lon|lng|(^|[^a-z])(e|east|w|west)([^a-z]|$)/i

// A value that is out of range still goes to its field, whose error then names the cause.
function isCoordinate({ error }) {
  return !error || error === 'latitudeRange' || error === 'longitudeRange'
}

function countNumbers(text) {
  return text.match(NUMBER_PATTERN).length
}

function splitAtSeparator({ 0: separator, index, input }) {
  const first = input.slice(0, index)
  const second = input.slice(index + separator.length)
  return LONGITUDE_MARK_PATTERN.test(first)
    ? { latitude: second, longitude: first }
    : { latitude: first, longitude: second }
}

/**
 * Splits a position, as maps and GPS apps write it, into the texts `{ latitude, longitude }`.
 * Returns null for a single coordinate, such as `48,85` or `48 51`, and for ambiguous text.
 */
export function splitCoordinatePair(text) {
  if (text.length > MAX_PAIR_LENGTH) return null
  const pairText = text.trim().replace(WRAPPER_PATTERN, '').trim()
  const isSingle = [parseLatitude(pairText), parseLongitude(pairText)].some(isCoordinate)
  if (isSingle && !pairText.includes(', ')) return null

  const pairs = Array.from(pairText.matchAll(SEPARATOR_PATTERN), splitAtSeparator).filter(
    ({ latitude, longitude }) =>
      isCoordinate(parseLatitude(latitude)) &&
      isCoordinate(parseLongitude(longitude)) &&
      countNumbers(latitude) === countNumbers(longitude)
  )
  return pairs.length === 1 ? pairs[0] : null
}
