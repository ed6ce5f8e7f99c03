import { listUnusableControls } from '../../browser/support/listUnusableControls'
import { expectNightScreen, rotateViewport } from '../../browser/support/nightScan'
import { openApp } from '../../browser/support/openApp'
import { getVisibleText } from '../../browser/support/targetScreens'

/** Opens the app in night mode, and adds the few steps that a tour is written in. */
export async function startTour(options) {
  const app = await openApp({ nightMode: 'on', ...options })
  const { page } = app
  // Only a wait advances the clock, so that no state depends on the speed of the machine.
  await app.pauseClock()

  // The last match is the topmost: a dialog's button rather than the one behind it.
  const findControl = (role, name) => page.getByRole(role, { name, exact: true }).last()
  const waitForText = (text) => app.advanceUntilVisible(getVisibleText(page, text))

  /** Waits for `text`, which proves that the state is on screen, and then scans it. */
  async function scanOrientation(name, text) {
    await waitForText(text)
    await expectNightScreen(app, name)
    expect({ [name]: await listUnusableControls(page) }).toEqual({ [name]: [] })
  }

  return {
    ...app,
    findControl,
    waitForText,
    scanOrientation,
    tapControl: (name, role = 'button') => findControl(role, name).click(),
    fillField: (name, text) => findControl('textbox', name).fill(text),

    /** Scans both orientations. A rotation is costly, so the tour goes on in the second one. */
    async scanScreen(name, text) {
      await scanOrientation(name, text)
      await rotateViewport(page)
      await scanOrientation(name, text)
    },

    async rotateToPortrait() {
      const { width, height } = page.viewportSize()
      if (width > height) await rotateViewport(page)
    },
  }
}
