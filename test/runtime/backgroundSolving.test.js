import i18n from '../../localization/i18n'
import { formatBackgroundStatus } from '../../utils/formatBackgroundStatus'
import { createTelescopeClient } from '../protocols/support/telescopeClients'
import {
  M31_J2000,
  M31_OF_DATE,
  startAlignedServedNight,
  startServedNight,
} from '../support/servedNight'
import { setPremium } from '../support/setPremium'

const NOTIFICATION_INTERVAL_MS = 1000

function getNotification({ services }) {
  const { status } = services.background.stateStore.getState()
  return status && formatBackgroundStatus(i18n.t, status)
}

function getBackgroundState({ runtime }) {
  return runtime.stores.connections.getState().background
}

async function enterBackground(night) {
  await night.runtime.backgroundSolving.setEnabled(true)
  night.simulator.setConditions({ isForeground: false })
  await night.clock.advance(0)
  return night
}

describe('in the background, with no screen and no sensors', () => {
  let night
  let client

  beforeEach(async () => {
    night = await enterBackground(await startAlignedServedNight({ phone: { hasGyroscope: false } }))
    client = createTelescopeClient(night, 'lx200')
  })

  test("the notification shows the state and the distance to a client's target", async () => {
    client.slewTo(M31_OF_DATE)
    await night.moveTo({ ...M31_J2000, decDeg: M31_J2000.decDeg + 5 }, { durationMs: 0 })
    await night.clock.advance(NOTIFICATION_INTERVAL_MS)
    expect(getNotification(night)).toEqual({ title: 'Guiding', body: '5.0° to Andromeda Galaxy' })
  })

  test('arrival fires the haptic once and ends the slew', async () => {
    client.slewTo(M31_OF_DATE)
    night.simulator.pointAt(M31_J2000)
    await night.advanceUntil(() => getNotification(night).title === 'Centered')
    await night.waitForSolve()

    expect(night.getHapticCount()).toBe(1)
    expect(client.isSlewing()).toBe(false)
  })

  test('a refused sync, which LX200 cannot report, shows for 20 s', async () => {
    night.simulator.setConditions({ isCameraInterrupted: true })
    client.syncTo(M31_OF_DATE)
    await night.clock.advance(NOTIFICATION_INTERVAL_MS)
    expect(getNotification(night).title).toBe('Sync refused: Andromeda Galaxy')

    await night.clock.advance(20_000)
    expect(getNotification(night).title).toBe('Searching')
  })
})

describe('stopping', () => {
  test('the Stop action ends the notification, the camera and the servers', async () => {
    const night = await enterBackground(await startServedNight())
    await night.services.background.pressStop()
    await night.clock.advance(5000)

    expect(getNotification(night)).toBeNull()
    expect(night.simulator.getOutputs().frameCount).toBe(0)
    expect(night.services.sockets.isListening(night.getPort('lx200'))).toBe(false)
  })

  test('after Stop, the servers return with the app and the switch stays off', async () => {
    const night = await enterBackground(await startServedNight())
    await night.services.background.pressStop()
    night.simulator.setConditions({ isForeground: true })
    await night.clock.advance(0)

    expect(night.connect('lx200').send(':GVP#')).toBe('Skytiller#')
    expect(getBackgroundState(night)).toEqual({ isOn: false, error: null })
  })

  test('a premium lapse ends it', async () => {
    const night = await enterBackground(await startServedNight())
    await setPremium(night.runtime, false)
    await night.clock.advance(0)
    expect(getNotification(night)).toBeNull()
  })

  test('choosing the Auto preset ends it, with the reason', async () => {
    const night = await startServedNight()
    await night.runtime.backgroundSolving.setEnabled(true)
    night.runtime.stores.settings.getState().updateFields({ exposurePreset: 'auto' })
    await night.clock.advance(0)

    expect(getBackgroundState(night)).toEqual({ isOn: false, error: 'autoExposure' })
    expect(getNotification(night)).toBeNull()
  })
})

describe('starting', () => {
  const setServiceState = (state) => (night) => night.services.background.stateStore.setState(state)
  const failServiceStart = (night) =>
    jest.spyOn(night.services.background, 'start').mockRejectedValue(new Error('Not allowed'))

  test.each([
    ['without premium', (night) => setPremium(night.runtime, false), null],
    ['on iOS', setServiceState({ isSupported: false }), null],
    [
      'while the app is hidden',
      (night) => night.simulator.setConditions({ isForeground: false }),
      null,
    ],
    ['without notifications', setServiceState({ hasPermission: false }), 'notificationsNeeded'],
    ['when Android refuses the service', failServiceStart, 'failed'],
  ])('it stays off %s', async (_description, prepareScenario, error) => {
    const night = await startServedNight()
    await prepareScenario(night)
    await night.runtime.backgroundSolving.setEnabled(true)

    expect(getBackgroundState(night)).toEqual({ isOn: false, error })
    expect(getNotification(night)).toBeNull()
  })

  test('it stays off without the camera permission', async () => {
    const night = await startServedNight({ cameraPermission: 'denied' })
    await night.runtime.backgroundSolving.setEnabled(true)
    expect(getBackgroundState(night)).toEqual({ isOn: false, error: 'noCameraPermission' })
  })

  test('it starts on return from allowing notifications in the system settings', async () => {
    const night = await startServedNight()
    setServiceState({ hasPermission: false })(night)
    await night.runtime.backgroundSolving.setEnabled(true)

    setServiceState({ hasPermission: true })(night)
    night.simulator.setConditionsInBackground({})
    await night.clock.advance(0)
    expect(getBackgroundState(night)).toEqual({ isOn: true, error: null })
  })
})
