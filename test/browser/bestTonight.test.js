import { MS_PER_MINUTE } from '../../utils/units'
import { openApp } from './support/openApp'
import { getTargetRow, openTab, readRows, tapButton, waitForText } from './support/targetScreens'

test('the ranking is redone after ten minutes, and no sooner', async () => {
  // The Sun passes −6° at 16:41, after which Saturn qualifies.
  const time = '2027-01-07T16:35Z'
  const app = await openApp({ setup: 'located', time, premium: true })
  await app.pauseClock()
  await app.setTime(time)
  await openTab(app.page, 'Tonight')
  await waitForText(app.page, 'Nothing suitable now')

  await app.advanceClock(9 * MS_PER_MINUTE)
  expect(await readRows(app.page, 'target-row')).toEqual([])

  await app.advanceClock(MS_PER_MINUTE)
  await getTargetRow(app.page, 'Saturn').waitFor()
})

test('with no location, Best Tonight is blocked and links to Settings', async () => {
  const { page } = await openApp({ premium: true, settings: { hasCompletedFirstRun: true } })
  await openTab(page, 'Tonight')
  await tapButton(page, 'Set location in Settings')

  await page.getByRole('tab', { name: 'Settings', selected: true }).waitFor()
})
