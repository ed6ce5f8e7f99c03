import { extractLensMatrix } from './cameraParameters'
import { fitCamera } from './fitCamera'
import { createCachedLensPrior } from './lensPrior'
import { invertSymmetric } from './matrices'

// A cached lens is wrong if it fits the stars this much worse than a lens from this frame alone.
const MAX_SIGMA_RATIO = 1.6
const MIN_INLIER_RATIO = 0.9

/**
 * Combines a solution with the lens cached from earlier frames, as a Kalman filter would, unless the
 * two disagree. The returned solution's lens carries its `covariance` and `frameCount`.
 */
export function* refineLens(solution, cachedLens) {
  const combined = yield* fitWithCachedLens(solution, cachedLens)
  const { camera, information } = combined ?? solution
  const lens = {
    ...camera.lens,
    covariance: extractLensMatrix(invertSymmetric(information)),
    frameCount: combined ? cachedLens.frameCount + 1 : 1,
  }
  return { ...solution, camera: { lens, rotation: camera.rotation }, information }
}

function* fitWithCachedLens({ camera, matches, sigmaPx }, cachedLens) {
  if (!cachedLens || cachedLens.mirrored !== camera.lens.mirrored) return null
  const fit = yield* fitCamera(camera, matches, createCachedLensPrior(cachedLens))
  const isConsistent =
    fit.sigmaPx <= MAX_SIGMA_RATIO * sigmaPx &&
    fit.matches.length >= MIN_INLIER_RATIO * matches.length
  return isConsistent ? fit : null
}
