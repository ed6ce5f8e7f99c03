import { useMemo } from 'react'
import { getAltitudeCurve, getNight } from '../sky/night'
import { getCurrentPass } from '../sky/riseSet'
import { getTargetAltAz } from '../sky/targetPosition'
import { MS_PER_MINUTE } from '../utils/units'

// Rise and twilight searches cost milliseconds each, and their results are shown to the minute.
const RECOMPUTE_INTERVAL_MS = MS_PER_MINUTE

/**
 * Returns how `target` moves tonight, `{ night, curve, pass, position, timeMs }`, or null when
 * the observer `frame` is null.
 */
export function useVisibility(target, frame) {
  const site = frame?.site
  const minuteMs = frame && frame.timeMs - (frame.timeMs % RECOMPUTE_INTERVAL_MS)
  const night = useMemo(() => site && getNight(site, minuteMs), [site, minuteMs])
  const path = useMemo(
    () =>
      site && {
        curve: getAltitudeCurve(target, site, night.startMs, night.endMs),
        pass: getCurrentPass(target, site, minuteMs),
      },
    [target, site, night, minuteMs]
  )

  return frame && { ...path, night, position: getTargetAltAz(target, frame), timeMs: frame.timeMs }
}
