const MAX_ITERATION_COUNT = 5
// A narrower window would pull an undersampled star's centroid toward a pixel center.
const MIN_WINDOW_SIGMA_PX = 1.1
const WINDOW_RADIUS_SIGMAS = 2.8
// Wide windows skip pixels, so that no star costs more than this many samples each way.
const MAX_SAMPLE_RADIUS = 8
// Converged once the window moves and resizes by less than this share of its sigma.
const CONVERGENCE_FRACTION = 0.1

const columnWeights = new Float64Array(2 * MAX_SAMPLE_RADIUS + 2)

/**
 * Measures a peak in the full-size frame through a Gaussian window that adapts to the star.
 * Returns `{x, y, flux, sigmaPx, elongation}`, or null if there is no compact source.
 */
export function measureStar(frame, peak) {
  let { x, y } = peak
  let windowSigma = Math.max(0.45 * peak.binSize, MIN_WINDOW_SIGMA_PX)
  let moments
  let starVariance
  let gain

  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    moments = getWindowedMoments(frame, x, y, windowSigma, peak.background)
    if (!(moments.sum > 0)) return null
    // The product of two Gaussians: 1 / measured variance = 1 / star's + 1 / window's.
    const windowVariance = windowSigma * windowSigma
    const measuredVariance = Math.max((moments.varianceX + moments.varianceY) / 2, 0)
    gain = 1 / (1 - Math.min(measuredVariance / windowVariance, 0.7))
    starVariance = (gain - 1) * windowVariance
    const shiftX = Math.min(gain, 2) * moments.meanX
    const shiftY = Math.min(gain, 2) * moments.meanY
    x += shiftX
    y += shiftY
    if (Math.abs(x - peak.x) + Math.abs(y - peak.y) > 2 * peak.binSize) return null

    const nextSigma = Math.min(
      Math.max(Math.sqrt(starVariance), MIN_WINDOW_SIGMA_PX),
      1.2 * peak.binSize
    )
    const change = Math.abs(shiftX) + Math.abs(shiftY) + Math.abs(nextSigma - windowSigma)
    if (change < CONVERGENCE_FRACTION * windowSigma) break
    windowSigma = nextSigma
  }

  const totalVariance = Math.max(moments.varianceX + moments.varianceY, 0.1)
  return {
    x,
    y,
    flux: moments.sum * gain,
    sigmaPx: Math.sqrt(starVariance),
    ellipticityPlus: (moments.varianceX - moments.varianceY) / totalVariance,
    ellipticityCross: (2 * moments.covariance) / totalVariance,
    peak,
    score: 0,
    hasBrighterNeighbor: false,
  }
}

function getWindowedMoments({ pixels, width, height }, centerX, centerY, sigma, background) {
  const radius = WINDOW_RADIUS_SIGMAS * sigma
  const stride = Math.ceil(radius / MAX_SAMPLE_RADIUS)
  const left = Math.max(Math.ceil(centerX - radius), 0)
  const right = Math.min(Math.floor(centerX + radius), width - 1)
  const top = Math.max(Math.ceil(centerY - radius), 0)
  const bottom = Math.min(Math.floor(centerY + radius), height - 1)
  const exponentScale = -0.5 / (sigma * sigma)
  const weights = columnWeights

  let columnCount = 0
  for (let column = left; column <= right; column += stride) {
    weights[columnCount++] = Math.exp(exponentScale * (column - centerX) * (column - centerX))
  }

  let sum = 0,
    sumX = 0,
    sumY = 0,
    sumXX = 0,
    sumXY = 0,
    sumYY = 0
  for (let row = top; row <= bottom; row += stride) {
    let rowSum = 0,
      rowSumX = 0,
      rowSumXX = 0
    let index = row * width + left
    let x = left - centerX
    for (let column = 0; column < columnCount; column++, index += stride, x += stride) {
      const value = (pixels[index] - background) * weights[column]
      rowSum += value
      rowSumX += value * x
      rowSumXX += value * x * x
    }
    const y = row - centerY
    const rowWeight = Math.exp(exponentScale * y * y)
    sum += rowWeight * rowSum
    sumX += rowWeight * rowSumX
    sumXX += rowWeight * rowSumXX
    sumY += rowWeight * rowSum * y
    sumXY += rowWeight * rowSumX * y
    sumYY += rowWeight * rowSum * y * y
  }

  const meanX = sumX / sum
  const meanY = sumY / sum
  return {
    sum: sum * stride * stride,
    meanX,
    meanY,
    varianceX: sumXX / sum - meanX * meanX,
    varianceY: sumYY / sum - meanY * meanY,
    covariance: sumXY / sum - meanX * meanY,
  }
}
