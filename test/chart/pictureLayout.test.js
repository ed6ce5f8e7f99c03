import * as fc from 'fast-check'
import { containsPoint } from '../../chart/boxes'
import { getPictureLayout, getPictureQuarterTurns, isZenithBelow } from '../../chart/pictureLayout'

const frame = { width: 1280, height: 960 }
const layout = {
  pageWidth: 390,
  pageHeight: 776,
  clearArea: { left: 12, top: 80, right: 378, bottom: 460 },
}

test('a landscape sensor is shown a quarter turn clockwise in portrait', () => {
  const quarterTurns = getPictureQuarterTurns(frame, false)
  const { convertPixelToPoint } = getPictureLayout({ frame, layout, quarterTurns })
  const topCenter = convertPixelToPoint({ x: 639.5, y: 0 })
  expect(topCenter.x).toBeGreaterThan(layout.pageWidth)
  expect(topCenter.y).toBeCloseTo(270)
})

test('the chosen star is in the clear area wherever it lies in the frame', () => {
  const anyPixel = fc.record({ x: fc.nat(frame.width - 1), y: fc.nat(frame.height - 1) })
  fc.assert(
    fc.property(anyPixel, fc.nat(3), (focusPixel, quarterTurns) => {
      const picture = getPictureLayout({ frame, layout, quarterTurns, focusPixel })
      expect(containsPoint(layout.clearArea, picture.convertPixelToPoint(focusPixel))).toBe(true)
    })
  )
})

test('a star from a larger frame does not move the picture', () => {
  const options = { frame, layout, quarterTurns: 0 }
  const { left, top } = getPictureLayout(options)
  expect(getPictureLayout({ ...options, focusPixel: { x: 3000, y: 2000 } })).toMatchObject({
    left,
    top,
  })
})

test('an upside-down picture is upright after a half turn', () => {
  const solve = { attitude: [0, 0, 0, 1], mirrored: false }
  const zenithTowardPictureBottom = [0, 1, 0]
  expect([0, 2].map((turns) => isZenithBelow(solve, zenithTowardPictureBottom, turns))).toEqual([
    true,
    false,
  ])
})
