import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { expectNightColors, MAX_NIGHT_LEVEL, measurePeakLevel } from '../browser/support/nightScan'
import { openApp } from '../browser/support/openApp'
import { runObservingTour } from './nightTours/observingTour'
import { runPlanningTour } from './nightTours/planningTour'
import { runSetupTour } from './nightTours/setupTour'
import { startTour } from './nightTours/tourDriver'
import { ROOT_DIRECTORY } from '../support/rootDirectory'

const TOUR_DIRECTORY = path.join(__dirname, 'nightTours')

/** Collects the frames that Chromium presents, as PNGs. Unlike screenshots, they show the caret. */
async function recordFrames(page) {
  const frames = []
  const session = await page.context().newCDPSession(page)
  session.on('Page.screencastFrame', ({ data, sessionId }) => {
    frames.push(Buffer.from(data, 'base64'))
    // The page may close before the last frame is acknowledged.
    session.send('Page.screencastFrameAck', { sessionId }).catch(() => {})
  })
  await session.send('Page.startScreencast', { format: 'png' })
  return frames
}

describe('check 10: in night mode no pixel has green or blue above 10%', () => {
  test('in First run, Telescopes, Settings, the Paywall and the empty screens', runSetupTour)
  test('in Best Tonight, Catalog, Target detail and Log', runPlanningTour)
  test('in Guide, Connections and Align, with a color photo in the preview', runObservingTour)

  test('in any frame from launch through typing, a dialog, a switch and transitions', async () => {
    const { page, restartApp, tapControl } = await startTour({ setup: 'located' })
    const frames = await recordFrames(page)

    await restartApp()
    await tapControl('Settings', 'tab')
    await tapControl('Share diagnostics', 'switch')
    await tapControl('Type it in', 'radio')
    await tapControl('Latitude', 'textbox')
    await tapControl('Erase')
    await tapControl('Use the phone’s keyboard')
    await tapControl('Cancel')

    const peakLevels = await Promise.all(frames.map(measurePeakLevel))
    expect(peakLevels.length).toBeGreaterThan(8)
    expect(Math.max(...peakLevels)).toBeLessThanOrEqual(MAX_NIGHT_LEVEL)
  })
})

test('the night scan fails in day mode', async () => {
  const app = await openApp({ nightMode: 'off' })
  await expect(expectNightColors(app, 'day-mode')).rejects.toThrow('level of 255')
})

test('every screen and dialog file has a scan named after it in a night tour', () => {
  const tourSource = readdirSync(TOUR_DIRECTORY)
    .map((file) => readFileSync(path.join(TOUR_DIRECTORY, file), 'utf8'))
    .join('')
  const names = ['screens', 'components']
    .flatMap((directory) => readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true }))
    .filter((file) => /\w(Screen|Dialog)\.js$/.test(file))
    .map((file) => path.basename(file).replace(/(Screen)?\.js$/, ''))

  expect(names.filter((name) => !tourSource.includes(`scanScreen('${name}`))).toEqual([])
})
