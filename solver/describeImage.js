import { getMedian } from './statistics'

const SAMPLE_COUNT = 400
const FWHM_PER_SIGMA = 2.355

/** Returns the `image` part of a result, from a sparse sample of pixels and the detections. */
export function describeImage({ pixels, width, height }, detections) {
  const levels = []
  const differences = []
  for (let sample = 0; sample < SAMPLE_COUNT; sample++) {
    const index = Math.floor(((sample * 0.6180339887) % 1) * (width * height - 3))
    levels.push(pixels[index])
    differences.push(Math.abs(pixels[index] - pixels[index + 3]))
  }
  const stars = detections.filter((star) => star.peak.significance > 6)
  return {
    starCount: stars.length,
    backgroundLevel: getMedian(levels),
    noiseLevel: getMedian(differences) / 0.954,
    starSizePx: FWHM_PER_SIGMA * (getMedian(stars.map((star) => star.sigmaPx)) ?? 0),
  }
}
