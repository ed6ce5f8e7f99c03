import { fitCamera, getCenterErrorDeg } from '../fitting/fitCamera'
import { createGenericPrior } from '../fitting/lensPrior'
import { refineLens } from '../fitting/refineLens'
import { matchStars } from './matchStars'
import { removeClutterMatches } from './removeClutterMatches'

export const MIN_MATCH_COUNT = 8

const MAX_REFIT_COUNT = 5
// Stars in one corner identify the field, but say too little about where its center points.
const MAX_CENTER_ERROR_DEG = 0.06
// A picture that was cropped off center matches in one region only. That is suspected when fewer
// than this share of the clear stars match, and believed if the fit then improves by this ratio.
const SUSPECT_MATCH_FRACTION = 0.75
const CROPPED_QUALITY_RATIO = 1.25

/**
 * Fits a verified camera to all detections. Returns `{camera, matches, centerErrorDeg}`, or null if
 * the matches are too few or leave the center uncertain.
 */
export function* fitSolution({ sky, detections, cachedLens }, camera) {
  let fit = yield* matchAndRefit({ sky, detections, mayBeCropped: false }, camera)
  if (fit.matches.length < MIN_MATCH_COUNT) return null

  if (hasManyUnmatchedStars(detections, fit.matches)) {
    const cropped = yield* matchAndRefit({ sky, detections, mayBeCropped: true }, fit.camera)
    if (getFitQuality(cropped) > CROPPED_QUALITY_RATIO * getFitQuality(fit)) fit = cropped
  }

  const refined = yield* refineLens(fit, cachedLens)
  const centerErrorDeg = getCenterErrorDeg(refined)
  if (!(centerErrorDeg <= MAX_CENTER_ERROR_DEG)) return null
  return { camera: refined.camera, matches: fit.matches, centerErrorDeg }
}

// Each fit predicts the frame's edges better, and so finds more stars for the next.
function* matchAndRefit({ sky, detections, mayBeCropped }, camera) {
  let fit = { camera, matches: [] }
  let previousMatches = []
  for (let refitCount = 0; refitCount < MAX_REFIT_COUNT; refitCount++) {
    yield
    const allMatches = matchStars(sky, detections, fit.camera)
    const cleanMatches = removeClutterMatches(allMatches, detections, camera.lens)
    const matches = cleanMatches.length >= MIN_MATCH_COUNT ? cleanMatches : allMatches
    // A fit that is one star short may still find it.
    if (matches.length < MIN_MATCH_COUNT - 1 || haveSameStars(matches, previousMatches)) break
    previousMatches = matches
    fit = yield* fitCamera(fit.camera, matches, createGenericPrior(fit.camera.lens, mayBeCropped))
  }
  return fit
}

function haveSameStars(matches, otherMatches) {
  return (
    matches.length === otherMatches.length &&
    matches.every((match, index) => match.starId === otherMatches[index].starId)
  )
}

function getFitQuality({ matches, sigmaPx }) {
  return matches.length < MIN_MATCH_COUNT ? 0 : matches.length / sigmaPx
}

function hasManyUnmatchedStars(detections, matches) {
  const clearCount = detections.filter((detection) => detection.isClearStar).length
  const matchedCount = matches.filter((match) => match.detection.isClearStar).length
  return matchedCount < SUSPECT_MATCH_FRACTION * clearCount
}
