import * as fc from 'fast-check'
import { createFrameStack } from '../../camera/frameStack'

function stackPixels(pixelArrays) {
  const [firstFrame, ...laterFrames] = pixelArrays.map((pixels, index) => ({
    pixels: Uint8Array.from(pixels),
    startMonotonicMs: 5000 + index * 110,
    exposureMs: 100,
  }))
  const stack = createFrameStack(firstFrame)
  laterFrames.forEach(stack.addFrame)
  return stack.buildFrame()
}

test('dark frames add up, and saturate instead of wrapping', () => {
  const { pixels } = stackPixels([
    [4, 9, 200, 0, 7],
    [5, 11, 200, 1, 8],
  ])
  expect([...pixels]).toEqual([9, 20, 255, 1, 15])
})

test('bright frames are averaged, so that the sky does not wash out', () => {
  const frameCounts = fc.integer({ min: 2, max: 8 })
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 40 }), frameCounts, (stars, frameCount) => {
      const pixels = [120, ...stars]
      expect([...stackPixels(Array(frameCount).fill(pixels)).pixels]).toEqual(pixels)
    })
  )
})

test('the exposure spans from the first start to the last end', () => {
  expect(stackPixels([[1], [1], [1]])).toMatchObject({ startMonotonicMs: 5000, exposureMs: 320 })
})
