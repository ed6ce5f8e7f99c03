import { vec3 } from 'gl-matrix'
import {
  BUCKET_COUNT,
  getBucket,
  getEdges,
  getSizeCode,
  RATIO_BIN_COUNT,
  RATIO_CHECK_SCALE,
  sortVertices,
} from '../../solver/matching/pattern'
import { getSkyCell, SKY_CELL_COUNT, SKY_CELL_MARGIN_RAD } from '../../solver/matching/skyGrid'

const MARGIN_SAMPLE_COUNT = 32

/** Lays out stars and patterns as the sections that `serializeStarIndex` takes. */
export function createSections(stars, patterns) {
  const cells = Array.from({ length: SKY_CELL_COUNT }, () => [])
  for (const star of stars) {
    for (const cell of findCellsNear(star.vector)) cells[cell].push(star.id)
  }

  const buckets = Array.from({ length: BUCKET_COUNT }, () => [])
  const entries = patterns.map(encodePattern)
  for (const entry of entries.sort((first, second) => second.sizeCode - first.sizeCode)) {
    buckets[entry.bucket].push(entry)
  }

  return {
    starVectors: stars.flatMap((star) => star.vector),
    starCentimagnitudes: stars.map((star) => Math.round(100 * star.magnitude)),
    cellOffsets: getOffsets(cells),
    cellStars: cells.flat(),
    bucketOffsets: getOffsets(buckets),
    patternStars: buckets.flat().flatMap((entry) => entry.starIds),
    patternChecks: buckets.flat().flatMap((entry) => [entry.sizeCode, ...entry.ratioChecks]),
  }
}

function findCellsNear(vector) {
  const east = vec3.normalize([], vec3.cross([], [0, 0, 1], vector))
  const north = vec3.cross([], vector, east)
  const cells = new Set([getSkyCell(...vector)])
  for (let sample = 0; sample < MARGIN_SAMPLE_COUNT; sample++) {
    const angle = (2 * Math.PI * sample) / MARGIN_SAMPLE_COUNT
    const point = vec3.scaleAndAdd([], vector, east, SKY_CELL_MARGIN_RAD * Math.cos(angle))
    vec3.scaleAndAdd(point, point, north, SKY_CELL_MARGIN_RAD * Math.sin(angle))
    cells.add(getSkyCell(...point))
  }
  return cells
}

function encodePattern(stars) {
  const edges = getEdges(stars.map((star) => star.vector)).sort((first, second) => first - second)
  const ratios = edges.map((edge) => edge / edges[5])
  return {
    bucket: getBucket(...ratios.slice(0, 4).map((ratio) => Math.floor(ratio * RATIO_BIN_COUNT))),
    sizeCode: getSizeCode(edges[5]),
    ratioChecks: [0, 2, 4].map((index) => Math.round(ratios[index] * RATIO_CHECK_SCALE)),
    starIds: sortVertices(stars).map((star) => star.id),
  }
}

function getOffsets(groups) {
  const offsets = [0]
  for (const group of groups) offsets.push(offsets.at(-1) + group.length)
  return offsets
}
