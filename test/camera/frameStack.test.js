import * as fc from 'fast-check'
import { stackFrames } from '../../camera/frameStack'

function stackPixels(pixelArrays) {
  const frames = pixelArrays.map((pixels, index) => ({
    pixels: Uint8Array.from(pixels),
    startMonotonicMs: 5000 + index * 110,
    exposureMs: 100,
  }))
  return stackFrames(frames, { setTimeout })
}

test('dark frames add up, and saturate instead of wrapping', async () => {
  const { pixels } = await stackPixels([
    [4, 9, 200, 0, 7],
    [5, 11, 200, 1, 8],
  ])
  expect([...pixels]).toEqual([9, 20, 255, 1, 15])
})

test('bright frames are averaged, so that the sky does not wash out', async () => {
  const frameCounts = fc.integer({ min: 2, max: 8 })
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ maxLength: 40 }), frameCounts, async (stars, frameCount) => {
      const pixels = [120, ...stars]
      const stack = await stackPixels(Array(frameCount).fill(pixels))
      expect([...stack.pixels]).toEqual(pixels)
    })
  )
})

test('the exposure spans from the first start to the last end', async () => {
  expect(await stackPixels([[1], [1], [1]])).toMatchObject({
    startMonotonicMs: 5000,
    exposureMs: 320,
  })
})
