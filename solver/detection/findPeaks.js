import { getQuantile, getSampleIndices } from '../statistics'
import { CELL_SCALE, processRows } from './binning'
import { measurePeak, PEAK_MARGIN } from './measurePeak'

// A low quantile still measures the sky when foliage fills half of the frame.
const NOISE_QUANTILE = 0.4
// That quantile of the absolute difference between two Gaussian samples, in sigmas.
const NOISE_QUANTILE_SIGMAS = 0.742
// In gray levels per pixel. Denoised or clipped skies measure as noiseless, but are still quantized.
const MIN_PIXEL_NOISE = 0.35
// In a crowded sky, where many cells are peaks whose rings are read too.
const READS_PER_CELL = 5

/** Returns the star-like peaks of a binned image, as `measurePeak` describes them. */
export function* findPeaks(image, thresholdSigmas) {
  const noise = estimateCellNoise(image)
  const threshold = Math.ceil(thresholdSigmas * noise)
  const peaks = []
  yield* processRows(image, READS_PER_CELL * image.width, (startRow, endRow) => {
    for (const index of findLocalMaxima(image, threshold, startRow, endRow)) {
      const peak = measurePeak(image, index, noise)
      if (peak) peaks.push(peak)
    }
  })
  return peaks
}

/** Returns the standard deviation of a cell in clear sky. */
export function estimateCellNoise({ cells, binSize }) {
  const differences = getSampleIndices(cells.length - 2).map((index) =>
    Math.abs(cells[index] - cells[index + 2])
  )
  const noise = getQuantile(differences, NOISE_QUANTILE) / NOISE_QUANTILE_SIGMAS
  return Math.max(noise, (MIN_PIXEL_NOISE * CELL_SCALE) / Math.sqrt(binSize))
}

/** Returns the indices of the local maxima that exceed their surroundings by `threshold`. */
export function findLocalMaxima({ cells, width, height }, threshold, startRow, endRow) {
  const margin = PEAK_MARGIN
  const sideThreshold = (3 * threshold) >> 2
  const lastRow = Math.min(endRow, height - margin) - 1
  const indices = []
  for (let row = Math.max(startRow, margin); row <= lastRow; row++) {
    const endIndex = (row + 1) * width - margin
    for (let index = row * width + margin; index < endIndex; index++) {
      const value = cells[index]
      // Every cell meets this first comparison, and nearly all end here.
      if (value - cells[index - 2] < sideThreshold) continue
      if (value <= cells[index + 1] || value < cells[index - 1]) continue
      const above = index - width
      const below = index + width
      if (value < cells[above] || value <= cells[below]) continue
      const surround =
        cells[index - 2] + cells[index + 2] + cells[above - width] + cells[below + width]
      if (4 * (value - threshold) < surround) continue
      if (value < cells[above - 1] || value < cells[above + 1]) continue
      if (value > cells[below - 1] && value > cells[below + 1]) indices.push(index)
    }
  }
  return indices
}
