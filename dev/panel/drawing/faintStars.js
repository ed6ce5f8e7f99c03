import { vec3 } from 'gl-matrix'
import { RADIANS_PER_DEG } from '../../simulator/geometry'
import { createRandom } from '../../simulator/random'

// A cube of random points repeats through space, and those near the unit sphere count as stars.
// The cube's side, in radians, exceeds the widest eyepiece field.
const CUBE_SIDE = 0.06
const { drawUniform } = createRandom(1)
const CUBE_POINTS = Array.from({ length: 300 }, () => [drawUniform(), drawUniform(), drawUniform()])

/** Lists invented stars, too faint for any catalog here, that show the eyepiece's motion. */
export function listFaintStars(j2000Center, radiusDeg) {
  return CUBE_POINTS.map((point) => {
    const nearestCopy = point.map(
      (offset, axis) => (offset + Math.round(j2000Center[axis] / CUBE_SIDE - offset)) * CUBE_SIDE
    )
    return { vector: vec3.normalize([], nearestCopy), radiusPx: 0.4 + 0.5 * ((point[0] * 100) % 1) }
  }).filter(({ vector }) => vec3.angle(vector, j2000Center) < radiusDeg * RADIANS_PER_DEG)
}
