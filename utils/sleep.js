/** Resolves after `durationMs` on `clock`. A duration of 0 lets the event loop run once. */
export function sleep(durationMs, clock) {
  return new Promise((resolve) => clock.setTimeout(resolve, durationMs))
}
