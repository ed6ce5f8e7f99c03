import { openApp } from '../browser/support/openApp'
import {
  getLogEntry,
  openTab,
  openTarget,
  tapButton,
  waitForText,
} from '../browser/support/targetScreens'

test('check 11: a deleted observation leaves the Log, and is still gone after a restart', async () => {
  const { page, restartApp } = await openApp({ setup: 'telescope' })
  const entry = getLogEntry(page, 'Crab Nebula')
  await openTarget(page, 'Crab Nebula')
  await tapButton(page, 'Log')
  await tapButton(page, 'Save')
  await waitForText(page, 'Last logged')
  await restartApp()
  await openTab(page, 'Log')

  await entry.click()
  await tapButton(page, 'Delete')
  await tapButton(page.getByRole('dialog'), 'Delete')
  await waitForText(page, 'No observations yet')

  await restartApp()
  await openTab(page, 'Log')
  await waitForText(page, 'No observations yet')
  expect(await entry.count()).toBe(0)
})
