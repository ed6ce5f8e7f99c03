import { createMpcLine } from '../support/createMpcLine'
import { openApp } from './support/openApp'
import { getField, getTargetRow, openTab, tapButton, waitForText } from './support/targetScreens'

async function openTargetForm(options) {
  const app = await openApp({ setup: 'located', nightMode: 'off', ...options })
  await openTab(app.page, 'Catalog')
  await openTab(app.page, 'My targets')
  await tapButton(app.page, 'Add target')
  return app
}

async function openCometForm() {
  const app = await openTargetForm()
  await app.page.getByRole('radio', { name: 'Comet' }).click()
  return app
}

async function fillFields(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await getField(page, label).fill(text)
}

function createPositionRecord(id) {
  return [`userObjects/${id}`, { id, kind: 'custom', name: id, raDeg: 10, decDeg: 20, addedAt: 0 }]
}

test('a bad coordinate is explained at its field, and the form keeps the rest', async () => {
  const { page } = await openTargetForm()
  await fillFields(page, { Name: 'Nova', 'Right ascension': '21 33 27', Declination: '12 60' })
  await tapButton(page, 'Save')
  await waitForText(page, 'Minutes must be less than 60')

  await fillFields(page, { Declination: '−00:49:24' })
  await tapButton(page, 'Save')
  await waitForText(page, '21h 33m 27.0s · −00° 49′ 24″')
})

test('the free version takes a third own target, but not a fourth', async () => {
  const records = Object.fromEntries(['First', 'Second'].map(createPositionRecord))
  const { page } = await openTargetForm({ records })
  await fillFields(page, { Name: 'Third', 'Right ascension': '5h', Declination: '22' })
  await tapButton(page, 'Save')
  await getTargetRow(page, 'Third').waitFor()

  await tapButton(page, 'Add target')
  await waitForText(page, 'The free version keeps 3')
  expect(await page.getByRole('button', { name: 'Save' }).count()).toBe(0)
})

test('a name that the catalog lacks is looked up as a comet without retyping it', async () => {
  const { page } = await openApp({ setup: 'located', nightMode: 'off' })
  await openTab(page, 'Catalog')
  await fillFields(page, { Search: 'encke' })
  await tapButton(page, 'Add target')
  await page.getByRole('radio', { name: 'Comet' }).click()
  await tapButton(page, 'Look up by name')
  await waitForText(page, 'The elements are filled in')
  await tapButton(page, 'Save')

  await getTargetRow(page, '2P/Encke').waitFor()
})

test('of several matching comets the chosen one is saved, and shows the age of its orbit', async () => {
  const { page } = await openCometForm()
  await fillFields(page, { Name: 'atlas' })
  await tapButton(page, 'Look up by name')
  await page.getByRole('dialog').getByRole('button', { name: 'C/2023 A3' }).click()
  await tapButton(page, 'Save')

  await getTargetRow(page, 'C/2023 A3').waitFor()
  await waitForText(page, 'The orbit is 2 years old')
})

test('when the lookup is unavailable, elements can be typed', async () => {
  const { page, callDev } = await openCometForm()
  await callDev('comets.setOutcome', 'timeout')
  await fillFields(page, { Name: 'Encke' })
  await tapButton(page, 'Look up by name')
  await waitForText(page, 'Comet lookup unavailable')

  await fillFields(page, {
    'Perihelion date': '2027-02-10.2',
    'Peri. distance': '0,3386',
    Eccentricity: '0.8473',
    'Peri. argument': '187.29',
    'Asc. node': '334.02',
    Inclination: '11.35',
  })
  await tapButton(page, 'Save')
  await waitForText(page, '10 Feb 2027')
})

test('a pasted Minor Planet Center line fills in the name and the elements', async () => {
  const { page } = await openCometForm()
  await fillFields(page, { 'Minor Planet Center line': createMpcLine('C/2026 Z9 (Pasted)') })
  await tapButton(page, 'Save')

  await getTargetRow(page, 'C/2026 Z9 (Pasted)').waitFor()
  await waitForText(page, '20 Jan 2027')
})

test('a late lookup response does not replace a pasted line', async () => {
  const { page, pauseClock, advanceClock } = await openCometForm()
  await pauseClock()
  await fillFields(page, { Name: 'Encke' })
  await tapButton(page, 'Look up by name')

  await fillFields(page, { 'Minor Planet Center line': createMpcLine('C/2026 Z9 (Pasted)') })
  await advanceClock(1000)
  await tapButton(page, 'Save')

  await getTargetRow(page, 'C/2026 Z9 (Pasted)').waitFor()
})

test('a form with unsaved input can still be closed after Premium lapses', async () => {
  const records = Object.fromEntries(['First', 'Second', 'Third'].map(createPositionRecord))
  const { page, callDev } = await openTargetForm({ records, premium: true })
  await fillFields(page, { Name: 'Fourth' })
  await callDev('billing.local.setSubscription', 'expired')
  await waitForText(page, 'The free version keeps 3')

  await tapButton(page, 'Back')
  await tapButton(page, 'Discard')

  await getTargetRow(page, 'Third').waitFor()
})
