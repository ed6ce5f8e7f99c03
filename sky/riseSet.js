import { MakeTime, Search } from 'astronomy-engine'
import { MS_PER_DAY, MS_PER_SIDEREAL_DAY } from '../utils/units'
import { wrapDegrees180, wrapDegrees360 } from './angles'
import { createObserverFrame } from './observerFrame'
import { getDiskRadiusDeg } from './planets'
import { convertJ2000ToOfDate } from './precession'
import { getTargetAberratedVector, getTargetAirlessAltitudeDeg } from './targetPosition'
import { convertVectorToRaDec } from './vectors'

// The almanacs' refraction at the horizon.
const HORIZON_ALTITUDE_DEG = -34 / 60
const TRANSIT_ITERATION_COUNT = 3
// An even count puts a sample on each culmination, where the briefest passes and dips occur.
const SCAN_STEP_MS = MS_PER_SIDEREAL_DAY / 36

/**
 * Returns the time, to a second, at which `getValue(timeMs)` passes through zero.
 * Its sign must differ between `startMs` and `endMs`.
 */
export function findZeroCrossingMs(getValue, startMs, endMs) {
  // The library finds ascending crossings only.
  const sign = getValue(startMs) < 0 ? 1 : -1
  const crossing = Search(
    (time) => sign * getValue(time.date.getTime()),
    MakeTime(new Date(startMs)),
    MakeTime(new Date(endMs)),
    { iter_limit: 100 }
  )
  return crossing.date.getTime()
}

/** Returns the time of the first upper transit after `startMs`. */
export function findTransitMs(target, site, startMs) {
  function getHourAngleDeg(timeMs) {
    const frame = createObserverFrame(site, timeMs)
    const vectorOfDate = convertJ2000ToOfDate(getTargetAberratedVector(target, frame), timeMs)
    return frame.siderealTimeDeg - convertVectorToRaDec(vectorOfDate).raDeg
  }

  let timeMs = startMs + (wrapDegrees360(-getHourAngleDeg(startMs)) / 360) * MS_PER_SIDEREAL_DAY
  for (let iteration = 0; iteration < TRANSIT_ITERATION_COUNT; iteration++) {
    timeMs -= (wrapDegrees180(getHourAngleDeg(timeMs)) / 360) * MS_PER_SIDEREAL_DAY
  }
  return Math.round(timeMs)
}

/** Returns the angle above the horizon: the upper limb's for Sun and Moon, else the center's. */
function getClearanceDeg(target, site, timeMs) {
  const hasLimb = target.id === 'Sun' || target.id === 'Moon'
  return (
    getTargetAirlessAltitudeDeg(target, createObserverFrame(site, timeMs)) +
    (hasLimb ? getDiskRadiusDeg(target, site, timeMs) : 0) -
    HORIZON_ALTITUDE_DEG
  )
}

/** Returns the rise times and set times in the 24 hours after `startMs`, each in time order. */
function findHorizonCrossings(target, site, startMs) {
  const getValue = (timeMs) => getClearanceDeg(target, site, timeMs)
  const endMs = startMs + MS_PER_DAY
  const crossings = { riseTimesMs: [], setTimesMs: [] }
  let stepStartMs = startMs
  let stepEndMs = startMs + ((findTransitMs(target, site, startMs) - startMs) % SCAN_STEP_MS)
  let wasUp = getValue(startMs) >= 0

  while (stepStartMs < endMs) {
    const isUp = getValue(stepEndMs) >= 0
    if (isUp !== wasUp) {
      const timesMs = isUp ? crossings.riseTimesMs : crossings.setTimesMs
      timesMs.push(findZeroCrossingMs(getValue, stepStartMs, stepEndMs))
    }
    wasUp = isUp
    stepStartMs = stepEndMs
    stepEndMs = Math.min(stepEndMs + SCAN_STEP_MS, endMs)
  }
  return crossings
}

function createEvents(target, site, timeMs, { riseMs = null, transitMs, setMs = null }) {
  const steadyState = getClearanceDeg(target, site, timeMs) >= 0 ? 'alwaysUp' : 'alwaysDown'
  return {
    state: riseMs === null && setMs === null ? steadyState : 'crosses',
    riseMs,
    transitMs,
    setMs,
    transitAltitudeDeg:
      transitMs && getTargetAirlessAltitudeDeg(target, createObserverFrame(site, transitMs)),
  }
}

/**
 * Returns `{ state, riseMs, transitMs, setMs, transitAltitudeDeg }` with the first of each event
 * in the 24 hours after `startMs`, or null for one that does not happen. `state` is 'crosses',
 * 'alwaysUp' or 'alwaysDown'.
 */
export function getRiseTransitSet(target, site, startMs) {
  const { riseTimesMs, setTimesMs } = findHorizonCrossings(target, site, startMs)
  const transitMs = findTransitMs(target, site, startMs)
  return createEvents(target, site, startMs, {
    riseMs: riseTimesMs[0],
    transitMs: transitMs < startMs + MS_PER_DAY ? transitMs : null,
    setMs: setTimesMs[0],
  })
}

/**
 * Like `getRiseTransitSet`, but for one pass across the sky, so that rise, transit and set are in
 * order: the pass under way at `timeMs`, or else the next. A target that neither rises nor sets
 * gets its nearest transit.
 */
export function getCurrentPass(target, site, timeMs) {
  let { riseMs, setMs } = getRiseTransitSet(target, site, timeMs)
  if (getClearanceDeg(target, site, timeMs) >= 0) {
    riseMs = findHorizonCrossings(target, site, timeMs - MS_PER_DAY).riseTimesMs.pop()
  } else if (riseMs !== null && setMs === null) {
    setMs = findHorizonCrossings(target, site, riseMs).setTimesMs[0]
  }
  const passEndMs = setMs ?? timeMs + MS_PER_DAY / 2
  const transitMs = findTransitMs(target, site, riseMs ?? passEndMs - MS_PER_DAY)
  return createEvents(target, site, timeMs, { riseMs, transitMs, setMs })
}
