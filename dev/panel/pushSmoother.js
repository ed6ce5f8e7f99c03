import { isSouthUp } from './mountControl'

const PUSH_DURATION_MS = 120

/** Returns `pushTube(rightDeg, upDeg)`, which blends quick repeats into one move and loses none. */
export function createPushSmoother(simulator, clock) {
  let lastPush = { rightDeg: 0, upDeg: 0, endMs: 0 }

  return function pushTube(rightDeg, upDeg) {
    const nowMs = clock.getMonotonicMs()
    const remainingFraction = Math.max(0, lastPush.endMs - nowMs) / PUSH_DURATION_MS
    const sign = isSouthUp(simulator.getConditions()) ? -1 : 1
    lastPush = {
      rightDeg: sign * rightDeg + lastPush.rightDeg * remainingFraction,
      upDeg: sign * upDeg + lastPush.upDeg * remainingFraction,
      endMs: nowMs + PUSH_DURATION_MS,
    }
    simulator.tube.push({ ...lastPush, durationMs: PUSH_DURATION_MS })
  }
}
