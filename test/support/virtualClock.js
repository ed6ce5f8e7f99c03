import { createClock } from '@sinonjs/fake-timers'

/** A clock service in simulated time. `await clock.advance(ms)` runs due timers and promises. */
export function createVirtualClock(startTime = '2027-01-07T21:00:00Z') {
  const fakeClock = createClock(new Date(startTime), Infinity)

  return {
    getTimeMs: () => fakeClock.now,
    getMonotonicMs: () => fakeClock.performance.now(),
    setTimeout: (callback, delayMs) => fakeClock.setTimeout(callback, delayMs),
    clearTimeout: (timerId) => fakeClock.clearTimeout(timerId),
    advance: (durationMs) => fakeClock.tickAsync(durationMs),
    setTimeMs: (timeMs) => fakeClock.setSystemTime(timeMs),
  }
}
