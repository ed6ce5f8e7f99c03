import { getTargetAirlessAltitudeDeg, getTargetVector } from './targetPosition'
import { createTarget } from './targetTypes'

/** The Sun in the shape of a target. It is never in the catalog, so it cannot be chosen. */
export const SUN = createTarget({ id: 'Sun', name: 'Sun', type: 'star' })

/** Returns the topocentric J2000 unit vector of the Sun. */
export function getSunVector(frame) {
  return getTargetVector(SUN, frame)
}

/** Returns the airless altitude of the Sun's center, by which twilight is defined. */
export function getSunAltitudeDeg(frame) {
  return getTargetAirlessAltitudeDeg(SUN, frame)
}
