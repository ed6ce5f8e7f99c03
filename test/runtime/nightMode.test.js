import { createRuntime } from '../../runtime/createRuntime'
import { createTestServices } from '../support/testServices'
import { createVirtualClock } from '../support/virtualClock'

const LONDON = { latitude: 51.5, longitude: -0.12 }
const TROMSO = { latitude: 69.65, longitude: 18.96 }

async function isNightAt(time, settings) {
  const runtime = await createRuntime(createTestServices({ clock: createVirtualClock(time) }))
  runtime.stores.settings.getState().updateFields(settings)
  return runtime.nightMode.isNight()
}

// At the June solstice the Sun sets on London at 20:21 UTC and rises at 03:43.
test.each([
  ['2027-06-21T20:19Z', false],
  ['2027-06-21T20:24Z', true],
  ['2027-06-22T03:40Z', true],
  ['2027-06-22T03:46Z', false],
])('auto follows the Sun: at %s night is %s', async (time, expected) => {
  expect(await isNightAt(time, LONDON)).toBe(expected)
})

test('auto stays off under the midnight sun', async () => {
  expect(await isNightAt('2027-06-21T22:45Z', TROMSO)).toBe(false)
})

test.each([
  [5, true],
  [12, false],
  [21, true],
])(
  'auto follows the local clock with no location: at %i:00 night is %s',
  async (hour, expected) => {
    expect(await isNightAt(new Date(2027, 0, 7, hour), {})).toBe(expected)
  }
)

test.each([
  ['on', '2027-06-21T12:00Z', true],
  ['off', '2027-06-21T00:00Z', false],
])('%s ignores the Sun', async (nightMode, time, expected) => {
  expect(await isNightAt(time, { ...LONDON, nightMode })).toBe(expected)
})
