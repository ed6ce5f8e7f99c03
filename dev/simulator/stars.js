import starNames from 'd3-celestial/data/starnames.json'
import starCollection from 'd3-celestial/data/stars.6.json'
import { createDirection, RADIANS_PER_DEG } from './geometry'

const MILLIARCSEC_PER_DEG = 3_600_000

// East and north proper motion in milliarcseconds per year, by Hipparcos number.
const PROPER_MOTIONS = {
  2021: [2220, 324], // β Hydri
  3821: [1087, -559], // η Cassiopeiae
  8102: [-1721, 854], // τ Ceti
  24608: [75, -427], // Capella
  32349: [-546, -1223], // Sirius
  37279: [-715, -1037], // Procyon
  37826: [-627, -46], // Pollux
  68933: [-521, -518], // Menkent
  69673: [-1093, -2000], // Arcturus
  71681: [-3614, 803], // α Centauri B
  71683: [-3679, 474], // α Centauri A
  91262: [201, 286], // Vega
  97649: [536, 385], // Altair
  113368: [329, -165], // Fomalhaut
}

/** The stars to magnitude 6, which is about a phone camera's limit, brightest first. */
export const STARS = starCollection.features
  .map(({ id, properties, geometry }) => ({
    id: `HIP${id}`,
    name: starNames[id]?.name,
    magnitude: properties.mag,
    coordinates: geometry.coordinates,
    catalogVector: createDirection(...geometry.coordinates),
    properMotion: PROPER_MOTIONS[id],
  }))
  .sort((first, second) => first.magnitude - second.magnitude)

/** Returns the star's J2000 direction `elapsedYears` after the year 2000. */
export function getStarVector({ coordinates, catalogVector, properMotion }, elapsedYears) {
  if (!properMotion) return catalogVector
  const [raDeg, decDeg] = coordinates
  const [eastDeg, northDeg] = properMotion.map(
    (rate) => (rate * elapsedYears) / MILLIARCSEC_PER_DEG
  )
  return createDirection(raDeg + eastDeg / Math.cos(decDeg * RADIANS_PER_DEG), decDeg + northDeg)
}
