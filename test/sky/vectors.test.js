import * as fc from 'fast-check'
import { wrapDegrees180 } from '../../sky/angles'
import {
  convertAltAzToVector,
  convertRaDecToVector,
  convertVectorToRaDec,
  getSeparationDeg,
} from '../../sky/vectors'

const anyPosition = fc.record({
  raDeg: fc.double({ min: 0, max: 360, noNaN: true }),
  decDeg: fc.double({ min: -89.9, max: 89.9, noNaN: true }),
})

test('RA and Dec survive a round trip through a vector', () => {
  fc.assert(
    fc.property(anyPosition, (position) => {
      const actual = convertVectorToRaDec(convertRaDecToVector(position))
      expect(wrapDegrees180(actual.raDeg - position.raDeg)).toBeCloseTo(0, 8)
      expect(actual.decDeg).toBeCloseTo(position.decDeg, 8)
    })
  )
})

test('east is the negative y axis of the horizontal frame', () => {
  expect(convertAltAzToVector({ altitudeDeg: 0, azimuthDeg: 90 })[1]).toBeCloseTo(-1)
})

test('a separation of one milliarcsecond is resolved', () => {
  const first = convertRaDecToVector({ raDeg: 10, decDeg: 20 })
  const second = convertRaDecToVector({ raDeg: 10, decDeg: 20 + 1 / 3.6e6 })
  expect(getSeparationDeg(first, second) * 3.6e6).toBeCloseTo(1, 4)
})

test('an azimuth difference across north wraps to the short way', () => {
  expect(wrapDegrees180(0.1 - 359.9)).toBeCloseTo(0.2)
})
