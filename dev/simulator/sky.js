import {
  Equator,
  Illumination,
  MakeTime,
  Observer,
  Refraction,
  Rotation_EQJ_HOR,
} from 'astronomy-engine'
import { mat3, vec3 } from 'gl-matrix'
import { createDirection, getLatitudeDeg, getLongitudeDeg, RADIANS_PER_DEG } from './geometry'
import { getStarVector, STARS } from './stars'

const BODY_NAMES = ['Moon', 'Mercury', 'Venus', 'Mars', 'Jupiter', 'Saturn', 'Uranus', 'Neptune']
const DAYS_PER_YEAR = 365.25
// Refraction can lift a source into a field from this far outside it.
const REFRACTION_MARGIN_DEG = 0.7
const INVERSE_REFRACTION_ITERATIONS = 6

function refractDirection(direction) {
  const airlessDeg = getLatitudeDeg(direction)
  return createDirection(getLongitudeDeg(direction), airlessDeg + Refraction('normal', airlessDeg))
}

// astronomy-engine's InverseRefraction iterates to a tolerance that rounding can put out of reach.
function unrefractDirection(direction) {
  const apparentDeg = getLatitudeDeg(direction)
  let airlessDeg = apparentDeg
  for (let iteration = 0; iteration < INVERSE_REFRACTION_ITERATIONS; iteration++) {
    airlessDeg = apparentDeg - Refraction('normal', airlessDeg)
  }
  return createDirection(getLongitudeDeg(direction), airlessDeg)
}

/** The true sky over `site` at `timeMs`. Every direction is horizontal and refracted. */
export function createSky({ latitude, longitude, elevationM = 0 }, timeMs) {
  const time = MakeTime(new Date(timeMs))
  const elapsedYears = time.tt / DAYS_PER_YEAR
  const observer = new Observer(latitude, longitude, elevationM)
  const j2000ToHorizontal = Rotation_EQJ_HOR(time, observer).rot.flat()
  const horizontalToJ2000 = mat3.transpose([], j2000ToHorizontal)

  function convertFromJ2000(vector) {
    return refractDirection(vec3.transformMat3([], vector, j2000ToHorizontal))
  }

  function convertToJ2000(direction) {
    return vec3.transformMat3([], unrefractDirection(direction), horizontalToJ2000)
  }

  function getBodyVector(name) {
    const { ra, dec } = Equator(name, time, observer, false, false)
    return createDirection(ra * 15, dec)
  }

  function getNamedVector(name) {
    if (name === 'Sun' || BODY_NAMES.includes(name)) return getBodyVector(name)
    const star = STARS.find((candidate) => candidate.name === name || candidate.id === name)
    if (!star) throw new Error(`The simulated sky has no object named "${name}"`)
    return getStarVector(star, elapsedYears)
  }

  return {
    convertFromJ2000,
    convertToJ2000,
    getMoonMagnitude: () => Illumination('Moon', time).mag,

    /** `object` is a name, a Hipparcos id, `{ raDeg, decDeg }` or `{ altitudeDeg, azimuthDeg }`. */
    getDirection(object) {
      if (typeof object === 'string') return convertFromJ2000(getNamedVector(object))
      if ('raDeg' in object) return convertFromJ2000(createDirection(object.raDeg, object.decDeg))
      return createDirection(-object.azimuthDeg, object.altitudeDeg)
    },

    /** Lists the stars, planets and Moon above the horizon around `center`, brightest first. */
    listSources(center, radiusDeg) {
      const centerVector = convertToJ2000(center)
      const minCosine = Math.cos((radiusDeg + REFRACTION_MARGIN_DEG) * RADIANS_PER_DEG)
      const isInField = (vector) => vec3.dot(vector, centerVector) > minCosine

      const stars = STARS.filter((star) => isInField(star.catalogVector)).map((star) => ({
        name: star.name,
        magnitude: star.magnitude,
        direction: convertFromJ2000(getStarVector(star, elapsedYears)),
      }))
      const bodies = BODY_NAMES.filter((name) => isInField(getBodyVector(name))).map((name) => ({
        name,
        magnitude: Illumination(name, time).mag,
        direction: convertFromJ2000(getBodyVector(name)),
      }))
      return [...bodies, ...stars]
        .filter(({ direction }) => direction[2] > 0)
        .sort((first, second) => first.magnitude - second.magnitude)
    },
  }
}
