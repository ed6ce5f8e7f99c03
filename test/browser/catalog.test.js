import { openApp, VIEWPORTS } from './support/openApp'
import { retryAssertion } from './support/retryAssertion'
import {
  getField,
  getTargetRow,
  openTab,
  openTarget,
  readRows,
  tapButton,
  waitForText,
} from './support/targetScreens'

async function openCatalog(options) {
  const app = await openApp({ setup: 'telescope', nightMode: 'off', ...options })
  await openTab(app.page, 'Catalog')
  return app
}

test('the type, magnitude and horizon filters each narrow the rows', async () => {
  const { page } = await openCatalog({ viewport: VIEWPORTS.portrait })
  const readNames = async () =>
    (await readRows(page, 'target-row')).map((row) => row.split('\n')[0])
  await tapButton(page, 'Type')
  await page.getByRole('checkbox', { name: 'Galaxy' }).click()
  await tapButton(page, 'Done')
  await tapButton(page, 'Mag ≤ 10')
  await page.getByRole('radio', { name: '5', exact: true }).click()
  await getTargetRow(page, 'M81').waitFor({ state: 'hidden' })
  await retryAssertion(async () => expect(await readNames()).toEqual(['Andromeda Galaxy']))

  await page.getByRole('checkbox', { name: 'Above horizon' }).click()
  await getTargetRow(page, 'Small Magellanic Cloud').waitFor()
  await retryAssertion(async () =>
    expect(await readNames()).toEqual([
      'Andromeda Galaxy',
      'Large Magellanic Cloud',
      'Small Magellanic Cloud',
    ])
  )
})

test('a search offers the matches that the filters hide', async () => {
  const { page } = await openCatalog()
  await getField(page, 'Search').fill('tarantu')
  await tapButton(page, 'Show 1 hidden by filters')

  expect(await getTargetRow(page, 'Tarantula Nebula').innerText()).toMatch(
    /Nebula · mag\s5\.0\sBelow horizon\sAlt −2\d°\sAz 17\d°/
  )
})

test('Back from Target detail returns to the same scroll position', async () => {
  const { page } = await openCatalog({ viewport: VIEWPORTS.small })
  const row = getTargetRow(page, 'M81')
  await row.scrollIntoViewIfNeeded()
  const expectedY = (await row.boundingBox()).y

  await row.click()
  await tapButton(page, 'Back')

  await row.waitFor()
  await retryAssertion(async () => expect((await row.boundingBox()).y).toBeCloseTo(expectedY, -1))
})

test('Target detail shows coordinates, size, times and the eyepiece fit', async () => {
  const { page } = await openCatalog({ viewport: VIEWPORTS.portrait })
  await getTargetRow(page, 'Andromeda Galaxy').click()

  await waitForText(page, 'Wider than your 60′ field')
  const text = await page.getByTestId('viewport').innerText()
  expect(text).toMatch(/Magnitude\s3\.4\sSize\s3° × 1\.2°/)
  expect(text).toMatch(/Rises\s06:52\sTransits\s17:08\sSets\s03:23\stomorrow/)
  expect(text).toMatch(/00h 42m 44\.4s\sDec \(J2000\)\s\+41° 16′ 09″/)
})

test('a circumpolar target shows "Never sets" with its transit', async () => {
  const { page } = await openCatalog({ site: { latitude: 52 } })
  await getField(page, 'Search').fill('m 31')

  await waitForText(page, 'Never sets')
  await retryAssertion(async () =>
    expect(await page.getByTestId('viewport').innerText()).toMatch(/Never sets\sTransits\s17:0\d/)
  )
})

test('Guide is disabled for a target below the horizon', async () => {
  const { page } = await openCatalog()
  await openTarget(page, 'Omega Centauri')

  await waitForText(page, 'Never rises')
  await page.getByRole('alert').filter({ hasText: 'Below horizon' }).waitFor()
  expect(await page.getByRole('button', { name: 'Guide' }).isDisabled()).toBe(true)
})

test('a favorite is listed under Favorites, whatever the filters', async () => {
  const { page } = await openCatalog()
  await openTarget(page, 'Omega Centauri')
  await page.getByRole('checkbox', { name: 'Favorite' }).click()
  await tapButton(page, 'Clear search')
  await getTargetRow(page, 'Saturn').waitFor()
  await openTab(page, 'Favorites')

  await getTargetRow(page, 'Omega Centauri').waitFor()
  expect(await readRows(page, 'target-row')).toHaveLength(1)
})
