import { getButton, submitTelescope } from '../browser/support/observerSteps'
import { openApp } from '../browser/support/openApp'

const DOBSONIAN = { name: 'Garden Dob', focalLengthMm: 1200, eyepieceFovArcmin: 60 }

test('check 1: a fresh install has no telescopes, and the first one added becomes active', async () => {
  const { page } = await openApp({ time: '2027-01-07T12:00:00Z' })
  await getButton(page, 'Allow camera and location').click()
  await page.getByText('No telescopes yet').waitFor()

  await submitTelescope(page, DOBSONIAN)

  const profileText = await page.getByRole('group', { name: DOBSONIAN.name }).innerText()
  expect(profileText).toMatch(/Dobsonian.*1200 mm/)
  expect(profileText).toMatch(/^Active$/m)
})

test('check 2: a focal length of 50 blocks Save with a range message', async () => {
  const app = await openApp({ setup: 'located' })
  const { page } = app

  await submitTelescope(page, { ...DOBSONIAN, focalLengthMm: 50 })

  expect(await page.getByRole('alert').innerText()).toMatch('Enter a value from 100 to 5000 mm.')
  await app.restartApp()
  await page.getByText('No telescopes yet').waitFor()
})
