import { clampToRange } from '../../utils/numbers'

const MAX_ITERATION_COUNT = 5
const INITIAL_SIGMA_CELLS = 0.35
const MAX_WINDOW_SIGMA_CELLS = 1.2
// A narrower window would pull an undersampled star's centroid toward a pixel center.
const MIN_WINDOW_SIGMA_PX = 1.1
const WINDOW_RADIUS_SIGMAS = 2.8
// Wide windows skip pixels, so that no star costs more than this many samples each way.
const MAX_SAMPLE_RADIUS = 8
// Converged once the window moves and resizes by less than this share of its sigma.
const CONVERGENCE_FRACTION = 0.15
// These two keep noise from making the iteration overshoot.
const MAX_VARIANCE_RATIO = 0.7
const MATCHED_WINDOW_GAIN = 2

const columnWeights = new Float64Array(2 * MAX_SAMPLE_RADIUS + 2)

/**
 * Measures a peak in the full-size frame through a Gaussian window that adapts to the star.
 * Returns `{x, y, flux, sigmaPx}`, or null if there is no compact source.
 */
export function measureStar(frame, peak) {
  const star = { x: peak.x, y: peak.y, flux: 0, sigmaPx: INITIAL_SIGMA_CELLS * peak.binSize }
  const maxWindowSigma = MAX_WINDOW_SIGMA_CELLS * peak.binSize
  let windowSigma = Math.max(star.sigmaPx, MIN_WINDOW_SIGMA_PX)

  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const { sum, meanX, meanY, variance } = getMoments(frame, star, windowSigma, peak.background)
    if (!(sum > 0)) return null

    // For two Gaussians, 1 / measured variance = 1 / the star's + 1 / the window's. The window
    // shrinks the star's flux and its offset from the window's center by the same factor.
    const windowVariance = windowSigma * windowSigma
    const gain = 1 / (1 - clampToRange(variance / windowVariance, 0, MAX_VARIANCE_RATIO))
    const shiftGain = Math.min(gain, MATCHED_WINDOW_GAIN)
    star.x += shiftGain * meanX
    star.y += shiftGain * meanY
    star.flux = gain * sum
    star.sigmaPx = Math.sqrt((gain - 1) * windowVariance)
    if (Math.abs(star.x - peak.x) + Math.abs(star.y - peak.y) > 2 * peak.binSize) return null

    const nextSigma = clampToRange(star.sigmaPx, MIN_WINDOW_SIGMA_PX, maxWindowSigma)
    const shift = shiftGain * (Math.abs(meanX) + Math.abs(meanY))
    if (shift + Math.abs(nextSigma - windowSigma) < CONVERGENCE_FRACTION * windowSigma) break
    windowSigma = nextSigma
  }
  return star
}

function getMoments({ pixels, width, height }, center, sigma, background) {
  const radius = WINDOW_RADIUS_SIGMAS * sigma
  const stride = Math.ceil(radius / MAX_SAMPLE_RADIUS) | 0
  const left = Math.max(center.x - radius + 1, 0) | 0
  const right = Math.min(center.x + radius, width - 1) | 0
  const top = Math.max(center.y - radius + 1, 0) | 0
  const bottom = Math.min(center.y + radius, height - 1) | 0
  const exponentScale = -0.5 / (sigma * sigma)
  const weights = columnWeights

  let columnCount = 0
  for (let column = left; column <= right; column += stride) {
    const x = column - center.x
    weights[columnCount++] = Math.exp(exponentScale * x * x)
  }

  let sum = 0
  let sumX = 0
  let sumY = 0
  let sumSquares = 0
  for (let row = top; row <= bottom; row += stride) {
    const y = row - center.y
    const rowWeight = Math.exp(exponentScale * y * y)
    let rowSum = 0
    let index = row * width + left
    let x = left - center.x
    for (let column = 0; column < columnCount; column++, index += stride, x += stride) {
      const value = (pixels[index] - background) * weights[column] * rowWeight
      rowSum += value
      sumX += value * x
      sumSquares += value * x * x
    }
    sum += rowSum
    sumY += rowSum * y
    sumSquares += rowSum * y * y
  }

  const meanX = sumX / sum
  const meanY = sumY / sum
  const variance = (sumSquares / sum - meanX * meanX - meanY * meanY) / 2
  return { sum: sum * stride * stride, meanX, meanY, variance }
}
