import { convertPixelToOpticalVector, getHalfDiagonalPx } from '../lens'
import { getStarVector } from '../starIndex'
import { createHypothesis } from './createHypothesis'
import { lookUpPatterns } from './lookUpPatterns'
import { getChordLength, getEdges, sortVertices } from './pattern'

// Error in an edge ratio from unknown distortion and from the spacing of the focal steps.
const RATIO_TOLERANCE = 0.005
// Error in an edge's length from its two centroids, in half diagonals.
const EDGE_TOLERANCE = 0.001
// In half diagonals. The ratios of a smaller pattern are too imprecise to select few candidates.
const MIN_PATTERN_SIZE = 0.15
const LOOKUPS_PER_STEP = 40

/**
 * Tries every pattern whose faintest star has a rank in [task.startRank, task.endRank), through the
 * lens of `task.guess`. Returns the first solution that `verify` accepts, or null.
 */
export function* searchPatterns({ starIndex, detections, verify }, task) {
  const { lens } = task.guess
  const vertices = detections.slice(0, task.endRank).map((detection) => ({
    detection,
    vector: convertPixelToOpticalVector(lens, detection.x, detection.y),
  }))
  const search = {
    starIndex,
    guess: task.guess,
    halfDiagonalRad: Math.atan(getHalfDiagonalPx(lens) / lens.focalLengthPx),
    chords: vertices.map(({ vector }, rank) =>
      vertices.slice(0, rank).map((brighter) => getChordLength(vector, brighter.vector))
    ),
    ranks: [0, 1, 2, Math.max(task.startRank, 3)],
    edges: new Float64Array(6),
  }

  while (search.ranks[3] < vertices.length) {
    for (const { ranks, patternIds, tolerance } of lookUpNextPatterns(search)) {
      const pattern = sortVertices(ranks.map((rank) => vertices[rank]))
      const edges = getEdges(pattern.map((vertex) => vertex.vector))
      for (const patternId of patternIds) {
        const matches = pairPatternStars(starIndex, pattern, patternId)
        const hypothesis = createHypothesis({ lens, matches, edges, tolerance })
        const solution = hypothesis && (yield* verify(hypothesis))
        if (solution) return solution
      }
    }
    yield
  }
  return null
}

// The hot loop is outside the generator, where both V8 and Hermes run it faster.
function lookUpNextPatterns({ starIndex, guess, halfDiagonalRad, chords, ranks, edges }) {
  const hits = []
  let patternIds = []
  for (let count = 0; count < LOOKUPS_PER_STEP && ranks[3] < chords.length; count++) {
    readSortedEdges(chords, ranks, edges)
    const size = edges[5] / halfDiagonalRad
    if (size >= MIN_PATTERN_SIZE) {
      const tolerance = RATIO_TOLERANCE + EDGE_TOLERANCE / size
      lookUpPatterns(starIndex, edges, tolerance, guess, patternIds)
      if (patternIds.length > 0) {
        hits.push({ ranks: ranks.slice(), patternIds, tolerance })
        patternIds = []
      }
    }
    advanceCombination(ranks)
  }
  return hits
}

function readSortedEdges(chords, ranks, edges) {
  let edgeCount = 0
  for (let second = 1; second < 4; second++) {
    const chordRow = chords[ranks[second]]
    for (let first = 0; first < second; first++) {
      const edge = chordRow[ranks[first]]
      let index = edgeCount++
      for (; index > 0 && edges[index - 1] > edge; index--) edges[index] = edges[index - 1]
      edges[index] = edge
    }
  }
}

// Colexicographic order exhausts the combinations of bright stars before it adds a fainter star.
function advanceCombination(ranks) {
  let index = 0
  for (; index < 3 && ranks[index] + 1 === ranks[index + 1]; index++) ranks[index] = index
  ranks[index]++
}

function pairPatternStars(starIndex, pattern, patternId) {
  return pattern.map(({ detection }, vertex) => {
    const starId = starIndex.patternStars[4 * patternId + vertex]
    return { detection, starId, vector: getStarVector(starIndex, starId) }
  })
}
