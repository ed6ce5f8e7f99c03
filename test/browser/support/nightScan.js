import sharp from 'sharp'

/** 10% of a color channel. */
export const MAX_NIGHT_LEVEL = 25
// The root view is measured, then the views inside it, and then they draw at their new size.
const LAYOUT_FRAME_COUNT = 4

/** Resolves to the highest green or blue value of any pixel of a PNG. */
export async function measurePeakLevel(png) {
  const pixels = await sharp(png).removeAlpha().raw().toBuffer()
  let peakLevel = 0
  for (let offset = 0; offset < pixels.length; offset += 3) {
    peakLevel = Math.max(peakLevel, pixels[offset + 1], pixels[offset + 2])
  }
  return peakLevel
}

async function rotateViewport(page) {
  const { width, height } = page.viewportSize()
  await page.setViewportSize({ width: height, height: width })
  await page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index += 1) await new Promise(requestAnimationFrame)
  }, LAYOUT_FRAME_COUNT)
}

/**
 * Fails unless every pixel on screen is red or black, in both orientations. The screenshots are
 * kept as test-output/night/<name>-<width>.png.
 */
export async function expectNightColors(app, name) {
  for (let turn = 0; turn < 2; turn += 1) {
    const screenshotName = `night/${name}-${app.page.viewportSize().width}`
    const peakLevel = await measurePeakLevel(await app.saveScreenshot(screenshotName))
    if (peakLevel > MAX_NIGHT_LEVEL) {
      throw new Error(`${screenshotName}.png has a green or blue level of ${peakLevel}`)
    }
    await rotateViewport(app.page)
  }
}
