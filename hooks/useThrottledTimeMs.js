import { useState } from 'react'

/**
 * Follows `timeMs` in steps of at least `intervalMs`. Unlike a timer of that length, it also
 * catches up at once after sleep or a clock change.
 */
export function useThrottledTimeMs(timeMs, intervalMs) {
  const [throttledTimeMs, setThrottledTimeMs] = useState(timeMs)
  if (Math.abs(timeMs - throttledTimeMs) >= intervalMs) setThrottledTimeMs(timeMs)
  return throttledTimeMs
}
