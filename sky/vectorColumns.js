import { RADIANS_PER_DEGREE } from './angles'

/** `convertRaDecToVector` for whole arrays. Returns x, y and z of each position in turn. */
export function convertColumnsToVectors({ raDeg, decDeg }) {
  const { cos, sin } = Math
  const vectors = new Float32Array(3 * raDeg.length)
  for (let index = 0; index < raDeg.length; index++) {
    const ra = raDeg[index] * RADIANS_PER_DEGREE
    const dec = decDeg[index] * RADIANS_PER_DEGREE
    const cosDec = cos(dec)
    vectors[3 * index] = cosDec * cos(ra)
    vectors[3 * index + 1] = cosDec * sin(ra)
    vectors[3 * index + 2] = sin(dec)
  }
  return vectors
}
