import { openApp } from './support/openApp'

async function requestPermissions(conditions) {
  const app = await openApp({ nightMode: 'off', timeZone: 'America/New_York', conditions })
  await app.page.getByRole('button', { name: 'Allow camera and location' }).click()
  return app
}

function waitForTab(page, name) {
  return page.getByRole('tab', { name, selected: true }).waitFor()
}

test('one tap leads to Telescopes, and a user with a telescope returns to Guide', async () => {
  const { page, callDev, restartApp } = await requestPermissions()
  await waitForTab(page, 'Telescopes')

  await callDev('shortcuts.addTelescope')
  await restartApp()
  await waitForTab(page, 'Guide')
})

test('a refused location can be typed, and a mistake is named beside its field', async () => {
  const { page } = await requestPermissions({ permissionAnswer: 'denied' })
  await page.getByLabel('Latitude').fill('48,85')
  await page.getByLabel('Longitude').fill('200')
  await page.getByRole('button', { name: 'Continue' }).click()
  await page.getByText('Longitude runs from').waitFor()

  await page.getByLabel('Longitude').fill('2 21 W')
  await page.getByRole('button', { name: 'Continue' }).click()
  await page.getByRole('tab', { name: 'Settings' }).click()
  await page.getByText('48.85° N, 2.35° W').waitFor()
})

test('with no GPS fix, a pasted position fills both fields and its sign is checked', async () => {
  const { page } = await requestPermissions({ hasGpsFix: false })
  await page.getByText('No GPS fix. Type your position.').waitFor()
  await page.getByLabel('Longitude').fill('40.7128, 74.0060')

  await page.getByText('40.71° N').waitFor()
  await page.getByText('Your time zone suggests 74.01° W').waitFor()
})
