import { getFinderScene } from '../../dev/panel/drawing/drawFinder'
import { createSimulator } from '../../dev/simulator/createSimulator'
import { createVirtualClock } from '../support/virtualClock'
import {
  followCues,
  getButton,
  getStatus,
  startGuiding,
  submitTelescope,
} from './support/observerSteps'
import { openApp, VIEWPORTS } from './support/openApp'

const M31 = { raDeg: 10.685, decDeg: 41.269 }
const NGC_104 = { raDeg: 6.022, decDeg: -72.081 }

/** Clicks where the panel's finder draws the star that it labels `name`. */
async function clickFinderStar(app, name) {
  const finder = app.page.getByRole('img', { name: 'Finder view' })
  const replica = createSimulator({
    clock: createVirtualClock(await app.callDev('clock.getTimeMs')),
  })
  replica.tube.setAxisAngles(await app.callDev('simulator.tube.getAxisAngles'))
  const { namedSources } = getFinderScene(replica, await finder.boundingBox())
  const { x, y } = namedSources.find((source) => source.name === name)
  await finder.click({ position: { x, y } })
}

test('from a fresh install, the on-screen numbers bring a distant target into the eyepiece', async () => {
  const app = await openApp({
    hasPanel: true,
    viewport: VIEWPORTS.desktop,
    conditions: { phone: { offAxisDeg: 5 } },
  })
  const { page } = app
  await getButton(page, 'Allow camera and location').click()
  await getButton(page, 'Continue').click()
  await submitTelescope(page, { name: 'Garden Dob', focalLengthMm: 1200, eyepieceFovArcmin: 30 })

  await app.pauseClock()
  await getButton(page, 'Align').click()
  await app.advanceUntilVisible(getStatus(page, 'Solved'))
  await clickFinderStar(app, await page.getByTestId('align-star').innerText())
  await app.advanceClock(3000)
  await getButton(page, 'Aligned').click()
  await app.advanceUntilVisible(page.getByRole('textbox', { name: 'Search' }))

  await startGuiding(app, 'M31')
  expect(await app.getSeparationDeg(M31)).toBeGreaterThan(60)
  await followCues(app)

  await getStatus(page, 'Centered').waitFor()
  expect(await app.getSeparationDeg(M31)).toBeLessThan(0.15)
})

test('after the setup shortcut, a southern equatorial mount with a mirror reaches its target', async () => {
  const app = await openApp({
    hasPanel: true,
    viewport: VIEWPORTS.desktop,
    site: { latitude: -35 },
    conditions: { mount: 'eq', phone: { mirrored: true, rollDeg: 90 } },
  })
  const shortcutButton = getButton(app.page, 'Set up and align for me')
  await app.pauseClock()
  await shortcutButton.click()
  await app.advanceUntilVisible(shortcutButton)

  await startGuiding(app, 'NGC 104')
  await followCues(app)

  await getStatus(app.page, 'Centered').waitFor()
  expect(await app.getSeparationDeg(NGC_104)).toBeLessThan(0.15)
})
