import { sleep } from '../utils/sleep'

// The solver is a generator that yields after each step of at most about a millisecond on Hermes.
// Its generator functions are declared at module level: V8 keeps a nested one, with all that it
// closes over, until a full collection.
// Both runners return true if the steps finished, and false if the time limit came first.

// With the step that overruns it, a slice stays within half of a 60 Hz display frame.
const SLICE_MS = 4
// The longest slice that still leaves 30 display frames a second.
const MAX_SLICE_MS = 24
// Past this share of the time limit, finishing matters more than the frame rate.
const URGENT_FRACTION = 0.25

/** Runs `steps` until they finish or `getMonotonicMs()` reaches `deadlineMs`. */
export function runStepsUntil(steps, deadlineMs, getMonotonicMs) {
  while (!steps.next().done) {
    if (getMonotonicMs() >= deadlineMs) return false
  }
  return true
}

/** Runs `steps` in slices, and lets the event loop run between them. */
export async function runStepsInSlices(steps, timeLimitMs, clock) {
  const getMonotonicMs = () => clock.getMonotonicMs()
  const startMs = getMonotonicMs()
  const deadlineMs = startMs + timeLimitMs
  let sliceEndMs = startMs + SLICE_MS

  for (;;) {
    const isFinished = runStepsUntil(steps, Math.min(sliceEndMs, deadlineMs), getMonotonicMs)
    const pauseMs = getMonotonicMs()
    if (isFinished || pauseMs >= deadlineMs) return isFinished

    await sleep(0, clock)
    const resumeMs = getMonotonicMs()
    if (resumeMs >= deadlineMs) return false
    // On React Native a zero timeout can last a whole display frame, so short slices would spend
    // most of the time limit waiting. A late solve therefore works twice as long as it waits.
    const isUrgent = resumeMs - startMs > URGENT_FRACTION * timeLimitMs
    const urgentSliceMs = Math.min(Math.max(2 * (resumeMs - pauseMs), SLICE_MS), MAX_SLICE_MS)
    sliceEndMs = resumeMs + (isUrgent ? urgentSliceMs : SLICE_MS)
  }
}
