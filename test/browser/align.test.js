import { getButton, getStatus } from './support/observerSteps'
import { openApp } from './support/openApp'
import { retryAssertion } from './support/retryAssertion'

async function openAlign(conditions) {
  const app = await openApp({ setup: 'telescope', nightMode: 'off', conditions })
  await app.pauseClock()
  await app.pointAt('Betelgeuse')
  await app.page.getByRole('tab', { name: 'Setup' }).click()
  await getButton(app.page, 'Align').click()
  return app
}

test('a capped lens is reported and blocks Aligned', async () => {
  const app = await openAlign({ isLensCapped: true })

  await app.advanceUntilVisible(
    app.page.getByText('No stars detected: check lens cap, focus, exposure')
  )
  expect(await getButton(app.page, 'Aligned').isDisabled()).toBe(true)
})

test('a star tapped in the picture stays chosen through later solves', async () => {
  const app = await openAlign()
  await app.advanceUntilVisible(getStatus(app.page, 'Solved'))

  await app.page.getByRole('radio', { name: 'Alhena' }).click()
  await app.advanceClock(5000)

  expect(await app.page.getByTestId('align-star').innerText()).toBe('Alhena')
})

test('a star chosen from the list is brought into view', async () => {
  const app = await openAlign()
  await app.advanceUntilVisible(getStatus(app.page, 'Solved'))

  await getButton(app.page, 'Other star').click()
  await app.page.getByRole('dialog').getByRole('radio', { name: 'Aldebaran' }).click()

  await retryAssertion(async () =>
    expect(await app.page.getByRole('radio', { name: 'Aldebaran' }).isChecked()).toBe(true)
  )
})
