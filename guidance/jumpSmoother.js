import { vec3 } from 'gl-matrix'

const EASING_DURATION_MS = 250

/**
 * Hides the jump of a direction when its `source` changes, and adds no lag to its own motion:
 * the jump becomes an offset that fades out.
 */
export function createJumpSmoother() {
  let previous = { monotonicMs: -Infinity }
  let jump = { offset: [0, 0, 0], startMs: -Infinity }

  function smoothVector(vector, source, monotonicMs) {
    // With nothing drawn just before, there is no jump to see.
    if (source !== previous.source && monotonicMs - previous.monotonicMs < EASING_DURATION_MS) {
      jump = { offset: vec3.subtract([], previous.vector, vector), startMs: previous.monotonicMs }
    }
    const progress = Math.min(1, (monotonicMs - jump.startMs) / EASING_DURATION_MS)
    const weight = (1 + Math.cos(Math.PI * progress)) / 2
    const smoothed = vec3.normalize([], vec3.scaleAndAdd([], vector, jump.offset, weight))
    previous = { vector: smoothed, source, monotonicMs }
    return smoothed
  }

  return { smoothVector }
}
