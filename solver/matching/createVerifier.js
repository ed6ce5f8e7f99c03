import { matchStars } from './matchStars'
import { computeEvidence } from './computeEvidence'

const MIN_CONFIDENCE = 0.9
// Makes a confidence of 0.9 admit under one false match in a million unsolvable frames.
const CHANCE_SAFETY_FACTOR = 1e6

// A pattern's hypothesis is tested in full only if it matches this many of the brightest detections.
const SCREENING_DETECTION_COUNT = 24
const SCREENING_MATCH_COUNT = 7

/**
 * Returns the verifier for one frame, which counts the hypotheses tried on it. Given `{camera,
 * matches}`, it returns `{camera, confidence}`, or null if the hypothesis may be chance.
 */
export function createVerifier(sky) {
  let hypothesisCount = 0

  return function verifyHypothesis(detections, hypothesis) {
    hypothesisCount++
    if (hypothesis.matches.length > 0 && !passesScreening(sky, detections, hypothesis)) return null

    const { camera, evidence } = computeEvidence(sky, detections, hypothesis)
    const confidence = 1 - (CHANCE_SAFETY_FACTOR * hypothesisCount) / evidence
    return confidence >= MIN_CONFIDENCE ? { camera, confidence } : null
  }
}

// The camera was solved from airless directions, so it is screened against them.
function passesScreening({ starIndex }, detections, { camera }) {
  const brightest = detections.slice(0, SCREENING_DETECTION_COUNT)
  return matchStars({ starIndex, zenith: null }, brightest, camera).length >= SCREENING_MATCH_COUNT
}
