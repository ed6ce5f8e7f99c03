import { convertColumnsToVectors } from './vectorColumns'

/**
 * Converts the bundled chart file to J2000 unit vectors: three values a star in `starVectors`,
 * brightest first, and six a segment in `constellationLines`.
 */
export function decodeChartData({ stars, starNames, lineEnds }) {
  return {
    starCount: stars.magnitude.length,
    starVectors: convertColumnsToVectors(stars),
    starMagnitudes: new Float32Array(stars.magnitude),
    starNames,
    constellationLines: convertColumnsToVectors(lineEnds),
  }
}
