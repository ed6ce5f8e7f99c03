// A pattern is four stars. Its six edges (chords between unit vectors) are sorted, and the five
// shorter ones are divided by the longest. These ratios survive rotation and mirroring. The first
// four, quantized, select a bucket of the index.

export const PATTERN_STAR_COUNT = 4
export const RATIO_BIN_COUNT = 40
export const BUCKET_COUNT = getBucket(0, 0, 0, RATIO_BIN_COUNT + 1)

/** Each pattern stores four check bytes: its size code, and ratios 0, 2 and 4 times this scale. */
export const RATIO_CHECK_SCALE = 255

const SMALLEST_EDGE = 0.01
const SIZE_CODES_PER_E_FOLD = 48

/** A perfect hash of four bins in ascending order: their rank in the combinatorial number system. */
export function getBucket(bin0, bin1, bin2, bin3) {
  return (
    bin0 +
    (bin1 * (bin1 + 1)) / 2 +
    (bin2 * (bin2 + 1) * (bin2 + 2)) / 6 +
    (bin3 * (bin3 + 1) * (bin3 + 2) * (bin3 + 3)) / 24
  )
}

/** Encodes a pattern's longest edge in one byte, in steps of 2%. */
export function getSizeCode(longestEdge) {
  return Math.round(SIZE_CODES_PER_E_FOLD * Math.log(longestEdge / SMALLEST_EDGE))
}

export function getChordLength(first, second) {
  const x = first[0] - second[0]
  const y = first[1] - second[1]
  const z = first[2] - second[2]
  return Math.sqrt(x * x + y * y + z * z)
}

/** Returns the edges between the vertices 01, 02, 03, 12, 13 and 23. */
export function getEdges(vectors) {
  return [
    getChordLength(vectors[0], vectors[1]),
    getChordLength(vectors[0], vectors[2]),
    getChordLength(vectors[0], vectors[3]),
    getChordLength(vectors[1], vectors[2]),
    getChordLength(vectors[1], vectors[3]),
    getChordLength(vectors[2], vectors[3]),
  ]
}

/** Orders four `{vector}` vertices from central to outlying, so that two patterns correspond. */
export function sortVertices(vertices) {
  const edges = getEdges(vertices.map((vertex) => vertex.vector))
  const edgeSums = [
    edges[0] + edges[1] + edges[2],
    edges[0] + edges[3] + edges[4],
    edges[1] + edges[3] + edges[5],
    edges[2] + edges[4] + edges[5],
  ]
  return [0, 1, 2, 3]
    .sort((first, second) => edgeSums[first] - edgeSums[second])
    .map((index) => vertices[index])
}
