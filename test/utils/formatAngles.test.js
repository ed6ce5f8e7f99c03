import * as fc from 'fast-check'
import {
  formatAngle,
  formatAngularSize,
  formatDeclination,
  formatRightAscension,
} from '../../utils/formatAngles'
import { parseDeclination, parseRightAscension } from '../../utils/parseCoordinates'
import { anyPosition } from '../sky/support/skyTestSetup'

test.each([
  [12.34, 'decimal', 1, '12.3°'],
  [-12.34, 'decimal', 2, '−12.34°'],
  [-0.01, 'decimal', 1, '0.0°'],
  [-0.5, 'sexagesimal', 1, '−0° 30′'],
  [12.999, 'sexagesimal', 1, '13° 00′'],
  [12.6, 'sexagesimal', 0, '13°'],
])('formatAngle(%d, %s, %d) is %s', (angleDeg, angleUnit, decimals, expectedText) => {
  expect(formatAngle(angleDeg, angleUnit, decimals)).toBe(expectedText)
})

test('right ascension that rounds up to 24h wraps to zero', () => {
  expect(formatRightAscension(359.99999)).toBe('00h 00m 00.0s')
})

test('a declination just south of the equator keeps its sign', () => {
  expect(formatDeclination(-0.82333)).toBe('−00° 49′ 24″')
})

test('formatted coordinates parse back', () => {
  fc.assert(
    fc.property(anyPosition, ({ raDeg, decDeg }) => {
      expect(parseRightAscension(formatRightAscension(raDeg)).value).toBeCloseTo(raDeg, 3)
      expect(parseDeclination(formatDeclination(decDeg)).value).toBeCloseTo(decDeg, 3)
    })
  )
})

test.each([
  [190, '3.2°'],
  [16.6, '17′'],
  [1.4, '1.4′'],
  [0.7, '42″'],
])('a size of %d arcminutes is %s', (sizeArcmin, expectedText) => {
  expect(formatAngularSize(sizeArcmin)).toBe(expectedText)
})
