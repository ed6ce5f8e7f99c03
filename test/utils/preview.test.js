import * as fc from 'fast-check'
import { encodeBackgroundUri, sampleBackground } from '../../utils/previewBackground'
import { traceHighlights } from '../../utils/previewHighlights'

const sizes = fc.record({
  width: fc.integer({ min: 100, max: 700 }),
  height: fc.integer({ min: 100, max: 500 }),
})

function createFlatFrame({ width, height }, level) {
  return { pixels: new Uint8Array(width * height).fill(level), width, height }
}

function traceFrame(frame) {
  return traceHighlights(frame, sampleBackground(frame))
}

test('a faint star of two pixels is traced at any position, frame size and sky level', () => {
  const levels = fc.integer({ min: 0, max: 240 })
  fc.assert(
    fc.property(sizes, levels, fc.nat(), ({ width, height }, level, position) => {
      const frame = createFlatFrame({ width, height }, level)
      const x = position % width
      const y = position % (height - 2)
      frame.pixels[y * width + x] += 8
      frame.pixels[(y + 1) * width + x] += 8
      expect(traceFrame(frame).faint).toMatch(new RegExp(`^(M${x} (${y}|${y + 1})h.1)+$`))
    })
  )
})

test('a saturated star on a black sky is in the bright layer', () => {
  const frame = createFlatFrame({ width: 640, height: 480 }, 0)
  frame.pixels[100 * 640 + 200] = 255
  expect(traceFrame(frame).bright).toBe('M200 100h.1')
})

test('the edge of a lit wall is not traced', () => {
  const frame = createFlatFrame({ width: 640, height: 480 }, 20)
  frame.pixels.fill(150, 640 * 301)
  expect(traceFrame(frame)).toEqual({ faint: '', medium: '', bright: '' })
})

test('the background of a flat frame of any size is flat', () => {
  fc.assert(
    fc.property(sizes, (size) => {
      const { pixels, width } = sampleBackground(createFlatFrame(size, 77))
      expect(new Set(pixels)).toEqual(new Set([77]))
      expect(width % 4).toBe(0)
    })
  )
})

test('a red tint leaves no green or blue in the palette', () => {
  const background = sampleBackground(createFlatFrame({ width: 64, height: 48 }, 255))
  const uri = encodeBackgroundUri(background, { red: 255, green: 0, blue: 0 })
  const palette = Buffer.from(uri.split(',')[1], 'base64').subarray(54, 54 + 256 * 4)
  expect(new Set(palette.filter((_, index) => index % 4 < 2))).toEqual(new Set([0]))
  expect(palette.at(-2)).toBe(255)
})
