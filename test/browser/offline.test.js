import { openApp } from './support/openApp'

const ORION_NEBULA = { raDeg: 83.82, decDeg: -5.39 }

/** Plans, guides and logs one object. Resolves to the requests that left this machine. */
async function observeOrionNebula(app) {
  const { page } = app
  const urls = []
  const recordUrl = (request) => urls.push(new URL(request.url()))
  page.on('request', recordUrl).on('websocket', recordUrl)
  const launchRequests = await page.requests()
  launchRequests.forEach(recordUrl)

  await page.getByRole('tab', { name: 'Tonight' }).click()
  await page.getByText('Pleiades').waitFor()
  await page.getByRole('tab', { name: 'Catalog' }).click()
  await page.getByRole('textbox', { name: 'Search' }).fill('M42')
  await page.getByRole('button', { name: /^Orion Nebula/ }).click()
  await page.getByRole('button', { name: 'Guide' }).click()
  await app.pointAt(ORION_NEBULA)
  await app.advanceUntilVisible(page.getByText('Look through the eyepiece'))
  await page.getByRole('button', { name: 'Log observation' }).click()
  await page.getByRole('button', { name: 'Save' }).click()
  await page.getByRole('tab', { name: 'Log', exact: true }).click()
  await page.getByTestId('observation-tile').waitFor()

  return urls.filter(({ hostname }) => !['', 'localhost', '127.0.0.1'].includes(hostname))
}

test.each([
  ['with the network cut', false],
  ['online', true],
])('%s, a whole observation works and sends no request', async (_name, isOnline) => {
  const app = await openApp({ setup: 'aligned', premium: true, conditions: { isOnline } })

  expect(await observeOrionNebula(app)).toEqual([])
  expect(await app.callDev('diagnostics.stateStore.getState')).toEqual({ events: [] })
})
