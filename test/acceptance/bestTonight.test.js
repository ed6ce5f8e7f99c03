import { openApp } from '../browser/support/openApp'
import { getTargetRow, openTab, readRows, waitForText } from '../browser/support/targetScreens'
import { createSite, loadTargets } from '../sky/support/skyTestSetup'

const SITE = createSite(45)
// Tall enough for the list to draw every suggestion at once.
const TALL_VIEWPORT = { width: 390, height: 16_000 }
// Two rows each round their altitude to 1°, and a planet's rounds its magnitude to 0.1.
const SCORE_ROUNDING = 1 / 30 + 0.05

function parseRow(text) {
  const readNumber = (pattern) => Number(pattern.exec(text)[1].replace('−', '-'))
  return {
    name: text.split('\n')[0],
    magnitude: readNumber(/mag\s≈?(\S+)/),
    altitudeDeg: readNumber(/Alt (\S+)°/),
  }
}

test('check 7: at noon, Best Tonight shows "Nothing suitable now"', async () => {
  const time = '2027-01-07T12:00Z'
  const { page } = await openApp({ setup: 'located', site: SITE, time, premium: true })
  await openTab(page, 'Tonight')

  await waitForText(page, 'Nothing suitable now')
  await waitForText(page, /It gets dark at 17:4\d/)
  expect(await readRows(page, 'target-row')).toEqual([])
})

test('check 8: at 23:00 and 45°N, suggestions are above 25°, within the limit and ranked', async () => {
  const time = '2027-04-07T23:00Z'
  const app = await openApp({
    setup: 'located',
    site: SITE,
    time,
    premium: true,
    settings: { magLimit: 9 },
    viewport: TALL_VIEWPORT,
  })
  await app.pauseClock()
  await app.setTime(time)
  const { targets } = await loadTargets({ site: SITE, time })
  const suggestionCount = targets.rankBestTonight(9).length
  const interests = new Map(targets.getCatalog().map(({ name, interest }) => [name, interest]))

  await openTab(app.page, 'Tonight')
  await getTargetRow(app.page, 'Alt')
    .nth(suggestionCount - 1)
    .waitFor()
  const rows = (await readRows(app.page, 'target-row')).map(parseRow)

  const scores = rows.map(
    ({ name, magnitude, altitudeDeg }) => interests.get(name) * 2 - magnitude + altitudeDeg / 30
  )
  const scoreRises = scores.slice(1).map((score, index) => score - scores[index])
  expect(rows.length).toBeGreaterThan(30)
  expect(Math.min(...rows.map((row) => row.altitudeDeg))).toBeGreaterThanOrEqual(25)
  expect(Math.max(...rows.map((row) => row.magnitude))).toBeLessThanOrEqual(9)
  expect(Math.max(...scoreRises)).toBeLessThan(SCORE_ROUNDING)
})
