import { set } from 'date-fns/set'
import { z } from 'zod'
import { formatTime } from './formatTime'
import { createParsedField } from './formFields'
import { MAX_NOTES_LENGTH, observationDraftSchema } from './observationSchema'
import { parseClockTime, parseDate } from './parseDateTime'
import { MS_PER_MINUTE } from './units'

// Allows for a time read from a watch that runs a little ahead of the phone.
const FUTURE_TOLERANCE_MS = 5 * MS_PER_MINUTE

/** Returns the form values that show `observedAt`. */
export function createTimeValues(observedAt) {
  return {
    observedAt,
    dateText: formatTime(observedAt, 'isoDate'),
    timeText: formatTime(observedAt),
  }
}

/**
 * Returns the time that the form's date and time fields name, or null when either is invalid.
 * Untouched fields give `observedAt` itself, since text holds no seconds and cannot tell apart
 * the two occurrences of the hour in which summer time ends.
 */
export function readObservedAt({ observedAt, dateText, timeText }) {
  const untouched = createTimeValues(observedAt)
  if (dateText === untouched.dateText && timeText === untouched.timeText) return observedAt
  const date = parseDate(dateText)
  const time = parseClockTime(timeText)
  return date.error || time.error ? null : set(date.value, time.value).getTime()
}

// The field is checked by `parseText` but stays text, for `readObservedAt`.
function createCheckedField(t, parseText) {
  return createParsedField(t, (text) => ({ ...parseText(text), value: text }))
}

/** Returns the schema that checks the form's values and turns them into an observation. */
export function createObservationFormSchema(t, getTimeMs) {
  return observationDraftSchema
    .extend({
      targetId: z.string(t('log.targetRequired')),
      dateText: createCheckedField(t, parseDate),
      timeText: createCheckedField(t, parseClockTime),
      notes: z
        .string()
        .trim()
        .max(MAX_NOTES_LENGTH, t('forms.tooLong', { maxLength: MAX_NOTES_LENGTH })),
    })
    .refine(
      (values) =>
        readObservedAt(values) <= Math.max(values.observedAt, getTimeMs() + FUTURE_TOLERANCE_MS),
      { path: ['dateText'], error: t('log.futureTime') }
    )
    .transform((values) => ({ ...values, observedAt: readObservedAt(values) }))
}
