import { format } from 'date-fns/format'

// Observers keep 24-hour time, and a named month reads the same in every country.
const PATTERNS = {
  time: 'HH:mm',
  timeWithSeconds: 'HH:mm:ss',
  date: 'd MMM yyyy',
  weekdayDate: 'EEE d MMM yyyy',
  isoDate: 'yyyy-MM-dd',
}

/** Formats UTC epoch milliseconds in the phone's time zone. `style` is a key of PATTERNS. */
export function formatTime(timeMs, style = 'time') {
  return format(timeMs, PATTERNS[style])
}
