import * as fc from 'fast-check'
import { createObserverFrame } from '../../sky/observerFrame'
import { getSunAltitudeDeg } from '../../sky/sun'
import { getTargetAltAz, getTargetMagnitude } from '../../sky/targetPosition'
import { MS_PER_MINUTE } from '../../utils/units'
import { anySite, anyTimeMs, createSite, loadTargets } from './support/skyTestSetup'

let targets
let stores

beforeAll(async () => {
  ;({ targets, stores } = await loadTargets())
})

function rankAt(site, timeMs, magLimit = 10) {
  stores.settings.getState().updateFields(site)
  return targets.rankBestTonight(magLimit, timeMs)
}

function listIds(suggestions) {
  return suggestions.map(({ target }) => target.id)
}

/** Returns a function that gives a target's lowest altitude in the hour after `timeMs`. */
function createLowestAltitudeGetter(site, timeMs) {
  const frames = Array.from({ length: 13 }, (_, step) =>
    createObserverFrame(site, timeMs + 5 * step * MS_PER_MINUTE)
  )
  return (target) => Math.min(...frames.map((frame) => getTargetAltAz(target, frame).altitudeDeg))
}

function checkDarkNights(checkNight) {
  fc.assert(
    fc.property(anySite, anyTimeMs, (site, timeMs) => {
      fc.pre(getSunAltitudeDeg(createObserverFrame(site, timeMs)) < -12)
      checkNight(rankAt(site, timeMs, 9), site, timeMs)
    }),
    { numRuns: 10 }
  )
}

test('nothing is suggested at noon', () => {
  expect(rankAt(createSite(45), Date.parse('2027-01-07T12:00Z'))).toEqual([])
})

test('between −6° and −12° only planets and the Moon are suggested', () => {
  const suggestions = rankAt(createSite(45), Date.parse('2027-01-15T17:35Z'))
  expect(listIds(suggestions)).toEqual(['Moon', 'Saturn', 'Uranus', 'Neptune'])
})

test('every suggestion is bright enough and stays above 25° for an hour', () => {
  checkDarkNights((suggestions, site, timeMs) => {
    const getLowestAltitudeDeg = createLowestAltitudeGetter(site, timeMs)
    const unsuitable = suggestions.filter(
      ({ target, magnitude }) => magnitude > 9 || getLowestAltitudeDeg(target) <= 25
    )
    expect(listIds(unsuitable)).toEqual([])
  })
})

test('every suitable target but a single star is suggested', () => {
  checkDarkNights((suggestions, site, timeMs) => {
    const getLowestAltitudeDeg = createLowestAltitudeGetter(site, timeMs)
    const expectedIds = targets
      .getCatalog()
      .filter((target) => target.type !== 'star')
      .filter((target) => (getTargetMagnitude(target, timeMs) ?? Infinity) <= 9)
      .filter((target) => getLowestAltitudeDeg(target) > 25.05)
      .map(({ id }) => id)
    expect(listIds(suggestions)).toEqual(expect.arrayContaining(expectedIds))
  })
})

test('suggestions are sorted by interest × 2 − magnitude + altitude / 30', () => {
  checkDarkNights((suggestions, site, timeMs) => {
    const frame = createObserverFrame(site, timeMs)
    const scores = suggestions.map(
      ({ target }) =>
        target.interest * 2 -
        getTargetMagnitude(target, timeMs) +
        getTargetAltAz(target, frame).altitudeDeg / 30
    )
    expect(scores).toEqual(scores.toSorted((first, second) => second - first))
  })
})

test.each([
  [45, '2027-01-07', ['M42', 'M45', 'M31', 'NGC869', 'M37', 'M35']],
  [45, '2027-04-07', ['M44', 'M3', 'M81', 'M51', 'M104', 'HIP65378']],
  [45, '2027-07-04', ['M13', 'M11', 'M27', 'M57', 'M17', 'HIP95947']],
  [45, '2027-10-01', ['Saturn', 'M31', 'NGC869', 'M15', 'M27', 'NGC457']],
  [-35, '2027-01-07', ['M42', 'NGC3372', 'NGC2070', 'NGC104', 'NGC2516']],
  [-35, '2027-04-07', ['NGC5139', 'NGC3372', 'NGC4755', 'NGC5128', 'HIP71683']],
  [-35, '2027-07-04', ['M8', 'M7', 'M22', 'M17', 'NGC6752', 'NGC5139']],
  [-35, '2027-10-01', ['Saturn', 'NGC104', 'NGC253', 'NGC7293', 'NGC55']],
])('the top 20 at latitude %d° on %s hold the showpieces', (latitude, date, expectedIds) => {
  const suggestions = rankAt(createSite(latitude), Date.parse(`${date}T22:30Z`))
  expect(listIds(suggestions).slice(0, 20)).toEqual(expect.arrayContaining(expectedIds))
})

test('a full Moon flags the deep-sky objects near it, but no planet or distant object', () => {
  const suggestions = rankAt(createSite(45), Date.parse('2027-01-22T23:00Z'))
  const flags = Object.fromEntries(
    suggestions.map(({ target, isNearBrightMoon }) => [target.id, isNearBrightMoon])
  )
  expect(flags).toMatchObject({ M44: true, Moon: false, Jupiter: false, NGC869: false })
})
