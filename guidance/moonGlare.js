import { MOON } from '../sky/planets'
import { getSunAltitudeDeg } from '../sky/sun'
import { getTargetVector } from '../sky/targetPosition'
import { getSeparationDeg } from '../sky/vectors'

// The Moon is then in the picture.
const GLARE_RADIUS_DEG = 35
// With the Sun higher, twilight is the likelier cause.
const MAX_SUN_ALTITUDE_DEG = -10

/** Returns whether the Moon explains a washed-out frame, whose pixels look just like twilight. */
export function isInMoonGlare(vector, frame) {
  const moonVector = getTargetVector(MOON, frame)
  return (
    getSeparationDeg(vector, moonVector) <= GLARE_RADIUS_DEG &&
    getSeparationDeg(frame.zenith, moonVector) < 90 &&
    getSunAltitudeDeg(frame) < MAX_SUN_ALTITUDE_DEG
  )
}
