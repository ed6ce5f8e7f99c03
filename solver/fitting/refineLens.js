import { invertSymmetric } from './cholesky'
import { fitCamera, PARAMETER_COUNT, ROTATION_PARAMETER_COUNT } from './fitCamera'
import { createKeptPrior } from './lensPrior'

// A kept lens is wrong if it fits the stars this much worse than a lens from this frame alone.
const MAX_SIGMA_RATIO = 1.6

/**
 * Combines a solution with the lens kept from earlier frames, as a Kalman filter would, unless the
 * two disagree. Returns the camera, whose lens carries its `covariance` and `frameCount`.
 */
export function refineLens(solution, keptLens) {
  const combined = keptLens && fitWithKeptLens(solution, keptLens)
  const { camera, information } = combined || solution
  const frameCount = combined ? keptLens.frameCount + 1 : 1
  const lens = { ...camera.lens, covariance: getLensCovariance(information), frameCount }
  return { lens, rotation: camera.rotation }
}

function fitWithKeptLens({ camera, matches, sigmaPx }, keptLens) {
  if (!keptLens.covariance || keptLens.mirrored !== camera.lens.mirrored) return null
  const fit = fitCamera(camera, matches, createKeptPrior(keptLens))
  return fit && fit.sigmaPx <= MAX_SIGMA_RATIO * sigmaPx ? fit : null
}

function getLensCovariance(information) {
  return invertSymmetric(information).filter(
    (_, index) =>
      index >= ROTATION_PARAMETER_COUNT * PARAMETER_COUNT &&
      index % PARAMETER_COUNT >= ROTATION_PARAMETER_COUNT
  )
}
