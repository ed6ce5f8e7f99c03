import { quat } from 'gl-matrix'
import { createDetector } from './detection/createDetector'
import { FAINT_SELECTION, PRIMARY_SELECTION } from './detection/selections'
import { getCameraToOpticalRotation } from './lens'
import { createVerifier } from './matching/createVerifier'
import { fitSolution, MIN_MATCH_COUNT } from './matching/fitSolution'
import { searchPatterns } from './matching/searchPatterns'
import { createExpectedGuess, listQuickTasks, listThoroughTasks } from './matching/searchPlan'
import { isLensForFrame } from './validateInput'

// About an arcminute. A solution less precise than this is worth the search for faint stars.
const PRECISE_CENTER_ERROR_DEG = 0.02

/**
 * Detects stars and identifies them, cheapest method first. Writes to `attempt` (solution,
 * detections, hasTrails) and `cursors` as it goes, so that they survive a timeout.
 */
export function* findSolution(attempt, starIndex, cursors) {
  const { frame, options } = attempt
  const keptLens = isLensForFrame(options.lens, frame) ? options.lens : null
  const sky = { starIndex, zenith: options.zenith ?? null }
  const expectedGuess = createExpectedGuess(frame, keptLens, options.fovDeg)
  const tracking = keptLens && options.priorAttitude && createTrackingHypothesis(options)
  const verifyHypothesis = createVerifier(sky, keptLens)
  const detector = yield* createDetector(frame)
  const trackedSelections = new Set()

  function* runTask(task) {
    const detections = yield* detector.detectStars(task.selection)
    if (!isWorthSearching(detections, task)) return null
    const verify = (hypothesis) => verifyHypothesis(detections, hypothesis)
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

  // Refits on the faint stars too, and on the whole frame if a region was solved.
  function* extendSolution(solution) {
    const detections = yield* detector.detectStars(FAINT_SELECTION)
    const fit = yield* fitSolution({ sky, detections, keptLens }, solution.camera)
    return fit && fit.matches.length > solution.matches.length ? { ...solution, ...fit } : solution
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
  if (attempt.solution && !isFinal) attempt.solution = yield* extendSolution(attempt.solution)
}

function isWorthSearching(detections, { minClearStarCount }) {
  const clearStars = detections.filter((detection) => detection.isClearStar)
  return detections.length >= MIN_MATCH_COUNT && clearStars.length >= minClearStarCount
}

function createTrackingHypothesis({ lens, priorAttitude }) {
  const opticalToCamera = quat.conjugate([], getCameraToOpticalRotation(lens))
  const rotation = quat.multiply([], priorAttitude, opticalToCamera)
  return { camera: { lens, rotation }, matches: [] }
}
