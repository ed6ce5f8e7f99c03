import { existsSync } from 'node:fs'
import path from 'node:path'
import { createDirection, getAngleDeg } from '../../dev/simulator/geometry'
import { getButton, getStatus } from '../browser/support/observerSteps'
import { openApp, VIEWPORTS } from '../browser/support/openApp'

// Rendered once by the simulator and stored, so that later changes to it leave this check alone.
const STORED_FRAME = {
  file: path.join(__dirname, '../fixtures/knownField.jpg'),
  raDeg: 70,
  decDeg: 30,
}
// Real photos cannot be committed, so this one is used only where it is present.
const REAL_PHOTO = {
  file: path.join(__dirname, '../../../shared/frames/phone_01_iphone12pro.jpg'),
  raDeg: 126.4653,
  decDeg: 28.2156,
}
const FRAMES = [
  ['a recorded frame', STORED_FRAME],
  ...(existsSync(REAL_PHOTO.file) ? [['a real phone photo', REAL_PHOTO]] : []),
]

test.each(FRAMES)(
  'check 4: in airplane mode, %s solves within 0.1° in under 1.5 s',
  async (_name, frame) => {
    const app = await openApp({
      setup: 'telescope',
      conditions: { isOnline: false },
      hasPanel: true,
      viewport: VIEWPORTS.desktop,
    })
    const { page } = app
    // A phone has the star index in its bundle, but a page must download it first.
    await app.waitForStarIndex()
    await page.context().setOffline(true)

    await getButton(page, 'Camera').click()
    await page.locator('input[type=file]').setInputFiles(frame.file)
    await getButton(page, 'Remove the photo').waitFor()
    await getButton(page, 'Align').click()
    await getStatus(page, 'Solved').waitFor()
    await app.pauseClock()

    const [raDeg, decDeg, durationMs] = (
      await page.getByLabel(/^Solve(d RA|d Dec| time)$/).allInnerTexts()
    ).map(parseFloat)
    const errorDeg = getAngleDeg(
      createDirection(raDeg, decDeg),
      createDirection(frame.raDeg, frame.decDeg)
    )
    expect(errorDeg).toBeLessThan(0.1)
    expect(durationMs).toBeLessThan(1500)
  }
)
