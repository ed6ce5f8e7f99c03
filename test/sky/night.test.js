import * as fc from 'fast-check'
import { getAltitudeCurve, getNight } from '../../sky/night'
import { createTarget } from '../../sky/targetTypes'
import { anySite, anyTimeMs, createSite } from './support/skyTestSetup'

test.each([
  ['2027-01-07T15:00Z', '2027-01-07'],
  ['2027-01-08T03:00Z', '2027-01-07'],
  ['2027-01-08T07:20Z', '2027-01-08'],
  ['2027-01-08T11:59Z', '2027-01-08'],
])('at %s, tonight begins on %s', (time, expectedDate) => {
  const { darkStartMs } = getNight(createSite(45), Date.parse(time))
  expect(new Date(darkStartMs).toISOString()).toContain(expectedDate)
})

test('a winter night passes through every twilight band and back', () => {
  const { bands } = getNight(createSite(45), Date.parse('2027-01-07T21:00Z'))
  expect(bands.map(({ kind }) => kind).join(' ')).toBe(
    'day civil nautical astronomical night astronomical nautical civil day'
  )
})

test.each([
  [45, 'normal'],
  [57, 'twilightOnly'],
  [63, 'neverDark'],
  [78, 'neverDark'],
  [-70, 'normal'],
  [-90, 'alwaysDark'],
])('at latitude %d° in June, darkness is %s', (latitude, expectedDarkness) => {
  const night = getNight(createSite(latitude), Date.parse('2027-06-21T20:00Z'))
  expect(night.darkness).toBe(expectedDarkness)
})

test('polar day is one band with no sunset', () => {
  const night = getNight(createSite(78), Date.parse('2027-06-21T20:00Z'))
  expect(night).toMatchObject({ sunsetMs: null, darkStartMs: null, bands: [{ kind: 'day' }] })
})

test('the bands cover the span without a gap, anywhere and at any time', () => {
  fc.assert(
    fc.property(anySite, anyTimeMs, (site, timeMs) => {
      const { startMs, endMs, bands } = getNight(site, timeMs)
      expect([startMs, ...bands.map((band) => band.endMs)]).toEqual([
        ...bands.map((band) => band.startMs),
        endMs,
      ])
    })
  )
})

test('the altitude curve peaks at the transit altitude', () => {
  const site = createSite(45)
  const { startMs, endMs } = getNight(site, Date.parse('2027-01-07T21:00Z'))
  const curve = getAltitudeCurve(createTarget({ raDeg: 90, decDeg: 0 }), site, startMs, endMs)
  expect(Math.max(...curve.map(({ altitudeDeg }) => altitudeDeg))).toBeCloseTo(45, 0)
})
