import { FAINT_SELECTION } from '../detection/selections'
import { fitSolution } from './fitSolution'
import { predictStarPixels } from './predictStars'

const PREDICTED_STAR_COUNT = 20

/** Fits the identified fields of one frame, and asks its detector for more stars where needed. */
export function createFitter({ sky, keptLens, detector }) {
  const fitDetections = (detections, camera) => fitSolution({ sky, detections, keptLens }, camera)

  /** Returns the result of `fitSolution`. */
  function* fitField(detections, camera) {
    const fit = yield* fitDetections(detections, camera)
    if (fit) return fit
    // Stars that are too faint to rank can still be found where the field must have them.
    const pixels = predictStarPixels(sky, camera, PREDICTED_STAR_COUNT)
    const clearStars = detections.filter((detection) => detection.isClearStar)
    const predictedStars = yield* detector.detectStarsAt(pixels)
    const others = detections.filter((detection) => !detection.isClearStar)
    return yield* fitDetections(clearStars.concat(predictedStars, others), camera)
  }

  /** Refits on the faint stars of the whole frame, and keeps the fit that matches more. */
  function* extendSolution(solution) {
    const fit = yield* fitDetections(yield* detector.detectStars(FAINT_SELECTION), solution.camera)
    return fit && fit.matches.length > solution.matches.length ? { ...solution, ...fit } : solution
  }

  return { fitField, extendSolution }
}
