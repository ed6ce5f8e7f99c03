import * as fc from 'fast-check'
import { createHardScene, createRandomPointScene } from './support/hardScenes'
import { solveFrame, solveScene } from './support/solveScene'

test.each([
  ['a capped lens', 'noStars', { starCount: 0, backgroundLevel: 4 }],
  ['a capped lens with hot pixels', 'noStars', { starCount: 0, hotPixelCount: 100 }],
  ['a black frame', 'noStars', { starCount: 0, backgroundLevel: 0, noiseLevel: 0 }],
  ['7 stars', 'tooFewStars', { starCount: 7, faintestFlux: 600 }],
  ['twilight', 'skyTooBright', { starCount: 3, backgroundLevel: 190 }],
  ['a white frame', 'skyTooBright', { backgroundLevel: 255, noiseLevel: 0 }],
  ['a lamp in the lens', 'glare', { starCount: 4, moonHaloPx: 120 }],
  ['a defocused lens', 'outOfFocus', { starCount: 6, starSigmaPx: 7, faintestFlux: 4000 }],
  ['long trails', 'moving', { trailLengthPx: 80, faintestFlux: 600 }],
  ['points that are not stars', 'noMatch', { starCount: 0, falseStarCount: 40 }],
])('%s fails as %s', (_, reason, scene) => {
  expect(solveScene(scene, { fovDeg: 70 })).toMatchObject({ solved: false, reason })
})

test('noise does not pad 6 stars out to the 8 that a solve needs', () => {
  const property = fc.property(fc.nat(359), (raDeg) => {
    const scene = { raDeg, seed: raDeg, starCount: 6, faintestFlux: 1000 }
    expect(solveScene(scene, { fovDeg: 70 }).reason).toBe('tooFewStars')
  })
  fc.assert(property, { numRuns: 8, endOnFailure: true })
})

test('a failure describes the picture, for exposure and focus control', () => {
  const scene = {
    starCount: 6,
    faintestFlux: 1000,
    starSigmaPx: 2,
    backgroundLevel: 40,
    noiseLevel: 3,
  }
  expect(solveScene(scene, { fovDeg: 70 }).image).toEqual({
    starCount: 6,
    backgroundLevel: 40,
    noiseLevel: expect.closeTo(3, 0),
    starSizePx: expect.closeTo(4.7, 0),
  })
})

describe('no false solve comes from', () => {
  const seeds = fc.integer({ min: 1, max: 1e6 })

  test('random points', () => {
    const property = fc.property(seeds.map(createRandomPointScene), (scene) => {
      expect(solveScene(scene, { fovDeg: scene.fovDeg }).solved).toBe(false)
    })
    fc.assert(property, { numRuns: 10, endOnFailure: true })
  })

  test('frames with several defects at once', () => {
    const property = fc.property(seeds.map(createHardScene), (scene) => {
      const result = solveScene(scene, { fovDeg: scene.fovDeg })
      fc.pre(result.solved)
      expect(result.errorDeg).toBeLessThan(0.1)
    })
    fc.assert(property, { numRuns: 20, endOnFailure: true })
  })
})

test.each([
  ['over 52 megapixels', 12000, 9000, 'Frame is 12000×9000 pixels; the limit is 52 megapixels'],
  ['with a side under 32 pixels', 640, 8, 'each side must be at least 32'],
  ['with too few bytes', 640, 480, 'pixels.byteLength is 100, expected 640×480'],
])('a frame %s is refused', (_, width, height, message) => {
  expect(() => solveFrame({ pixels: new Uint8Array(100), width, height })).toThrow(message)
})

test('a frame of any accepted shape gets a result', () => {
  const sides = fc.oneof(fc.integer({ min: 32, max: 80 }), fc.integer({ min: 32, max: 700 }))
  const property = fc.property(sides, sides, (width, height) => {
    const scene = { width, height, starCount: 0, falseStarCount: 5, noiseLevel: 20 }
    expect(solveScene(scene)).toMatchObject({ solved: false, reason: expect.any(String) })
  })
  fc.assert(property, { numRuns: 20, endOnFailure: true })
})
