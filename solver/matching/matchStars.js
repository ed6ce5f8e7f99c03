import { mat3, vec3 } from 'gl-matrix'
import { removeRefraction } from '../../sky/refraction'
import { convertPixelToOpticalVector, getHalfDiagonalPx } from '../lens'
import { getStarVector } from '../starIndex'
import { getSkyCell, SKY_CELL_MARGIN_RAD } from './skyGrid'

// A match's coincidence is the number of stars at least as bright that a random direction has at
// least as near, on average. Limiting it gives bright stars a wide radius and faint stars a narrow
// one, at any field of view.
export const MAX_COINCIDENCE = 0.012

// Catalog stars fainter than this many per frame are not among a frame's brightest detections.
const MAX_STARS_PER_FRAME = 400
// In half diagonals. A smaller distance is luck, not evidence.
const MIN_DISTANCE = 0.0007

/**
 * Pairs detections with catalog stars, one to one. Returns `{detection, starId, vector,
 * coincidence}` in the order of `detections`. With a `zenith`, the camera sees refracted stars.
 */
export function matchStars(starIndex, detections, { lens, rotation }, zenith) {
  const matrix = mat3.fromQuat([], rotation)
  const starIdLimit = MAX_STARS_PER_FRAME / getSkyFraction(lens)
  const minDistanceRad = (MIN_DISTANCE * getHalfDiagonalPx(lens)) / lens.focalLengthPx
  const matchedStarIds = new Set()
  const matches = []

  for (let rank = 0; rank < detections.length; rank++) {
    const detection = detections[rank]
    const apparent = convertPixelToOpticalVector(lens, detection.x, detection.y)
    vec3.transformMat3(apparent, apparent, matrix)
    const direction = zenith ? removeRefraction(apparent, zenith) : apparent
    const star = findLikeliestStar(starIndex, direction, starIdLimit, minDistanceRad)
    if (!star || matchedStarIds.has(star.starId)) continue

    const { starId, coincidence } = star
    matchedStarIds.add(starId)
    matches.push({ detection, starId, vector: getStarVector(starIndex, starId), coincidence })
  }
  return matches
}

function getSkyFraction({ width, height, focalLengthPx }) {
  const sineX = Math.sin(Math.atan(width / 2 / focalLengthPx))
  const sineY = Math.sin(Math.atan(height / 2 / focalLengthPx))
  return Math.asin(sineX * sineY) / Math.PI
}

function findLikeliestStar(starIndex, direction, starIdLimit, minDistanceRad) {
  const { cellOffsets, cellStars, starVectors } = starIndex
  const cell = getSkyCell(direction[0], direction[1], direction[2])
  const endOffset = cellOffsets[cell + 1]
  let likeliest = null

  for (let offset = cellOffsets[cell]; offset < endOffset; offset++) {
    const starId = cellStars[offset]
    if (starId > starIdLimit) break
    const x = starVectors[3 * starId] - direction[0]
    const y = starVectors[3 * starId + 1] - direction[1]
    const z = starVectors[3 * starId + 2] - direction[2]
    const squaredDistance = x * x + y * y + z * z + minDistanceRad * minDistanceRad
    // starId + 1 stars on 4π steradians, times a disk of π × distance².
    const coincidence = ((starId + 1) * squaredDistance) / 4
    if (coincidence > (likeliest ? likeliest.coincidence : MAX_COINCIDENCE)) continue
    if (squaredDistance < SKY_CELL_MARGIN_RAD ** 2) likeliest = { starId, coincidence }
  }
  return likeliest
}
