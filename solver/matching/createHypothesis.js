import { mat3, quat, vec3 } from 'gl-matrix'
import { convertPixelToOpticalVector } from '../lens'
import { getChordLength, getEdges } from './pattern'

const FOCAL_ITERATION_COUNT = 2
// Once the focal length is solved, the edges must agree within this share of the tolerance.
const SOLVED_TOLERANCE_FACTOR = 0.7

/**
 * Returns the hypothesis `{camera, matches}` in which a camera explains a pattern's four
 * matches, or null if none does. `edges` are the detections' under the assumed `lens`, and
 * `tolerance` is a fraction of the longest edge.
 */
export function createHypothesis({ lens, matches, edges, tolerance }) {
  const starVectors = matches.map((match) => match.vector)
  const starEdges = getEdges(starVectors)
  const maxError = tolerance * Math.max(starEdges[2], starEdges[4], starEdges[5])
  if (!haveSameShape(edges, starEdges, maxError)) return null

  const focalLengthPx = solveFocalLength(lens, matches, sumEdges(edges), sumEdges(starEdges))
  for (const mirrored of [false, true]) {
    const solvedLens = { ...lens, focalLengthPx, mirrored }
    const vectors = unprojectPattern(solvedLens, matches)
    if (!haveSameShape(getEdges(vectors), starEdges, maxError * SOLVED_TOLERANCE_FACTOR)) break

    const matrix = mat3.multiply([], getBasis(starVectors), mat3.transpose([], getBasis(vectors)))
    const isAligned = vectors.every(
      (vector, index) =>
        getChordLength(vec3.transformMat3([], vector, matrix), starVectors[index]) < 2 * maxError
    )
    if (isAligned)
      return { camera: { lens: solvedLens, rotation: quat.fromMat3([], matrix) }, matches }
  }
  return null
}

function sumEdges(edges) {
  return edges[0] + edges[1] + edges[2] + edges[3] + edges[4] + edges[5]
}

function haveSameShape(edges, starEdges, maxError) {
  const scale = sumEdges(starEdges) / sumEdges(edges)
  return edges.every((edge, index) => Math.abs(edge * scale - starEdges[index]) <= maxError)
}

function unprojectPattern(lens, matches) {
  return matches.map(({ detection }) => convertPixelToOpticalVector(lens, detection.x, detection.y))
}

// The secant method on log(perimeter) against log(focal length), whose slope is -1 in a narrow field.
function solveFocalLength(lens, matches, assumedPerimeter, starPerimeter) {
  const trialLens = { ...lens }
  let error = Math.log(assumedPerimeter / starPerimeter)
  let step = error
  for (let iteration = 0; iteration < FOCAL_ITERATION_COUNT && Math.abs(step) > 1e-4; iteration++) {
    trialLens.focalLengthPx *= Math.exp(step)
    const perimeter = sumEdges(getEdges(unprojectPattern(trialLens, matches)))
    const nextError = Math.log(perimeter / starPerimeter)
    step *= nextError / (error - nextError)
    error = nextError
  }
  return trialLens.focalLengthPx * Math.exp(step)
}

// An orthonormal basis from the pattern's centroid and its most outlying vertex.
function getBasis(vectors) {
  const forward = vectors.reduce((sum, vector) => vec3.add(sum, sum, vector), [0, 0, 0])
  vec3.normalize(forward, forward)
  const side = vec3.cross([], forward, vectors[3])
  vec3.normalize(side, side)
  return forward.concat(side, vec3.cross([], forward, side))
}
