import { vec3 } from 'gl-matrix'
import { wrapDegrees180 } from '../../sky/angles'
import { getHeliocentricPositionAu } from '../../sky/comet'
import { getNight } from '../../sky/night'
import { createObserverFrame } from '../../sky/observerFrame'
import { PLANETS_AND_MOON } from '../../sky/planets'
import { convertJ2000ToOfDate } from '../../sky/precession'
import { getRiseTransitSet } from '../../sky/riseSet'
import { SUN } from '../../sky/sun'
import { getBodyPositionAu, getTargetAltAz, getTargetVector } from '../../sky/targetPosition'
import { createTarget } from '../../sky/targetTypes'
import { convertAltAzToVector } from '../../sky/vectors'
import { MS_PER_DAY } from '../../utils/units'
import { getAltAzErrorArcsec, getRaDecErrorArcsec } from './support/skyTestSetup'
import altAzTable from './tables/altaz.json'
import bodiesTable from './tables/bodies.json'
import cometsTable from './tables/comets.json'
import riseSetTable from './tables/riseset.json'

// Each table's header gives its method and tolerances. None derives from astronomy-engine.

function findBody(name) {
  return [SUN, ...PLANETS_AND_MOON].find(({ id }) => id === name)
}

function expectAltAz(target, frame, expected, airlessToleranceArcsec, refractedToleranceArcsec) {
  const airless = vec3.transformQuat([], getTargetVector(target, frame), frame.j2000ToHorizontal)
  expect(getAltAzErrorArcsec(airless, expected.altDeg, expected.azDeg)).toBeLessThan(
    airlessToleranceArcsec
  )
  if (expected.altRefractedDeg === null) return
  const refracted = convertAltAzToVector(getTargetAltAz(target, frame))
  expect(getAltAzErrorArcsec(refracted, expected.altRefractedDeg, expected.azDeg)).toBeLessThan(
    refractedToleranceArcsec
  )
}

describe('altaz.json', () => {
  const { tolerance } = altAzTable.header

  test.each(altAzTable.cases)('$id ($tag)', ({ utc, site, star, expect: expected }) => {
    const frame = createObserverFrame(site, Date.parse(utc))
    const target = createTarget(star)
    const ofDate = convertJ2000ToOfDate(getTargetVector(target, frame), frame.timeMs)
    const siderealErrorDeg = wrapDegrees180(frame.siderealTimeDeg - expected.lstDeg)

    expect(Math.abs(siderealErrorDeg) * 3600).toBeLessThan(tolerance.lstArcsec)
    expect(getRaDecErrorArcsec(ofDate, expected.ofDate)).toBeLessThan(tolerance.ofDateArcsec)
    expect(getRaDecErrorArcsec(ofDate, expected.apparent)).toBeLessThan(tolerance.apparentArcsec)
    expectAltAz(target, frame, expected, tolerance.altAzArcsec, tolerance.altRefractedArcsec)
  })
})

describe('bodies.json', () => {
  const { directionArcsec, altRefractedArcsec, distanceRelative } = bodiesTable.header.tolerance

  test.each(bodiesTable.cases)('$id ($body, $tag)', ({ utc, site, body, expect: expected }) => {
    const frame = createObserverFrame(site, Date.parse(utc))
    const target = findBody(body)
    const vector = getTargetVector(target, frame)
    const ofDate = convertJ2000ToOfDate(vector, frame.timeMs)
    const distanceAu = vec3.length(getBodyPositionAu(target, site, frame.timeMs))

    expect(getRaDecErrorArcsec(vector, expected.astrometric)).toBeLessThan(directionArcsec)
    expect(getRaDecErrorArcsec(ofDate, expected.apparent)).toBeLessThan(directionArcsec)
    expect(Math.abs(distanceAu / expected.distanceAu - 1)).toBeLessThan(distanceRelative)
    expectAltAz(target, frame, expected, directionArcsec, altRefractedArcsec)
  })
})

describe('comets.json', () => {
  const { directionArcsec, helioRelative, distanceRelative } = cometsTable.header.tolerance

  test.each(cometsTable.cases)('$id ($name, $tag)', ({ utc, jdTT, orbit, expect: expected }) => {
    const geocentric = getBodyPositionAu(createTarget({ orbit }), null, Date.parse(utc))
    const heliocentric = getHeliocentricPositionAu(orbit, jdTT)
    const heliocentricErrorAu = vec3.distance(heliocentric, expected.helioEclipticAu)
    const distanceRatio = vec3.length(geocentric) / expected.earthDistanceAu

    expect(getRaDecErrorArcsec(geocentric, expected.astrometric)).toBeLessThan(directionArcsec)
    expect(heliocentricErrorAu / vec3.length(heliocentric)).toBeLessThan(helioRelative)
    expect(Math.abs(distanceRatio - 1)).toBeLessThan(distanceRelative)
  })
})

describe('riseset.json', () => {
  const { seconds, transitAltArcsec } = riseSetTable.header.tolerance
  const TWILIGHT_FIELDS = {
    dusk6: 'civilDuskMs',
    dawn6: 'civilDawnMs',
    dusk12: 'darkStartMs',
    dawn12: 'darkEndMs',
  }

  function expectNear(actual, expected, tolerance) {
    expect(actual === null).toBe(expected === null)
    expect(Math.abs(actual - expected)).toBeLessThan(tolerance)
  }

  function expectTime(actualMs, expectedUtc) {
    expectNear(actualMs, expectedUtc && Date.parse(expectedUtc), seconds * 1000)
  }

  function expectTwilight(site, startUtc, expected) {
    // The table covers 24 hours from any moment, which can touch three of the app's nights.
    const startMs = Date.parse(startUtc)
    const nights = [0, 0.5, 1].map((days) => getNight(site, startMs + days * MS_PER_DAY))
    const isInWindow = (timeMs) => timeMs >= startMs && timeMs < startMs + MS_PER_DAY

    for (const [tableField, nightField] of Object.entries(TWILIGHT_FIELDS)) {
      const actualMs = nights.map((night) => night[nightField]).find(isInWindow) ?? null
      expectTime(actualMs, expected[tableField])
    }
  }

  test.each(riseSetTable.cases)('$id ($tag)', ({ startUtc, site, target, expect: expected }) => {
    const appTarget = target.body ? findBody(target.body) : createTarget(target)
    const events = getRiseTransitSet(appTarget, site, Date.parse(startUtc))

    expect(events.state).toBe(expected.state)
    expectTime(events.riseMs, expected.rise)
    expectTime(events.transitMs, expected.transit)
    expectTime(events.setMs, expected.set)
    expectNear(events.transitAltitudeDeg, expected.transitAltDeg, transitAltArcsec / 3600)
    if (target.body === 'Sun') expectTwilight(site, startUtc, expected)
  })
})
