import { convertFovToFocalLengthPx, createLens } from '../lens'
import { createFocalSweep, createGuess, createOffCenterGuesses } from './lensGuesses'

const KEPT_FOCAL_LENGTH_ERROR = 0.02
const HINTED_FOCAL_LENGTH_ERROR = 0.12

// Patterns come from the detections up to these ranks, in turn. Their number grows as rank⁴.
const EXPECTED_BRIGHT_RANKS = [0, 13]
const EXPECTED_FAINT_RANKS = [0, 20]
const SHALLOW_RANKS = [0, 5, 7, 9]
const DEEP_RANKS = [9, 12, 14, 16, 18, 20]

// With a kept lens or a field hint, a failure is rarely the focal length's fault. Each frame then
// takes only a few of the deep tasks, which fails quickly and still recovers over later frames.
const DEEP_TASKS_PER_FRAME = 4

/**
 * Decides which lenses to try, and how deeply. A task is `{guess, startRank, endRank}`. The lists
 * are built on demand, because the first task solves most frames.
 */
export function createSearchPlan(frame, { keptLens, fovDeg }) {
  const expected = createExpectedGuesses(frame, keptLens, fovDeg)
  const sweep = createFocalSweep(frame, expected[0]?.lens)
  const isBlind = expected.length === 0

  function listBrightTasks() {
    return isBlind
      ? createTasks(sweep, SHALLOW_RANKS)
      : createTasks(expected, EXPECTED_BRIGHT_RANKS)
  }

  function listFaintTasks() {
    const offCenter = keptLens ? [] : (isBlind ? sweep : expected).flatMap(createOffCenterGuesses)
    return createTasks(expected, EXPECTED_FAINT_RANKS).concat(
      createTasks(sweep, SHALLOW_RANKS),
      createTasks(offCenter, SHALLOW_RANKS)
    )
  }

  return {
    listBrightTasks,
    listFaintTasks,
    listDeepTasks: () => createTasks(sweep, DEEP_RANKS),
    maxDeepTaskCount: isBlind ? Infinity : DEEP_TASKS_PER_FRAME,
  }
}

function createExpectedGuesses({ width, height }, keptLens, fovDeg) {
  if (keptLens) return [createGuess(keptLens, KEPT_FOCAL_LENGTH_ERROR)]
  if (!(fovDeg > 0 && fovDeg < 180)) return []
  const focalLengthPx = convertFovToFocalLengthPx(fovDeg, width)
  return [createGuess(createLens({ width, height, focalLengthPx }), HINTED_FOCAL_LENGTH_ERROR)]
}

function createTasks(guesses, ranks) {
  const tasks = []
  for (let index = 1; index < ranks.length; index++) {
    for (const guess of guesses) {
      tasks.push({ guess, startRank: ranks[index - 1], endRank: ranks[index] })
    }
  }
  return tasks
}
