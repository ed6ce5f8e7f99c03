import { getGuideDisplay } from '../../guidance/guideDisplay'

test.each([
  [120.4, 'decimal', '120°'],
  [5.64, 'decimal', '5.6°'],
  [0.056, 'decimal', '0.06°'],
  [25.4, 'sexagesimal', '25°'],
  [5.6, 'sexagesimal', '5° 36′'],
  [0.999, 'sexagesimal', '1° 00′'],
  [0.056, 'sexagesimal', '3′'],
])('a cue of %d° in %s units reads %s', (angleDeg, angleUnit, expected) => {
  const readout = { cues: [{ angleDeg }], pointing: null, separationDeg: angleDeg, hint: null }
  expect(getGuideDisplay(readout, angleUnit).cues[0].angleText).toBe(expected)
})
