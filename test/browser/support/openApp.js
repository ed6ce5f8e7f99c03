import { launchChromium } from './launchChromium'
import { startApp } from './startApp'

export { VIEWPORTS } from './startApp'

const TEST_TIMEOUT_MS = 120_000

let browser
const openApps = []

jest.setTimeout(TEST_TIMEOUT_MS)

beforeAll(async () => {
  browser = await launchChromium()
})

afterEach(async () => {
  const errors = openApps.splice(0).flatMap((app) => app.errors)
  await Promise.all(browser.contexts().map((context) => context.close()))
  expect(errors).toEqual([])
})

afterAll(() => browser?.close())

/** Opens the app for the current test, which then fails on any console error. */
export async function openApp(options) {
  const app = await startApp(browser, process.env.DEV_SERVER_URL, options)
  openApps.push(app)
  return app
}
