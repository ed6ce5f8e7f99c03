/** Frames, gyroscope samples and timeouts all use `getMonotonicMs`, which never jumps. */
export const clock = {
  getTimeMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: (timerId) => clearTimeout(timerId),
}
