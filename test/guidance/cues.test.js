import * as fc from 'fast-check'
import { createTube } from '../../dev/simulator/tube'
import { getCueHint, getCues } from '../../guidance/cues'
import { convertAltAzToVector, getSeparationDeg } from '../../sky/vectors'
import { getSignedAngleDeg } from '../support/getSignedAngleDeg'
import { anyAngleDeg, anySkyVector } from './arbitraries'

const anyGeometry = fc.record({
  tubeVector: anySkyVector,
  targetVector: anySkyVector,
  latitude: anyAngleDeg(-90, 90),
  telescope: fc.record({ mount: fc.constantFrom('altaz', 'eq') }),
})

function createGeometry(mount, tube, target) {
  const [tubeVector, targetVector] = [tube, target].map(([altitudeDeg, azimuthDeg]) =>
    convertAltAzToVector({ altitudeDeg, azimuthDeg })
  )
  return { tubeVector, targetVector, telescope: { mount }, latitude: 45 }
}

test('turning the mount by the cues reaches the target, at any latitude and on both pier sides', () => {
  fc.assert(
    fc.property(anyGeometry, fc.constantFrom('east', 'west'), (geometry, pierSide) => {
      const { telescope, latitude } = geometry
      const tube = createTube({
        clock: { getMonotonicMs: () => 0 },
        getConditions: () => ({ mount: telescope.mount, site: { latitude } }),
      })
      tube.turnToDirection(geometry.tubeVector, { pierSide })
      // Exactly along the mount's main axis, a direction does not tell how that axis is turned.
      fc.pre(Math.abs(Math.abs(tube.getAxisAngles()[1]) - 90) > 1e-4)

      const [upDeg, rightDeg] = getCues(geometry).map(getSignedAngleDeg)
      tube.push({ upDeg, rightDeg })
      expect(getSeparationDeg(tube.getDirection(), geometry.targetVector)).toBeCloseTo(0, 5)
    }),
    { numRuns: 500 }
  )
})

test('no cue exceeds 180°', () => {
  fc.assert(
    fc.property(anyGeometry, (geometry) => {
      for (const { angleDeg } of getCues(geometry)) expect(angleDeg).toBeLessThanOrEqual(180)
    })
  )
})

test.each([
  ['altaz', 'left'],
  ['eq', 'west'],
])(
  'reversing left and right on an %s mount turns the arrow, which reads %s',
  (mount, direction) => {
    const geometry = createGeometry(mount, [40, 180], [50, 200])
    const [verticalCue, sideCue] = getCues(geometry)
    expect(sideCue.arrow).toBe('right')
    expect(getCues({ ...geometry, telescope: { mount, reverseLeftRight: true } })).toEqual([
      verticalCue,
      { ...sideCue, arrow: 'left', direction },
    ])
  }
)

test.each([
  ['eq', [40, 160], [40, 200], 'acrossMeridian'],
  ['eq', [45, 340], [45, 20], 'acrossMeridian'],
  ['eq', [40, 179], [40, 181], null],
  ['eq', [40, 190], [40, 230], null],
  ['altaz', [40, 160], [40, 200], null],
  ['altaz', [88, 100], [88, 200], 'turnBaseFirst'],
  ['altaz', [70, 10], [70, 180], null],
])('the hint on an %s mount from %j to %j is %s', (mount, tube, target, expectedHint) => {
  const geometry = createGeometry(mount, tube, target)
  expect(getCueHint(geometry, getCues(geometry))).toBe(expectedHint)
})
