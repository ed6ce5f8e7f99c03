import { applyInnovation, createCameraFilter, measureInnovation } from '../fitting/cameraFilter'
import { createMatch, findStarId, getMatchLimits } from './matchStars'

// A star updates the camera if it explains its detection this many times better than chance.
const MIN_MATCH_RATIO = 5
// Further stars cannot change the verdict once the evidence has left this range.
const MIN_EVIDENCE = 0.02
const MAX_EVIDENCE = 1e20
// Detection n is expected to be about the (n + this)th brightest catalog star in the frame.
const RANK_OFFSET = 4

/**
 * Tests a hypothesis on the detections that it was not made from. Each is predicted from the
 * earlier ones only, so a flexible lens cannot fit its way to a high score. Returns `{camera,
 * matches, evidence}`. The evidence is a running likelihood ratio: by Ville's inequality, a wrong
 * hypothesis ever reaches E with probability at most 1 / E.
 */
export function computeEvidence(sky, detections, hypothesis) {
  const filter = createCameraFilter(hypothesis.camera)
  const { lens } = hypothesis.camera
  const limits = getMatchLimits(lens)
  const matches = hypothesis.matches.map((match) => createMatch(sky, match.detection, match.starId))
  matches.forEach((match) => applyInnovation(filter, measureInnovation(filter, match)))

  let trialCount = 0
  let ratio = 1
  let evidence = 1
  for (let rank = 0; rank < detections.length; rank++) {
    if (ratio < MIN_EVIDENCE || ratio > MAX_EVIDENCE) break
    const detection = detections[rank]
    // A cluster counts once, because its members would all match by a single coincidence.
    if (detection.hasBrighterNeighbor) continue
    if (hypothesis.matches.some((match) => match.detection === detection)) continue

    // Laplace's rule of succession estimates the share of detections that are stars.
    const starProbability = (matches.length - hypothesis.matches.length + 1) / (trialCount + 2)
    const starId = findStarId(sky, filter.camera, detection, limits)
    let matchRatio = 0
    if (starId >= 0 && !matches.some((match) => match.starId === starId)) {
      const match = createMatch(sky, detection, starId)
      const innovation = measureInnovation(filter, match)
      const rankDensity = getRankDensity(starId * limits.skyFraction, rank + RANK_OFFSET)
      matchRatio = innovation.density * lens.width * lens.height * rankDensity
      if (matchRatio >= MIN_MATCH_RATIO) {
        applyInnovation(filter, innovation)
        matches.push(match)
      }
    }
    trialCount++
    ratio *= 1 - starProbability + starProbability * matchRatio
    evidence = Math.max(evidence, ratio)
  }
  return { camera: filter.camera, matches, evidence }
}

// A heavy-tailed distribution of a star's brightness rank in the frame, with the given median.
function getRankDensity(rank, medianRank) {
  return medianRank / (rank + medianRank) ** 2
}
