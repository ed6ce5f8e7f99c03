import { vec3 } from 'gl-matrix'
import { RADIANS_PER_DEGREE } from '../../sky/angles'
import { PATTERN_STAR_COUNT } from '../../solver/matching/pattern'

// Overlapping circular fields of each diameter cover the sky. Every four of a field's `starCount`
// brightest stars make a pattern. Wide fields are few, so they can afford more stars.
const FIELD_SCALES = [
  { diameterDeg: 8.5, starCount: 6 },
  { diameterDeg: 13, starCount: 7 },
  { diameterDeg: 19, starCount: 8 },
  { diameterDeg: 28, starCount: 9 },
  { diameterDeg: 42, starCount: 10 },
  { diameterDeg: 62, starCount: 11 },
  { diameterDeg: 90, starCount: 11 },
]
// Both in field diameters.
const FIELD_SPACING = 0.2
const MIN_STAR_SEPARATION = 0.03

const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5))

/** Returns the distinct patterns, each an array of four stars. `stars` are brightest first. */
export function selectPatterns(stars) {
  const patterns = new Map()
  for (const { diameterDeg, starCount } of FIELD_SCALES) {
    const diameterRad = diameterDeg * RADIANS_PER_DEGREE
    for (const center of createFibonacciLattice(FIELD_SPACING * diameterRad)) {
      const fieldStars = selectFieldStars(stars, center, diameterRad, starCount)
      for (const pattern of listCombinations(fieldStars, PATTERN_STAR_COUNT)) {
        patterns.set(pattern.map((star) => star.id).join(), pattern)
      }
    }
  }
  return [...patterns.values()]
}

function createFibonacciLattice(spacingRad) {
  const length = Math.ceil((4 * Math.PI) / spacingRad ** 2)
  return Array.from({ length }, (_, index) => {
    const z = 1 - (2 * index + 1) / length
    const radius = Math.sqrt(1 - z * z)
    const angle = index * GOLDEN_ANGLE_RAD
    return [radius * Math.cos(angle), radius * Math.sin(angle), z]
  })
}

function selectFieldStars(stars, center, diameterRad, starCount) {
  const minCosine = Math.cos(diameterRad / 2)
  const minSeparationRad = MIN_STAR_SEPARATION * diameterRad
  const fieldStars = []
  for (const star of stars) {
    if (vec3.dot(star.vector, center) < minCosine) continue
    if (fieldStars.some(({ vector }) => vec3.distance(vector, star.vector) < minSeparationRad)) {
      continue
    }
    fieldStars.push(star)
    if (fieldStars.length === starCount) break
  }
  return fieldStars
}

function listCombinations(items, size) {
  if (size === 0) return [[]]
  return items.flatMap((item, index) =>
    listCombinations(items.slice(index + 1), size - 1).map((rest) => [item, ...rest])
  )
}
