import { createSimulator } from '../../dev/simulator/createSimulator'
import { RADIANS_PER_DEG } from '../../dev/simulator/geometry'
import { createVirtualClock } from '../support/virtualClock'

const PERFECT_GYROSCOPE = { biasDegPerS: 0, noiseDegPerS: 0, scaleError: 0 }

/** Resolves to the device-axis rates, in degrees per second, of a level tube turning at `rates`. */
async function recordRates({ rates = {}, phone, gyroscope }) {
  const clock = createVirtualClock()
  const simulator = createSimulator({
    clock,
    phone: { offAxisDeg: 0, rollDeg: 0, ...phone },
    gyroscope: { ...PERFECT_GYROSCOPE, ...gyroscope },
  })
  simulator.pointAt({ altitudeDeg: 0, azimuthDeg: 0 })
  simulator.tube.setRates(rates)
  const samples = []
  simulator.services.motion.subscribe(({ x, y, z }) => samples.push([x, y, z]))
  await clock.advance(100)
  return samples.map((sample) => sample.map((rate) => rate / RADIANS_PER_DEG))
}

// The phone is in landscape with its top to the left, so its x axis points up and its y axis left.
test.each([
  ['left', { rightDegPerS: -10 }, false, [10, 0, 0]],
  ['up', { upDegPerS: 10 }, false, [0, -10, 0]],
  ['left behind a mirror', { rightDegPerS: -10 }, true, [0, 0, -10]],
])('a turn %s reads in device axes', async (_name, rates, mirrored, expected) => {
  const [sample] = await recordRates({ rates, phone: { mirrored } })

  expect(sample).toEqual(expected.map((rate) => expect.closeTo(rate, 6)))
})

test('a still tube reads the bias', async () => {
  const [sample] = await recordRates({ gyroscope: { biasDegPerS: 0.5 } })

  expect(Math.hypot(...sample)).toBeCloseTo(0.5, 6)
})

test('the scale error grows with the rate', async () => {
  const [sample] = await recordRates({ rates: { upDegPerS: 20 }, gyroscope: { scaleError: 0.01 } })

  expect(Math.abs(Math.hypot(...sample) - 20)).toBeCloseTo(0.2, 6)
})

test('a phone without a gyroscope is silent', async () => {
  expect(await recordRates({ phone: { hasGyroscope: false } })).toEqual([])
})
