import { openApp } from './support/openApp'
import { ORION_NEBULA } from './support/openGuide'
import { openTab, openTarget, tapButton, waitForText } from './support/targetScreens'

test('with the network cut, a target can be planned, reached and logged', async () => {
  const app = await openApp({ setup: 'aligned', premium: true, conditions: { isOnline: false } })
  const { page } = app
  await app.pauseClock()

  await openTab(page, 'Tonight')
  await waitForText(page, 'Pleiades')
  await openTarget(page, 'M42')
  await tapButton(page, 'Guide')
  await app.pointAt(ORION_NEBULA)
  await app.advanceUntilVisible(page.getByText('Look through the eyepiece'))
  await tapButton(page, 'Log observation')
  await tapButton(page, 'Save')
  await openTab(page, 'Log')

  expect(await page.getByTestId('observation-tile').innerText()).toContain('Orion Nebula')
})

// In every other test such a request fails to resolve, which is a console error and fails the test.
test('online, the app sends no request by default', async () => {
  const { page, callDev, advanceClock } = await openApp({ setup: 'located' })
  await advanceClock(60_000)

  const urls = (await page.requests()).map((request) => new URL(request.url()))
  expect(new Set(urls.map(({ hostname }) => hostname))).toEqual(new Set(['localhost']))
  expect(await callDev('diagnostics.stateStore.getState')).toEqual({ events: [] })
})
