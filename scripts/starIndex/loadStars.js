import { readFileSync } from 'node:fs'
import { vec3 } from 'gl-matrix'
import { RADIANS_PER_DEGREE } from '../../sky/angles'
import { convertRaDecToVector } from '../../sky/vectors'

// No supported camera resolves a closer pair.
const MERGE_DISTANCE_RAD = RADIANS_PER_DEGREE / 60

/** Returns the stars to magnitude 8 as `{id, vector, magnitude}`, with id 0 the brightest. */
export function loadStars() {
  const sourcePath = require.resolve('d3-celestial/data/stars.8.json')
  const stars = JSON.parse(readFileSync(sourcePath, 'utf8')).features.map((feature) => {
    const [raDeg, decDeg] = feature.geometry.coordinates
    const flux = 10 ** (-0.4 * feature.properties.mag)
    return { vector: convertRaDecToVector({ raDeg, decDeg }), flux }
  })
  return mergeClosePairs(stars)
    .sort((first, second) => second.flux - first.flux)
    .map(({ vector, flux }, id) => ({ id, vector, magnitude: -2.5 * Math.log10(flux) }))
}

function mergeClosePairs(stars) {
  const merged = []
  let bandStart = 0
  for (const star of stars.toSorted((first, second) => first.vector[2] - second.vector[2])) {
    while (merged[bandStart]?.vector[2] < star.vector[2] - MERGE_DISTANCE_RAD) bandStart++
    const companion = merged
      .slice(bandStart)
      .find(({ vector }) => vec3.distance(vector, star.vector) < MERGE_DISTANCE_RAD)
    if (companion) {
      companion.flux += star.flux
      vec3.lerp(companion.vector, companion.vector, star.vector, star.flux / companion.flux)
    } else {
      merged.push(star)
    }
  }
  return merged
}
