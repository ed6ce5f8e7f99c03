import { quat } from 'gl-matrix'
import { createDetector } from './detection/createDetector'
import { refineLens } from './fitting/refineLens'
import { convertFovToFocalLengthPx, getCameraToOpticalRotation } from './lens'
import { createVerifier, MIN_MATCH_COUNT } from './matching/createVerifier'
import { searchPatterns } from './matching/searchPatterns'
import { createFocalStep, createFocalSweep, createTasks } from './matching/searchPlan'

const KEPT_FOCAL_ERROR = 0.02
const HINTED_FOCAL_ERROR = 0.12

// Patterns come from the detections up to these ranks. Their number grows as rank⁴.
const EXPECTED_BRIGHT_RANKS = [0, 14]
const EXPECTED_FAINT_RANKS = [0, 22]
const SHALLOW_SWEEP_RANKS = [0, 6, 9]
const DEEP_SWEEP_RANKS = [9, 12, 15, 17, 19, 21, 22]
// With a kept lens or a field hint, a failure is rarely the focal length's fault. Each frame then
// takes only a few tasks of the deep sweep, which fails quickly and still recovers.
const DEEP_TASKS_PER_FRAME = 4

/**
 * Detects stars and identifies them, cheapest method first. Returns a solution or null. Updates
 * `attempt.detections` and `sweepCursor.taskIndex` as it goes, so that both survive a timeout.
 */
export function* findSolution(attempt, starIndex, sweepCursor) {
  const { frame, options } = attempt
  const keptLens = isLensForFrame(options.lens, frame) ? options.lens : null
  const expectedSteps = getExpectedFocalSteps(frame, keptLens, options.fovDeg)
  const sweepSteps = createFocalSweep(frame, expectedSteps[0]?.focalLengthPx)
  const verifyHypothesis = createVerifier(starIndex, options.zenith)
  const verify = (camera) => verifyHypothesis(attempt.detections, camera)
  const detector = createDetector(frame)

  function* runTask(task) {
    const detections = attempt.detections.filter((detection) => !detection.hasBrighterNeighbor)
    return yield* searchPatterns({ starIndex, frame, detections, verify }, task)
  }

  function* runPass(detectStars, expectedRanks) {
    attempt.detections = yield* detectStars()
    if (attempt.detections.length < MIN_MATCH_COUNT) return null
    if (keptLens && options.priorAttitude) {
      const solution = yield* verify(createTrackingCamera(keptLens, options.priorAttitude))
      if (solution) return solution
    }
    const expectedTasks = createTasks(expectedSteps, expectedRanks)
    for (const task of expectedTasks.concat(createTasks(sweepSteps, SHALLOW_SWEEP_RANKS))) {
      const solution = yield* runTask(task)
      if (solution) return solution
    }
    return null
  }

  function* resumeDeepSweep() {
    if (attempt.detections.length < MIN_MATCH_COUNT) return null
    const tasks = createTasks(sweepSteps, DEEP_SWEEP_RANKS)
    const taskCount = expectedSteps.length > 0 ? DEEP_TASKS_PER_FRAME : tasks.length
    for (let count = 0; count < taskCount; count++) {
      const solution = yield* runTask(tasks[sweepCursor.taskIndex % tasks.length])
      if (solution) return solution
      sweepCursor.taskIndex++
    }
    return null
  }

  const solution =
    (yield* runPass(detector.detectBrightStars, EXPECTED_BRIGHT_RANKS)) ??
    (yield* runPass(detector.detectFaintStars, EXPECTED_FAINT_RANKS)) ??
    (yield* resumeDeepSweep())
  if (!solution) return null

  sweepCursor.taskIndex = 0
  yield
  return { ...solution, camera: refineLens(solution, keptLens) }
}

function isLensForFrame(lens, frame) {
  return lens?.width === frame.width && lens.height === frame.height
}

function getExpectedFocalSteps(frame, keptLens, fovDeg) {
  if (keptLens) return [createFocalStep(keptLens.focalLengthPx, KEPT_FOCAL_ERROR)]
  if (!fovDeg) return []
  return [createFocalStep(convertFovToFocalLengthPx(fovDeg, frame.width), HINTED_FOCAL_ERROR)]
}

function createTrackingCamera(lens, attitude) {
  const opticalToCamera = quat.conjugate([], getCameraToOpticalRotation(lens))
  return { lens, rotation: quat.multiply([], attitude, opticalToCamera) }
}
