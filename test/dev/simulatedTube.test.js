import * as fc from 'fast-check'
import { createPushSmoother } from '../../dev/panel/pushSmoother'
import { createSimulator } from '../../dev/simulator/createSimulator'
import { createVirtualClock } from '../support/virtualClock'

function createWorld(conditions) {
  const clock = createVirtualClock()
  const simulator = createSimulator({ clock, ...conditions })
  simulator.pointAt({ altitudeDeg: 40, azimuthDeg: 100 })
  return { clock, simulator }
}

function expectAltAz(simulator, altitudeDeg, azimuthDeg) {
  expect(simulator.getSeparationDeg({ altitudeDeg, azimuthDeg })).toBeCloseTo(0, 4)
}

test('any mount at any latitude can point anywhere, from either side of the pier', () => {
  const input = fc.record({
    mount: fc.constantFrom('altaz', 'eq'),
    pierSide: fc.constantFrom('east', 'west'),
    latitude: fc.integer({ min: -90, max: 90 }),
    altitudeDeg: fc.integer({ min: 0, max: 90 }),
    azimuthDeg: fc.integer({ min: 0, max: 360 }),
  })
  fc.assert(
    fc.property(input, ({ mount, pierSide, latitude, altitudeDeg, azimuthDeg }) => {
      const { simulator } = createWorld({ mount, site: { latitude } })
      simulator.pointAt({ altitudeDeg, azimuthDeg }, { pierSide })
      expectAltAz(simulator, altitudeDeg, azimuthDeg)
    })
  )
})

test('a push plays out over its duration and then stops', async () => {
  const { clock, simulator } = createWorld()
  simulator.tube.push({ rightDeg: 20, upDeg: -10, durationMs: 2000 })

  await clock.advance(1000)
  expectAltAz(simulator, 35, 110)
  await clock.advance(5000)
  expectAltAz(simulator, 30, 120)
})

test('an alt-az tube stops at the zenith', () => {
  const { simulator } = createWorld()
  simulator.tube.push({ upDeg: 70 })
  simulator.tube.push({ upDeg: -10 })

  expectAltAz(simulator, 80, 100)
})

test.each([
  [45, 'east'],
  [45, 'west'],
  [-35, 'east'],
  [-35, 'west'],
])(
  'equatorial at latitude %d, %s of the pier: up is north, right is west',
  (latitude, pierSide) => {
    const { simulator } = createWorld({ mount: 'eq', site: { latitude } })
    simulator.pointAt({ raDeg: 80, decDeg: 5 }, { pierSide })
    simulator.tube.push({ rightDeg: 10, upDeg: 4 })

    expect(simulator.tube.getPierSide()).toBe(pierSide)
    expect(simulator.getSeparationDeg({ raDeg: 70, decDeg: 9 })).toBeLessThan(0.05)
  }
)

test('a star on the equator drifts by 15′ a minute', async () => {
  const { clock, simulator } = createWorld()
  simulator.pointAt('Mintaka')
  await clock.advance(60_000)

  expect(simulator.getSeparationDeg('Mintaka')).toBeCloseTo(0.25, 2)
})

test('key presses in quick succession add up in full', async () => {
  const { clock, simulator } = createWorld()
  const pushTube = createPushSmoother(simulator, clock)
  for (let pressCount = 0; pressCount < 12; pressCount++) {
    pushTube(1, -0.5)
    await clock.advance(30)
  }
  await clock.advance(1000)

  expectAltAz(simulator, 34, 112)
})
