import { convertRaDecToVector, getSeparationDeg } from '../sky/vectors'

const IDLE_DELAY_MS = 60_000
// With a 1 s exposure, two frames in a row can fail before the 10 s that make Guide Lost.
const IDLE_PAUSE_MS = 2000
// The sky drifts 0.013° between idle frames; a larger step between solves is a push.
const MAX_STILL_STEP_DEG = 0.05

/**
 * Saves battery by pausing between frames once the tube has long been still. Stillness comes from
 * the solves, because the gyroscope is silent in the background.
 */
export function createFramePacer() {
  let lastVector = null
  let stillSinceMs = 0
  let stillDurationMs = 0

  function reset() {
    lastVector = null
    stillDurationMs = 0
  }

  function recordSolve(result, monotonicMs) {
    if (!result.solved) {
      reset()
      return
    }
    const vector = convertRaDecToVector(result)
    if (!lastVector || getSeparationDeg(vector, lastVector) > MAX_STILL_STEP_DEG) {
      stillSinceMs = monotonicMs
    }
    lastVector = vector
    stillDurationMs = monotonicMs - stillSinceMs
  }

  function getPauseMs() {
    return stillDurationMs >= IDLE_DELAY_MS ? IDLE_PAUSE_MS : 0
  }

  return { reset, recordSolve, getPauseMs }
}
