import {
  CROWDED_SKY_SELECTION,
  FAINT_SELECTION,
  PRIMARY_SELECTION,
  REGION_SELECTIONS,
} from '../detection/selections'
import { convertFovToFocalLengthPx, createLens } from '../lens'
import {
  createAdjacentGuesses,
  createFocalSweep,
  createGuess,
  createOffCenterGuesses,
} from './lensGuesses'

// A task is `{selection, guess, startRank, endRank, minClearStarCount}`: one call of
// `searchPatterns`, which is skipped if the selection has fewer clear stars.

const CACHED_FOCAL_LENGTH_ERROR = 0.02
const HINTED_FOCAL_LENGTH_ERROR = 0.12

// Patterns come from the detections up to each of `ranks` in turn. Their number grows as rank⁴, so
// the more lenses there are to try, the fewer ranks each gets. A frame of mere noise gets only the
// short searches, which spares the battery under cloud.
const ONE_LENS = { ranks: [0, 13], minClearStarCount: 0 }
const ONE_LENS_DEEP = { ranks: [13, 16, 18, 20], minClearStarCount: 2 }
const ONE_LENS_UNLIKELY = { ranks: [0, 12], minClearStarCount: 4 }
const MANY_LENSES = { ranks: [0, 5, 7, 9], minClearStarCount: 0 }
const MANY_LENSES_DEEP = { ranks: [9, 12, 14, 16], minClearStarCount: 2 }
const MANY_LENSES_UNLIKELY = { ranks: [0, 9], minClearStarCount: 4 }

/** Returns the lens guess that a cached lens or a field hint gives, or null for a blind search. */
export function createExpectedGuess({ width, height }, cachedLens, fovDeg) {
  if (cachedLens) return createGuess(cachedLens, CACHED_FOCAL_LENGTH_ERROR)
  if (!(fovDeg > 0 && fovDeg < 180)) return null
  const focalLengthPx = convertFovToFocalLengthPx(fovDeg, width)
  return createGuess(createLens({ width, height, focalLengthPx }), HINTED_FOCAL_LENGTH_ERROR)
}

/** Returns the few tasks that solve most frames. */
export function listQuickTasks(frame, expectedGuess) {
  return expectedGuess
    ? createTasks([PRIMARY_SELECTION], [expectedGuess], ONE_LENS)
    : createTasks([PRIMARY_SELECTION], createFocalSweep(frame), MANY_LENSES)
}

/** Returns the tasks for a frame that the quick ones failed on, the likeliest first. */
export function listThoroughTasks(frame, expectedGuess) {
  const sweep = createFocalSweep(frame, expectedGuess?.lens)
  if (!expectedGuess) {
    return [
      createTasks([CROWDED_SKY_SELECTION, FAINT_SELECTION], sweep, MANY_LENSES),
      createTasks([FAINT_SELECTION], sweep, MANY_LENSES_DEEP),
      createTasks([FAINT_SELECTION], sweep.flatMap(createOffCenterGuesses), MANY_LENSES_UNLIKELY),
      createTasks(REGION_SELECTIONS, sweep, MANY_LENSES_UNLIKELY),
    ].flat()
  }
  const adjacentGuesses = createAdjacentGuesses(expectedGuess)
  return [
    createTasks([CROWDED_SKY_SELECTION, FAINT_SELECTION], [expectedGuess], ONE_LENS),
    createTasks([FAINT_SELECTION], [expectedGuess], ONE_LENS_DEEP),
    // The expected lens may be wrong.
    createTasks([PRIMARY_SELECTION, CROWDED_SKY_SELECTION], sweep, MANY_LENSES_UNLIKELY),
    createTasks([FAINT_SELECTION], createOffCenterGuesses(expectedGuess), MANY_LENSES_UNLIKELY),
    createTasks(REGION_SELECTIONS, [expectedGuess], ONE_LENS_UNLIKELY),
    createTasks([FAINT_SELECTION], adjacentGuesses, ONE_LENS_UNLIKELY),
    createTasks(REGION_SELECTIONS, adjacentGuesses, MANY_LENSES_UNLIKELY),
  ].flat()
}

function createTasks(selections, guesses, { ranks, minClearStarCount }) {
  const tasks = []
  for (const selection of selections) {
    for (let index = 1; index < ranks.length; index++) {
      const startRank = ranks[index - 1]
      const endRank = ranks[index]
      for (const guess of guesses) {
        tasks.push({ selection, guess, startRank, endRank, minClearStarCount })
      }
    }
  }
  return tasks
}
