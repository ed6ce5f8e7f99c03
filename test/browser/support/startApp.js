import { createAppDriver } from './appDriver'
import { createInitialStorage } from './initialStorage'

export const VIEWPORTS = {
  small: { width: 360, height: 640 },
  portrait: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 1180, height: 820 },
  desktop: { width: 1366, height: 768 },
}
export const ACTION_TIMEOUT_MS = 20_000
const NAVIGATION_TIMEOUT_MS = 60_000
const ALIGNMENT_STEP_MS = 500

/** Lists console errors and uncaught errors as they happen. */
function collectErrors(page) {
  const errors = []
  page.on('pageerror', (error) => errors.push(error.stack))
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(`${message.text()} (${message.location().url})`)
  })
  return errors
}

/** The clock is paused, so that a busy machine cannot run into the app's timeouts. */
async function alignTelescope(app) {
  await app.pauseClock()
  const alignment = app.callDev('shortcuts.alignTelescope')
  let refusal
  while (refusal === undefined) {
    const step = app.advanceClock(ALIGNMENT_STEP_MS)
    refusal = await Promise.race([alignment, step])
    await step
  }
  await app.callDev('clock.setPaused', false)
  if (refusal) throw new Error(`The alignment shortcut was refused: ${refusal}`)
}

const devToolsByPage = new WeakMap()

// Only the DevTools session that set a page's time zone may change it.
async function setTimeZone(page, timezoneId) {
  if (!devToolsByPage.has(page)) devToolsByPage.set(page, await page.context().newCDPSession(page))
  await devToolsByPage.get(page).send('Emulation.setTimezoneOverride', { timezoneId })
}

/** Runs in the page. */
function replaceStorage(entries) {
  localStorage.clear()
  for (const [key, value] of entries) localStorage.setItem(key, value)
}

/** Ends the app that runs in `page`, if any. */
export async function unloadApp(page, url) {
  for (const eventName of ['console', 'pageerror']) page.removeAllListeners(eventName)
  await page.context().setOffline(false)
  await page.goto(`${url}/blank.html`)
}

/** Loads the app at `url` into `page`, with new storage. docs/simulator.md lists the options. */
export async function loadApp(page, url, options = {}) {
  const { setup = 'fresh', viewport = VIEWPORTS.landscape, timeZone = 'UTC' } = options
  page.setDefaultTimeout(ACTION_TIMEOUT_MS)
  page.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS)
  await unloadApp(page, url)
  await page.setViewportSize(viewport)
  await setTimeZone(page, timeZone)
  await page.evaluate(replaceStorage, createInitialStorage({ ...options, setup }))
  const app = { ...createAppDriver(page), errors: collectErrors(page) }

  await page.goto(options.hasPanel ? url : `${url}/?panel=off`)
  await app.waitForStart()
  if (setup === 'telescope' || setup === 'aligned') await app.callDev('shortcuts.addTelescope')
  if (setup === 'aligned') await alignTelescope(app)
  return app
}

/** Loads the app in a new profile of `browser`, with none of its code compiled yet. */
export async function startApp(browser, url, options) {
  return loadApp(await browser.newPage(), url, options)
}
