import { openApp } from './support/openApp'
import { openSetupTab } from './support/openSetupTab'

async function openPaywall(options) {
  const app = await openApp({ setup: 'located', nightMode: 'off', ...options })
  await openSetupTab(app.page, 'Settings')
  await app.page.getByRole('button', { name: 'See Premium' }).click()
  return app
}

test('only a completed purchase leaves the Paywall, for the previous screen', async () => {
  const { page, callDev } = await openPaywall()
  const buyButton = page.getByRole('button', { name: 'Buy Premium' })
  await page.getByText('$14.99 a year').waitFor()

  await callDev('billing.local.setBehavior', 'cancel')
  await buyButton.click()
  await buyButton.click({ trial: true })
  expect(await page.getByRole('alert').count()).toBe(0)

  await callDev('billing.local.setBehavior', 'pending')
  await buyButton.click()
  await page.getByText('waiting for approval').waitFor()

  await callDev('billing.local.setBehavior', 'succeed')
  await buyButton.click()
  await page.getByText('Premium is active').waitFor()
})

test('a subscriber on a new phone restores once the store can be reached', async () => {
  const { page, setConditions } = await openPaywall({
    premium: true,
    records: { entitlement: { premium: false } },
    conditions: { isOnline: false },
  })
  await page.getByText('The store cannot be reached').waitFor()

  await setConditions({ isOnline: true })
  await page.getByRole('button', { name: 'Try again' }).click()
  await page.getByText('$14.99 a year').waitFor()
  await page.getByRole('button', { name: 'Restore', exact: true }).click()
  await page.getByText('Premium is active').waitFor()
})

test('background solving is not offered on a phone that cannot do it', async () => {
  const { page } = await openPaywall({ conditions: { phone: { hasManualControl: false } } })
  await page.getByText('Planetarium connections').waitFor()
  expect(await page.getByText('Background solving').count()).toBe(0)
})
