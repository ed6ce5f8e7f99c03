import { createSimulator } from '../../dev/simulator/createSimulator'
import { createSolver } from '../../solver/createSolver'
import { parseStarIndex } from '../../solver/starIndex'
import { createTestServices } from '../support/testServices'
import { createVirtualClock } from '../support/virtualClock'

const SETTINGS = { exposureMs: 1000, iso: 1600, focusPosition: 0.96 }

let starIndex

beforeAll(async () => {
  starIndex = parseStarIndex(await createTestServices().starIndex.loadBytes())
})

async function captureScene({ time, object = 'Betelgeuse', settings, rates = {}, ...conditions }) {
  const clock = createVirtualClock(time)
  const simulator = createSimulator({ clock, ...conditions })
  const { manual } = simulator.services.camera
  simulator.pointAt(object)
  simulator.tube.setRates(rates)
  await manual.start({ ...SETTINGS, ...settings })
  const [frame] = await Promise.all([manual.captureFrame(), clock.advance(SETTINGS.exposureMs)])
  return { simulator, frame }
}

async function solveScene(scene) {
  const { simulator, frame } = await captureScene(scene)
  const options = { fovDeg: frame.fovDeg, timeLimitMs: Infinity }
  return { simulator, ...createSolver(starIndex).solveFrame(frame, options) }
}

test.each([false, true])('a frame solves 5° from the tube (mirrored: %s)', async (mirrored) => {
  const { simulator, ...result } = await solveScene({ phone: { mirrored } })

  expect(result).toMatchObject({ solved: true, mirrored })
  expect(simulator.getSeparationDeg(result)).toBeCloseTo(5, 1)
})

test('a frame holds nothing about where the tube points', async () => {
  const { frame } = await captureScene({})

  expect(Object.keys(frame).sort().join(' ')).toBe(
    'cameraId exposureMs fovDeg height iso pixels startMonotonicMs width'
  )
})

test('the seed decides the noise', async () => {
  const scenes = await Promise.all([7, 7, 8].map((seed) => captureScene({ seed })))
  const [first, repeated, other] = scenes.map(({ frame }) => Buffer.from(frame.pixels))

  expect(first.equals(repeated)).toBe(true)
  expect(first.equals(other)).toBe(false)
})

test.each([
  ['the lens cap', { isLensCapped: true }],
  ['an overcast sky', { cloudCover: 1 }],
  ['the ground', { object: { altitudeDeg: -50, azimuthDeg: 0 } }],
  ['daylight', { time: '2027-01-07T12:00:00Z', object: 'Deneb' }],
  ['civil twilight', { time: '2027-01-07T16:30:00Z', object: 'Deneb' }],
  ['the full Moon', { time: '2027-01-21T22:00:00Z', object: 'Moon' }],
  ['a fast push', { rates: { rightDegPerS: 15 } }],
])('%s prevents a solve', async (_name, scene) => {
  expect((await solveScene(scene)).solved).toBe(false)
})

test('the background rises with gain', async () => {
  const low = await solveScene({})
  const high = await solveScene({ settings: { iso: 6400 } })

  expect(high.image.backgroundLevel).toBeGreaterThan(3 * low.image.backgroundLevel)
})

test('stars grow away from the infinity focus position', async () => {
  const sharp = await solveScene({})
  const blurred = await solveScene({ settings: { focusPosition: 0.75 } })

  expect(blurred.image.starSizePx).toBeGreaterThan(1.5 * sharp.image.starSizePx)
})

test('a phone that caps the exposure reports the time that it used', async () => {
  const { frame } = await captureScene({ phone: { maxExposureMs: 250 } })

  expect(frame.exposureMs).toBe(250)
})
