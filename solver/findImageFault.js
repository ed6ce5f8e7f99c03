import { getHalfDiagonalPx } from './lens'
import { MIN_MATCH_COUNT } from './matching/fitSolution'
import { getQuantile, getSampleIndices } from './statistics'

const SATURATED_LEVEL = 240
// Glare saturates at least this share of the frame, and leaves its darkest tenth below this level.
const GLARE_AREA_FRACTION = 0.005
const GLARE_DARK_LEVEL = 150
// A sky brighter than the first level is to blame if stars are few; above the second, it always is.
const BRIGHT_SKY_LEVEL = 140
const WASHED_OUT_LEVEL = 220
// A Gaussian's sigma, in half diagonals: 6.4 px at half maximum in a 1280×960 frame.
const DEFOCUSED_SIGMA = 0.0034
// Leaves and lamps are wide too, so focus is judged by the sharper detections.
const SHARP_QUANTILE = 0.2
// A single point may be a flaw of the sensor.
const MIN_STAR_COUNT = 2

/** Returns what is wrong with an unsolved frame, or null. `image` is from `describeImage`. */
export function findImageFault({ frame, detections, hasTrails }, image) {
  const { starCount, backgroundLevel } = image
  const hasFewStars = starCount < MIN_MATCH_COUNT
  const sigmasPx = detections.filter((star) => star.isClearStar).map((star) => star.sigmaPx)
  const hasWideStars =
    getQuantile(sigmasPx, SHARP_QUANTILE) > DEFOCUSED_SIGMA * getHalfDiagonalPx(frame)

  if (hasTrails) return 'moving'
  if (hasGlare(frame)) return 'glare'
  if (backgroundLevel > (hasFewStars ? BRIGHT_SKY_LEVEL : WASHED_OUT_LEVEL)) return 'skyTooBright'
  if (starCount < MIN_STAR_COUNT) return 'noStars'
  if (hasWideStars) return 'outOfFocus'
  return hasFewStars ? 'tooFewStars' : null
}

function hasGlare({ pixels }) {
  const levels = getSampleIndices(pixels.length).map((index) => pixels[index])
  return (
    getQuantile(levels, 1 - GLARE_AREA_FRACTION) >= SATURATED_LEVEL &&
    getQuantile(levels, 0.1) < GLARE_DARK_LEVEL
  )
}
