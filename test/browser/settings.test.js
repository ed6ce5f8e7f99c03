import { MS_PER_MINUTE } from '../../utils/units'
import { injectStorageFailure } from './support/injectStorageFailure'
import { expectNightScreen } from './support/nightScan'
import { openApp } from './support/openApp'
import { openSetupTab } from './support/openSetupTab'

async function openSettings(options) {
  const app = await openApp({ setup: 'located', nightMode: 'off', ...options })
  await openSetupTab(app.page, 'Settings')
  return app
}

function waitForDisplay(page, key, expected) {
  return page.waitForFunction(
    ([name, value]) => window.skytillerDev.display.stateStore.getState()[name] === value,
    [key, expected]
  )
}

test('choices take effect and outlast a restart', async () => {
  const site = { latitude: -35.5, longitude: 149.25, elevationM: 1000 }
  const { page, restartApp } = await openSettings({ site })
  for (const name of ['Landscape', 'Minutes', 'Feet']) {
    await page.getByRole('radio', { name }).click()
  }
  await page.getByRole('button', { name: 'Mag ≤ 10' }).click()
  await page.getByRole('radio', { name: '11' }).click()
  await page.getByRole('switch', { name: 'Share diagnostics' }).click()

  await restartApp()
  await openSetupTab(page, 'Settings')
  await page.getByText('35° 30′ S, 149° 15′ E · 3281 ft').waitFor()
  await page.getByText('Mag ≤ 11').waitFor()
  await waitForDisplay(page, 'orientationLock', 'landscape')
  await page.waitForFunction(
    () => window.skytillerDev.diagnostics.stateStore.getState().events.length === 1
  )
})

test('sunset turns the open app red and dims it, and Off restores the brightness', async () => {
  const app = await openSettings({ nightMode: 'auto', time: '2027-01-07T15:00Z' })
  await app.setTime('2027-01-07T16:30Z')
  await app.advanceClock(MS_PER_MINUTE)
  await waitForDisplay(app.page, 'isDimmed', true)
  await expectNightScreen(app, 'after-sunset')

  await app.page.getByRole('radio', { name: 'Off' }).click()
  await waitForDisplay(app.page, 'isDimmed', false)
})

test('a half-typed location is not lost without a question', async () => {
  const { page } = await openSettings()
  await page.getByRole('radio', { name: 'Type it in' }).click()
  await page.getByLabel('Latitude').fill('-33 52')
  await page.getByRole('button', { name: 'Back' }).click()
  await page.getByRole('button', { name: 'Keep editing' }).click()

  await page.getByRole('button', { name: 'Save' }).click()
  await page.getByText('33.87° S, 7.00° E').waitFor()
})

test('a failed write is shown, and a retry stores it', async () => {
  const { page, restartApp, pauseClock } = await openSettings()
  // Any later write, such as that of the GPS fix, would also retry.
  await pauseClock()
  const restoreHandle = await page.evaluateHandle(injectStorageFailure, 'setItem')
  await page.getByRole('radio', { name: 'Feet' }).click()
  await page.getByText('not saved yet').waitFor()
  await restoreHandle.evaluate((restoreStorage) => restoreStorage())
  await page.getByRole('button', { name: 'Try again' }).click()
  await page.getByText('not saved yet').waitFor({ state: 'hidden' })

  await restartApp()
  await openSetupTab(page, 'Settings')
  await page.getByRole('radio', { name: 'Feet', checked: true }).waitFor()
})
