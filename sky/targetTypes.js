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

// Fainter stars are hard to identify by eye from a suburb.
const MAX_ALIGNMENT_STAR_MAGNITUDE = 3.5
const NAKED_EYE_PLANET_IDS = ['Mercury', 'Venus', 'Mars', 'Jupiter', 'Saturn']

/** The id of such a target is also its name in astronomy-engine. */
export function isPlanetOrMoon({ type }) {
  return type === 'planet' || type === 'moon'
}

export function isStar({ type }) {
  return type === 'star' || type === 'doubleStar'
}

/** Solar-system bodies move, so they have no stored coordinates. */
export function isSolarSystemBody({ raDeg }) {
  return raDeg === null
}

/** Whether the target is a naked-eye planet or a bright star with a proper name. */
export function isAlignmentTarget(target) {
  const { id, name, designations, type, magnitude } = target
  if (type === 'planet') return NAKED_EYE_PLANET_IDS.includes(id)
  return isStar(target) && magnitude <= MAX_ALIGNMENT_STAR_MAGNITUDE && name !== designations[0]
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
