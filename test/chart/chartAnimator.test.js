import * as fc from 'fast-check'
import { containsBox, containsPoint, intersectsBox } from '../../chart/boxes'
import { getMarkerBoxes } from '../../chart/targetMarker'
import { CLEAR_BOX, createChartFixture } from './chartFixture'

const SETTLING_FRAME_COUNT = 80
const anyPosition = fc.tuple(fc.integer({ min: 5, max: 85 }), fc.integer({ min: 0, max: 359 }))

function getChartRotationRad({ scene, motion }) {
  return motion.layerTransforms[scene.layer.id].rotationRad
}

test.each([45, -35])(
  'a higher target at a larger azimuth is up and right at latitude %d',
  async (latitude) => {
    const drawFrames = await createChartFixture({ latitude })
    const { marker } = drawFrames([40, 359], [43, 3]).motion
    expect(marker.x).toBeGreaterThan(0)
    expect(marker.y).toBeLessThan(0)
  }
)

test.each([
  [45, 0],
  [-35, 180],
])(
  'the visible pole is straight up on an equatorial mount at latitude %d',
  async (latitude, poleAzimuthDeg) => {
    const drawFrames = await createChartFixture({ latitude, mount: 'eq' })
    const { marker } = drawFrames([50, 100], [Math.abs(latitude), poleAzimuthDeg]).motion
    expect(marker.bearingRad).toBeCloseTo(0, 5)
  }
)

test('a target half an eyepiece field away lies on the eyepiece circle', async () => {
  const drawFrames = await createChartFixture()
  const { marker, eyepieceRadius } = drawFrames([60, 180], [60.5, 180]).motion
  expect(Math.hypot(marker.x, marker.y) / eyepieceRadius).toBeCloseTo(1, 2)
})

test('the eyepiece circle grows to most of the clear area on arrival', async () => {
  const drawFrames = await createChartFixture()
  drawFrames([30, 180], [60, 180])
  const { eyepieceRadius } = drawFrames([59.5, 180], [60, 180], SETTLING_FRAME_COUNT).motion
  expect(eyepieceRadius).toBeGreaterThan(0.7 * CLEAR_BOX.right)
})

test('a target behind the observer gets a pointer inside the clear area', async () => {
  const drawFrames = await createChartFixture()
  const { marker } = drawFrames([20, 0], [20, 170]).motion
  expect(marker.isOffChart).toBe(true)
  expect(containsPoint(CLEAR_BOX, marker)).toBe(true)
})

test('a small push moves the chart without redrawing it', async () => {
  const drawFrames = await createChartFixture()
  const before = drawFrames([40, 180], [70, 180])
  const after = drawFrames([41, 180], [70, 180], SETTLING_FRAME_COUNT)
  expect(after.scene).toBe(before.scene)
  expect(after.motion.layerTransforms[after.scene.layer.id].y).toBeGreaterThan(5)
})

test('a movement too small to see leaves the chart untouched', async () => {
  const drawFrames = await createChartFixture()
  const before = drawFrames([40, 180], [70, 180])
  expect(drawFrames([40.01, 180], [70, 180]).motion).toBe(before.motion)
})

test('the horizon is drawn and named when the tube is low', async () => {
  const drawFrames = await createChartFixture()
  const { layer } = drawFrames([15, 175], [60, 100]).scene
  expect(layer.labels.map(({ text }) => text)).toContain('south')
})

test('pointing noise 1° from the zenith barely turns the chart', async () => {
  const drawFrames = await createChartFixture()
  drawFrames([89, 180], [89, 207])
  // 2° of azimuth is 2′ on the sky here.
  const rotationRad = getChartRotationRad(drawFrames([89, 182], [89, 207], 4))
  expect(Math.abs(rotationRad)).toBeLessThan(0.005)
})

test('the chart turns smoothly while the tube passes beside the pole', async () => {
  const drawFrames = await createChartFixture({ mount: 'eq' })
  let previousBearingRad = drawFrames([42, 0.1], [60, 90]).motion.marker.bearingRad
  for (let altitudeDeg = 42; altitudeDeg < 48; altitudeDeg += 0.05) {
    const { bearingRad } = drawFrames([altitudeDeg, 0.1], [60, 90]).motion.marker
    expect(Math.cos(bearingRad - previousBearingRad)).toBeGreaterThan(Math.cos(0.08))
    previousBearingRad = bearingRad
  }
})

test('labels stay in the clear area, apart from each other and from the target', async () => {
  await fc.assert(
    fc.asyncProperty(anyPosition, anyPosition, async (tube, target) => {
      const drawFrames = await createChartFixture()
      const { scene, motion } = drawFrames(tube, target)
      const [, targetLabelBox] = getMarkerBoxes(motion.marker, scene.targetLabel)
      const boxes = scene.layer.labels.map(({ box }) => box)
      for (const box of boxes) {
        expect(containsBox(CLEAR_BOX, box)).toBe(true)
        expect([targetLabelBox, ...boxes].filter((other) => intersectsBox(box, other))).toEqual([
          box,
        ])
      }
    }),
    { numRuns: 30 }
  )
})
