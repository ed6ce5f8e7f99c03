import { readStarIndexBytes } from '../../scripts/starIndex/starIndexFile'
import { convertVectorToRaDec } from '../../sky/vectors'
import {
  getStarMagnitude,
  getStarVector,
  parseStarIndex,
  serializeStarIndex,
} from '../../solver/starIndex'

const bytes = readStarIndexBytes()
const starIndex = parseStarIndex(bytes)

test('the index is under 9 MB', () => {
  expect(bytes.byteLength).toBeLessThan(9e6)
})

test('the first star is Sirius', () => {
  expect(convertVectorToRaDec(getStarVector(starIndex, 0))).toEqual({
    raDeg: expect.closeTo(101.287, 2),
    decDeg: expect.closeTo(-16.716, 2),
  })
})

test('the last star is of magnitude 8', () => {
  expect(getStarMagnitude(starIndex, starIndex.starCentimagnitudes.length - 1)).toBe(8)
})

test('serializing the parsed index gives the same bytes', () => {
  expect(Buffer.from(serializeStarIndex(starIndex)).equals(Buffer.from(bytes))).toBe(true)
})

test.each([
  ['an empty file', new ArrayBuffer(0), 'has no header'],
  ['another format', new ArrayBuffer(100), 'not a star index'],
  ['a truncated index', bytes.slice(0, 1000), 'byteLength is 1000'],
])('%s is refused', (_, arrayBuffer, message) => {
  expect(() => parseStarIndex(arrayBuffer)).toThrow(message)
})
