import { CELL_SCALE } from './binning'

/** The radius in cells of the ring that a peak is compared with. */
export const PEAK_MARGIN = 3

// Half of the ring. Each offset is also read negated.
const RING_X = [3, 3, 2, 1, 0, -1, -2, -3]
const RING_Y = [0, 1, 2, 3, 3, 3, 2, 1]
const RING_CELL_COUNT = 16
// The sum of x² (equally of y²) over the whole ring.
const RING_MOMENT = 74

const MIN_SIGNIFICANCE = 4
// A star falls to this share of its height on every side. Edges, twigs and trails do not.
const MAX_SHOULDER_FRACTION = 0.65

/**
 * Compares the local maximum at `index` with the ring of cells around it. Returns null unless it
 * stands clear of the ring's clutter and falls away on every side.
 */
export function measurePeak({ cells, width, binSize }, index, noise) {
  let sum = 0
  let slopeX = 0
  let slopeY = 0
  let ringMax = 0
  for (let point = 0; point < 8; point++) {
    const offset = RING_Y[point] * width + RING_X[point]
    const forward = cells[index + offset]
    const backward = cells[index - offset]
    sum += forward + backward
    slopeX += (forward - backward) * RING_X[point]
    slopeY += (forward - backward) * RING_Y[point]
    if (forward > ringMax) ringMax = forward
    if (backward > ringMax) ringMax = backward
  }
  const background = sum / RING_CELL_COUNT
  const height = cells[index] - background
  if (ringMax - background >= MAX_SHOULDER_FRACTION * height) return null

  let deviationSum = 0
  for (let point = 0; point < 8; point++) {
    const offset = RING_Y[point] * width + RING_X[point]
    const tilt = (slopeX * RING_X[point] + slopeY * RING_Y[point]) / RING_MOMENT
    const forward = cells[index + offset] - background - tilt
    const backward = cells[index - offset] - background + tilt
    deviationSum += (forward < 0 ? -forward : forward) + (backward < 0 ? -backward : backward)
  }
  const clutter = Math.max((1.4 * deviationSum) / RING_CELL_COUNT, noise)

  // A star on a cell boundary shares its light with the brighter neighbors.
  const stepX = cells[index + 1] > cells[index - 1] ? 1 : -1
  const stepY = cells[index + width] > cells[index - width] ? 1 : -1
  const besideX = Math.max(cells[index + stepX] - background, 0)
  const besideY = Math.max(cells[index + stepY * width] - background, 0)
  const diagonal = Math.max(cells[index + stepY * width + stepX] - background, 0)
  const blockSum = height + besideX + besideY + diagonal
  const significance = Math.max(height, blockSum / 2) / clutter
  if (significance < MIN_SIGNIFICANCE) return null

  const column = (index % width) + (stepX * (besideX + diagonal)) / blockSum
  const row = Math.floor(index / width) + (stepY * (besideY + diagonal)) / blockSum
  return {
    x: (column + 0.5) * binSize - 0.5,
    y: (row + 0.5) * binSize - 0.5,
    binSize,
    background: background / CELL_SCALE,
    significance,
    clutter: clutter / CELL_SCALE,
    noise: noise / CELL_SCALE,
    blockFlux: (blockSum * binSize * binSize) / CELL_SCALE,
    score: significance,
  }
}
