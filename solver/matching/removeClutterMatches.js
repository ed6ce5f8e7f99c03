import { getHalfDiagonalPx } from '../lens'

// In half diagonals.
const NEIGHBORHOOD_RADIUS = 0.35
// Much weaker detections say nothing about a strong one.
const MIN_SCORE_RATIO = 0.5
const MAX_UNMATCHED_EXCESS = 2

/**
 * Drops the matches that lie among unmatched detections of like strength. Such a match is probably
 * a leaf or a lamp, and it bends the lens freely, because no true star is near to contradict it.
 */
export function removeClutterMatches(matches, detections, lens) {
  const squaredRadius = (NEIGHBORHOOD_RADIUS * getHalfDiagonalPx(lens)) ** 2
  const matched = matches.map((match) => match.detection)
  const unmatched = detections.filter((detection) => !matched.includes(detection))

  function countNeighbors(others, { x, y, score }) {
    let count = 0
    for (let index = 0; index < others.length; index++) {
      const other = others[index]
      const offsetX = other.x - x
      const offsetY = other.y - y
      const isNear = offsetX * offsetX + offsetY * offsetY < squaredRadius
      if (isNear && other.score > MIN_SCORE_RATIO * score) count++
    }
    return count
  }

  return matches.filter(({ detection }) => {
    const excessCount = countNeighbors(unmatched, detection) - MAX_UNMATCHED_EXCESS
    return excessCount <= 0 || excessCount < countNeighbors(matched, detection)
  })
}
