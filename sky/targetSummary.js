import { formatAngularSize, formatDecimal } from '../utils/formatAngles'
import { getMoonPhase } from './moon'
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
  const major = formatAngularSize(sizeArcmin)
  const minor = formatAngularSize(target.minorSizeArcmin ?? sizeArcmin, sizeArcmin)
  return minor === major ? major : `${major} × ${minor}`
}

/** Returns "4.0", "≈9.8" for an estimate, or null when the magnitude is unknown. */
export function formatTargetMagnitude(target, timeMs) {
  const magnitude = getTargetMagnitude(target, timeMs)
  if (magnitude === null) return null
  const isEstimated = target.isMagnitudeEstimated || target.type === 'comet'
  return (isEstimated ? '≈' : '') + formatDecimal(magnitude, 1)
}

/** Returns what the name leaves unsaid: ["M42", "Nebula"], or the Moon's phase. */
export function listIdentityDetails(t, target, timeMs, { isShort = false } = {}) {
  if (target.type === 'moon') return [t(`tonight.phases.${getMoonPhase(timeMs).phaseName}`)]
  const [designation = target.name] = target.designations
  const typeKey = `catalog.types.${target.type}`
  if (designation === target.name) return [t(typeKey)]
  return [designation, t(typeKey, { context: isShort ? 'short' : undefined })]
}

/** Returns the line shown under a target's name, such as "M42 · Nebula · mag 4.0". */
export function formatTargetSummary(t, target, timeMs) {
  const magnitude = formatTargetMagnitude(target, timeMs)
  return joinDetails([
    ...listIdentityDetails(t, target, timeMs, { isShort: true }),
    magnitude && t('catalog.magnitude', { magnitude }),
  ])
}
