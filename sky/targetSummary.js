import { formatAngularSize, formatDecimal } from '../utils/formatAngles'
import { getTargetSizeArcmin } from './targetAppearance'
import { getTargetMagnitude } from './targetPosition'

/** Joins the parts of a detail line, leaving out the missing ones. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ')
}

/** Returns "85′ × 60′" or "42″", or null when the size is unknown. */
export function formatTargetSize(target, timeMs) {
  const sizeArcmin = getTargetSizeArcmin(target, timeMs)
  if (!sizeArcmin) return null
  const axes = [sizeArcmin, target.minorSizeArcmin ?? sizeArcmin].map(formatAngularSize)
  return [...new Set(axes)].join(' × ')
}

/** Returns the line shown under a target's name, such as "M42 · Nebula · mag 4.0". */
export function formatTargetSummary(t, target, timeMs) {
  const [designation] = target.designations
  const magnitude = getTargetMagnitude(target, timeMs)
  const magnitudeKey = target.isMagnitudeEstimated
    ? 'catalog.estimatedMagnitude'
    : 'catalog.magnitude'

  return joinDetails([
    designation !== target.name && designation,
    t(`catalog.types.${target.type}`),
    magnitude !== null && t(magnitudeKey, { magnitude: formatDecimal(magnitude, 1) }),
  ])
}
