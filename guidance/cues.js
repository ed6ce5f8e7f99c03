import { vec3 } from 'gl-matrix'
import { RADIANS_PER_DEGREE, wrapDegrees180 } from '../sky/angles'
import { HORIZONTAL_ZENITH } from '../sky/observerFrame'
import { convertAltAzToVector, convertVectorToAltAz, getSeparationDeg } from '../sky/vectors'

// Every vector here is an apparent horizontal one, so the cues are the angles that the mount's
// axes must really turn, refraction included.

const ORIGIN = [0, 0, 0]
// Near the mount's main axis, a short distance takes a long turn about that axis.
const MIN_BASE_TURN_DEG = 10
const MIN_BASE_TURN_PER_SEPARATION = 4
const MAX_BASE_HINT_SEPARATION_DEG = 15
// A mount can follow this far past the meridian, so a nearer target needs no flip.
const MIN_MERIDIAN_HINT_SEPARATION_DEG = 5

function getDeltas(tubeVector, targetVector) {
  const tube = convertVectorToAltAz(tubeVector)
  const target = convertVectorToAltAz(targetVector)
  return {
    upDeg: target.altitudeDeg - tube.altitudeDeg,
    rightDeg: wrapDegrees180(target.azimuthDeg - tube.azimuthDeg),
  }
}

function getSideArrow(isRight, { reverseLeftRight }) {
  const pointsRight = reverseLeftRight ? !isRight : isRight
  return pointsRight ? 'right' : 'left'
}

function getAltAzCues({ tubeVector, targetVector, telescope }) {
  const { upDeg, rightDeg } = getDeltas(tubeVector, targetVector)
  const vertical = upDeg >= 0 ? 'up' : 'down'
  const side = getSideArrow(rightDeg >= 0, telescope)
  return [
    { axis: 'altitude', direction: vertical, arrow: vertical, angleDeg: Math.abs(upDeg) },
    { axis: 'azimuth', direction: side, arrow: side, angleDeg: Math.abs(rightDeg) },
  ]
}

function getEquatorialCues({ tubeVector, targetVector, telescope, latitude }) {
  // With the north pole tilted to the zenith, altitude is declination and azimuth runs west.
  const tilt = (latitude - 90) * RADIANS_PER_DEGREE
  const { upDeg: northDeg, rightDeg: westDeg } = getDeltas(
    vec3.rotateY([], tubeVector, ORIGIN, tilt),
    vec3.rotateY([], targetVector, ORIGIN, tilt)
  )
  const isNorthUp = latitude >= 0
  const isNorthward = northDeg >= 0
  const isWestward = westDeg >= 0
  return [
    {
      axis: 'declination',
      direction: isNorthward ? 'north' : 'south',
      arrow: isNorthward === isNorthUp ? 'up' : 'down',
      angleDeg: Math.abs(northDeg),
    },
    {
      axis: 'rightAscension',
      direction: isWestward ? 'west' : 'east',
      arrow: getSideArrow(isWestward === isNorthUp, telescope),
      angleDeg: Math.abs(westDeg),
    },
  ]
}

/** Returns the vertical and the sideways cue for `{ tubeVector, targetVector, telescope, latitude }`. */
export function getCues(geometry) {
  return geometry.telescope.mount === 'eq' ? getEquatorialCues(geometry) : getAltAzCues(geometry)
}

/** Returns null, 'turnBaseFirst' or 'acrossMeridian'. */
export function getCueHint({ tubeVector, targetVector, telescope }, [, sideCue]) {
  const separationDeg = getSeparationDeg(tubeVector, targetVector)
  const isAcrossMeridian = telescope.mount === 'eq' && tubeVector[1] * targetVector[1] < 0
  if (isAcrossMeridian && separationDeg >= MIN_MERIDIAN_HINT_SEPARATION_DEG) return 'acrossMeridian'

  const minBaseTurnDeg = Math.max(MIN_BASE_TURN_DEG, MIN_BASE_TURN_PER_SEPARATION * separationDeg)
  const isShortDistance = separationDeg <= MAX_BASE_HINT_SEPARATION_DEG
  return isShortDistance && sideCue.angleDeg >= minBaseTurnDeg ? 'turnBaseFirst' : null
}

/** Returns the direction that an 'up' arrow leads to: the zenith, or the pole above the horizon. */
export function getUpVector({ mount }, latitude) {
  if (mount !== 'eq') return HORIZONTAL_ZENITH
  return convertAltAzToVector({
    altitudeDeg: Math.abs(latitude),
    azimuthDeg: latitude >= 0 ? 0 : 180,
  })
}

/** Returns the decimals that Guide shows: none from 100°, one from 1°, else two, after rounding. */
export function getCueDecimals(angleDeg) {
  if (angleDeg >= 99.95) return 0
  return angleDeg >= 0.995 ? 1 : 2
}
