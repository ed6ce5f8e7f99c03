import * as fc from 'fast-check'
import { convertAxisToOffset, convertOffsetToAxis } from '../../guidance/alignmentOffset'
import { isBeingFollowed, proposeCandidate } from '../../guidance/alignmentProposal'
import { selectAlignment } from '../../guidance/selectAlignment'
import { convertRaDecToVector, getSeparationDeg } from '../../sky/vectors'
import { MS_PER_HOUR } from '../../utils/units'
import { anyAngleDeg, anySkyVector } from './arbitraries'

describe('the offset', () => {
  test('gives back the same axis, whatever the roll', () => {
    fc.assert(
      fc.property(anySkyVector, anyAngleDeg(0, 360), (axis, rollDeg) => {
        const restoredAxis = convertOffsetToAxis(convertAxisToOffset(axis, rollDeg))
        expect(getSeparationDeg(restoredAxis, axis)).toBeCloseTo(0, 9)
      })
    )
  })

  test.each([
    ['above the center is north at roll 0°', [0, -1, 1], 0, 0, 45],
    ['left of the center is east at roll 0°', [-1, 0, 1], 0, 45, 0],
    ['above the center is east at roll 90°', [0, -1, 1], 90, 45, 0],
  ])('of a star %s', (_, axis, rollDeg, eastDeg, northDeg) => {
    expect(convertAxisToOffset(axis, rollDeg)).toEqual({
      offsetRaDeg: expect.closeTo(eastDeg),
      offsetDecDeg: expect.closeTo(northDeg),
      rollDeg,
    })
  })
})

describe('the proposal', () => {
  /** `stars` are `[magnitude, angle from the axis along one line]`. Returns the proposed index. */
  function getProposedIndex(stars) {
    const getVector = (raDeg) => convertRaDecToVector({ raDeg, decDeg: 0 })
    const candidates = stars.map(([magnitude, deg]) => ({
      magnitude,
      cameraVector: getVector(deg),
    }))
    return candidates.indexOf(proposeCandidate(candidates, { axis: getVector(0) }))
  }

  test.each([
    ['a bright star near the axis to a faint one on it', [1, 7], [3, 0]],
    ['a faint star near the axis to a bright one far from it', [3, 10], [-2, -20]],
    ['a lone star to a slightly brighter one with a neighbor', [1.5, -5], [1.1, 5], [1.6, 9]],
  ])('prefers %s', (_, ...stars) => {
    expect(getProposedIndex(stars)).toBe(0)
  })

  test('is null with no star in view', () => {
    expect(proposeCandidate([], { axis: [0, 0, 1] })).toBeNull()
  })

  test.each([
    ['near the axis', 11, 1, true],
    ['far away but being approached', 20, 20, true],
    ['left behind', 15, 3, false],
  ])('of a star %s (%d°, was %d°) is kept: %s', (_, distanceDeg, closestDeg, expected) => {
    expect(isBeingFollowed(distanceDeg, closestDeg)).toBe(expected)
  })
})

describe('the alignment in use', () => {
  const alignments = [
    { telescopeId: 'first', createdAt: 0 },
    { telescopeId: 'second', createdAt: 1 },
  ]

  test.each([
    [12 * MS_PER_HOUR, null],
    [12 * MS_PER_HOUR + 1, 'old'],
    [-13 * MS_PER_HOUR, 'old'],
  ])(
    'is the telescope’s own, which at an age of %d ms has the warning %s',
    (ageMs, staleReason) => {
      const expected = { alignment: alignments[0], staleReason }
      expect(selectAlignment(alignments, 'first', ageMs)).toEqual(expected)
    }
  )

  test('is the newest of any telescope for one that has none', () => {
    const expected = { alignment: alignments[1], staleReason: 'otherTelescope' }
    expect(selectAlignment(alignments, 'third', 0)).toEqual(expected)
  })
})
