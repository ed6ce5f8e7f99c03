import { solveScene, starIndex } from './support/solveScene'

const INDEX_WITHOUT_PATTERNS = { ...starIndex, bucketOffsets: starIndex.bucketOffsets.map(() => 0) }
const { lens, attitude } = solveScene({ raDeg: 83 })
const TRACKING_OPTIONS = { lens, priorAttitude: attitude }

test.each([
  ['a clear frame', {}],
  ['a frame with lamps', { lampCount: 100, faintestFlux: 60 }],
])('%s near the last attitude solves without patterns', (_, scene) => {
  const result = solveScene({ ...scene, raDeg: 83.4 }, TRACKING_OPTIONS, INDEX_WITHOUT_PATTERNS)
  expect(result.errorDeg).toBeLessThan(0.01)
})

test('tracking does not accept the last attitude after a push', () => {
  expect(solveScene({ raDeg: 88 }, TRACKING_OPTIONS, INDEX_WITHOUT_PATTERNS).solved).toBe(false)
})

test('a full search takes over within the frame after a push', () => {
  expect(solveScene({ raDeg: 250 }, TRACKING_OPTIONS).errorDeg).toBeLessThan(0.01)
})
