import { MAX_COINCIDENCE } from './matchStars'
import { PATTERN_STAR_COUNT } from './pattern'

// Under a true hypothesis: the share of detections that are catalog stars...
const STAR_PROBABILITY = 0.5
// ...and the span, in e-folds, over which their chance probabilities are taken as log-uniform.
const CHANCE_LOG_RANGE = 7
// Real stars and false detections both cluster, which the uniform model ignores.
const SAFETY_FACTOR = 1e6

const MIN_CHANCE = getChanceProbability(MAX_COINCIDENCE) / Math.exp(CHANCE_LOG_RANGE)

/**
 * Returns one minus an upper bound on the probability that any of `hypothesisCount` wrong
 * hypotheses matches this well. By Ville's inequality, the running likelihood ratio of a wrong
 * hypothesis ever reaches L with probability at most 1 / L.
 */
export function getConfidence(detections, matches, hypothesisCount) {
  // A cluster counts once, and the stars that a hypothesis was made from are no evidence for it.
  const isolatedMatches = matches.filter((match) => !match.detection.hasBrighterNeighbor)
  const chances = new Map(
    isolatedMatches.map((match) => [match.detection, getChanceProbability(match.coincidence)])
  )
  const freeDetections = isolatedMatches
    .sort((first, second) => first.coincidence - second.coincidence)
    .slice(0, PATTERN_STAR_COUNT)
    .map((match) => match.detection)

  let ratio = 1
  let maxRatio = 1
  for (const detection of detections) {
    if (detection.hasBrighterNeighbor || freeDetections.includes(detection)) continue
    const chance = Math.max(chances.get(detection) ?? Infinity, MIN_CHANCE)
    ratio *= 1 - STAR_PROBABILITY + STAR_PROBABILITY / (chance * CHANCE_LOG_RANGE)
    maxRatio = Math.max(maxRatio, ratio)
  }
  return Math.max(0, 1 - (SAFETY_FACTOR * hypothesisCount) / maxRatio)
}

// The probability that a random direction has a match this good. It exceeds the coincidence
// because a nearer, fainter star or a farther, brighter one would have scored the same.
function getChanceProbability(coincidence) {
  return 4 * coincidence
}
