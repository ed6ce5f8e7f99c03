import * as fc from 'fast-check'
import { getSeparationDeg } from '../../sky/vectors'
import { convertCameraVectorToPixel, convertPixelToCameraVector } from '../../solver/lens'
import { solveScene } from './support/solveScene'

const SPARSE_SCENE = { starCount: 15, faintestFlux: 300 }

/** Solves frames across the sky, each with the lens of the one before. */
function solveSequence(frameCount) {
  const results = []
  for (let seed = 0; seed < frameCount; seed++) {
    const scene = { ...SPARSE_SCENE, seed, raDeg: 45 * seed }
    results.push(solveScene(scene, { lens: results.at(-1)?.lens }))
  }
  return results
}

test('a blind solve finds the focal length within 0.1%', () => {
  const expectedPx = 640 / Math.tan(Math.PI / 6)
  const { focalLengthPx } = solveScene({ fovDeg: 60 }).lens
  expect(Math.abs(focalLengthPx / expectedPx - 1)).toBeLessThan(0.001)
})

test('a lens maps every pixel to a vector and back', () => {
  const { lens } = solveScene({ mirrored: true, distortion: 0.04 })
  const property = fc.property(fc.nat(1279), fc.nat(959), (x, y) => {
    expect(convertCameraVectorToPixel(lens, convertPixelToCameraVector(lens, x, y))).toEqual({
      x: expect.closeTo(x, 4),
      y: expect.closeTo(y, 4),
    })
  })
  fc.assert(property)
})

describe('refining a lens over frames', () => {
  const results = solveSequence(8)

  test('at least halves the variance of its focal length', () => {
    expect(results.at(-1).lens.frameCount).toBe(8)
    expect(results.at(-1).lens.covariance[0]).toBeLessThan(results[0].lens.covariance[0] / 2)
  })

  test('shifts a telescope axis 5° off center by under half an arcminute', () => {
    const { x, y } = results[0].locateRay(5, 40)
    const axes = results.map(({ lens }) => convertPixelToCameraVector(lens, x, y))
    const shiftsDeg = axes.map((axis) => getSeparationDeg(axis, axes[0]))
    expect(Math.max(...shiftsDeg)).toBeLessThan(0.5 / 60)
  })

  test('continues after the lens was stored as JSON', () => {
    const lens = JSON.parse(JSON.stringify(results.at(-1).lens))
    expect(solveScene(SPARSE_SCENE, { lens }).lens.frameCount).toBe(9)
  })
})

describe('a cached lens is replaced within one frame', () => {
  const { lens } = solveScene({})

  test.each([
    ['the field is another', { fovDeg: 30 }, lens],
    ['the field is 1% wider', { fovDeg: 70.7 }, lens],
    ['a mirror was added', { mirrored: true }, lens],
    ['the distortion is another', { distortion: -0.02 }, lens],
    ['the frame has another size', { width: 640, height: 480 }, lens],
    ['its record is damaged', {}, { ...lens, distortion: null }],
    ['its covariance is damaged', {}, { ...lens, covariance: [null] }],
  ])('when %s', (_, scene, cachedLens) => {
    const result = solveScene(scene, { lens: cachedLens })
    expect(result.errorDeg).toBeLessThan(0.01)
    expect(result.lens.frameCount).toBe(1)
  })
})
