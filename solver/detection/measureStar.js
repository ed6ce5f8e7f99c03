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
// A trail's variance along its length exceeds its mean variance by this ratio. Noise does the same
// to a less significant peak.
const TRAIL_VARIANCE_RATIO = 1.4
const MIN_TRAIL_SIGNIFICANCE = 8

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
    const { sum, meanX, meanY, variance, majorVariance } = getMoments(
      frame,
      star,
      windowSigma,
      peak.background
    )
    if (!(sum > 0)) return null

    const gain = getWindowGain(variance, windowSigma)
    const shiftGain = Math.min(gain, MATCHED_WINDOW_GAIN)
    star.x += shiftGain * meanX
    star.y += shiftGain * meanY
    star.flux = gain * sum
    star.sigmaPx = Math.sqrt(gain - 1) * windowSigma
    if (Math.abs(star.x - peak.x) + Math.abs(star.y - peak.y) > 2 * peak.binSize) return null

    // A window that is shorter than a trail would settle anywhere along it.
    const isTrail =
      peak.significance >= MIN_TRAIL_SIGNIFICANCE && majorVariance > TRAIL_VARIANCE_RATIO * variance
    const lengthGain = isTrail ? getWindowGain(majorVariance, windowSigma) : gain
    const lengthSigmaPx = Math.sqrt(lengthGain - 1) * windowSigma
    const nextSigma = clampToRange(lengthSigmaPx, MIN_WINDOW_SIGMA_PX, maxWindowSigma)
    const shift = shiftGain * (Math.abs(meanX) + Math.abs(meanY))
    if (shift + Math.abs(nextSigma - windowSigma) < CONVERGENCE_FRACTION * windowSigma) break
    windowSigma = nextSigma
  }
  return star
}

// For two Gaussians, 1 / measured variance = 1 / the star's + 1 / the window's. The window shrinks
// the star's flux, and its offset from the window's center, by the factor that is returned.
function getWindowGain(measuredVariance, windowSigma) {
  return 1 / (1 - clampToRange(measuredVariance / windowSigma ** 2, 0, MAX_VARIANCE_RATIO))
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
  let sumXX = 0
  let sumYY = 0
  let sumXY = 0
  for (let row = top; row <= bottom; row += stride) {
    const y = row - center.y
    let rowSum = 0
    let rowSumX = 0
    let rowSumXX = 0
    let index = row * width + left
    let x = left - center.x
    for (let column = 0; column < columnCount; column++, index += stride, x += stride) {
      const value = (pixels[index] - background) * weights[column]
      rowSum += value
      rowSumX += value * x
      rowSumXX += value * x * x
    }
    const rowWeight = Math.exp(exponentScale * y * y)
    sum += rowWeight * rowSum
    sumX += rowWeight * rowSumX
    sumY += rowWeight * rowSum * y
    sumXX += rowWeight * rowSumXX
    sumYY += rowWeight * rowSum * y * y
    sumXY += rowWeight * rowSumX * y
  }

  const meanX = sumX / sum
  const meanY = sumY / sum
  const varianceX = sumXX / sum - meanX * meanX
  const varianceY = sumYY / sum - meanY * meanY
  const covariance = sumXY / sum - meanX * meanY
  const variance = (varianceX + varianceY) / 2
  const majorVariance = variance + Math.sqrt((varianceX - variance) ** 2 + covariance ** 2)
  return { sum: sum * stride * stride, meanX, meanY, variance, majorVariance }
}
