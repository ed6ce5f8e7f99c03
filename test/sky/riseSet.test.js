import { Observer, SearchRiseSet } from 'astronomy-engine'
import * as fc from 'fast-check'
import { createObserverFrame } from '../../sky/observerFrame'
import { MOON, PLANETS_AND_MOON } from '../../sky/planets'
import { getCurrentPass, getRiseTransitSet } from '../../sky/riseSet'
import { getTargetAltAz } from '../../sky/targetPosition'
import { createTarget } from '../../sky/targetTypes'
import { MS_PER_MINUTE } from '../../utils/units'
import { anyNumber, anyPosition, anySite, anyTimeMs, createSite } from './support/skyTestSetup'

const M31 = createTarget({ raDeg: 10.685, decDeg: 41.269 })
const M42 = createTarget({ raDeg: 83.82, decDeg: -5.39 })
const EVENING_MS = Date.parse('2027-01-07T21:00Z')

function formatDate(timeMs) {
  return new Date(timeMs).toISOString().slice(0, 10)
}

test('M31 never sets from 52°N, and still has a transit', () => {
  const pass = getCurrentPass(M31, createSite(52), EVENING_MS)
  expect(pass).toMatchObject({ state: 'alwaysUp', riseMs: null, setMs: null })
  expect(pass.transitAltitudeDeg).toBeCloseTo(79.4, 1)
})

test('M31 never rises from 55°S', () => {
  expect(getCurrentPass(M31, createSite(-55), EVENING_MS).state).toBe('alwaysDown')
})

test('an object that is up rose today and sets after midnight', () => {
  const { riseMs, setMs } = getCurrentPass(M42, createSite(52), EVENING_MS)
  expect([riseMs, setMs].map(formatDate)).toEqual(['2027-01-07', '2027-01-08'])
})

test('a pass of a few minutes is found', () => {
  const { riseMs, setMs } = getCurrentPass(M31, createSite(-49.14), EVENING_MS)
  expect(setMs - riseMs).toBeGreaterThan(0)
  expect(setMs - riseMs).toBeLessThan(15 * MS_PER_MINUTE)
})

test('a pass is in order and not yet over', () => {
  const anyTarget = fc.oneof(fc.constant(MOON), anyPosition.map(createTarget))
  fc.assert(
    fc.property(anyTarget, anyNumber(-58, 58), anyTimeMs, (target, latitude, timeMs) => {
      const pass = getCurrentPass(target, createSite(latitude), timeMs)
      fc.pre(pass.state === 'crosses')
      expect(pass.riseMs).toBeLessThan(pass.transitMs)
      expect(pass.transitMs).toBeLessThan(pass.setMs)
      expect(pass.setMs).toBeGreaterThan(timeMs)
    }),
    { numRuns: 60 }
  )
})

test("rise times agree with astronomy-engine's own search, up to the poles", () => {
  fc.assert(
    fc.property(fc.constantFrom(...PLANETS_AND_MOON), anySite, anyTimeMs, (body, site, timeMs) => {
      const observer = new Observer(site.latitude, site.longitude, 0)
      const expectedMs = SearchRiseSet(body.id, observer, 1, new Date(timeMs), 1)?.date ?? null
      const { riseMs } = getRiseTransitSet(body, site, timeMs)
      expect(Math.abs(riseMs - expectedMs)).toBeLessThan(3000)
    })
  )
})

test('the displayed altitude is 0° at the time of setting', () => {
  const site = createSite(52)
  const frame = createObserverFrame(site, getCurrentPass(M42, site, EVENING_MS).setMs)
  expect(getTargetAltAz(M42, frame).altitudeDeg).toBeCloseTo(0, 1)
})
