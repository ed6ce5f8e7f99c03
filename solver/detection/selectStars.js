import { clampToRange } from '../../utils/numbers'
import { getHalfDiagonalPx } from '../lens'
import { getQuantile } from '../statistics'
import { measureStar } from './measureStar'

// Both selections return up to 60 detections, the likeliest bright stars first. A detection is
// `{x, y, sigmaPx, score, isClearStar, hasBrighterNeighbor}`.

const MAX_STAR_COUNT = 60
// Leaves room for hot pixels, and for a star that was found at several bin sizes.
const MAX_PEAK_COUNT = 400
const PEAKS_PER_STEP = 10
// No lens makes a star this sharp, but a downscaled picture can, so such a point is only demoted.
const HOT_PIXEL_SIGMA_PX = 0.35
const HOT_PIXEL_SCORE_FACTOR = 0.15
// A bright star's halo lowers its own contrast, which this power of its brightness offsets.
const BRIGHTNESS_EXPONENT = 0.25
// In half diagonals. Closer stars belong to one cluster.
const NEIGHBOR_DISTANCE = 0.025

// Denoised and compressed noise has peaks far beyond the Gaussian limit. They come in crowds of
// similar significance, so a clear star must be twice as significant as the peak of this rank.
const CROWD_RANK = 100
const MIN_CLEAR_SIGNIFICANCE = 6
const MAX_CLEAR_SIGNIFICANCE = 30

/** Ranks by contrast, which keeps foliage, buildings and cloud out of the first ranks. */
export function selectClearestStars(frame, peaks) {
  return measurePeaks(frame, selectTopPeaks(peaks, 'contrast'), {
    clearSignificance: getClearSignificance(peaks),
    getScore: (peak, { flux, sigmaPx }) =>
      peak.contrast * (flux / Math.max(sigmaPx * sigmaPx, 1)) ** BRIGHTNESS_EXPONENT,
  })
}

/** Ranks by flux, for a crowded sky in which the clutter around bright stars is other stars. */
export function selectBrightestStars(frame, peaks) {
  const significantPeaks = selectTopPeaks(peaks, 'significance').filter(
    (peak) => peak.significance >= MIN_CLEAR_SIGNIFICANCE
  )
  return measurePeaks(frame, selectTopPeaks(significantPeaks, 'flux'), {
    clearSignificance: getClearSignificance(peaks),
    getScore: (_, { flux, sigmaPx }) => flux / Math.max(sigmaPx, 1),
  })
}

function getValueAtRank(peaks, key, rank) {
  const values = peaks.map((peak) => peak[key])
  return getQuantile(values, Math.max(0, 1 - rank / peaks.length)) ?? 0
}

function getClearSignificance(peaks) {
  const crowdSignificance = getValueAtRank(peaks, 'significance', CROWD_RANK)
  return clampToRange(2 * crowdSignificance, MIN_CLEAR_SIGNIFICANCE, MAX_CLEAR_SIGNIFICANCE)
}

function selectTopPeaks(peaks, key) {
  const minValue = getValueAtRank(peaks, key, MAX_PEAK_COUNT)
  return peaks
    .filter((peak) => peak[key] > minValue || peaks.length <= MAX_PEAK_COUNT)
    .sort((first, second) => second[key] - first[key])
}

function* measurePeaks(frame, peaks, { clearSignificance, getScore }) {
  const stars = []
  const hotPixels = []

  function addPeak(peak) {
    const cellDistancePx = 1.5 * peak.binSize
    if (hasPointWithin(stars, peak, cellDistancePx)) return
    if (hasPointWithin(hotPixels, peak, cellDistancePx)) return
    const star = measureStar(frame, peak)
    if (!star || hasPointWithin(stars, star, 2 + 2 * star.sigmaPx)) return

    const isHotPixel = star.sigmaPx < HOT_PIXEL_SIGMA_PX
    const group = isHotPixel ? hotPixels : stars
    group.push({
      x: star.x,
      y: star.y,
      sigmaPx: star.sigmaPx,
      score: getScore(peak, star) * (isHotPixel ? HOT_PIXEL_SCORE_FACTOR : 1),
      isClearStar: !isHotPixel && peak.significance >= clearSignificance,
      hasBrighterNeighbor: false,
    })
  }

  for (let index = 0; index < peaks.length && stars.length < MAX_STAR_COUNT; index++) {
    if (index % PEAKS_PER_STEP === 0) yield
    addPeak(peaks[index])
  }
  yield
  return rankDetections(frame, stars.concat(hotPixels))
}

function rankDetections(frame, candidates) {
  const neighborDistancePx = NEIGHBOR_DISTANCE * getHalfDiagonalPx(frame)
  const detections = []
  candidates.sort((first, second) => second.score - first.score)
  for (const detection of candidates.slice(0, MAX_STAR_COUNT)) {
    detection.hasBrighterNeighbor = hasPointWithin(detections, detection, neighborDistancePx)
    detections.push(detection)
  }
  return detections
}

function hasPointWithin(points, { x, y }, distancePx) {
  const squaredDistance = distancePx * distancePx
  for (let index = points.length - 1; index >= 0; index--) {
    const offsetX = points[index].x - x
    if (offsetX * offsetX > squaredDistance) continue
    const offsetY = points[index].y - y
    if (offsetX * offsetX + offsetY * offsetY < squaredDistance) return true
  }
  return false
}
