import { MakeTime, Observer, Rotation_EQJ_HOR, SiderealTime } from 'astronomy-engine'
import { quat, vec3 } from 'gl-matrix'
import { DEGREES_PER_HOUR } from '../utils/units'
import { wrapDegrees360 } from './angles'
import { applyRefraction, removeRefraction } from './refraction'
import { convertRotationToQuaternion } from './rotations'

export const HORIZONTAL_ZENITH = [0, 0, 1]

/** Returns astronomy-engine's form of a site. */
export function convertSiteToObserver({ latitude, longitude, elevationM = 0 }) {
  return new Observer(latitude, longitude, elevationM)
}

/**
 * Returns the orientation of the sky at one site and time: `j2000ToHorizontal` (airless),
 * `zenith` (a J2000 vector) and the local apparent `siderealTimeDeg`.
 */
export function createObserverFrame(site, timeMs) {
  const time = MakeTime(new Date(timeMs))
  const j2000ToHorizontal = convertRotationToQuaternion(
    Rotation_EQJ_HOR(time, convertSiteToObserver(site))
  )

  return {
    site,
    timeMs,
    j2000ToHorizontal,
    zenith: vec3.transformQuat([], HORIZONTAL_ZENITH, quat.conjugate([], j2000ToHorizontal)),
    siderealTimeDeg: wrapDegrees360(SiderealTime(time) * DEGREES_PER_HOUR + site.longitude),
  }
}

/** Returns the apparent (refracted) horizontal vector of a J2000 vector. */
export function convertJ2000ToHorizontal(vector, frame) {
  const airlessVector = vec3.transformQuat([], vector, frame.j2000ToHorizontal)
  return applyRefraction(airlessVector, HORIZONTAL_ZENITH)
}

/** The inverse of `convertJ2000ToHorizontal`. */
export function convertHorizontalToJ2000(vector, frame) {
  const airlessVector = removeRefraction(vector, HORIZONTAL_ZENITH)
  return vec3.transformQuat([], airlessVector, quat.conjugate([], frame.j2000ToHorizontal))
}
