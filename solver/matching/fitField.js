import { detectStars, detectStarsAt } from '../detection/detector'
import { FAINT_SELECTION } from '../detection/selections'
import { fitSolution } from './fitSolution'
import { predictStarPixels } from './predictStars'

const PREDICTED_STAR_COUNT = 20

/** Runs `fitSolution` on an identified field, and asks the detector for more stars if it fails. */
export function* fitField({ sky, cachedLens, detector }, detections, camera) {
  const fit = yield* fitSolution({ sky, cachedLens, detections }, camera)
  if (fit) return fit

  // Stars that are too faint to rank can still be found where the field must have them.
  const pixels = predictStarPixels(sky, camera, PREDICTED_STAR_COUNT)
  const allDetections = [
    ...detections.filter((detection) => detection.isClearStar),
    ...(yield* detectStarsAt(detector, pixels)),
    ...detections.filter((detection) => !detection.isClearStar),
  ]
  return yield* fitSolution({ sky, cachedLens, detections: allDetections }, camera)
}

/** Refits on the faint stars of the whole frame, and keeps the fit that matches more. */
export function* extendSolution({ sky, cachedLens, detector }, solution) {
  const detections = yield* detectStars(detector, FAINT_SELECTION)
  const fit = yield* fitSolution({ sky, cachedLens, detections }, solution.camera)
  return fit && fit.matches.length > solution.matches.length ? { ...solution, ...fit } : solution
}
