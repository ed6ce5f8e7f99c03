import { describeImage } from './describeImage'
import { describeSolution } from './describeSolution'
import { findImageFault } from './findImageFault'
import { findSolution } from './findSolution'
import { runStepsInSlices, runStepsUntil } from './runSteps'
import { assertFrame } from './validateInput'

const DEFAULT_TIME_LIMIT_MS = 1500

/**
 * Creates a plate solver over a parsed star index. It solves one frame at a time, and remembers
 * only how far an unfinished search has come. Options and results are described in docs/solver.md.
 */
export function createSolver(starIndex) {
  // After a timeout, the next frame resumes each task list at its cursor.
  const cursors = { quick: { taskIndex: 0 }, thorough: { taskIndex: 0 } }
  const cellBuffers = new Map()

  function startAttempt(frame, options) {
    assertFrame(frame)
    const attempt = { frame, options, solution: null, detections: null, hasTrails: false }
    const timeLimitMs = options.timeLimitMs ?? DEFAULT_TIME_LIMIT_MS
    return {
      attempt,
      timeLimitMs,
      steps: findSolution(attempt, { starIndex, cursors, cellBuffers }),
    }
  }

  function finishAttempt(attempt, isFinished) {
    const { frame, options, solution, detections } = attempt
    if (solution) {
      const stars = solution.matches.map((match) => match.detection)
      const image = describeImage(frame, stars)
      return { ...describeSolution(starIndex, solution, options.zenith), image }
    }
    const image = describeImage(frame, detections?.filter((star) => star.isClearStar) ?? [])
    // A fault in the picture tells the user more than the timeout that it led to.
    const fault = detections && findImageFault(attempt, image)
    return { solved: false, reason: fault ?? (isFinished ? 'noMatch' : 'timeout'), image }
  }

  function solveFrame(frame, options = {}) {
    const startMs = performance.now()
    const { attempt, timeLimitMs, steps } = startAttempt(frame, options)
    const isFinished = runStepsUntil(steps, startMs + timeLimitMs, () => performance.now())
    return { ...finishAttempt(attempt, isFinished), durationMs: performance.now() - startMs }
  }

  async function solveFrameInSlices(frame, options, clock) {
    const startMs = clock.getMonotonicMs()
    const { attempt, timeLimitMs, steps } = startAttempt(frame, options)
    const isFinished = await runStepsInSlices(steps, timeLimitMs, clock)
    return { ...finishAttempt(attempt, isFinished), durationMs: clock.getMonotonicMs() - startMs }
  }

  return { solveFrame, solveFrameInSlices }
}
