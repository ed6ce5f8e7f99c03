import { getSeparationDeg } from '../sky/vectors'

// A candidate is `{ target, magnitude, cameraVector }`. Scores are in magnitudes: lower is better.

// Before the first alignment the tube can be 10° from the frame's center, so distance says less.
const PENALTY_PER_DEG_FROM_CENTER = 0.2
const PENALTY_PER_DEG_FROM_KNOWN_AXIS = 0.5
const NEAR_AXIS_RADIUS_DEG = 12
// Larger than any difference in brightness, so a star near the axis always wins.
const FAR_FROM_AXIS_PENALTY = 10
// A neighbor within these limits could be mistaken for the candidate in a finder's field.
const NEIGHBOR_RADIUS_DEG = 6
const NEIGHBOR_MAGNITUDE_MARGIN = 1
const NEIGHBOR_PENALTY = 0.7
// Pushing one axis at a time can lead this far away from a star on the way to it.
const MAX_DETOUR_DEG = 2

/** Returns the nearest candidate that could be mistaken for `candidate`, or null. */
export function findConfusableNeighbor(candidate, candidates) {
  const getDistanceDeg = (other) => getSeparationDeg(other.cameraVector, candidate.cameraVector)
  const neighbors = candidates.filter(
    (other) =>
      other !== candidate &&
      other.magnitude <= candidate.magnitude + NEIGHBOR_MAGNITUDE_MARGIN &&
      getDistanceDeg(other) <= NEIGHBOR_RADIUS_DEG
  )
  return (
    neighbors.sort((first, second) => getDistanceDeg(first) - getDistanceDeg(second))[0] ?? null
  )
}

/** Returns the bright, unmistakable candidate nearest the camera vector `axis`, or null. */
export function proposeCandidate(candidates, { axis, isAxisKnown }) {
  const penaltyPerDeg = isAxisKnown ? PENALTY_PER_DEG_FROM_KNOWN_AXIS : PENALTY_PER_DEG_FROM_CENTER

  function getScore(candidate) {
    const distanceDeg = getSeparationDeg(candidate.cameraVector, axis)
    return (
      candidate.magnitude +
      penaltyPerDeg * distanceDeg +
      (distanceDeg > NEAR_AXIS_RADIUS_DEG ? FAR_FROM_AXIS_PENALTY : 0) +
      (findConfusableNeighbor(candidate, candidates) ? NEIGHBOR_PENALTY : 0)
    )
  }

  const scores = candidates.map(getScore)
  return candidates[scores.indexOf(Math.min(...scores))] ?? null
}

/**
 * Returns whether the user may be centering a proposed star, and so not looking at the phone.
 * The star is `distanceDeg` from the axis, and has been as near as `closestDistanceDeg`.
 */
export function isBeingFollowed(distanceDeg, closestDistanceDeg) {
  return distanceDeg <= Math.max(NEAR_AXIS_RADIUS_DEG, closestDistanceDeg + MAX_DETOUR_DEG)
}
