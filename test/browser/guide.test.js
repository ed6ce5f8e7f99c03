import { getButton, getStatus } from './support/observerSteps'
import { openApp } from './support/openApp'
import { openGuide, ORION_NEBULA } from './support/openGuide'
import { openSetupTab } from './support/openSetupTab'
import { retryAssertion } from './support/retryAssertion'
import { openTab } from './support/targetScreens'

test('Guide leads through each missing prerequisite in turn', async () => {
  const app = await openApp({ setup: 'located', nightMode: 'off' })
  const guideTab = app.page.getByRole('tab', { name: 'Guide' })

  await guideTab.click()
  await getButton(app.page, 'Choose a telescope').click()
  await getButton(app.page, 'Add telescope').waitFor()
  await app.callDev('shortcuts.addTelescope')
  await guideTab.click()
  await getButton(app.page, 'Align').click()

  await getButton(app.page, 'Aligned').waitFor()
  expect(await app.page.getByRole('tab', { selected: true }).innerText()).toContain('Setup')
})

test('"I have it centered" corrects a knocked phone, and Undo takes that back', async () => {
  const app = await openGuide()
  await app.callDev('simulator.knockPhone', 2)
  await app.pointAt(ORION_NEBULA)
  await app.advanceClock(3000)
  await getStatus(app.page, 'Guiding').waitFor()

  await getButton(app.page, 'I have it centered').click()
  await app.advanceUntilVisible(getStatus(app.page, 'Centered'))
  await getButton(app.page, 'Undo').click()

  await app.advanceUntilVisible(getStatus(app.page, 'Guiding'))
  await retryAssertion(async () => expect(await getButton(app.page, 'Undo').count()).toBe(0))
})

test('under cloud, an arrival on the gyroscope is shown as an estimate', async () => {
  const app = await openGuide()
  for (const push of [{ rightDeg: 15 }, { upDeg: -15 }]) {
    await app.pushTube(push)
    await app.advanceClock(3000)
  }

  await app.setConditions({ cloudCover: 1 })
  await app.advanceClock(1500)
  await app.pointAt(ORION_NEBULA)

  await app.advanceUntilVisible(getStatus(app.page, 'About there (estimated)'))
  await retryAssertion(async () =>
    expect(await app.page.getByTestId('crosshair-estimated').count()).toBe(1)
  )
})

test('a target that sets gives way to "Below horizon"', async () => {
  const app = await openGuide()
  await app.setTime('2027-01-08T04:30:00Z')

  await app.advanceUntilVisible(app.page.getByText('This target has set'))
  await retryAssertion(async () =>
    expect(await app.page.getByTestId('cue-altitude').innerText()).not.toContain('°')
  )
})

test('the arrows give way to a warning when the tube nears the Sun', async () => {
  const app = await openGuide()
  await app.pointAt('Betelgeuse')
  await app.advanceClock(3000)
  // At the June solstice the Sun is 16° from Betelgeuse.
  await app.setTime('2027-06-21T11:30:00Z')

  await app.advanceUntilVisible(app.page.getByText('Stop: the Sun is near'))
  await retryAssertion(async () =>
    expect(await app.page.getByTestId('cue-azimuth').innerText()).not.toContain('°')
  )
})

test('the next night, the session is restored and its old alignment only warns', async () => {
  const app = await openGuide()
  await app.setTime('2027-01-08T21:00:00Z')
  await app.restartApp()

  await app.advanceUntilVisible(getStatus(app.page, 'Guiding'))
  expect(await app.page.getByRole('alert').innerText()).toContain('Aligned over 12 hours ago.')
})

test('Back releases the camera', async () => {
  const app = await openGuide()
  await getButton(app.page, 'Back').click()
  await app.advanceClock(60_000)
  const { frameCount } = await app.getOutputs()

  await app.advanceClock(5000)
  expect(await app.getOutputs()).toMatchObject({ frameCount, isKeptAwake: false })
})

test('night mode goes on with one tap, and off only after a question', async () => {
  const { page } = await openGuide()
  await getButton(page, 'Turn night mode on').click()
  await getButton(page, 'Turn night mode off').click()
  expect(await getButton(page, 'Turn night mode on').count()).toBe(0)

  await getButton(page, 'Turn off').click()
  await getButton(page, 'Turn night mode on').waitFor()
})

test('Align draws no preview while Guide is in front of it', async () => {
  const app = await openGuide()
  await openSetupTab(app.page, 'Telescopes')
  await getButton(app.page, 'Align').click()
  await app.advanceUntilVisible(getStatus(app.page, 'Solved'))

  await openTab(app.page, 'Guide')
  await app.advanceUntilVisible(getStatus(app.page, 'Guiding'))

  await app.page.getByLabel('Camera picture').waitFor({ state: 'detached' })
})
