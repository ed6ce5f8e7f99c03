import { normalizeText } from './normalizeText'
import { sumSexagesimal } from './sexagesimal'
import { DAYS_PER_YEAR, MS_PER_DAY } from './units'

// Orbital elements give their dates in Terrestrial Time (TT), as does every Julian date here.

const UNIX_EPOCH_JULIAN_DATE = 2440587.5
const J2000_JULIAN_DATE = 2451545
// Constant since the leap second of 2016.
const TT_MINUS_UTC_MS = 69184
const YEAR_RANGE = { min: 1800, max: 2200 }
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(' ')
const JULIAN_DATE_PATTERN = /^(?:jd ?)?(\d{7}(?:\.\d*)?)$/
const CALENDAR_DATE_PATTERN =
  /^(\d{4})[-/. ]+(\d\d?|[a-z]{3,})[-/. ]+(\d\d?)(?:(\.\d*)|[ t](\d\d?):(\d\d)(?::(\d\d(?:\.\d+)?))?)?$/

export function convertTimeMsToJulianDate(timeMs) {
  return (timeMs + TT_MINUS_UTC_MS) / MS_PER_DAY + UNIX_EPOCH_JULIAN_DATE
}

export function convertJulianDateToTimeMs(julianDate) {
  return (julianDate - UNIX_EPOCH_JULIAN_DATE) * MS_PER_DAY - TT_MINUS_UTC_MS
}

export function getYearsSinceJ2000(timeMs) {
  return (convertTimeMsToJulianDate(timeMs) - J2000_JULIAN_DATE) / DAYS_PER_YEAR
}

/** Converts a date (`month` from 1, fractional `day`). Returns null when it does not exist. */
export function convertCalendarToJulianDate(year, month, day) {
  const wholeDay = Math.floor(day)
  const date = new Date(Date.UTC(year, month - 1, wholeDay))
  const exists =
    date.getUTCFullYear() === year &&
    date.getUTCMonth() === month - 1 &&
    date.getUTCDate() === wholeDay
  return exists ? date.getTime() / MS_PER_DAY + UNIX_EPOCH_JULIAN_DATE + (day - wholeDay) : null
}

/** Lowercases a typed date and puts its parts in the order year, month, day. */
function normalizeDate(text) {
  return normalizeText(text)
    .toLowerCase()
    .replace(/,?\s+/g, ' ')
    .replace(',', '.')
    .replace(/ ?(tt|tdb|utc?|z)$/, '')
    .replace(/^(\d{4})(\d\d)(\d\d(\.\d*)?)$/, '$1-$2-$3')
    .replace(/^(\d\d?(?:\.\d*)?)[- ]([a-z]{3,})\.?[- ](\d{4})/, '$3-$2-$1')
    .replace(/^([a-z]{3,})\.? (\d\d?(?:\.\d+)?) (\d{4})/, '$3-$1-$2')
}

function parseMonth(text) {
  return Number(text) || MONTH_NAMES.findIndex((name) => name.startsWith(text)) + 1
}

function parseCalendarDate(normalized) {
  const match = CALENDAR_DATE_PATTERN.exec(normalized)
  if (!match) return { error: 'dateFormat' }
  const [day, dayFraction, hours, minutes, seconds] = match
    .slice(3)
    .map((part) => Number(part) || 0)
  const midnight = convertCalendarToJulianDate(Number(match[1]), parseMonth(match[2]), day)
  if (midnight === null || hours >= 24 || minutes >= 60 || seconds >= 60) {
    return { error: 'dateInvalid' }
  }
  return { value: midnight + dayFraction + sumSexagesimal(hours, minutes, seconds) / 24 }
}

/**
 * Parses `2027-03-14.52`, `2027 Mar 14.52`, `2027-03-14 12:30` or a Julian date.
 * Returns `{ value }`, a Julian date, or `{ error }`.
 */
export function parsePerihelionDate(text) {
  if (text.trim() === '') return { error: 'required' }
  const normalized = normalizeDate(text)
  const julianMatch = JULIAN_DATE_PATTERN.exec(normalized)
  const result = julianMatch ? { value: Number(julianMatch[1]) } : parseCalendarDate(normalized)
  const isOutOfRange =
    result.value < convertCalendarToJulianDate(YEAR_RANGE.min, 1, 1) ||
    result.value >= convertCalendarToJulianDate(YEAR_RANGE.max + 1, 1, 1)
  return isOutOfRange ? { error: 'yearRange', ...YEAR_RANGE } : result
}

/** Formats as `2027-03-14.5200`, the precision that the Minor Planet Center publishes. */
export function formatJulianDate(julianDate) {
  const stepsPerDay = 10000
  const stepCount = Math.round((julianDate - UNIX_EPOCH_JULIAN_DATE) * stepsPerDay)
  const dayCount = Math.floor(stepCount / stepsPerDay)
  const date = new Date(dayCount * MS_PER_DAY).toISOString().slice(0, 10)
  return `${date}.${String(stepCount - dayCount * stepsPerDay).padStart(4, '0')}`
}
