import { applyRefraction, removeRefraction } from '../../sky/refraction'
import { convertPixelToSkyVector } from '../fitting/cameraParameters'
import { getHalfDiagonalPx } from '../lens'
import { getStarVector } from '../starIndex'
import { getSkyCell, SKY_CELL_MARGIN_RAD } from './skyGrid'

// A `sky` is `{starIndex, zenith}`. With a zenith, its stars are seen refracted.
// A match is `{detection, starId, vector}`, where `vector` is the direction the star is seen in.

// A match's coincidence is the number of stars at least as bright that a random direction has at
// least as near, on average. Limiting it gives bright stars a wide radius and faint stars a narrow
// one, at any field of view.
const MAX_COINCIDENCE = 0.012
// Catalog stars fainter than this many per frame are not among a frame's brightest detections.
const MAX_STARS_PER_FRAME = 400
// A detection that may be noise must match a star that is likely to show: one among the frame's
// brightest, counting this many for each match so far. Chance would otherwise pad the count.
const LIKELY_STARS_PER_MATCH = 8
// In half diagonals. Below this distance, the brighter of two stars wins rather than the nearer.
const MIN_DISTANCE = 0.001

export function getApparentStarVector({ starIndex, zenith }, starId) {
  const vector = getStarVector(starIndex, starId)
  return zenith ? applyRefraction(vector, zenith) : vector
}

export function createMatch(sky, detection, starId) {
  return { detection, starId, vector: getApparentStarVector(sky, starId) }
}

/** Pairs detections with the catalog stars that `camera` puts near them, one to one. */
export function matchStars(sky, detections, camera) {
  const limits = getMatchLimits(camera.lens)
  const starIds = []
  const matches = []
  for (let rank = 0; rank < detections.length; rank++) {
    const starId = findStarId(sky, camera, detections[rank], limits)
    if (starId < 0 || starIds.includes(starId)) continue
    const isLikelyStar =
      starId * limits.skyFraction <= LIKELY_STARS_PER_MATCH * (matches.length + 1)
    if (!isLikelyStar && !detections[rank].isClearStar) continue
    starIds.push(starId)
    matches.push(createMatch(sky, detections[rank], starId))
  }
  return matches
}

export function getMatchLimits(lens) {
  const { width, height, focalLengthPx } = lens
  const sineX = Math.sin(Math.atan(width / 2 / focalLengthPx))
  const sineY = Math.sin(Math.atan(height / 2 / focalLengthPx))
  const skyFraction = Math.asin(sineX * sineY) / Math.PI
  return {
    skyFraction,
    maxStarId: MAX_STARS_PER_FRAME / skyFraction,
    minSquaredDistance: ((MIN_DISTANCE * getHalfDiagonalPx(lens)) / focalLengthPx) ** 2,
    maxSquaredDistance: SKY_CELL_MARGIN_RAD ** 2,
  }
}

/** Returns the id of the star that `detection` most likely is, or -1. */
export function findStarId({ starIndex, zenith }, camera, detection, limits) {
  const { cellOffsets, cellStars, starVectors } = starIndex
  const apparent = convertPixelToSkyVector(camera, detection)
  const direction = zenith ? removeRefraction(apparent, zenith) : apparent
  const cell = getSkyCell(direction[0], direction[1], direction[2])
  const endOffset = cellOffsets[cell + 1]
  let bestStarId = -1
  let bestCoincidence = MAX_COINCIDENCE

  for (let offset = cellOffsets[cell]; offset < endOffset; offset++) {
    const starId = cellStars[offset]
    if (starId > limits.maxStarId) break
    const x = starVectors[3 * starId] - direction[0]
    const y = starVectors[3 * starId + 1] - direction[1]
    const z = starVectors[3 * starId + 2] - direction[2]
    const squaredDistance = x * x + y * y + z * z + limits.minSquaredDistance
    // starId + 1 stars on 4π steradians, times a disk of π × distance².
    const coincidence = ((starId + 1) * squaredDistance) / 4
    if (coincidence < bestCoincidence && squaredDistance < limits.maxSquaredDistance) {
      bestStarId = starId
      bestCoincidence = coincidence
    }
  }
  return bestStarId
}
