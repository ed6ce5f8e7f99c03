import notifee, { AndroidForegroundServiceType, EventType } from '@notifee/react-native'
import i18n from '../../localization/i18n'
import { createBackground } from '../../services/background'

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }))
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  default: {
    // These are notifee's own validators, which throw on an option that it would refuse.
    createChannel: jest.requireActual(
      '@notifee/react-native/dist/validators/validateAndroidChannel'
    ).default,
    displayNotification: jest.fn(
      jest.requireActual('@notifee/react-native/dist/validators/validateNotification').default
    ),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    registerForegroundService: jest.fn(),
    stopForegroundService: jest.fn(),
  },
}))

const STATUS = { state: 'guiding', targetName: 'M31', distance: '5.0°', request: null }

let background

function getLastArgument(mockFunction) {
  return mockFunction.mock.lastCall[0]
}

beforeEach(() => {
  background = createBackground(i18n.t)
})

test('starts a camera foreground service with a persistent notification', async () => {
  await background.start(STATUS)
  expect(getLastArgument(notifee.displayNotification)).toMatchObject({
    title: 'Guiding',
    body: '5.0° to M31',
    android: {
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CAMERA],
      ongoing: true,
    },
  })
})

test("the service's task stays pending until it is stopped", async () => {
  await background.start(STATUS)
  const onSettled = jest.fn()
  getLastArgument(notifee.registerForegroundService)().then(onSettled)
  await background.update(STATUS)
  expect(onSettled).not.toHaveBeenCalled()

  await background.stop()
  expect(onSettled).toHaveBeenCalled()
  expect(notifee.stopForegroundService).toHaveBeenCalled()
})

test.each(['onForegroundEvent', 'onBackgroundEvent'])('Stop is reported by %s', async (name) => {
  const onStop = jest.fn()
  background.subscribe(onStop)
  await background.start(STATUS)
  const [{ pressAction }] = getLastArgument(notifee.displayNotification).android.actions
  const handleEvent = getLastArgument(notifee[name])

  await handleEvent({ type: EventType.DELIVERED, detail: {} })
  await handleEvent({ type: EventType.ACTION_PRESS, detail: { pressAction } })
  expect(onStop).toHaveBeenCalledTimes(1)
})

describe("a target's name stays text, although Android renders HTML", () => {
  const targetName = '<b>A & {{distance}} $t(general.undo)'
  const escapedName = '&lt;b&gt;A &amp; {{distance}} $t(general.undo)'

  test('in the distance', async () => {
    await background.start({ ...STATUS, targetName })
    expect(getLastArgument(notifee.displayNotification).body).toBe(`5.0° to ${escapedName}`)
  })

  test('in a sync', async () => {
    await background.start({ ...STATUS, request: { kind: 'sync', targetName, refusal: null } })
    expect(getLastArgument(notifee.displayNotification).title).toBe(`Synced on ${escapedName}`)
  })
})
