import * as fc from 'fast-check'
import { formatJulianDate, parsePerihelionDate } from '../../utils/julianDate'

test.each([
  '2027-03-14.5',
  '2027 03 14,5000',
  '2027/3/14 12:00',
  '2027-03-14T12:00:00Z',
  '2027 Mar. 14.5 TT',
  '2027-Mar-14.5',
  '14.5 March 2027',
  'March 14, 2027 12:00',
  '20270314.5',
  'JD 2461479.0',
])('"%s" is Julian date 2461479', (text) => {
  expect(parsePerihelionDate(text)).toEqual({ value: 2461479 })
})

test.each([
  ['03/04/2027', 'dateFormat'],
  ['2027-02-30', 'dateInvalid'],
  ['2027-13-01', 'dateInvalid'],
  ['2027 Foo 1', 'dateInvalid'],
  ['2027-03-14 24:00', 'dateInvalid'],
  ['1027-03-14', 'yearRange'],
])('"%s" is refused with %s', (text, expectedError) => {
  expect(parsePerihelionDate(text).error).toBe(expectedError)
})

test('a formatted date parses back', () => {
  fc.assert(
    fc.property(fc.double({ min: 2400000, max: 2500000, noNaN: true }), (julianDate) => {
      expect(parsePerihelionDate(formatJulianDate(julianDate)).value).toBeCloseTo(julianDate, 3)
    })
  )
})
