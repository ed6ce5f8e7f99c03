import { getButton, submitTelescope } from './support/observerSteps'
import { openApp } from './support/openApp'
import { retryAssertion } from './support/retryAssertion'

async function openTelescopes() {
  const app = await openApp({ setup: 'telescope', nightMode: 'off' })
  await app.page.getByRole('tab', { name: 'Setup' }).click()
  return app
}

test('the field of view is worked out from the eyepiece', async () => {
  const { page } = await openTelescopes()
  await getButton(page, 'Edit').click()
  await getButton(page, 'Work out the field').click()
  await page.getByRole('textbox', { name: 'Eyepiece focal length' }).fill('12,5 mm')
  await page.getByRole('textbox', { name: 'Apparent field' }).fill('80°')
  await getButton(page, 'Use 50′').click()
  await getButton(page, 'Save').click()

  await retryAssertion(async () =>
    expect(await page.getByRole('group', { name: '8-inch Dobsonian' }).innerText()).toContain(
      '50′\u00a0field'
    )
  )
})

test('deleting the active telescope asks first and leaves none active', async () => {
  const { page } = await openTelescopes()
  await submitTelescope(page, { name: 'Travel scope', focalLengthMm: 650, eyepieceFovArcmin: 120 })

  await getButton(page.getByRole('group', { name: 'Travel scope' }), 'Delete').click()
  await getButton(page.getByRole('dialog', { name: 'Delete Travel scope?' }), 'Delete').click()

  await page.getByText('No telescope is active').waitFor()
  expect(await page.getByRole('group').count()).toBe(1)
})
