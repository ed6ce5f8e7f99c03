import { vec3 } from 'gl-matrix'
import { ARCMIN_PER_DEGREE } from '../utils/units'
import { DEGREES_PER_RADIAN } from './angles'
import { convertRaDecToVector } from './vectors'

const ARCMIN_PER_RADIAN = DEGREES_PER_RADIAN * ARCMIN_PER_DEGREE
// More than this would only clutter a thumbnail.
const MAX_STAR_COUNT = 60

/**
 * Returns the brightest stars of `chartData` within `radiusArcmin` of a J2000 position, as
 * `{ eastArcmin, northArcmin, magnitude }` offsets from it.
 */
export function findFieldStars(chartData, { raDeg, decDeg }, radiusArcmin) {
  const { starCount, starVectors, starMagnitudes } = chartData
  const center = convertRaDecToVector({ raDeg, decDeg })
  const east = convertRaDecToVector({ raDeg: raDeg + 90, decDeg: 0 })
  const north = vec3.cross([], center, east)
  const [x, y, z] = center
  const minCosine = Math.cos(radiusArcmin / ARCMIN_PER_RADIAN)
  const stars = []

  for (let index = 0; index < starCount && stars.length < MAX_STAR_COUNT; index++) {
    const offset = 3 * index
    const cosine =
      starVectors[offset] * x + starVectors[offset + 1] * y + starVectors[offset + 2] * z
    if (cosine < minCosine) continue
    const vector = starVectors.subarray(offset, offset + 3)
    stars.push({
      eastArcmin: vec3.dot(vector, east) * ARCMIN_PER_RADIAN,
      northArcmin: vec3.dot(vector, north) * ARCMIN_PER_RADIAN,
      magnitude: starMagnitudes[index],
    })
  }
  return stars
}
