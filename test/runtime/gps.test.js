import { createRuntime } from '../../runtime/createRuntime'
import { MS_PER_MINUTE } from '../../utils/units'
import { sleep } from '../../utils/sleep'
import { startUnalignedNight } from '../support/guidedNight'
import { createTestServices } from '../support/testServices'
import { createVirtualClock } from '../support/virtualClock'

const GPS_SITE = { latitude: -35, longitude: 149, elevationM: 770 }
const SAVED_SITE = { latitude: 48.85, longitude: 2.35, elevationM: 35 }

/** Starts the app on a phone whose GPS answers after `fixDelayMs`, 10 minutes ahead of its clock. */
async function startPhone({ permission = 'granted', fixDelayMs = 1000, settings } = {}) {
  const clock = createVirtualClock()
  const location = {
    getPermission: async () => permission,
    requestPermission: jest.fn().mockResolvedValue('granted'),
    async getFix() {
      await sleep(fixDelayMs, clock)
      return { ...GPS_SITE, elevationM: 770.4, timeMs: clock.getTimeMs() + 10 * MS_PER_MINUTE }
    },
  }
  const runtime = await createRuntime(createTestServices({ clock, location }))
  runtime.stores.settings.getState().updateFields({ ...SAVED_SITE, ...settings })
  await clock.advance(20000)
  return { ...runtime, clock, location }
}

test('a fix at launch becomes the saved location', async () => {
  const { observer } = await startPhone()
  expect(observer.getSite()).toEqual(GPS_SITE)
})

test('a fix never replaces a typed location', async () => {
  const { observer } = await startPhone({ settings: { locationSource: 'manual' } })
  expect(observer.getSite()).toEqual(SAVED_SITE)
})

test('the saved location stays in use when no fix comes', async () => {
  const { observer, stores } = await startPhone({ fixDelayMs: MS_PER_MINUTE })
  expect(stores.gps.getState().fixStatus).toBe('noFix')
  expect(observer.getSite()).toEqual(SAVED_SITE)
})

test('a fix that comes after the timeout is still used', async () => {
  const { observer, clock } = await startPhone({ fixDelayMs: MS_PER_MINUTE })
  await clock.advance(MS_PER_MINUTE)
  expect(observer.getSite()).toEqual(GPS_SITE)
})

test('launching never shows the permission prompt', async () => {
  const { location } = await startPhone({ permission: 'undetermined' })
  expect(location.requestPermission).not.toHaveBeenCalled()
})

test.each([
  ['device', 0],
  ['gps', 10 * MS_PER_MINUTE],
])('the time source %s corrects the clock by %i ms', async (timeSource, expectedOffsetMs) => {
  const { observer, clock } = await startPhone({ settings: { timeSource } })
  expect(observer.getTimeMs() - clock.getTimeMs()).toBe(expectedOffsetMs)
})

test('a clock that the network corrects while solving is not corrected twice', async () => {
  const { clock, runtime } = await startUnalignedNight()
  const { updateFields } = runtime.stores.settings.getState()
  updateFields({ timeSource: 'gps' })
  await clock.advance(0)
  updateFields({ gpsClockOffsetMs: 10 * MS_PER_MINUTE })

  clock.setTimeMs(clock.getTimeMs() + 10 * MS_PER_MINUTE)
  await clock.advance(1500)
  expect(runtime.observer.getTimeMs()).toBe(clock.getTimeMs())
})
