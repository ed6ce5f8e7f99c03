import { vec3 } from 'gl-matrix'
import { DEGREES_PER_RADIAN, wrapDegrees360 } from '../sky/angles'
import { removeRefraction } from '../sky/refraction'
import { convertRaDecToVector, convertVectorToRaDec } from '../sky/vectors'
import { getAttitude } from './fitting/cameraParameters'
import { getFovDeg } from './lens'
import { getStarMagnitude } from './starIndex'

const CAMERA_FORWARD = [0, 0, 1]
const CAMERA_UP = [0, -1, 0]

/** Converts an accepted solution into the fields of a solved result. */
export function describeSolution(starIndex, { camera, matches, confidence }, zenith) {
  const { lens } = camera
  const attitude = getAttitude(camera)
  const center = vec3.transformQuat([], CAMERA_FORWARD, attitude)
  const { raDeg, decDeg } = convertVectorToRaDec(zenith ? removeRefraction(center, zenith) : center)

  const up = vec3.transformQuat([], CAMERA_UP, attitude)
  const east = convertRaDecToVector({ raDeg: raDeg + 90, decDeg: 0 })
  const north = convertRaDecToVector({ raDeg, decDeg: decDeg + 90 })
  const rollRad = Math.atan2(vec3.dot(up, east), vec3.dot(up, north))

  return {
    solved: true,
    raDeg,
    decDeg,
    rollDeg: wrapDegrees360(rollRad * DEGREES_PER_RADIAN),
    fovDeg: getFovDeg(lens),
    mirrored: lens.mirrored,
    starsMatched: matches.length,
    confidence,
    attitude,
    lens,
    matches: matches.map(({ detection, starId }) => ({
      x: detection.x,
      y: detection.y,
      magnitude: getStarMagnitude(starIndex, starId),
    })),
  }
}
