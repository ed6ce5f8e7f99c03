import { getButton, getStatus } from '../browser/support/observerSteps'
import { openApp } from '../browser/support/openApp'
import { openGuide, ORION_NEBULA } from '../browser/support/openGuide'

const SOLVE_WAIT_MS = 2500

async function solveNorthOfTarget(app, separationDeg) {
  await app.pointAt({ ...ORION_NEBULA, decDeg: ORION_NEBULA.decDeg + separationDeg })
  await app.advanceClock(SOLVE_WAIT_MS)
}

/** Advances the clock until the camera has delivered one more frame, then caps the lens. */
async function capLensAfterNextFrame(app) {
  const { frameCount } = await app.getOutputs()
  while ((await app.getOutputs()).frameCount === frameCount) await app.advanceClock(250)
  await app.setConditions({ isLensCapped: true })
}

test('check 3: with the camera denied, Guide explains why and offers Open settings', async () => {
  const app = await openApp({
    setup: 'telescope',
    nightMode: 'off',
    conditions: { cameraPermission: 'denied' },
  })
  const { page } = app

  await page.getByRole('tab', { name: 'Guide' }).click()
  await page.getByText('Allow the camera in your phone’s settings.').waitFor()
  await getButton(page, 'Open settings').click()

  expect(await app.getOutputs()).toMatchObject({ systemSettingsOpenCount: 1, frameCount: 0 })
})

test('check 5: solves that close in on the target give Centered and one haptic', async () => {
  const app = await openGuide()

  // The sample telescope's eyepiece shows 1°, so Centered begins 0.5° from the target.
  for (const separationDeg of [5, 0.6]) {
    await solveNorthOfTarget(app, separationDeg)
    await getStatus(app.page, 'Guiding').waitFor()
    expect(await app.getOutputs()).toMatchObject({ hapticCount: 0 })
  }
  for (const separationDeg of [0.4, 0]) {
    await solveNorthOfTarget(app, separationDeg)
    await getStatus(app.page, 'Centered').waitFor()
    expect(await app.getOutputs()).toMatchObject({ hapticCount: 1 })
  }
})

test('check 6: ten seconds without a solve gives Lost, and one solve returns to Guiding', async () => {
  const app = await openGuide()
  await capLensAfterNextFrame(app)

  await app.advanceClock(9000)
  await app.page
    .getByTestId('status')
    .filter({ hasText: /Guiding.*Solved 9/s })
    .waitFor()
  await app.advanceClock(1000)
  await getStatus(app.page, 'Lost').waitFor()

  await app.setConditions({ isLensCapped: false })
  await capLensAfterNextFrame(app)
  await getStatus(app.page, 'Guiding').waitFor()
})
