import sharp from 'sharp'
import { ORION_NEBULA } from '../../browser/support/openGuide'
import { openSetupTab } from '../../browser/support/openSetupTab'
import { openTarget } from '../../browser/support/targetScreens'
import { exchangeMessage, findServerPorts } from '../../support/tcpClient'
import { startTour } from './tourDriver'

const COLOR_PHOTO_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="1280" height="960" viewBox="0 0 640 480">
    <rect width="640" height="480" fill="#40c0ff"/>
    <rect y="320" width="640" height="160" fill="#20e040"/>
    <circle cx="320" cy="200" r="60" fill="#ffffff"/>
  </svg>`
// A star field behind Align's panels stays well below this.
const MIN_PHOTO_MEAN_RED = 40
const MAX_FRAME_COUNT = 20
const FRAME_INTERVAL_MS = 1000

async function visitGuide({ page, tapControl, scanScreen, pointAt, setConditions, advanceClock }) {
  await openTarget(page, 'M42')
  await setConditions({ isLensCapped: true })
  await tapControl('Guide')
  await scanScreen('Guide-searching', /^(Searching|Solving|Lost)$/)
  await setConditions({ isLensCapped: false })
  await scanScreen('Guide-guiding', /^Guiding$/)
  await pointAt(ORION_NEBULA)
  await scanScreen('Guide-centered', 'Look through the eyepiece')
  await setConditions({ isCameraInterrupted: true })
  await advanceClock(10_000)
  await scanScreen('Guide-lost-with-camera-notice', /^Lost|About there/)
  await setConditions({ isCameraInterrupted: false })
}

async function visitConnections(
  { page, tapControl, fillField, scanScreen, waitForText },
  serverPorts
) {
  await openSetupTab(page, 'Connections')
  await tapControl('SkySafari')
  await scanScreen('ClientSetupDialog', 'Meade LX200 Classic')
  await tapControl('Turn on LX200')
  await tapControl('Close')
  await page.getByRole('switch', { name: 'LX200 server', checked: true }).waitFor()
  await exchangeMessage(serverPorts.lx200, ':Sr00:00:00#:Sd-80*00:00#:MS#')
  await waitForText(':MS#')
  await fillField('INDI port', '80')
  await tapControl('INDI server', 'switch')
  await scanScreen('Connections', 'It is below the horizon.')
}

async function measureMeanRed(page) {
  const { channels } = await sharp(await page.screenshot()).stats()
  return channels[0].mean
}

/** Resolves once the photo is drawn, so that a black preview cannot pass the scan. */
async function showColorPhoto({ page, tapControl, advanceClock }) {
  const buffer = await sharp(Buffer.from(COLOR_PHOTO_SVG)).png().toBuffer()
  await tapControl('Show simulator')
  await tapControl('Camera')
  await page.locator('[type=file]').setInputFiles({ name: 'a.png', mimeType: 'image/png', buffer })
  await page.getByText('Remove the photo').waitFor()
  await tapControl('Hide simulator')

  for (let frameCount = 0; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    await advanceClock(FRAME_INTERVAL_MS)
    if ((await measureMeanRed(page)) >= MIN_PHOTO_MEAN_RED) return
  }
  throw new Error(`The preview did not show the photo within ${MAX_FRAME_COUNT} frames`)
}

async function visitAlign(tour) {
  const { page, tapControl, scanScreen } = tour
  await tapControl('Telescopes', 'tab')
  await tapControl('Align')
  await scanScreen('Align-solved', 'then tap Aligned')
  await tapControl('Other star')
  await scanScreen('StarChoiceDialog', 'Which star')
  await page.getByRole('dialog').getByRole('radio').first().click()
  await tapControl('Mounting the phone')
  await scanScreen('Align-mounting', 'Any firm holder')
  await tapControl('Done')

  await showColorPhoto(tour)
  await scanScreen('Align-color-photo', 'Not solved')
  await tapControl('Exposure')
  await scanScreen('Align-exposure', 'Dark site')
}

async function visitGuideNextMorning({ tapControl, scanScreen, setTime }) {
  await setTime('2027-01-08T10:00Z')
  await tapControl('Guide', 'tab')
  await scanScreen('Guide-warning', 'This target has set')
}

/** A subscriber at the telescope. The simulator's panel supplies the photo. */
export async function runObservingTour() {
  const serverPorts = await findServerPorts()
  const tour = await startTour({
    setup: 'aligned',
    premium: true,
    hasPanel: true,
    settings: { serverPorts },
  })
  await visitGuide(tour)
  await visitConnections(tour, serverPorts)
  await visitAlign(tour)
  await visitGuideNextMorning(tour)
}
