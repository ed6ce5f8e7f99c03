import { stackFrames } from '../camera/frameStack'
import { withTimeout } from '../utils/withTimeout'

// A camera needs time to open, then several exposures to fill its pipeline.
const BASE_TIMEOUT_MS = 5000
const PIPELINE_FRAME_COUNT = 3
// The longest exposure that a phone is assumed to choose by itself.
const AUTO_EXPOSURE_MS = 1000

/**
 * Keeps one camera adapter delivering frames, from `start(plan)` until `close()` or `onError`.
 * `plan` is `{ exposureMs, iso, focusPosition, stackCount }`, and comes back with each of its
 * frames in `onFrame(frame, plan)`. Silence is reported as an error.
 */
export function createCaptureSession({ adapter, clock, getPauseMs, onFrame, onError }) {
  // Incremented to make the operations in flight obsolete.
  let generation = 0
  let pauseTimerId = null
  let pausedPlan = null

  function cancelPendingWork() {
    generation += 1
    pausedPlan = null
    clock.clearTimeout(pauseTimerId)
  }

  function reportError(error) {
    cancelPendingWork()
    onError(error)
  }

  /** Passes the result of `promise` to `onResult`, unless it fails, times out or is obsolete. */
  function watchOperation(promise, plan, onResult) {
    const startGeneration = generation
    const timeoutMs = BASE_TIMEOUT_MS + PIPELINE_FRAME_COUNT * (plan.exposureMs ?? AUTO_EXPOSURE_MS)
    withTimeout(promise, timeoutMs, clock).then(
      (result) => {
        if (generation === startGeneration) onResult(result)
      },
      (error) => {
        if (generation === startGeneration) reportError(error)
      }
    )
  }

  function deliverStack(frames, plan) {
    // The next capture is requested first, so that it overlaps the solve.
    const pauseMs = getPauseMs()
    if (pauseMs === 0) {
      captureStack(plan)
    } else {
      pausedPlan = plan
      pauseTimerId = clock.setTimeout(endPause, pauseMs)
    }
    if (frames.length === 1) onFrame(frames[0], plan)
    else watchOperation(stackFrames(frames, clock), plan, (frame) => onFrame(frame, plan))
  }

  function captureStack(plan, earlierFrames = []) {
    watchOperation(adapter.captureFrame(), plan, (frame) => {
      const frames = [...earlierFrames, frame]
      if (frames.length === plan.stackCount) deliverStack(frames, plan)
      else captureStack(plan, frames)
    })
  }

  function endPause() {
    const plan = pausedPlan
    if (!plan) return
    cancelPendingWork()
    captureStack(plan)
  }

  return {
    endPause,

    /** Abandons the exposure in progress, if any, and begins one with `plan`. */
    start(plan) {
      const { stackCount, ...settings } = plan
      cancelPendingWork()
      watchOperation(adapter.start(settings), plan, () => captureStack(plan))
    },

    /** Resolves when another adapter may open the camera. */
    async close() {
      cancelPendingWork()
      await withTimeout(adapter.stop(), BASE_TIMEOUT_MS, clock)
    },
  }
}
