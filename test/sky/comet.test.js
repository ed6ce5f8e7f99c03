import * as fc from 'fast-check'
import { vec3 } from 'gl-matrix'
import {
  getCometMagnitude,
  getCometPositionAu,
  getElementsAgeDays,
  getHeliocentricPositionAu,
} from '../../sky/comet'
import { convertJulianDateToTimeMs } from '../../utils/julianDate'
import { ORBIT_RANGES } from '../../utils/orbitSchema'
import { anyNumber } from './support/skyTestSetup'

const ORBIT = { e: 1.00022, q: 1.11238, i: 109, om: 302, w: 146, tp: 2461500.5, epoch: 2460000.5 }
const JULIAN_DATE = ORBIT.tp - 83.18
const SUN_GRAVITATIONAL_PARAMETER = 0.01720209895 ** 2

test('a slightly hyperbolic comet is 1.708 au from the Sun 83.18 days before perihelion', () => {
  expect(vec3.length(getHeliocentricPositionAu(ORBIT, JULIAN_DATE))).toBeCloseTo(1.708, 3)
})

test.each([1 - 1e-9, 1 + 1e-9])('the position at e = %d is continuous with e = 1', (e) => {
  const parabolic = getHeliocentricPositionAu({ ...ORBIT, e: 1 }, JULIAN_DATE)
  const nearby = getHeliocentricPositionAu({ ...ORBIT, e }, JULIAN_DATE)
  expect(vec3.distance(nearby, parabolic)).toBeLessThan(1e-8)
})

test('the speed obeys the vis-viva equation on every kind of orbit', () => {
  const anyEccentricity = fc.oneof(anyNumber(0, 1), anyNumber(0.999, 1.001), anyNumber(1, 20))
  fc.assert(
    fc.property(anyEccentricity, anyNumber(0.1, 30), anyNumber(-2e4, 2e4), (e, q, days) => {
      const stepDays = 1e-3
      const [before, position, after] = [-stepDays, 0, stepDays].map((offsetDays) =>
        getHeliocentricPositionAu({ ...ORBIT, e, q, tp: 0 }, days + offsetDays)
      )
      const speed = vec3.distance(before, after) / (2 * stepDays)
      const expectedSquare = SUN_GRAVITATIONAL_PARAMETER * (2 / vec3.length(position) - (1 - e) / q)
      expect(speed ** 2 / expectedSquare).toBeCloseTo(1, 4)
    })
  )
})

test('the most extreme orbits that can be saved give finite positions', () => {
  for (const e of [ORBIT_RANGES.e.min, 1, ORBIT_RANGES.e.max]) {
    for (const q of Object.values(ORBIT_RANGES.q)) {
      const position = getCometPositionAu({ ...ORBIT, e, q, tp: 2378500 }, Date.UTC(2027, 0))
      expect(position.every(Number.isFinite)).toBe(true)
    }
  }
})

test('the magnitude at 10 au from the Sun is H + 5 log Δ + 2.5 × slope', () => {
  const comet = { orbit: { ...ORBIT, q: 10 }, absoluteMagnitude: 5, slope: 3.2 }
  const timeMs = convertJulianDateToTimeMs(ORBIT.tp)
  const earthDistanceAu = vec3.length(getCometPositionAu(comet.orbit, timeMs))
  expect(getCometMagnitude(comet, timeMs)).toBeCloseTo(13 + 5 * Math.log10(earthDistanceAu))
})

test('a comet with no absolute magnitude has no magnitude', () => {
  expect(getCometMagnitude({ orbit: ORBIT, absoluteMagnitude: null }, 0)).toBeNull()
})

test('the age of elements counts from their epoch', () => {
  expect(getElementsAgeDays(ORBIT, convertJulianDateToTimeMs(ORBIT.tp))).toBeCloseTo(1500)
})

test('elements with no epoch have no age', () => {
  expect(getElementsAgeDays({ ...ORBIT, epoch: null }, 0)).toBeNull()
})
