import { describeImage } from './describeImage'
import { describeSolution } from './describeSolution'
import { diagnoseFailure } from './diagnoseFailure'
import { findSolution } from './findSolution'
import { runStepsInSlices, runStepsUntil } from './runSteps'

const DEFAULT_TIME_LIMIT_MS = 1500

/**
 * Creates a plate solver over a parsed star index. Its only state is how far an unfinished search
 * for the field of view has come. Options and results are described in docs/solver.md.
 */
export function createSolver(starIndex) {
  const sweepCursor = { taskIndex: 0 }

  function describeAttempt({ frame, options, detections }, { done, value: solution }) {
    const image = describeImage(frame, detections)
    if (solution) return { ...describeSolution(starIndex, solution, options.zenith), image }
    return { solved: false, reason: done ? diagnoseFailure(image) : 'timeout', image }
  }

  function solveFrame(frame, options = {}) {
    const startMs = performance.now()
    const attempt = { frame, options, detections: [] }
    const deadlineMs = startMs + (options.timeLimitMs ?? DEFAULT_TIME_LIMIT_MS)
    const steps = findSolution(attempt, starIndex, sweepCursor)
    const state = runStepsUntil(steps, deadlineMs, () => performance.now())
    return { ...describeAttempt(attempt, state), durationMs: performance.now() - startMs }
  }

  async function solveFrameInSlices(frame, options, clock) {
    const startMs = clock.getMonotonicMs()
    const attempt = { frame, options, detections: [] }
    const steps = findSolution(attempt, starIndex, sweepCursor)
    const state = await runStepsInSlices(steps, options.timeLimitMs ?? DEFAULT_TIME_LIMIT_MS, clock)
    return { ...describeAttempt(attempt, state), durationMs: clock.getMonotonicMs() - startMs }
  }

  return { solveFrame, solveFrameInSlices }
}
