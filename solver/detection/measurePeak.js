import { clampToRange } from '../../utils/numbers'
import { CELL_SCALE } from './binning'

/** Peaks are sought at least this many cells from the edge: the radius of the inner ring. */
export const PEAK_MARGIN = 3

const INNER_RING = createRing(PEAK_MARGIN, 8)
const OUTER_RING = createRing(2 * PEAK_MARGIN, 12)

const MIN_SIGNIFICANCE = 3.5
// Clear sky has no more clutter than this multiple of the noise.
const CLEAR_SKY_CLUTTER = 1.4
// A star falls to this share of its height on every side. Edges, twigs and trails do not.
const MAX_SHOULDER_FRACTION = 0.65
// Converts a mean absolute deviation from a fitted plane to a standard deviation.
const SIGMA_PER_DEVIATION = 1.35

/**
 * Compares the local maximum at `index` with two rings of cells around it. Returns null unless it
 * falls away on every side and stands clear of the rings' clutter, which rejects foliage and
 * buildings without a mask. Otherwise returns the peak, in frame pixels. Its `significance` is
 * signal / clutter. Its `contrast` is the same in clear sky, and falls with clutter squared.
 */
export function measurePeak(image, index, noise) {
  const { cells, width, binSize } = image
  const innerRing = measureRing(image, index, INNER_RING)
  const background = innerRing.mean
  const height = cells[index] - background
  if (innerRing.max - background >= MAX_SHOULDER_FRACTION * height) return null

  // A star on a cell boundary shares its light with the brighter neighbors.
  const stepX = cells[index + 1] > cells[index - 1] ? 1 : -1
  const stepY = cells[index + width] > cells[index - width] ? 1 : -1
  const neighborX = Math.max(cells[index + stepX] - background, 0)
  const neighborY = Math.max(cells[index + stepY * width] - background, 0)
  const diagonal = Math.max(cells[index + stepY * width + stepX] - background, 0)
  const blockSum = height + neighborX + neighborY + diagonal
  const signal = Math.max(height, blockSum / 2)
  const innerClutter = Math.max(innerRing.clutter, noise)
  if (signal < MIN_SIGNIFICANCE * innerClutter) return null

  const column = index % width
  const row = (index - column) / width
  const outerClutter = measureOuterRing(image, column, row).clutter
  const significance = signal / Math.max(innerClutter, outerClutter)
  if (significance < MIN_SIGNIFICANCE) return null

  return {
    x: (column + 0.5 + (stepX * (neighborX + diagonal)) / blockSum) * binSize - 0.5,
    y: (row + 0.5 + (stepY * (neighborY + diagonal)) / blockSum) * binSize - 0.5,
    binSize,
    background: background / CELL_SCALE,
    flux: (blockSum * binSize * binSize) / CELL_SCALE,
    significance,
    contrast: significance / Math.max(1, outerClutter / (CLEAR_SKY_CLUTTER * noise)),
  }
}

// Near an edge, the ring moves inward.
function measureOuterRing(image, column, row) {
  const { radius } = OUTER_RING
  const centerColumn = clampToRange(column, radius, image.width - 1 - radius)
  const centerRow = clampToRange(row, radius, image.height - 1 - radius)
  return measureRing(image, centerRow * image.width + centerColumn, OUTER_RING)
}

// Holds half of the ring's offsets. Each is also read negated.
function createRing(radius, pairCount) {
  const angles = Array.from({ length: pairCount }, (_, pair) => (Math.PI * pair) / pairCount)
  const offsetsX = angles.map((angle) => Math.round(radius * Math.cos(angle)))
  const offsetsY = angles.map((angle) => Math.round(radius * Math.sin(angle)))
  const secondMoment = offsetsX.reduce((sum, offset) => sum + 2 * offset * offset, 0)
  return { radius, pairCount, offsetsX, offsetsY, secondMoment }
}

// `clutter` is the scatter about a fitted plane, so that a gradient of sky glow adds none.
function measureRing({ cells, width }, index, { pairCount, offsetsX, offsetsY, secondMoment }) {
  let sum = 0
  let momentX = 0
  let momentY = 0
  let max = 0
  for (let pair = 0; pair < pairCount; pair++) {
    const offset = offsetsY[pair] * width + offsetsX[pair]
    const forward = cells[index + offset]
    const backward = cells[index - offset]
    sum += forward + backward
    momentX += (forward - backward) * offsetsX[pair]
    momentY += (forward - backward) * offsetsY[pair]
    if (forward > max) max = forward
    if (backward > max) max = backward
  }

  const mean = sum / (2 * pairCount)
  let deviationSum = 0
  for (let pair = 0; pair < pairCount; pair++) {
    const offset = offsetsY[pair] * width + offsetsX[pair]
    const tilt = (momentX * offsetsX[pair] + momentY * offsetsY[pair]) / secondMoment
    const forward = cells[index + offset] - mean - tilt
    const backward = cells[index - offset] - mean + tilt
    deviationSum += (forward < 0 ? -forward : forward) + (backward < 0 ? -backward : backward)
  }
  return { mean, max, clutter: (SIGMA_PER_DEVIATION * deviationSum) / (2 * pairCount) }
}
