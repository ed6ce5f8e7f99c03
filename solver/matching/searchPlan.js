import { convertFovToFocalLengthPx, getHalfDiagonalPx } from '../lens'

// The supported 10° to 90°, with a margin.
const MIN_FOV_DEG = 8
const MAX_FOV_DEG = 95
// Half diagonal / focal length of a phone's main camera (26 mm equivalent), which is tried first.
const MAIN_CAMERA_TANGENT = 0.83

// A wrong focal length stretches off-axis patterns radially. Steps are even in that stretch, so
// one step covers all narrow fields, while wide fields get one for each 10% of focal length.
const STRETCH_PER_STEP = 0.026
// Room for distortion in a pattern's size.
const SCALE_MARGIN = 1.03

/** Returns a focal step: a focal length, and the range of true / assumed pattern sizes it covers. */
export function createFocalStep(focalLengthPx, relativeError) {
  const maxScale = (1 + relativeError) * SCALE_MARGIN
  return { focalLengthPx, minScale: 1 / maxScale, maxScale }
}

/** Returns focal steps that cover every supported field, nearest to the expected one first. */
export function createFocalSweep(frame, expectedFocalLengthPx) {
  const halfDiagonalPx = getHalfDiagonalPx(frame)
  const longSidePx = Math.max(frame.width, frame.height)
  const minTangent = halfDiagonalPx / convertFovToFocalLengthPx(MIN_FOV_DEG, longSidePx)
  const maxTangent = halfDiagonalPx / convertFovToFocalLengthPx(MAX_FOV_DEG, frame.width)
  const maxStretch = convertTangentToStretch(maxTangent)

  const steps = []
  let stretch = convertTangentToStretch(minTangent)
  for (; stretch < maxStretch; stretch += STRETCH_PER_STEP) {
    const lowTangent = convertStretchToTangent(stretch)
    const highTangent = convertStretchToTangent(stretch + STRETCH_PER_STEP)
    const tangent = (lowTangent + highTangent) / 2
    steps.push({
      focalLengthPx: halfDiagonalPx / tangent,
      minScale: lowTangent / tangent / SCALE_MARGIN,
      maxScale: (highTangent / tangent) * SCALE_MARGIN,
    })
  }

  const firstFocalLengthPx = expectedFocalLengthPx ?? halfDiagonalPx / MAIN_CAMERA_TANGENT
  const getDistance = (step) => Math.abs(Math.log(step.focalLengthPx / firstFocalLengthPx))
  return steps.sort((first, second) => getDistance(first) - getDistance(second))
}

/** Returns search tasks that take all `focalSteps` to each of the ascending `ranks` in turn. */
export function createTasks(focalSteps, ranks) {
  return ranks
    .slice(1)
    .flatMap((endRank, index) =>
      focalSteps.map((focalStep) => ({ focalStep, startRank: ranks[index], endRank }))
    )
}

// The log of radial / tangential magnification at 0.7 of the half diagonal.
function convertTangentToStretch(tangent) {
  return Math.log(1 + (tangent * tangent) / 2) / 2
}

function convertStretchToTangent(stretch) {
  return Math.sqrt(2 * (Math.exp(2 * stretch) - 1))
}
