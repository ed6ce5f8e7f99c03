import { clampToRange } from '../../utils/numbers'
import { getHalfDiagonalPx } from '../lens'
import { measureStar } from './measureStar'
import { getValueAtRank } from './rankings'

const MAX_STAR_COUNT = 60
const PEAKS_PER_STEP = 10
// No lens makes a star this sharp, but a downscaled picture can, so such a point is only demoted.
const HOT_PIXEL_SIGMA_PX = 0.35
const HOT_PIXEL_SCORE_FACTOR = 0.15
// In half diagonals. Closer stars belong to one cluster.
const NEIGHBOR_DISTANCE = 0.025

// Denoised and compressed noise has peaks far beyond the Gaussian limit. They come in crowds of
// similar significance, so a clear star must be twice as significant as the peak of this rank.
const CROWD_RANK = 100
const MIN_CLEAR_SIGNIFICANCE = 7
const MAX_CLEAR_SIGNIFICANCE = 30

/**
 * Returns up to 60 detections, the likeliest bright stars first. A detection is `{x, y, sigmaPx,
 * score, isClearStar, hasBrighterNeighbor}`. One that is not a clear star may be noise.
 */
export function* selectStars(frame, peaks, rankPeaks) {
  const clearSignificance = getClearSignificance(peaks)
  yield
  const { candidates, getScore } = rankPeaks(peaks)
  const stars = []
  const hotPixels = []

  function addCandidate(peak) {
    const cellDistancePx = 1.5 * peak.binSize
    if (hasPointWithin(stars, peak, cellDistancePx)) return
    if (hasPointWithin(hotPixels, peak, cellDistancePx)) return
    // Cached on the peak, because selections share most of their peaks.
    peak.star ??= measureStar(frame, peak)
    const { star } = peak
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

  for (let index = 0; index < candidates.length && stars.length < MAX_STAR_COUNT; index++) {
    if (index % PEAKS_PER_STEP === 0) yield
    addCandidate(candidates[index])
  }
  yield
  return rankDetections(frame, stars.concat(hotPixels))
}

function getClearSignificance(peaks) {
  const significances = peaks.map((peak) => peak.significance)
  const crowdSignificance = getValueAtRank(significances, CROWD_RANK)
  return clampToRange(2 * crowdSignificance, MIN_CLEAR_SIGNIFICANCE, MAX_CLEAR_SIGNIFICANCE)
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
