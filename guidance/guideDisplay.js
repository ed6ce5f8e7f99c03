import { formatAngle } from '../utils/formatAngles'
import { ARCMIN_PER_DEGREE } from '../utils/units'
import { getCueDecimals } from './cues'

// Farther than this, a tap on "I have it centered" is a slip and not a knocked phone.
const MAX_REFINEMENT_DEG = 10

function formatDistance(angleDeg, angleUnit) {
  if (angleUnit === 'decimal') return formatAngle(angleDeg, angleUnit, getCueDecimals(angleDeg))
  // Minutes matter only near the target, and would not fit at this size beside two-digit degrees.
  const angleArcmin = Math.round(ARCMIN_PER_DEGREE * angleDeg)
  if (angleArcmin < ARCMIN_PER_DEGREE) return `${angleArcmin}′`
  return formatAngle(angleDeg, angleUnit, angleArcmin < 10 * ARCMIN_PER_DEGREE ? 1 : 0)
}

function getCrosshairAppearance({ state, pointing }) {
  if (state === 'centered') return 'centered'
  return pointing?.isFresh && !pointing.isEstimated ? 'solved' : 'estimated'
}

/** Rounds a guide readout to the text that Guide shows, so that it changes as seldom as possible. */
export function getGuideDisplay(readout, angleUnit) {
  const { pointing, separationDeg, cues, hint } = readout

  return {
    message: readout.warning ?? (pointing ? null : 'noPosition'),
    crosshairAppearance: getCrosshairAppearance(readout),
    alignmentWarning: readout.alignmentWarning,
    canRefine: separationDeg !== null && separationDeg <= MAX_REFINEMENT_DEG,
    cues:
      cues?.map(({ angleDeg, ...cue }) => ({
        ...cue,
        angleText: formatDistance(angleDeg, angleUnit),
      })) ?? null,
    status: {
      state: readout.state,
      isEstimated: pointing?.isEstimated ?? false,
      isAtTargetByEstimate: readout.isAtTargetByEstimate,
      failureReason: readout.failureReason,
      hint,
      distanceText: hint && formatDistance(separationDeg, angleUnit),
      solveAgeSeconds: pointing ? Math.max(Math.round(pointing.solveAgeMs / 1000), 1) : null,
      // Rounded down, because a solve is never certain.
      confidencePercent: pointing ? Math.min(Math.floor(100 * pointing.confidence), 99) : null,
      isSteady: pointing?.isSteady ?? null,
    },
  }
}
