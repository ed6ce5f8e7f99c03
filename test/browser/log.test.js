import { createObservation } from '../support/createObservation'
import { openApp } from './support/openApp'
import {
  getField,
  getLogEntry,
  getTargetRow,
  openTab,
  openTarget,
  readRows,
  tapButton,
  waitForText,
} from './support/targetScreens'

test('from Guide, two taps log the target with the time and the telescope', async () => {
  const { page } = await openApp({ setup: 'aligned', nightMode: 'off' })
  await openTarget(page, 'Crab Nebula')
  await tapButton(page, 'Guide')

  await tapButton(page, 'Log observation')
  await tapButton(page, 'Save')

  await openTab(page, 'Log')
  expect(await getLogEntry(page, 'Crab Nebula').innerText()).toMatch(/M1 · .*Dobsonian\s21:0\d/)
})

test('a half-written entry survives a restart, and is saved above older ones', async () => {
  const records = { 'observations/observation-1': createObservation() }
  const { page, restartApp } = await openApp({ setup: 'located', nightMode: 'off', records })
  await openTab(page, 'Log')
  await tapButton(page, 'Add observation')
  await getField(page, 'Target').fill('m45')
  await getTargetRow(page, 'Pleiades').click()
  await getField(page, 'Notes').fill('Haze around Mero')

  await restartApp()
  await openTab(page, 'Log')
  await tapButton(page, 'Continue')
  await tapButton(page, 'Save')

  await getLogEntry(page, 'Haze around Mero').waitFor()
  expect(await readRows(page, 'observation-tile')).toEqual([
    expect.stringContaining('Pleiades'),
    expect.stringContaining('Orion Nebula'),
  ])
})

test('an entry outlives its target and its telescope, and can still be edited', async () => {
  const nova = { id: 'nova', kind: 'custom', name: 'Nova', raDeg: 10, decDeg: 20, addedAt: 0 }
  const records = {
    'userObjects/nova': nova,
    // Its telescope is not among the stored ones.
    'observations/observation-1': createObservation({ targetId: 'nova', targetName: 'Nova' }),
  }
  const { page } = await openApp({ setup: 'telescope', nightMode: 'off', records })
  await openTab(page, 'Catalog')
  await tapButton(page, 'Edit')
  await tapButton(page, 'Delete')
  await tapButton(page.getByRole('dialog'), 'Delete')

  await openTab(page, 'Log')
  await getLogEntry(page, 'Nova').click()
  await waitForText(page, 'Deleted target')
  await page.getByRole('radio', { name: '2', exact: true }).click()
  await tapButton(page, 'Save')

  expect(await getLogEntry(page, 'Seeing 2/5').innerText()).toMatch(/^Nova\sOld refractor/)
})
