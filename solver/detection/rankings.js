import { getQuantile } from '../statistics'

// A ranking is `{candidates, getScore}`. The candidates are the peaks to measure, in order.
// `getScore(peak, star)` then orders the measured stars.

// Leaves room for hot pixels, and for a star that was found at several bin sizes.
const MAX_CANDIDATE_COUNT = 400
// A bright star's halo lowers its own contrast, which this power of its brightness offsets.
const BRIGHTNESS_EXPONENT = 0.25
const MIN_FLUX_RANKING_SIGNIFICANCE = 6

/** Keeps foliage, buildings and cloud out of the first ranks. */
export function rankByContrast(peaks) {
  return {
    candidates: selectCandidates(peaks, (peak) => peak.contrast),
    getScore: ({ contrast }, { flux, sigmaPx }) =>
      contrast * (flux / Math.max(sigmaPx * sigmaPx, 1)) ** BRIGHTNESS_EXPONENT,
  }
}

/** For a crowded sky, in which the clutter around bright stars is other stars. */
export function rankByFlux(peaks) {
  const significantPeaks = selectCandidates(peaks, (peak) => peak.significance).filter(
    (peak) => peak.significance >= MIN_FLUX_RANKING_SIGNIFICANCE
  )
  return {
    candidates: selectCandidates(significantPeaks, (peak) => peak.flux),
    getScore: (_, { flux, sigmaPx }) => flux / Math.max(sigmaPx, 1),
  }
}

/** Returns the value that `rank` values exceed, or 0 if there are not that many. */
export function getValueAtRank(values, rank) {
  return values.length > rank ? getQuantile(values, 1 - (rank + 0.5) / values.length) : 0
}

function selectCandidates(peaks, getPriority) {
  const minPriority = getValueAtRank(peaks.map(getPriority), MAX_CANDIDATE_COUNT)
  return peaks
    .filter((peak) => getPriority(peak) > minPriority)
    .sort((first, second) => getPriority(second) - getPriority(first))
}
