import { describeImage } from './describeImage'
import { describeSolution } from './describeSolution'
import { diagnoseFailure } from './diagnoseFailure'
import { findSolution } from './findSolution'
import { runStepsInSlices, runStepsUntil } from './runSteps'
import { assertFrame } from './validateInput'

const DEFAULT_TIME_LIMIT_MS = 1500

/**
 * Creates a plate solver over a parsed star index. Its only state is how far an unfinished search
 * for the field of view has come. Options and results are described in docs/solver.md.
 */
export function createSolver(starIndex) {
  const deepSearch = { taskIndex: 0 }

  function startAttempt(frame, options) {
    assertFrame(frame)
    const attempt = { frame, options, detections: [], hasTrails: false }
    const timeLimitMs = options.timeLimitMs ?? DEFAULT_TIME_LIMIT_MS
    return { attempt, timeLimitMs, steps: findSolution(attempt, starIndex, deepSearch) }
  }

  function finishAttempt(attempt, { done, value: solution }) {
    const stars = solution
      ? solution.matches.map((match) => match.detection)
      : attempt.detections.filter((detection) => detection.isClearStar)
    const image = describeImage(attempt.frame, stars)
    if (!done) return { solved: false, reason: 'timeout', image }
    if (!solution) return { solved: false, reason: diagnoseFailure(attempt, image), image }
    deepSearch.taskIndex = 0
    return { ...describeSolution(starIndex, solution, attempt.options.zenith), image }
  }

  function solveFrame(frame, options = {}) {
    const startMs = performance.now()
    const { attempt, timeLimitMs, steps } = startAttempt(frame, options)
    const state = runStepsUntil(steps, startMs + timeLimitMs, () => performance.now())
    return { ...finishAttempt(attempt, state), durationMs: performance.now() - startMs }
  }

  async function solveFrameInSlices(frame, options, clock) {
    const startMs = clock.getMonotonicMs()
    const { attempt, timeLimitMs, steps } = startAttempt(frame, options)
    const state = await runStepsInSlices(steps, timeLimitMs, clock)
    return { ...finishAttempt(attempt, state), durationMs: clock.getMonotonicMs() - startMs }
  }

  return { solveFrame, solveFrameInSlices }
}
