import { startOfDay } from 'date-fns/startOfDay'
import * as fc from 'fast-check'
import { formatTime } from '../../utils/formatTime'
import { parseClockTime, parseDate } from '../../utils/parseDateTime'

test.each([
  '2027-01-25',
  ' 2027/1/25 ',
  '2027 1 25',
  '20270125',
  '2027\u221201\u221225',
  '25 Jan 2027',
  '25th JANUARY 2027',
  'jan 25, 2027',
  '25Jan2027',
  'Mon 25 Jan 2027',
  'Monday, January 25, 2027',
  '２０２７－０１－２５',
  '25.1.2027',
  '25/01/2027',
  '1/25/2027',
])('%j is 25 January 2027', (text) => {
  expect(parseDate(text)).toEqual({ value: new Date(2027, 0, 25).getTime() })
})

test('September may be written "Sept"', () => {
  expect(parseDate('9 Sept. 2027')).toEqual({ value: new Date(2027, 8, 9).getTime() })
})

test('a date with dots has its day first', () => {
  expect(parseDate('7.1.2027')).toEqual({ value: new Date(2027, 0, 7).getTime() })
})

test('a date that reads two ways is refused as ambiguous', () => {
  expect(parseDate('7/1/2027')).toEqual({ error: 'ambiguousCalendarDate' })
})

test.each(['', 'tonight', '2027-02-30', '2027-13-01', '25.1.27', '2027-01', '2027119'])(
  '%j is not a date',
  (text) => {
    expect(parseDate(text)).toEqual({ error: 'calendarDate' })
  }
)

test.each([
  ['23:05', 23, 5],
  ['2305', 23, 5],
  ['105', 1, 5],
  ['23.05', 23, 5],
  [' 23 05 ', 23, 5],
  ['23h05', 23, 5],
  ['23:05:40', 23, 5],
  ['２３：０５', 23, 5],
  ['23', 23, 0],
  ['11:05 PM', 23, 5],
  ['12:10 a.m.', 0, 10],
  ['12pm', 12, 0],
])('%j is %i hours and %i minutes', (text, hours, minutes) => {
  expect(parseClockTime(text)).toEqual({ value: { hours, minutes } })
})

test.each(['', '24:00', '23:60', '13 pm', '23:5', 'late'])('%j is not a time', (text) => {
  expect(parseClockTime(text)).toEqual({ error: 'clockTime' })
})

test('every formatted date parses back to the same day', () => {
  const times = fc.integer({ min: 0, max: Date.UTC(2100, 0, 1) })

  fc.assert(
    fc.property(times, fc.constantFrom('isoDate', 'date'), (timeMs, style) => {
      expect(parseDate(formatTime(timeMs, style))).toEqual({ value: startOfDay(timeMs).getTime() })
    })
  )
})
