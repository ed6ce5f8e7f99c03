import { getMedian, getSampleIndices } from './statistics'

const FWHM_PER_SIGMA = 2.355
// Denoising makes closer pixels alike.
const NOISE_DISTANCE_PX = 3
// The mean absolute difference between two Gaussian samples, in sigmas.
const MEAN_DIFFERENCE_SIGMAS = 1.128
// The sizes of fainter stars are mostly noise.
const SIZE_SAMPLE_COUNT = 15

/** Returns the `image` part of a result, from a sparse sample of pixels and the detected stars. */
export function describeImage({ pixels }, stars) {
  const sigmas = stars.slice(0, SIZE_SAMPLE_COUNT).map((star) => star.sigmaPx)
  const indices = getSampleIndices(pixels.length - NOISE_DISTANCE_PX)
  return {
    starCount: stars.length,
    backgroundLevel: getMedian(indices.map((index) => pixels[index])),
    noiseLevel: estimatePixelNoise(pixels, indices),
    starSizePx: FWHM_PER_SIGMA * (getMedian(sigmas) ?? 0),
  }
}

// A clipped mean, because the median of whole gray levels is too coarse.
function estimatePixelNoise(pixels, indices) {
  const differences = indices.map((index) =>
    Math.abs(pixels[index] - pixels[index + NOISE_DISTANCE_PX])
  )
  const limit = 4 * getMedian(differences) + 1
  const sum = differences.reduce((total, difference) => total + Math.min(difference, limit), 0)
  return sum / differences.length / MEAN_DIFFERENCE_SIGMAS
}
