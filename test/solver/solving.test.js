import * as fc from 'fast-check'
import { renderField } from './support/renderField'
import { getPointErrorDeg, solveFrame, solveScene } from './support/solveScene'

const MAX_ERROR_DEG = 0.02

describe('a solved frame', () => {
  test('reports its center, roll and field', () => {
    expect(solveScene({ raDeg: 310, decDeg: 45, rollDeg: 200, distortion: 0 })).toMatchObject({
      raDeg: expect.closeTo(310, 2),
      decDeg: expect.closeTo(45, 2),
      rollDeg: expect.closeTo(200, 1),
      fovDeg: expect.closeTo(70, 1),
      mirrored: false,
    })
  })

  test('reports a mirror, and still measures roll from the top of the picture', () => {
    expect(solveScene({ mirrored: true, rollDeg: 30 })).toMatchObject({
      mirrored: true,
      rollDeg: expect.closeTo(30, 1),
    })
  })

  test('locates a pixel near the corner of a distorted frame', () => {
    const result = solveScene({ distortion: 0.04 })
    expect(getPointErrorDeg(result, result.locateRay(38, 35))).toBeLessThan(MAX_ERROR_DEG)
  })

  test('needs only 8 stars', () => {
    const { starsMatched, confidence } = solveScene({ starCount: 8, faintestFlux: 600 })
    expect(starsMatched).toBe(8)
    expect(confidence).toBeGreaterThanOrEqual(0.9)
  })
})

test('any clear field from 10° to 90° solves blind, in either orientation and parity', () => {
  const scenes = fc.record({
    raDeg: fc.nat(359),
    decDeg: fc.integer({ min: -90, max: 90 }),
    rollDeg: fc.nat(359),
    fovDeg: fc.integer({ min: 10, max: 90 }),
    mirrored: fc.boolean(),
  })
  const sizes = fc.constantFrom({ width: 1280, height: 960 }, { width: 960, height: 1280 })
  const property = fc.property(scenes, sizes, (scene, size) => {
    expect(solveScene({ ...scene, ...size }).errorDeg).toBeLessThan(MAX_ERROR_DEG)
  })
  fc.assert(property, { numRuns: 30, endOnFailure: true })
})

test.each([
  ['trees over half of the frame', { foliageFraction: 0.5 }],
  ['lamps that outshine every star', { lampCount: 100, faintestFlux: 60 }],
  ['bands of cloud', { cloudFraction: 0.5 }],
  ['the Moon', { moonHaloPx: 80 }],
  ['planets and aircraft', { starCount: 25, falseStarCount: 8 }],
  ['strong sky glow', { skyGlowLevel: 220 }],
  ['hot pixels', { hotPixelCount: 500 }],
  ['soft focus', { starSigmaPx: 4, faintestFlux: 600 }],
  ['saturated stars', { faintestFlux: 20000 }],
  ['short trails', { trailLengthPx: 8 }],
  ['rows that are not a multiple of 4 pixels', { width: 1277, height: 955 }],
  ['12 megapixels', { width: 4032, height: 3024, starSigmaPx: 3, faintestFlux: 2000 }],
])('a frame with %s solves', (_, scene) => {
  expect(solveScene(scene, { fovDeg: 70 }).errorDeg).toBeLessThan(MAX_ERROR_DEG)
})

test('a frame solves although its field hint is far out', () => {
  expect(solveScene({ fovDeg: 70 }, { fovDeg: 25 }).errorDeg).toBeLessThan(MAX_ERROR_DEG)
})

test.each([56, 84])('a 70° frame with lamps solves from a field hint of %d°', (fovDeg) => {
  const scene = { fovDeg: 70, lampCount: 100, faintestFlux: 60 }
  expect(solveScene(scene, { fovDeg }).errorDeg).toBeLessThan(MAX_ERROR_DEG)
})

test('a frame that was cropped off center solves', () => {
  const { frame, locateRay } = renderField({})
  const height = 600
  const result = solveFrame({
    ...frame,
    height,
    pixels: frame.pixels.subarray(0, frame.width * height),
  })
  expect(getPointErrorDeg(result, locateRay(30, 225))).toBeLessThan(MAX_ERROR_DEG)
})

test('pixels may start at any byte of their buffer', () => {
  const { frame } = renderField({})
  const pixels = new Uint8Array(frame.pixels.length + 1).subarray(1)
  pixels.set(frame.pixels)
  expect(solveFrame({ ...frame, pixels }).attitude).toEqual(solveFrame(frame).attitude)
})

describe('a wide, low frame', () => {
  const scene = { decDeg: 15, hasAtmosphere: true }
  const zenith = [0, 0, 1]

  test('gives the direction that the camera faces only if the zenith is known', () => {
    expect(solveScene(scene, { zenith }).errorDeg).toBeLessThan(0.005)
    expect(solveScene(scene).errorDeg).toBeGreaterThan(0.04)
  })

  test('reports the airless position of its center', () => {
    // Refraction at an apparent altitude of 15° is 3.6′.
    expect(solveScene(scene, { zenith }).decDeg).toBeCloseTo(15 - 3.6 / 60, 2)
  })
})
