import { execFileSync } from 'node:child_process'
import * as fc from 'fast-check'
import { getMoonPhase } from '../../sky/moon'
import {
  convertHorizontalToJ2000,
  convertJ2000ToHorizontal,
  createObserverFrame,
} from '../../sky/observerFrame'
import { convertJ2000ToOfDate, convertOfDateToJ2000 } from '../../sky/precession'
import { applyRefraction } from '../../sky/refraction'
import { getSunVector } from '../../sky/sun'
import { getEyepieceFit, getTargetConstellation } from '../../sky/targetAppearance'
import { getTargetAltAz, getTargetVector } from '../../sky/targetPosition'
import { convertRaDecToVector, getSeparationDeg } from '../../sky/vectors'
import {
  anyPosition,
  anySite,
  anyTimeMs,
  createSite,
  getRaDecErrorArcsec,
  loadTargets,
} from './support/skyTestSetup'

const frame = createObserverFrame(createSite(45), Date.parse('2027-01-07T21:00Z'))
let targets

beforeAll(async () => {
  targets = (await loadTargets()).targets
})

test('M31 has its J2000 position, and its position of date on 2027-01-07', () => {
  const vector = getTargetVector(targets.findTarget('M31'), frame)
  const ofDate = convertJ2000ToOfDate(vector, frame.timeMs)
  expect(getRaDecErrorArcsec(vector, { raDeg: 10.685, decDeg: 41.269 })).toBeLessThan(3)
  expect(getRaDecErrorArcsec(ofDate, { raDeg: 11.058, decDeg: 41.418 })).toBeLessThan(3)
})

test('precession to the date and back changes nothing', () => {
  fc.assert(
    fc.property(anyPosition, anyTimeMs, (position, timeMs) => {
      const ofDate = convertJ2000ToOfDate(convertRaDecToVector(position), timeMs)
      expect(getRaDecErrorArcsec(convertOfDateToJ2000(ofDate, timeMs), position)).toBeLessThan(1e-3)
    })
  )
})

test('conversion to the refracted horizontal frame and back changes nothing', () => {
  fc.assert(
    fc.property(anyPosition, anySite, anyTimeMs, (position, site, timeMs) => {
      const anyFrame = createObserverFrame(site, timeMs)
      const horizontal = convertJ2000ToHorizontal(convertRaDecToVector(position), anyFrame)
      const roundTrip = convertHorizontalToJ2000(horizontal, anyFrame)
      expect(getRaDecErrorArcsec(roundTrip, position)).toBeLessThan(1e-3)
    }),
    { numRuns: 1000 }
  )
})

test.each([1, -1])('refraction leaves the vertical direction z = %d alone', (z) => {
  expect(getSeparationDeg(applyRefraction([0, 0, z], [0, 0, 1]), [0, 0, z])).toBe(0)
})

test('a target has the same altitude and azimuth in a time zone with summer time', () => {
  const target = targets.findTarget('Jupiter')
  const script = `
    const { createObserverFrame } = require('./sky/observerFrame')
    const { getTargetAltAz } = require('./sky/targetPosition')
    const frame = createObserverFrame(${JSON.stringify(frame.site)}, ${frame.timeMs})
    JSON.stringify(getTargetAltAz(${JSON.stringify(target)}, frame))`
  const output = execFileSync(process.execPath, ['-r', 'esbuild-register', '-p', script], {
    env: { ...process.env, TZ: 'Australia/Adelaide' },
  })
  expect(JSON.parse(output)).toEqual(getTargetAltAz(target, frame))
})

test.each([
  ['α Centauri', 'HIP71683', 100],
  ['Arcturus', 'HIP69673', 62],
  ['Sirius', 'HIP32349', 36],
  ['Procyon', 'HIP37279', 34],
])('%s (%s) has moved %d″ since 2000', (_, id, expectedArcsec) => {
  const star = targets.findTarget(id)
  expect(getRaDecErrorArcsec(getTargetVector(star, frame), star)).toBeCloseTo(expectedArcsec, 0)
})

test('Arcturus moves to the south-southwest', () => {
  const vector = getTargetVector(targets.findTarget('HIP69673'), frame)
  expect(getRaDecErrorArcsec(vector, { raDeg: 213.9066, decDeg: 19.1674 })).toBeLessThan(1)
})

test('Venus is 1.2° from the Sun at noon on 2027-08-11', () => {
  const noon = createObserverFrame(createSite(45), Date.parse('2027-08-11T12:00Z'))
  const venusVector = getTargetVector(targets.findTarget('Venus'), noon)
  expect(getSeparationDeg(venusVector, getSunVector(noon))).toBeCloseTo(1.2, 1)
})

test.each([
  ['2027-08-02T10:00Z', 'new'],
  ['2027-08-05T10:00Z', 'waxingCrescent'],
  ['2027-08-09T05:00Z', 'firstQuarter'],
  ['2027-08-17T07:00Z', 'full'],
  ['2027-08-21T07:00Z', 'waningGibbous'],
])('the Moon on %s is %s', (time, expectedName) => {
  expect(getMoonPhase(Date.parse(time)).phaseName).toBe(expectedName)
})

test.each([
  ['M57', 'fits'],
  ['Moon', 'fits'],
  ['HIP95947', 'fits'],
  ['M31', 'tooLarge'],
  ['M44', 'tooLarge'],
  ['HIP91262', 'point'],
  ['position:10.00000,20.00000', 'unknown'],
])('in a 60′ field, %s is "%s"', (id, expectedFit) => {
  expect(getEyepieceFit(targets.findTarget(id), 60, frame.timeMs).fit).toBe(expectedFit)
})

test('a planet has the constellation that it is passing through', () => {
  expect(getTargetConstellation(targets.findTarget('Jupiter'), frame.timeMs)).toBe('Leo')
})
