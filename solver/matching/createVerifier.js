import { applyRefraction } from '../../sky/refraction'
import { fitCamera } from '../fitting/fitCamera'
import { createGenericPrior } from '../fitting/lensPrior'
import { getConfidence } from './confidence'
import { matchStars } from './matchStars'

export const MIN_MATCH_COUNT = 8
const MIN_CONFIDENCE = 0.9

// Before any fit, a hypothesis must match this many of the brightest detections.
const SCREENING_DETECTION_COUNT = 30
const SCREENING_MATCH_COUNT = 7
const MAX_REFIT_COUNT = 6

/**
 * Returns the verifier for one frame, which counts the hypotheses tried on it. The verifier
 * returns an accepted solution `{camera, matches, confidence, ...}` or null.
 */
export function createVerifier(starIndex, zenith) {
  let hypothesisCount = 0

  return function* verifyHypothesis(detections, camera) {
    hypothesisCount++
    const brightest = detections.slice(0, SCREENING_DETECTION_COUNT)
    const matches = matchStars(starIndex, brightest, camera)
    yield
    if (matches.length < SCREENING_MATCH_COUNT) return null

    const fit = yield* growMatches({ starIndex, detections, zenith }, camera, matches)
    if (!fit || fit.matches.length < MIN_MATCH_COUNT) return null
    const confidence = getConfidence(detections, fit.matches, hypothesisCount)
    return confidence >= MIN_CONFIDENCE ? { ...fit, confidence } : null
  }
}

// Each fit predicts the frame's edges better, which finds more stars for the next fit.
function* growMatches({ starIndex, detections, zenith }, camera, initialMatches) {
  const prior = createGenericPrior(camera.lens)
  let fit = fitCamera(camera, refractMatches(initialMatches, zenith), prior)
  let previousCount = 0

  for (let refitCount = 0; fit && refitCount < MAX_REFIT_COUNT; refitCount++) {
    yield
    const matches = matchStars(starIndex, detections, fit.camera, zenith)
    if (matches.length < MIN_MATCH_COUNT) return null
    yield
    fit = fitCamera(fit.camera, refractMatches(matches, zenith), prior)
    if (matches.length <= previousCount) break
    previousCount = matches.length
  }
  return fit
}

function refractMatches(matches, zenith) {
  if (!zenith) return matches
  return matches.map((match) => ({ ...match, vector: applyRefraction(match.vector, zenith) }))
}
