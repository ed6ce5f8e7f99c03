import { convertFovToFocalLengthPx, createLens, getHalfDiagonalPx } from '../lens'

// A guess is `{lens, minScale, maxScale}`: the lens that patterns are measured through, and the
// range of true / measured pattern sizes that it answers for.

// The supported 10° to 90° with a margin, along the long and the short side respectively.
const MIN_FOV_DEG = 8
const MAX_FOV_DEG = 91
// A sliver of a frame would otherwise need hundreds of guesses. This is a 145° diagonal.
const MAX_TANGENT = 3.2
// Half diagonal / focal length of a phone's main camera (26 mm equivalent), which is tried first.
const MAIN_CAMERA_TANGENT = 0.83

// A wrong focal length stretches off-axis patterns radially. Guesses are even in that stretch, so
// one covers all narrow fields, while wide fields get one for each 10% of focal length.
const STRETCH_PER_GUESS = 0.026
// Room for distortion in a pattern's size.
const SCALE_MARGIN = 1.03
// Focal lengths beside a hinted one, as multiples of it. They cover a field hint that is 20% off.
const ADJACENT_FOCAL_LENGTH_FACTORS = [0.8, 1.25]
// Principal points of a cropped picture, as fractions of its width and height.
const PRINCIPAL_POINT_OFFSETS = [0, -0.11, 0.11, -0.22, 0.22]

export function createGuess(lens, focalLengthError) {
  const maxScale = (1 + focalLengthError) * SCALE_MARGIN
  return { lens, minScale: 1 / maxScale, maxScale }
}

/** Returns guesses that cover every supported field, nearest to the expected lens first. */
export function createFocalSweep({ width, height }, expectedLens) {
  const halfDiagonalPx = getHalfDiagonalPx({ width, height })
  const maxFocalLengthPx = convertFovToFocalLengthPx(MIN_FOV_DEG, Math.max(width, height))
  const maxTangent =
    halfDiagonalPx / convertFovToFocalLengthPx(MAX_FOV_DEG, Math.min(width, height))
  const maxStretch = convertTangentToStretch(Math.min(maxTangent, MAX_TANGENT))

  const guesses = []
  let stretch = convertTangentToStretch(halfDiagonalPx / maxFocalLengthPx)
  for (; stretch < maxStretch; stretch += STRETCH_PER_GUESS) {
    const lowTangent = convertStretchToTangent(stretch)
    const highTangent = convertStretchToTangent(stretch + STRETCH_PER_GUESS)
    const tangent = (lowTangent + highTangent) / 2
    guesses.push({
      lens: createLens({ width, height, focalLengthPx: halfDiagonalPx / tangent }),
      minScale: lowTangent / tangent / SCALE_MARGIN,
      maxScale: (highTangent / tangent) * SCALE_MARGIN,
    })
  }

  const firstFocalLengthPx = expectedLens?.focalLengthPx ?? halfDiagonalPx / MAIN_CAMERA_TANGENT
  const getDistance = ({ lens }) => Math.abs(Math.log(lens.focalLengthPx / firstFocalLengthPx))
  return guesses.sort((first, second) => getDistance(first) - getDistance(second))
}

/** Returns the variants of `guess` for an inaccurate field hint. A measured lens has none. */
export function createAdjacentGuesses(guess) {
  const { lens } = guess
  if (isMeasuredLens(lens)) return []
  return ADJACENT_FOCAL_LENGTH_FACTORS.map((factor) => ({
    ...guess,
    lens: { ...lens, focalLengthPx: factor * lens.focalLengthPx },
  }))
}

/** Returns the variants of `guess` for a main camera's picture that was cropped off center. */
export function createOffCenterGuesses(guess) {
  const { lens } = guess
  const isWiderThanMainCamera = getHalfDiagonalPx(lens) / lens.focalLengthPx > MAIN_CAMERA_TANGENT
  if (isMeasuredLens(lens) || isWiderThanMainCamera) return []
  return PRINCIPAL_POINT_OFFSETS.flatMap((offsetY) =>
    PRINCIPAL_POINT_OFFSETS.map((offsetX) => {
      const principalX = lens.principalX + offsetX * lens.width
      const principalY = lens.principalY + offsetY * lens.height
      return { ...guess, lens: { ...lens, principalX, principalY } }
    })
  ).slice(1)
}

function isMeasuredLens(lens) {
  return lens.frameCount > 0
}

// The log of radial / tangential magnification at 0.7 of the half diagonal.
function convertTangentToStretch(tangent) {
  return Math.log(1 + (tangent * tangent) / 2) / 2
}

function convertStretchToTangent(stretch) {
  return Math.sqrt(2 * (Math.exp(2 * stretch) - 1))
}
