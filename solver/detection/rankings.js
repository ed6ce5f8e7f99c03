import { getQuantile } from '../statistics'

// A ranking is `{candidates, getScore}`. The candidates are peaks with a `priority`, in the order
// in which to measure them. `getScore(candidate, star)` then orders the measured stars.

// Leaves room for hot pixels, and for a star that was found at several bin sizes.
const MAX_CANDIDATE_COUNT = 400
// A bright star's halo lowers its own contrast, which this power of its brightness offsets.
const BRIGHTNESS_EXPONENT = 0.25
const MIN_FLUX_RANKING_SIGNIFICANCE = 6

/** Keeps foliage, buildings and cloud out of the first ranks. */
export function rankByContrast(peaks) {
  return {
    candidates: selectCandidates(peaks, (peak) => peak.contrast),
    getScore: ({ priority }, { flux, sigmaPx }) =>
      priority * (flux / Math.max(sigmaPx * sigmaPx, 1)) ** BRIGHTNESS_EXPONENT,
  }
}

/** For a crowded sky, in which the clutter around bright stars is other stars. */
export function rankByFlux(peaks) {
  const significantPeaks = selectCandidates(peaks, (peak) => peak.significance)
    .map((candidate) => candidate.peak)
    .filter((peak) => peak.significance >= MIN_FLUX_RANKING_SIGNIFICANCE)
  return {
    candidates: selectCandidates(significantPeaks, (peak) => peak.flux),
    getScore: (_, { flux, sigmaPx }) => flux / Math.max(sigmaPx, 1),
  }
}

/** Returns the `rank`th largest value, the smallest if there are fewer, or 0 if there are none. */
export function getValueAtRank(values, rank) {
  return getQuantile(values, Math.max(0, 1 - rank / values.length)) ?? 0
}

function selectCandidates(peaks, getPriority) {
  const priorities = peaks.map(getPriority)
  const minPriority =
    peaks.length > MAX_CANDIDATE_COUNT ? getValueAtRank(priorities, MAX_CANDIDATE_COUNT) : 0
  const candidates = []
  for (let index = 0; index < peaks.length; index++) {
    const priority = priorities[index]
    if (priority > minPriority) candidates.push({ peak: peaks[index], priority })
  }
  return candidates.sort((first, second) => second.priority - first.priority)
}
