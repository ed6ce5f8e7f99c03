import { loadApp, unloadApp } from './startApp'

export { VIEWPORTS } from './startApp'

const TEST_TIMEOUT_MS = 180_000

let browser
// One page serves all tests of a worker: its compiled code makes each load four times cheaper.
let page
const openApps = []

jest.setTimeout(TEST_TIMEOUT_MS)

beforeAll(async () => {
  const port = process.env.CHROMIUM_PORTS.split(',')[process.env.JEST_WORKER_ID - 1]
  browser = await globalThis.chromium.connectOverCDP(`http://127.0.0.1:${port}`)
  const [context] = browser.contexts()
  page = context.pages()[0] ?? (await context.newPage())
})

afterEach(async () => {
  const errors = openApps.splice(0).flatMap((app) => app.errors)
  await unloadApp(page, process.env.DEV_SERVER_URL)
  expect(errors).toEqual([])
})

afterAll(() => browser?.close())

/** Opens the app for the current test, which then fails on any console error. */
export async function openApp(options) {
  const app = await loadApp(page, process.env.DEV_SERVER_URL, options)
  openApps.push(app)
  return app
}
