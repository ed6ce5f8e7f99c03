import { containsPoint, createBoxAround } from './boxes'
import { placeLabels } from './labels'
import { createCirclePath } from './svgPaths'

const MATCH_RING_RADIUS = 6
const CANDIDATE_RADIUS = 13
const RETICLE_RADIUS = 35
const MAX_LABEL_COUNT = 9

/**
 * Returns what Align draws over the picture, in page points: rings on the solver's `matches`, the
 * `candidates` that can be tapped, the selected one, and their names.
 */
export function buildAlignOverlay({ picture, clearArea, matches, candidates, selectedTargetId }) {
  const stars = candidates
    .map(({ target, ...pixel }) => ({
      ...picture.convertPixelToPoint(pixel),
      id: target.id,
      text: target.name,
      isSelected: target.id === selectedTargetId,
    }))
    .filter((star) => containsPoint(clearArea, star))
    .sort((first, second) => second.isSelected - first.isSelected)
    .map((star) => ({
      ...star,
      radius: star.isSelected ? RETICLE_RADIUS : CANDIDATE_RADIUS,
      fontSize: star.isSelected ? 17 : 13,
    }))

  return {
    stars,
    matchPath: matches
      .map((match) => createCirclePath(picture.convertPixelToPoint(match), MATCH_RING_RADIUS))
      .join(''),
    labels: placeLabels(stars, {
      bounds: clearArea,
      reservedBoxes: stars.map((star) => createBoxAround(star, 2 * star.radius - 1)),
      maxCount: MAX_LABEL_COUNT,
    }),
  }
}
