import { convertJ2000ToHorizontal } from '../sky/observerFrame'
import { getSeparationDeg } from '../sky/vectors'

// Refraction shows the Sun's upper limb until its center is 0.83° below the horizon.
const MIN_DANGEROUS_SUN_ALTITUDE_DEG = -1
const SUN_EXCLUSION_RADIUS_DEG = 30

/** Returns whether pointing along a J2000 `vector` risks the Sun entering the telescope. */
export function isNearSun(vector, sunVector, frame) {
  const sunAltitudeDeg = 90 - getSeparationDeg(sunVector, frame.zenith)
  return (
    sunAltitudeDeg > MIN_DANGEROUS_SUN_ALTITUDE_DEG &&
    getSeparationDeg(vector, sunVector) <= SUN_EXCLUSION_RADIUS_DEG
  )
}

/** Returns why nobody may be guided to a J2000 `vector`: 'nearSun', 'belowHorizon' or null. */
export function getTargetRefusal(vector, sunVector, frame) {
  if (isNearSun(vector, sunVector, frame)) return 'nearSun'
  return convertJ2000ToHorizontal(vector, frame)[2] < 0 ? 'belowHorizon' : null
}
