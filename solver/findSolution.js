import { createDetector } from './detection/createDetector'
import { PRIMARY_SELECTION } from './detection/selections'
import { createCamera } from './fitting/cameraParameters'
import { createFitter } from './matching/createFitter'
import { createVerifier } from './matching/createVerifier'
import { MIN_MATCH_COUNT } from './matching/fitSolution'
import { searchPatterns } from './matching/searchPatterns'
import { createExpectedGuess, listQuickTasks, listThoroughTasks } from './matching/searchPlan'
import { isLensForFrame } from './validateInput'

// About an arcminute. A solution less precise than this is worth the search for faint stars.
const PRECISE_CENTER_ERROR_DEG = 0.02

/**
 * Detects stars and identifies them, cheapest method first. Writes to `attempt` (solution,
 * detections, hasTrails) and `cursors` as it goes, so that they survive a timeout.
 */
export function* findSolution(attempt, { starIndex, cursors, cellBuffers }) {
  const { frame, options } = attempt
  const keptLens = isLensForFrame(options.lens, frame) ? options.lens : null
  const sky = { starIndex, zenith: options.zenith ?? null }
  const expectedGuess = createExpectedGuess(frame, keptLens, options.fovDeg)
  const tracking = keptLens && options.priorAttitude && createTrackingHypothesis(options)
  const verifyHypothesis = createVerifier(sky)
  const detector = yield* createDetector(frame, cellBuffers)
  const fitter = createFitter({ sky, keptLens, detector })
  const trackedSelections = new Set()

  function* solveHypothesis(detections, hypothesis) {
    yield
    const verified = verifyHypothesis(detections, hypothesis)
    const fit = verified && (yield* fitter.fitField(detections, verified.camera))
    return fit && { ...fit, confidence: verified.confidence }
  }

  function* runTask(task) {
    const detections = yield* detector.detectStars(task.selection)
    if (!isWorthSearching(detections, task)) return null
    const verify = (hypothesis) => solveHypothesis(detections, hypothesis)
    if (tracking && !trackedSelections.has(task.selection)) {
      trackedSelections.add(task.selection)
      const solution = yield* verify(tracking)
      if (solution) return solution
    }
    return yield* searchPatterns({ starIndex, detections, verify }, task)
  }

  // Goes once around `tasks`, from where the cursor was left.
  function* runTasks(tasks, cursor) {
    for (let count = 0; count < tasks.length; count++, cursor.taskIndex++) {
      yield
      const solution = yield* runTask(tasks[cursor.taskIndex % tasks.length])
      if (solution) return solution
    }
    return null
  }

  attempt.solution = yield* runTasks(listQuickTasks(frame, expectedGuess), cursors.quick)
  const isFinal = attempt.solution?.centerErrorDeg <= PRECISE_CENTER_ERROR_DEG
  if (!attempt.solution) {
    attempt.hasTrails = yield* detector.detectTrails()
    attempt.detections = yield* detector.detectStars(PRIMARY_SELECTION)
    attempt.solution = yield* runTasks(listThoroughTasks(frame, expectedGuess), cursors.thorough)
  }
  cursors.quick.taskIndex = 0
  cursors.thorough.taskIndex = 0
  if (attempt.solution && !isFinal)
    attempt.solution = yield* fitter.extendSolution(attempt.solution)
}

function isWorthSearching(detections, { minClearStarCount }) {
  const clearStars = detections.filter((detection) => detection.isClearStar)
  return detections.length >= MIN_MATCH_COUNT && clearStars.length >= minClearStarCount
}

function createTrackingHypothesis({ lens, priorAttitude }) {
  return { camera: createCamera(lens, priorAttitude), matches: [] }
}
