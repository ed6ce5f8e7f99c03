import { quat } from 'gl-matrix'
import { createDetector } from './detection/createDetector'
import { getCameraToOpticalRotation } from './lens'
import { createVerifier } from './matching/createVerifier'
import { fitSolution, MIN_MATCH_COUNT } from './matching/fitSolution'
import { searchPatterns } from './matching/searchPatterns'
import { createSearchPlan } from './matching/searchPlan'

// Half an arcminute. A solution less precise than this is worth the search for faint stars.
const PRECISE_CENTER_ERROR_DEG = 0.008
const AMPLE_MATCH_COUNT = 15
// A solvable frame has at least this many clear stars. With fewer, the detections are noise.
const MIN_CLEAR_STAR_COUNT = 2

/**
 * Detects stars and identifies them, cheapest method first. Returns a solution or null. Updates
 * `attempt` (detections, hasTrails) and `deepSearch` as it goes, so that both survive a timeout.
 */
export function* findSolution(attempt, starIndex, deepSearch) {
  const { frame, options } = attempt
  const keptLens = isLensForFrame(options.lens, frame) ? options.lens : null
  const sky = { starIndex, zenith: options.zenith ?? null }
  const plan = createSearchPlan(frame, { keptLens, fovDeg: options.fovDeg })
  const detector = createDetector(frame)
  const verifyHypothesis = createVerifier(sky, keptLens)
  const verify = (hypothesis) => verifyHypothesis(attempt.detections, hypothesis)

  function* runTask(task) {
    const detections = attempt.detections.filter((detection) => !detection.hasBrighterNeighbor)
    return yield* searchPatterns({ starIndex, detections, verify }, task)
  }

  function* runPass(detectStars, listTasks) {
    attempt.detections = yield* detectStars()
    if (!isWorthSearching(attempt.detections)) return null
    if (keptLens && options.priorAttitude) {
      const solution = yield* verify(createTrackingHypothesis(keptLens, options.priorAttitude))
      if (solution) return solution
    }
    for (const task of listTasks()) {
      const solution = yield* runTask(task)
      if (solution) return solution
    }
    return null
  }

  function* resumeDeepSearch() {
    if (!isWorthSearching(attempt.detections)) return null
    const tasks = plan.listDeepTasks()
    for (let count = 0; count < Math.min(plan.maxDeepTaskCount, tasks.length); count++) {
      const solution = yield* runTask(tasks[deepSearch.taskIndex % tasks.length])
      if (solution) return solution
      deepSearch.taskIndex++
    }
    return null
  }

  function* addFaintStars(solution) {
    const detections = yield* detector.detectFaintStars()
    const fit = yield* fitSolution({ sky, detections, keptLens }, solution.camera)
    return fit && fit.matches.length > solution.matches.length ? { ...solution, ...fit } : solution
  }

  const quickSolution =
    (yield* runPass(detector.detectClearStars, plan.listBrightTasks)) ??
    (yield* runPass(detector.detectBrightestStars, plan.listBrightTasks))
  if (quickSolution)
    return isPrecise(quickSolution) ? quickSolution : yield* addFaintStars(quickSolution)

  const solution =
    (yield* runPass(detector.detectFaintStars, plan.listFaintTasks)) ?? (yield* resumeDeepSearch())
  if (!solution) attempt.hasTrails = yield* detector.detectTrails()
  return solution
}

function isLensForFrame(lens, frame) {
  return lens?.width === frame.width && lens.height === frame.height
}

function isPrecise({ centerErrorDeg, matches }) {
  return centerErrorDeg <= PRECISE_CENTER_ERROR_DEG && matches.length >= AMPLE_MATCH_COUNT
}

function isWorthSearching(detections) {
  const clearStars = detections.filter((detection) => detection.isClearStar)
  return detections.length >= MIN_MATCH_COUNT && clearStars.length >= MIN_CLEAR_STAR_COUNT
}

function createTrackingHypothesis(lens, attitude) {
  const opticalToCamera = quat.conjugate([], getCameraToOpticalRotation(lens))
  return { camera: { lens, rotation: quat.multiply([], attitude, opticalToCamera) }, matches: [] }
}
