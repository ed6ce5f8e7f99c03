import { useMemo } from 'react'
import { createObserverFrame } from '../sky/observerFrame'
import { useSite } from './useSite'
import { useTimeMs } from './useTimeMs'

// The sky turns 0.04° in this time, less than any list or detail screen shows.
const REFRESH_INTERVAL_MS = 10_000

/** Returns the current `{ timeMs, site, frame }`. The last two are null with no location. */
export function useObserverFrame() {
  const site = useSite()
  const timeMs = useTimeMs(REFRESH_INTERVAL_MS)

  return useMemo(
    () => ({ timeMs, site, frame: site && createObserverFrame(site, timeMs) }),
    [site, timeMs]
  )
}
