import * as fc from 'fast-check'
import { getNextFocusPosition, selectSharpestPosition } from '../../camera/focusSweep'

function runSweep(measureImage) {
  const samples = []
  let position
  while ((position = getNextFocusPosition(samples)) !== null) {
    samples.push({ position, ...measureImage(position) })
  }
  return samples
}

test('finds any infinity position to within 0.01, and stays in the lens range', () => {
  fc.assert(
    fc.property(fc.double({ min: 0.6, max: 1, noNaN: true }), (infinityPosition) => {
      const samples = runSweep((position) => ({
        starCount: 30,
        starSizePx: Math.hypot(2.5, 30 * (position - infinityPosition)),
      }))
      expect(Math.abs(selectSharpestPosition(samples) - infinityPosition)).toBeLessThan(0.01)
      expect(Math.max(...samples.map(({ position }) => position))).toBeLessThanOrEqual(1)
    })
  )
})

test('a few hot pixels do not beat real stars', () => {
  const samples = [
    { position: 1, starCount: 6, starSizePx: 1 },
    { position: 0.8, starCount: 40, starSizePx: 2.6 },
  ]
  expect(selectSharpestPosition(samples)).toBe(0.8)
})

test('a sweep with no stars has no result', () => {
  expect(selectSharpestPosition(runSweep(() => ({ starCount: 2, starSizePx: 1 })))).toBeNull()
})
