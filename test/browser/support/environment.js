import { TestEnvironment } from 'jest-environment-node'
import { chromium } from 'playwright-core'

/** Loads Playwright once for each worker. An import in a test file would load it for each file. */
export default class PlaywrightEnvironment extends TestEnvironment {
  async setup() {
    await super.setup()
    this.global.chromium = chromium
  }
}
