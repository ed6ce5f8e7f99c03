import { MAX_NIGHT_LEVEL, measurePeakLevel } from './support/nightScan'
import { openApp, VIEWPORTS } from './support/openApp'

const PUSH_SETTLE_MS = 1000

async function openPanel(options) {
  const app = await openApp({ hasPanel: true, viewport: VIEWPORTS.desktop, ...options })
  await app.pauseClock()
  return app
}

/** Resolves to the change in altitude and azimuth that `performPush` causes. */
async function measurePush(app, performPush) {
  const before = await app.callDev('simulator.getTruePointing')
  await performPush()
  await app.advanceClock(PUSH_SETTLE_MS)
  const after = await app.callDev('simulator.getTruePointing')
  return {
    upDeg: after.altitudeDeg - before.altitudeDeg,
    rightDeg: after.azimuthDeg - before.azimuthDeg,
  }
}

test('arrow keys, Shift and dragging push the tube by their steps', async () => {
  const app = await openPanel()
  const { keyboard } = app.page
  const eyepiece = app.page.getByRole('img', { name: 'Eyepiece view' })

  const keyPush = await measurePush(app, async () => {
    for (const key of ['ArrowUp', 'ArrowUp', 'Shift+ArrowLeft']) await keyboard.press(key)
  })
  const dragPush = await measurePush(app, () =>
    eyepiece.dragTo(eyepiece, {
      sourcePosition: { x: 70, y: 35 },
      targetPosition: { x: 70, y: 70 },
    })
  )

  expect(keyPush).toEqual({ upDeg: expect.closeTo(2), rightDeg: expect.closeTo(-0.1) })
  expect(dragPush).toEqual({ upDeg: expect.closeTo(0.25), rightDeg: expect.closeTo(0) })
})

test('the collapsed panel leaves the whole screen to the app, and red at night', async () => {
  const { page } = await openPanel({ viewport: VIEWPORTS.small, nightMode: 'on' })
  await page.getByRole('button', { name: 'Show simulator' }).click()
  await page.getByRole('button', { name: 'Hide simulator' }).click()

  const peakLevel = await measurePeakLevel(await page.screenshot())
  expect(await page.getByTestId('viewport').boundingBox()).toMatchObject(VIEWPORTS.small)
  expect(peakLevel).toBeLessThanOrEqual(MAX_NIGHT_LEVEL)
})
