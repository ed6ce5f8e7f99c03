import sharp from 'sharp'
import { waitForDisplayFrames } from './observerSteps'

/** 10% of a color channel. */
export const MAX_NIGHT_LEVEL = 25
// The root view is measured, then the views inside it, and then they draw at their new size.
const LAYOUT_FRAME_COUNT = 4
// Content taller than this is a list, whose further rows look like its first ones.
const MAX_SCROLLED_HEIGHT = 2400

/** Resolves to the highest green or blue value of any pixel of a PNG. */
export async function measurePeakLevel(png) {
  const pixels = await sharp(png).removeAlpha().raw().toBuffer()
  let peakLevel = 0
  for (let offset = 0; offset < pixels.length; offset += 3) {
    peakLevel = Math.max(peakLevel, pixels[offset + 1], pixels[offset + 2])
  }
  return peakLevel
}

export async function rotateViewport(page) {
  const { width, height } = page.viewportSize()
  await page.setViewportSize({ width: height, height: width })
  await waitForDisplayFrames(page, LAYOUT_FRAME_COUNT)
}

/** Runs in the page. Controls the scroll views of the open dialog, or else those of the screen. */
function createScroller(maxHeight) {
  const root = document.querySelector('[role=dialog]') ?? document.body
  const views = [...root.querySelectorAll('div')].filter(
    (view) =>
      view.clientHeight > 0 &&
      view.scrollHeight > view.clientHeight &&
      view.scrollHeight <= maxHeight &&
      getComputedStyle(view).overflowY === 'auto'
  )
  const initialOffsets = views.map((view) => view.scrollTop)

  return {
    pageCount: Math.max(
      1,
      ...views.map((view) => Math.ceil(view.scrollHeight / view.clientHeight))
    ),
    showPage(pageIndex) {
      for (const view of views) view.scrollTop = pageIndex * view.clientHeight
    },
    restoreOffsets() {
      for (const [index, view] of views.entries()) view.scrollTop = initialOffsets[index]
    },
  }
}

/**
 * Fails unless every pixel is red or black, from the top of the screen's content to its end. The
 * screenshots are kept as test-output/night/<name>-<width>-<page>.png.
 */
export async function expectNightScreen(app, name) {
  const scroller = await app.page.evaluateHandle(createScroller, MAX_SCROLLED_HEIGHT)
  const pageCount = await scroller.evaluate((handle) => handle.pageCount)

  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    await scroller.evaluate((handle, index) => handle.showPage(index), pageIndex)
    const screenshotName = `night/${name}-${app.page.viewportSize().width}-${pageIndex + 1}`
    const peakLevel = await measurePeakLevel(await app.saveScreenshot(screenshotName))
    if (peakLevel > MAX_NIGHT_LEVEL) {
      throw new Error(`${screenshotName}.png has a green or blue level of ${peakLevel}`)
    }
  }
  await scroller.evaluate((handle) => handle.restoreOffsets())
}

/** Runs `expectNightScreen` in both orientations, and ends in the one that it started in. */
export async function expectNightColors(app, name) {
  for (let rotationCount = 0; rotationCount < 2; rotationCount += 1) {
    await expectNightScreen(app, name)
    await rotateViewport(app.page)
  }
}
