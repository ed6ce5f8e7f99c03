import { vec3 } from 'gl-matrix'
import { getYearsSinceJ2000 } from '../utils/julianDate'
import { RADIANS_PER_DEGREE } from './angles'
import { ECLIPTIC_TO_J2000 } from './rotations'

const EARTH_SPEED_OVER_LIGHT_SPEED = 9.9365e-5
const SUN_LONGITUDE_AT_J2000_DEG = 280.46
const SUN_LONGITUDE_DEG_PER_YEAR = 359.9937

/** Shifts a J2000 direction by annual aberration, to within 1″: the Earth's orbit is a circle here. */
export function applyAberration(vector, timeMs) {
  const sunLongitude =
    (SUN_LONGITUDE_AT_J2000_DEG + SUN_LONGITUDE_DEG_PER_YEAR * getYearsSinceJ2000(timeMs)) *
    RADIANS_PER_DEGREE
  const earthHeading = [Math.sin(sunLongitude), -Math.cos(sunLongitude), 0]
  vec3.transformQuat(earthHeading, earthHeading, ECLIPTIC_TO_J2000)
  const shifted = vec3.scaleAndAdd([], vector, earthHeading, EARTH_SPEED_OVER_LIGHT_SPEED)
  return vec3.normalize(shifted, shifted)
}
