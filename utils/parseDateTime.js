import { isValid } from 'date-fns/isValid'
import { parse } from 'date-fns/parse'
import { normalizeText } from './normalizeText'

// Matched after every run of separators has become one space.
const DATE_PATTERNS = ['yyyy M d', 'yyyy MMMM d', 'd MMMM yyyy', 'MMMM d yyyy']
const DAY_FIRST_PATTERN = 'd M yyyy'
const MONTH_FIRST_PATTERN = 'M d yyyy'
// The pattern `yyyy` also accepts one or two digits, which would be read as the first century.
const MIN_YEAR = 1900

const CLOCK_TIME_PATTERN = /^(\d{1,2})(?:[:.,h ]*(\d{2}))?(?::\d{2})?\s*(?:h|([ap])\.?m?\.?)?$/

/** Reduces a typed date to its numbers and month name, with one space between them. */
function normalizeDate(text) {
  return text
    .toLowerCase()
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/, '')
    .replace(/(\d)(st|nd|rd|th)\b/g, '$1')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(/sept(?!ember)/, 'sep')
    .replace(/[a-z]+/g, ' $& ')
    .replace(/[^a-z\d]+/g, ' ')
    .trim()
}

/** Parses a calendar date. Returns `{ value }`, the local midnight in epoch ms, or `{ error }`. */
export function parseDate(typedText) {
  const text = normalizeText(typedText)
  // No country writes the month first with dots.
  const patterns = text.includes('.')
    ? [...DATE_PATTERNS, DAY_FIRST_PATTERN]
    : [...DATE_PATTERNS, DAY_FIRST_PATTERN, MONTH_FIRST_PATTERN]
  const candidates = patterns
    .map((pattern) => parse(normalizeDate(text), pattern, 0))
    .filter((date) => isValid(date) && date.getFullYear() >= MIN_YEAR)
    .map((date) => date.getTime())

  if (candidates.length === 0) return { error: 'calendarDate' }
  if (new Set(candidates).size > 1) return { error: 'ambiguousCalendarDate' }
  return { value: candidates[0] }
}

/** Parses a 24-hour or am/pm time. Returns `{ value: { hours, minutes } }` or `{ error }`. */
export function parseClockTime(text) {
  const match = CLOCK_TIME_PATTERN.exec(normalizeText(text).toLowerCase())
  if (!match) return { error: 'clockTime' }

  const [, hourText, minuteText = '0', meridiem] = match
  const hour = Number(hourText)
  const minutes = Number(minuteText)
  const isHourValid = meridiem ? hour >= 1 && hour <= 12 : hour < 24
  if (!isHourValid || minutes >= 60) return { error: 'clockTime' }

  const hours = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour
  return { value: { hours, minutes } }
}
