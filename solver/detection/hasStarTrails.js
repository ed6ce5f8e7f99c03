import { processRows } from './binning'
import { estimateCellNoise, findLocalMaxima } from './findPeaks'
import { PEAK_MARGIN } from './measurePeak'

const THRESHOLD_SIGMAS = 4.5
const MIN_SAMPLE_COUNT = 5
// 0 for round stars or randomly turned shapes, and about 1 for long parallel lines.
const MIN_MEAN_ELONGATION = 0.35
// A trail crosses even sky. Around a lit railing or roof, levels spread by more of its height.
const MAX_SURROUND_SPREAD = 0.3

/** Tells whether the bright points of a binned image are drawn out along one common direction. */
export function* hasStarTrails(image) {
  const threshold = Math.ceil(THRESHOLD_SIGMAS * estimateCellNoise(image))
  const total = { axial: 0, diagonal: 0, count: 0 }
  yield* processRows(image, 4 * image.width, (startRow, endRow) => {
    for (const index of findLocalMaxima(image, threshold, startRow, endRow)) {
      addElongation(total, image, index)
    }
  })
  const meanElongation = Math.hypot(total.axial, total.diagonal) / total.count
  return total.count >= MIN_SAMPLE_COUNT && meanElongation >= MIN_MEAN_ELONGATION
}

// The second angular harmonic of the eight neighbors, whose phase is the direction of a line.
function addElongation(total, { cells, width }, index) {
  const offsets = [1, width, width + 1, width - 1]
  const sums = []
  let surroundSum = 0
  let surroundMin = Infinity
  let maxPairSum = 0
  for (let direction = 0; direction < offsets.length; direction++) {
    const offset = offsets[direction]
    const forward = cells[index + PEAK_MARGIN * offset]
    const backward = cells[index - PEAK_MARGIN * offset]
    surroundSum += forward + backward
    surroundMin = Math.min(surroundMin, forward, backward)
    maxPairSum = Math.max(maxPairSum, forward + backward)
    sums.push(cells[index + offset] + cells[index - offset])
  }
  // The brightest pair may lie on the trail itself.
  const background = (surroundSum - maxPairSum) / 6
  const height = cells[index] - background
  if (background - surroundMin >= MAX_SURROUND_SPREAD * height) return

  total.axial += (sums[0] - sums[1]) / (2 * height)
  total.diagonal += (sums[2] - sums[3]) / (2 * height)
  total.count++
}
