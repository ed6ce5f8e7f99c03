import { MS_PER_DAY } from '../../utils/units'
import { openApp } from '../browser/support/openApp'
import { openSetupTab } from '../browser/support/openSetupTab'

const TIME_MS = Date.parse('2027-01-07T21:00Z')

async function openConnectionsOffline(cacheAgeDays) {
  const { page } = await openApp({
    setup: 'located',
    time: TIME_MS,
    conditions: { isOnline: false },
    records: { entitlement: { premium: true, lastCheckedAt: TIME_MS - cacheAgeDays * MS_PER_DAY } },
  })
  await openSetupTab(page, 'Connections')
  return page
}

// test/runtime/premium.test.js has the edges: day 30, a slow or refused check, a clock set back.
test('check 12: offline, Premium confirmed 5 days ago stays unlocked', async () => {
  const page = await openConnectionsOffline(5)
  expect(await page.getByRole('switch', { name: 'LX200 server' }).isEnabled()).toBe(true)
  expect(await page.getByText('part of Premium').count()).toBe(0)

  await page.getByRole('tab', { name: 'Settings' }).click()
  await page.getByText('Premium keeps working until 1 Feb 2027').waitFor()
})

test('offline, Premium confirmed 31 days ago is locked, and Settings says why', async () => {
  const page = await openConnectionsOffline(31)
  await page.getByText('Connections are part of Premium').waitFor()

  await page.getByRole('tab', { name: 'Settings' }).click()
  await page.getByText('Go online to unlock it again').waitFor()
})
