import { convertRaDecToVector } from './vectors'

function decodeVectors({ raDeg, decDeg }) {
  const vectors = new Float32Array(3 * raDeg.length)
  for (let index = 0; index < raDeg.length; index++) {
    const vector = convertRaDecToVector({ raDeg: raDeg[index], decDeg: decDeg[index] })
    vectors[3 * index] = vector[0]
    vectors[3 * index + 1] = vector[1]
    vectors[3 * index + 2] = vector[2]
  }
  return vectors
}

/**
 * Converts the bundled chart file to J2000 unit vectors: three values a star in `starVectors`,
 * brightest first, and six a segment in `constellationLines`.
 */
export function decodeChartData({ stars, starNames, lineEnds, constellations }) {
  return {
    starCount: stars.magnitude.length,
    starVectors: decodeVectors(stars),
    starMagnitudes: new Float32Array(stars.magnitude),
    starNames,
    constellationLines: decodeVectors(lineEnds),
    constellations: constellations.map((label) => ({
      name: label.name,
      vector: convertRaDecToVector(label),
    })),
  }
}
