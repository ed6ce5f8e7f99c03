import { createObservationFormSchema, createTimeValues } from '../../utils/observationForm'
import { MS_PER_DAY, MS_PER_HOUR } from '../../utils/units'
import { createObservation } from '../support/createObservation'

const OBSERVATION = createObservation()

/** Submits the form for OBSERVATION with `changes`. Messages are their localization keys. */
function submitForm(changes, nowMs = OBSERVATION.observedAt + MS_PER_HOUR) {
  const schema = createObservationFormSchema(
    (key) => key,
    () => nowMs
  )
  const values = { ...OBSERVATION, ...createTimeValues(OBSERVATION.observedAt), ...changes }
  const { data, error } = schema.safeParse(values)
  return { data, errors: error?.issues.map(({ path, message }) => [path[0], message]) }
}

test('an untouched time keeps its seconds', () => {
  expect(submitForm({}).data.observedAt).toBe(OBSERVATION.observedAt)
})

test('a typed date and time are local', () => {
  const { data } = submitForm({ dateText: '24 Dec 2026', timeText: '11:40 pm' })

  expect(data.observedAt).toBe(new Date(2026, 11, 24, 23, 40).getTime())
})

test('an entry stays editable after the clock is set back', () => {
  expect(submitForm({}, OBSERVATION.observedAt - MS_PER_DAY).errors).toBeUndefined()
})

test('notes of 2000 characters are accepted', () => {
  expect(submitForm({ notes: 'x'.repeat(2000) }).errors).toBeUndefined()
})

test.each([
  ['no target', { targetId: null }, ['targetId', 'log.targetRequired']],
  ['an impossible date', { dateText: '2027-02-30' }, ['dateText', 'forms.calendarDate']],
  ['an impossible time', { timeText: '25:00' }, ['timeText', 'forms.clockTime']],
  ['a future date', { dateText: '2028-01-07' }, ['dateText', 'log.futureTime']],
  ['notes of 2001 characters', { notes: 'x'.repeat(2001) }, ['notes', 'forms.tooLong']],
])('%s is refused at its field', (_name, changes, expectedError) => {
  expect(submitForm(changes).errors).toEqual([expectedError])
})
