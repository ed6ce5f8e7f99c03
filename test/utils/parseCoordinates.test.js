import * as fc from 'fast-check'
import forms from '../../localization/en/forms'
import {
  parseDeclination,
  parseLatitude,
  parseLongitude,
  parseRightAscension,
} from '../../utils/parseCoordinates'

const PARSERS = { parseRightAscension, parseDeclination, parseLatitude, parseLongitude }

describe.each([
  ['parseRightAscension', 323.3625, ['21 33 27', '21:33:27', '21h33m27s', '21H 33M 27S', '213327']],
  ['parseRightAscension', 323.3625, ['21ʰ 33ᵐ 27ˢ.0', 'RA: 21h 33.45m', '21, 33, 27', '21.5575h']],
  ['parseRightAscension', 323.3625, ['323.3625', '323,3625°', '323.3625 deg', '323° 21′ 45″']],
  ['parseRightAscension', 10.5, ['10.5°', '10.5d', '0 42', '00\u00a042\u200900']],
  ['parseDeclination', -0.82333, ['-00:49:24', '−00:49:24', '– 0 49 24', '-004924', '-0d49m24s']],
  ['parseDeclination', -0.82333, ['−00° 49′ 24″', `-0°49'24"`, '-0º 49’ 24”', 'Dec -0 49,4']],
  ['parseDeclination', 41.26889, ['+41 16 08', '41d 16m 8s', '41D 16M 8S', `41*16'08''`]],
  ['parseDeclination', 41.26889, ['41 deg 16 min 8 s', '41D 16M 8s', '+41° 16′ 08″[1]']],
  ['parseRightAscension', 323.3625, ['21h 33min 27s', '21h33m27S', 'RA (J2000): 21 33 27']],
  ['parseLatitude', -33.87, ['\u202a-33.87\u202c', '－３３．８７', '33d 52m 12S']],
  ['parseLatitude', 48.85, ['48,85', '48.85', ' 48.85° N ', 'n48 51', 'Lat: 48°51′ North']],
  ['parseLatitude', -33.87, ['-33.87', '33.87S', 'S 33 52.2', '33 52 12 s', '33d 52m 12s S']],
  ['parseLongitude', -74.5, ['-74,5', '74.5 W', '74°30′W', 'west 74 30']],
  ['parseLongitude', 151.2, ['151.2E', 'E151 12']],
])('%s gives %d', (parserName, expectedDeg, texts) => {
  test.each(texts)('for "%s"', (text) => {
    expect(PARSERS[parserName](text).value).toBeCloseTo(expectedDeg, 4)
  })
})

test.each([
  ['parseRightAscension', ' ', 'required'],
  ['parseRightAscension', '21 60 00', 'minutesRange'],
  ['parseRightAscension', '21 33 60', 'secondsRange'],
  ['parseRightAscension', '10.685', 'hoursOrDegrees'],
  ['parseRightAscension', '24 00 00', 'rightAscensionRange'],
  ['parseRightAscension', '-30', 'rightAscensionRange'],
  ['parseRightAscension', '21h 27s', 'rightAscensionFormat'],
  ['parseRightAscension', '21 33 27 -00 49 24', 'rightAscensionFormat'],
  ['parseDeclination', '90 00 01', 'declinationRange'],
  ['parseDeclination', '21h 33m', 'declinationFormat'],
  ['parseLatitude', '48.85 E', 'latitudeFormat'],
  ['parseLatitude', '48.85, 2.35', 'fractionNotLast'],
  ['parseLatitude', '-33.9 S', 'signAndDirection'],
  ['parseLatitude', '-33.9 N', 'signAndDirection'],
  ['parseLongitude', '181', 'longitudeRange'],
])('%s refuses "%s" with %s', (parserName, text, error) => {
  expect(PARSERS[parserName](text)).toEqual({ error })
})

test.each(Object.keys(PARSERS))('%s gives any text a value or a message', (parserName) => {
  const anyText = fc.string({ unit: fc.constantFrom(...'0123456789 \n.,:+-−hmsdNSEW°\'"') })
  fc.assert(
    fc.property(anyText, (text) => {
      const { value, error } = PARSERS[parserName](text)
      expect(Math.abs(value) < 360 || error in forms).toBe(true)
    }),
    { numRuns: 1000 }
  )
})
