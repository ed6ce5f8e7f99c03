import { getHalfDiagonalPx } from '../lens'
import { measureStar } from './measureStar'

const MAX_STAR_COUNT = 60
const MAX_MEASURED_COUNT = 80
const STARS_PER_STEP = 8
// In half diagonals. Closer stars belong to one cluster.
const NEIGHBOR_DISTANCE = 0.025

/** Measures the best peaks and returns up to 60 detections, the likeliest bright stars first. */
export function* selectStars(frame, peaks) {
  const stars = []
  for (const peak of peaks.slice().sort(compareScores)) {
    if (hasStarWithin(stars, peak, 1.5 * peak.binSize)) continue
    const star = measureStar(frame, peak)
    if (!star || hasStarWithin(stars, star, 2 + 2 * star.sigmaPx)) continue
    star.score = Math.sqrt((star.flux / Math.max(star.sigmaPx, 1)) * peak.significance)
    stars.push(star)
    if (stars.length === MAX_MEASURED_COUNT) break
    if (stars.length % STARS_PER_STEP === 0) yield
  }

  const neighborDistancePx = NEIGHBOR_DISTANCE * getHalfDiagonalPx(frame)
  const detections = []
  for (const star of stars.sort(compareScores).slice(0, MAX_STAR_COUNT)) {
    star.hasBrighterNeighbor = hasStarWithin(detections, star, neighborDistancePx)
    detections.push(star)
  }
  return detections
}

function compareScores(first, second) {
  return second.score - first.score
}

function hasStarWithin(stars, { x, y }, distancePx) {
  for (let index = 0; index < stars.length; index++) {
    const offsetX = stars[index].x - x
    if (offsetX > distancePx || offsetX < -distancePx) continue
    if (Math.hypot(offsetX, stars[index].y - y) < distancePx) return true
  }
  return false
}
