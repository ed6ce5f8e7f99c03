import { clock } from '../../services/clock'
import { motion } from '../../services/motion'
import { emitGyroscopeSample } from './fakes/expoSensors'

let samples
let unsubscribe
let startMs

/** Delivers a sample stamped `sensorMs` at `arrivalMs` after the start of the test. */
function deliverSample(sensorMs, arrivalMs) {
  jest.advanceTimersByTime(startMs + arrivalMs - clock.getMonotonicMs())
  emitGyroscopeSample({ x: 0.1, y: 0.2, z: 0.3, timestamp: sensorMs / 1000 })
}

function listSampleTimesMs() {
  return samples.map(({ monotonicMs }) => Math.round(monotonicMs - startMs))
}

beforeEach(() => {
  samples = []
  startMs = clock.getMonotonicMs()
  unsubscribe = motion.subscribe((sample) => samples.push(sample))
})

afterEach(() => unsubscribe())

test('passes on the rates in device axes', () => {
  deliverSample(500_000, 0)
  expect(samples).toEqual([{ x: 0.1, y: 0.2, z: 0.3, monotonicMs: startMs }])
})

test('keeps the spacing of samples that arrive in a burst', () => {
  deliverSample(500_000, 0)
  deliverSample(500_015, 80)
  deliverSample(500_030, 80)
  expect(listSampleTimesMs()).toEqual([0, 15, 30])
})

test.each([
  ['the sensor clock', 500_015, 60_000],
  ['the monotonic clock', 560_000, 15],
])('stays in step after a sleep that stopped %s', (_clockName, sensorMs, arrivalMs) => {
  deliverSample(500_000, 0)
  deliverSample(sensorMs, arrivalMs)
  expect(listSampleTimesMs()).toEqual([0, arrivalMs])
})

test('is silent after unsubscribing', () => {
  unsubscribe()
  deliverSample(500_000, 0)
  expect(samples).toEqual([])
})
