import { convertJ2000ToHorizontal } from '../sky/observerFrame'
import { getSeparationDeg } from '../sky/vectors'
import { getCueHint, getCues } from './cues'
import { isInsideField } from './guideState'
import { getTargetRefusal, isNearSun } from './targetSafety'

const NO_GUIDANCE = {
  targetHorizontalVector: null,
  separationDeg: null,
  cues: null,
  hint: null,
  warning: null,
  isAtTargetByEstimate: false,
}

function getWarning({ pointing, targetVector, sunVector, observerFrame }) {
  if (pointing && isNearSun(pointing.vector, sunVector, observerFrame)) return 'tubeNearSun'
  const refusal = targetVector && getTargetRefusal(targetVector, sunVector, observerFrame)
  if (!refusal) return null
  return refusal === 'nearSun' ? 'targetNearSun' : 'targetBelowHorizon'
}

/**
 * Returns the way from the tube to the target. Any input may be null. There are no cues and no
 * separation during a warning, or once the position is neither freshly solved nor estimated.
 */
export function getGuidance(inputs) {
  const { pointing, targetVector, telescope, observerFrame } = inputs
  if (!observerFrame) return NO_GUIDANCE
  const warning = getWarning(inputs)
  // A marker on the chart would lead to the Sun just as arrows do.
  if (!targetVector || warning === 'targetNearSun' || warning === 'tubeNearSun') {
    return { ...NO_GUIDANCE, warning }
  }

  const targetHorizontalVector = convertJ2000ToHorizontal(targetVector, observerFrame)
  const isPositionCurrent = pointing !== null && (pointing.isFresh || pointing.isEstimated)
  if (warning || !telescope || !isPositionCurrent) {
    return { ...NO_GUIDANCE, warning, targetHorizontalVector }
  }

  const geometry = {
    tubeVector: pointing.horizontalVector,
    targetVector: targetHorizontalVector,
    telescope,
    latitude: observerFrame.site.latitude,
  }
  const cues = getCues(geometry)
  const separationDeg = getSeparationDeg(geometry.tubeVector, geometry.targetVector)
  const isAtTarget = isInsideField(separationDeg, telescope)
  const cueHint = isAtTarget ? null : getCueHint(geometry, cues)
  return {
    targetHorizontalVector,
    separationDeg,
    cues,
    hint: pointing.hasUntrackedMotion ? 'stopToUpdate' : cueHint,
    warning,
    isAtTargetByEstimate: isAtTarget && pointing.isEstimated,
  }
}
