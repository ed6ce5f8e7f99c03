import * as Brightness from 'expo-brightness'
import { display } from '../../services/display'

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
}))

async function setDimmed(isDimmed) {
  display.setDimmed(isDimmed)
  await jest.advanceTimersByTimeAsync(0)
}

afterEach(async () => {
  await setDimmed(false)
  jest.clearAllMocks()
})

test('the screen is dimmed even when its brightness cannot be read', async () => {
  Brightness.getBrightnessAsync.mockRejectedValue(new Error('SettingNotFoundException'))
  await setDimmed(true)
  expect(Brightness.setBrightnessAsync.mock.lastCall[0]).toBeLessThan(0.1)
})

test('dimming never brightens a screen that is already darker', async () => {
  Brightness.getBrightnessAsync.mockResolvedValue(0.004)
  await setDimmed(true)
  expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(0.004)
})
