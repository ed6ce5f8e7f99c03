import { MS_PER_DAY, MS_PER_HOUR } from '../utils/units'
import { createObserverFrame } from './observerFrame'
import { findTransitMs, findZeroCrossingMs } from './riseSet'
import { SUN, getSunAltitudeDeg } from './sun'
import { getTargetAltAz } from './targetPosition'

/** The lowest airless altitude of the Sun's center in each band. Below them all is 'night'. */
export const MIN_SUN_ALTITUDES_DEG = { day: -50 / 60, civil: -6, nautical: -12, astronomical: -18 }
const DAYLIGHT_MARGIN_MS = MS_PER_HOUR
const CURVE_SEGMENT_COUNT = 48

function getSunAltitudeDegAt(site, timeMs) {
  return getSunAltitudeDeg(createObserverFrame(site, timeMs))
}

function getBandKind(site, timeMs) {
  const altitudeDeg = getSunAltitudeDegAt(site, timeMs)
  const kinds = Object.keys(MIN_SUN_ALTITUDES_DEG)
  return kinds.find((kind) => altitudeDeg >= MIN_SUN_ALTITUDES_DEG[kind]) ?? 'night'
}

/** Returns when the Sun sinks below and climbs above `altitudeDeg` in the day after `noonMs`. */
function findDuskAndDawn(site, noonMs, altitudeDeg) {
  const getValue = (timeMs) => getSunAltitudeDegAt(site, timeMs) - altitudeDeg
  const crossings = { duskMs: null, dawnMs: null }
  for (const startMs of [noonMs, noonMs + MS_PER_DAY / 2]) {
    const endMs = startMs + MS_PER_DAY / 2
    const startsAbove = getValue(startMs) >= 0
    const endsAbove = getValue(endMs) >= 0
    if (startsAbove !== endsAbove) {
      crossings[startsAbove ? 'duskMs' : 'dawnMs'] = findZeroCrossingMs(getValue, startMs, endMs)
    }
  }
  return crossings
}

/** Returns the solar noon before the night that is under way at `timeMs` or comes next. */
function findNoonBeforeNightMs(site, timeMs) {
  const lastNoonMs = findTransitMs(SUN, site, timeMs - MS_PER_DAY)
  const dawnMs =
    findDuskAndDawn(site, lastNoonMs, MIN_SUN_ALTITUDES_DEG.civil).dawnMs ??
    findDuskAndDawn(site, lastNoonMs, MIN_SUN_ALTITUDES_DEG.day).dawnMs
  return dawnMs !== null && timeMs >= dawnMs ? findTransitMs(SUN, site, dawnMs) : lastNoonMs
}

function classifyDarkness(site, noonMs) {
  const { civil, nautical } = MIN_SUN_ALTITUDES_DEG
  const midnightAltitudeDeg = getSunAltitudeDegAt(site, noonMs + MS_PER_DAY / 2)
  if (midnightAltitudeDeg >= civil) return 'neverDark'
  if (midnightAltitudeDeg >= nautical) return 'twilightOnly'
  return getSunAltitudeDegAt(site, noonMs) < nautical ? 'alwaysDark' : 'normal'
}

function createBands(site, boundariesMs) {
  const timesMs = boundariesMs.filter((timeMs) => timeMs !== null)
  timesMs.sort((first, second) => first - second)
  return timesMs.slice(1).map((endMs, index) => {
    const startMs = timesMs[index]
    return { kind: getBandKind(site, (startMs + endMs) / 2), startMs, endMs }
  })
}

/**
 * Describes the night under way, or from civil dawn on the coming one. `startMs` to `endMs` is the
 * span to draw, which `bands` cover. An event that does not happen is null. `darkness` is
 * 'normal', 'alwaysDark', 'twilightOnly' (the Sun passes −6° but not −12°) or 'neverDark'.
 */
export function getNight(site, timeMs) {
  const noonMs = findNoonBeforeNightMs(site, timeMs)
  const crossings = Object.values(MIN_SUN_ALTITUDES_DEG).map((altitudeDeg) =>
    findDuskAndDawn(site, noonMs, altitudeDeg)
  )
  const [horizon, civil, nautical] = crossings
  const nextNoonMs = noonMs + MS_PER_DAY
  const startMs = Math.max(noonMs, (horizon.duskMs ?? noonMs) - DAYLIGHT_MARGIN_MS)
  const endMs = Math.min(nextNoonMs, (horizon.dawnMs ?? nextNoonMs) + DAYLIGHT_MARGIN_MS)

  return {
    startMs,
    endMs,
    sunsetMs: horizon.duskMs,
    civilDuskMs: civil.duskMs,
    civilDawnMs: civil.dawnMs,
    darkStartMs: nautical.duskMs,
    darkEndMs: nautical.dawnMs,
    darkness: classifyDarkness(site, noonMs),
    bands: createBands(site, [startMs, endMs, ...crossings.flatMap(Object.values)]),
  }
}

/** Returns evenly spaced `{ timeMs, altitudeDeg }` points from `startMs` to `endMs` inclusive. */
export function getAltitudeCurve(target, site, startMs, endMs) {
  return Array.from({ length: CURVE_SEGMENT_COUNT + 1 }, (_, index) => {
    const timeMs = startMs + ((endMs - startMs) * index) / CURVE_SEGMENT_COUNT
    const { altitudeDeg } = getTargetAltAz(target, createObserverFrame(site, timeMs))
    return { timeMs, altitudeDeg }
  })
}
