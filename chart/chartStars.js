import { vec3 } from 'gl-matrix'
import { RADIANS_PER_DEGREE } from '../sky/angles'
import { containsPoint } from './boxes'
import { createDotPath, createLinePath } from './svgPaths'

const FAINTEST_MAGNITUDE = 8
// Dot diameters in points, from the faintest stars shown to the brightest.
const STAR_DIAMETERS = [1.5, 2.3, 3.3, 4.6, 6.2, 8]
const MAGNITUDES_PER_DIAMETER = 0.9
// Closer than this, a constellation line is a stray stroke with neither end in view.
const MAX_LINE_POINTS_PER_DEG = 50
const MAX_LINE_LENGTH_DEG = 26

// Star counts triple with each magnitude, so this keeps their density on screen about constant.
function getDensityLimitMagnitude(pointsPerDeg) {
  return Math.min(2 + 4 * Math.log10(pointsPerDeg), FAINTEST_MAGNITUDE + 1.5)
}

function readVector(components, offset) {
  return [components[offset], components[offset + 1], components[offset + 2]]
}

/** Returns one `{ diameter, path }` for each star size. */
export function buildStarPaths({ starCount, starVectors, starMagnitudes }, region) {
  const { view, bounds, radiusDeg, projectVector } = region
  const limitMagnitude = getDensityLimitMagnitude(view.pointsPerDeg)
  const minCosine = Math.cos(radiusDeg * RADIANS_PER_DEGREE)
  const [centerX, centerY, centerZ] = view.center
  const starPaths = STAR_DIAMETERS.map((diameter) => ({ diameter, path: '' }))

  for (let index = 0; index < starCount && starMagnitudes[index] <= limitMagnitude; index++) {
    const offset = 3 * index
    const cosine =
      starVectors[offset] * centerX +
      starVectors[offset + 1] * centerY +
      starVectors[offset + 2] * centerZ
    if (cosine < minCosine) continue
    const point = projectVector(readVector(starVectors, offset))
    if (!containsPoint(bounds, point)) continue
    const sizeIndex = Math.floor((limitMagnitude - starMagnitudes[index]) / MAGNITUDES_PER_DIAMETER)
    starPaths[Math.min(sizeIndex, starPaths.length - 1)].path += createDotPath(point)
  }
  return starPaths.filter(({ path }) => path)
}

/** Returns `{ x, y, text }` for the named stars that stand out at this zoom, brightest first. */
export function listNamedStars({ starNames, starVectors, starMagnitudes }, region) {
  const limitMagnitude = getDensityLimitMagnitude(region.view.pointsPerDeg) - 2.8
  return starNames
    .filter(({ starIndex }) => starMagnitudes[starIndex] <= limitMagnitude)
    .map(({ starIndex, name }) => {
      const { x, y } = region.projectVector(readVector(starVectors, 3 * starIndex))
      return { x, y, text: name }
    })
    .filter((point) => containsPoint(region.bounds, point))
}

export function buildConstellationPath({ constellationLines }, { view, radiusDeg, projectVector }) {
  if (view.pointsPerDeg > MAX_LINE_POINTS_PER_DEG) return ''
  const minCosine = Math.cos(Math.min(radiusDeg + MAX_LINE_LENGTH_DEG, 150) * RADIANS_PER_DEGREE)
  let path = ''

  for (let offset = 0; offset < constellationLines.length; offset += 6) {
    const start = readVector(constellationLines, offset)
    if (vec3.dot(start, view.center) < minCosine) continue
    const end = readVector(constellationLines, offset + 3)
    path += createLinePath([projectVector(start), projectVector(end)])
  }
  return path
}
