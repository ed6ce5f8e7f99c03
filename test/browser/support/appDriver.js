import path from 'node:path'

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../../../test-output')
const CLOCK_STEP_MS = 500
const DEFAULT_SIMULATED_TIMEOUT_MS = 30_000

/** What a test can do to the world around the app in `page`. */
export function createAppDriver(page) {
  /** Calls a function of `window.skytillerDev` by its path, such as 'simulator.tube.push'. */
  function callDev(functionPath, ...callArguments) {
    return page.evaluate(
      ([keys, values]) => {
        const owner = keys.slice(0, -1).reduce((object, key) => object[key], window.skytillerDev)
        return owner[keys.at(-1)](...values)
      },
      [functionPath.split('.'), callArguments]
    )
  }

  function waitForStarIndex() {
    return page.evaluate(async () => {
      await window.skytillerDev.starIndex.loadBytes()
    })
  }

  async function advanceClock(durationMs) {
    // The index downloads in real time, which simulated time must not run ahead of.
    await waitForStarIndex()
    await callDev('clock.advance', durationMs)
  }

  const waitForStart = () => page.getByTestId('viewport').locator('button').first().waitFor()

  return {
    page,
    callDev,
    advanceClock,
    waitForStart,
    waitForStarIndex,
    pauseClock: () => callDev('clock.setPaused', true),
    setTime: (time) => callDev('clock.setTimeMs', new Date(time).getTime()),
    setConditions: (changes) => callDev('simulator.setConditions', changes),
    getOutputs: () => callDev('simulator.getOutputs'),
    getSeparationDeg: (object) => callDev('simulator.getSeparationDeg', object),

    /** Resolves when the move has ended, as `pushTube` does. */
    async pointAt(object, { durationMs = 1000, pierSide } = {}) {
      await callDev('simulator.pointAt', object, { durationMs, pierSide })
      await advanceClock(durationMs)
    },

    async pushTube({ rightDeg, upDeg, durationMs = 1000 }) {
      await callDev('simulator.tube.push', { rightDeg, upDeg, durationMs })
      await advanceClock(durationMs)
    },

    /** Advances the clock until `locator` shows, which is quicker than waiting for real frames. */
    async advanceUntilVisible(locator, timeoutMs = DEFAULT_SIMULATED_TIMEOUT_MS) {
      for (let elapsedMs = 0; elapsedMs < timeoutMs; elapsedMs += CLOCK_STEP_MS) {
        if (await locator.isVisible()) return
        await advanceClock(CLOCK_STEP_MS)
      }
      await locator.waitFor()
    },

    /** Ends and reopens the app. Storage, the clock, the tube and the conditions are kept. */
    async restartApp() {
      await page.reload()
      await waitForStart()
    },

    /** Saves test-output/<name>.png and resolves to its bytes. */
    saveScreenshot: (name) =>
      page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, `${name}.png`) }),
  }
}
