import { createDetector, detectStars, detectTrails } from './detection/detector'
import { PRIMARY_SELECTION } from './detection/selections'
import { createCamera } from './fitting/cameraParameters'
import { createVerifier } from './matching/createVerifier'
import { extendSolution, fitField } from './matching/fitField'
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
  const cachedLens = isLensForFrame(options.lens, frame) ? options.lens : null
  const expectedGuess = createExpectedGuess(frame, cachedLens, options.fovDeg)
  const sky = { starIndex, zenith: options.zenith ?? null }
  const detector = yield* createDetector(frame, cellBuffers)
  const search = {
    sky,
    cachedLens,
    detector,
    verifyHypothesis: createVerifier(sky),
    trackingHypothesis: cachedLens && options.priorAttitude && createTrackingHypothesis(options),
    trackedSelections: new Set(),
  }

  attempt.solution = yield* runTasks(search, listQuickTasks(frame, expectedGuess), cursors.quick)
  // A thorough task may have fitted one region only, so its solution is always extended.
  const isPrecise = attempt.solution?.centerErrorDeg <= PRECISE_CENTER_ERROR_DEG
  if (!attempt.solution) {
    attempt.hasTrails = yield* detectTrails(detector)
    attempt.detections = yield* detectStars(detector, PRIMARY_SELECTION)
    const tasks = listThoroughTasks(frame, expectedGuess)
    attempt.solution = yield* runTasks(search, tasks, cursors.thorough)
  }
  cursors.quick.taskIndex = 0
  cursors.thorough.taskIndex = 0
  if (attempt.solution && !isPrecise) {
    attempt.solution = yield* extendSolution(search, attempt.solution)
  }
}

// Runs each task once, starting at `cursor.taskIndex` and wrapping around.
function* runTasks(search, tasks, cursor) {
  for (let count = 0; count < tasks.length; count++, cursor.taskIndex++) {
    yield
    const solution = yield* runTask(search, tasks[cursor.taskIndex % tasks.length])
    if (solution) return solution
  }
  return null
}

function* runTask(search, task) {
  const { sky, detector, trackingHypothesis, trackedSelections } = search
  const detections = yield* detectStars(detector, task.selection)
  if (!hasEnoughDetections(detections, task)) return null

  const verify = (hypothesis) => solveHypothesis(search, detections, hypothesis)
  if (trackingHypothesis && !trackedSelections.has(task.selection)) {
    trackedSelections.add(task.selection)
    const solution = yield* verify(trackingHypothesis)
    if (solution) return solution
  }
  return yield* searchPatterns({ starIndex: sky.starIndex, detections, verify }, task)
}

function* solveHypothesis(search, detections, hypothesis) {
  yield
  const verified = search.verifyHypothesis(detections, hypothesis)
  const fit = verified && (yield* fitField(search, detections, verified.camera))
  return fit && { ...fit, confidence: verified.confidence }
}

function hasEnoughDetections(detections, { minClearStarCount }) {
  const clearStars = detections.filter((detection) => detection.isClearStar)
  return detections.length >= MIN_MATCH_COUNT && clearStars.length >= minClearStarCount
}

function createTrackingHypothesis({ lens, priorAttitude }) {
  return { camera: createCamera(lens, priorAttitude), matches: [] }
}
