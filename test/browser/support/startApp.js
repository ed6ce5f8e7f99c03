import { createAppDriver } from './appDriver'
import { createInitialStorage } from './initialStorage'

export const VIEWPORTS = {
  small: { width: 360, height: 640 },
  portrait: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 1180, height: 820 },
  desktop: { width: 1366, height: 768 },
}
const ACTION_TIMEOUT_MS = 20_000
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

/** Opens the app at `url` in a new profile of `browser`. docs/simulator.md lists the options. */
export async function startApp(browser, url, options = {}) {
  const { setup = 'fresh', viewport = VIEWPORTS.landscape, timeZone = 'UTC' } = options
  const context = await browser.newContext({
    viewport,
    locale: 'en-US',
    timezoneId: timeZone,
    storageState: {
      cookies: [],
      origins: [{ origin: url, localStorage: createInitialStorage({ ...options, setup }) }],
    },
  })
  context.setDefaultTimeout(ACTION_TIMEOUT_MS)
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS)
  const page = await context.newPage()
  const app = { ...createAppDriver(page), errors: collectErrors(page) }

  await page.goto(options.hasPanel ? url : `${url}/?panel=off`)
  await app.waitForStart()
  if (setup === 'telescope' || setup === 'aligned') await app.callDev('shortcuts.addTelescope')
  if (setup === 'aligned') await alignTelescope(app)
  return app
}
