export const TARGET_TYPES = [
  'galaxy',
  'nebula',
  'openCluster',
  'globularCluster',
  'planetaryNebula',
  'star',
  'doubleStar',
  'planet',
  'moon',
  'comet',
  'custom',
]

/** The id of such a target is also its name in astronomy-engine. */
export function isPlanetOrMoon({ type }) {
  return type === 'planet' || type === 'moon'
}

/** Solar-system bodies move, so they have no stored coordinates. */
export function isSolarSystemBody({ raDeg }) {
  return raDeg === null
}

/** Returns a target with every field that `fields` omits set to its unknown value. */
export function createTarget(fields) {
  return {
    designations: [],
    otherNames: [],
    raDeg: null,
    decDeg: null,
    magnitude: null,
    isMagnitudeEstimated: false,
    sizeArcmin: null,
    minorSizeArcmin: null,
    positionAngleDeg: null,
    interest: 1,
    constellation: null,
    ...fields,
  }
}
