// Infinity is near 1 on Android and near 0.8 on iPhones, and varies between units.
const COARSE_POSITIONS = [1, 0.95, 0.9, 0.85, 0.8, 0.75, 0.7, 0.65, 0.6]
// Tried on either side of the best coarse position.
const FINE_OFFSETS = [0.033, 0.017, -0.017, -0.033]
// Fewer detections than this may all be hot pixels, which are sharp at any focus.
const MIN_STAR_COUNT = 4

export const MAX_FOCUS_SAMPLE_COUNT = COARSE_POSITIONS.length + FINE_OFFSETS.length

/**
 * Returns the position of the sample `{ position, starCount, starSizePx }` with the smallest
 * stars, or null when none shows stars. A sample that lost half of the stars cannot win.
 */
export function selectSharpestPosition(samples) {
  const maxStarCount = Math.max(...samples.map((sample) => sample.starCount))
  const [sharpest] = samples
    .filter((sample) => sample.starCount >= Math.max(MIN_STAR_COUNT, maxStarCount / 2))
    .sort((a, b) => a.starSizePx - b.starSizePx || b.starCount - a.starCount)
  return sharpest?.position ?? null
}

/** Returns the focus position to measure after `samples`, or null when the sweep is complete. */
export function getNextFocusPosition(samples) {
  if (samples.length < COARSE_POSITIONS.length) return COARSE_POSITIONS[samples.length]

  const coarsePosition = selectSharpestPosition(samples.slice(0, COARSE_POSITIONS.length))
  if (coarsePosition === null) return null
  const finePositions = FINE_OFFSETS.map((offset) => coarsePosition + offset).filter(
    (position) => position <= 1
  )
  return finePositions[samples.length - COARSE_POSITIONS.length] ?? null
}
