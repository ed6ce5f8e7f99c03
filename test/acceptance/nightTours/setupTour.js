import { injectStorageFailure } from '../../browser/support/injectStorageFailure'
import { openSetupTab } from '../../browser/support/openSetupTab'
import { startTour } from './tourDriver'

async function visitFirstRun({ page, tapControl, scanScreen, findControl }) {
  await findControl('button', 'Allow camera and location').hover()
  await page.mouse.down()
  await scanScreen('FirstRun-pressed-with-damaged-record', 'set aside')
  await page.mouse.move(0, 0)
  await page.mouse.up()
  await tapControl('Dismiss')
  await tapControl('Allow camera and location')
  await scanScreen('BrightScreenDialog', 'Bright screen ahead')
  await tapControl('Continue')
  await tapControl('Latitude', 'textbox')
  await tapControl('Continue')
  await scanScreen('FirstRun-typing', 'Enter a value')
  await tapControl('Later')
}

async function visitEmptyScreens({ tapControl, scanScreen }) {
  await scanScreen('Telescopes-empty', 'No telescopes yet')
  await tapControl('Connections', 'tab')
  await scanScreen('Connections-locked', 'part of Premium')
  await tapControl('Guide', 'tab')
  await scanScreen('Guide-camera-denied', 'Open settings')
  await tapControl('Log', 'tab')
  await scanScreen('Log-empty', 'No observations yet')
  await tapControl('Tonight', 'tab')
  await scanScreen('BestTonight-blocked', /part of Premium|needs your location/)
}

async function visitSettings({
  page,
  tapControl,
  fillField,
  scanScreen,
  findControl,
  callDev,
  waitForText,
}) {
  await openSetupTab(page, 'Settings')
  await tapControl('Share diagnostics', 'switch')
  await page.keyboard.press('Tab')
  await scanScreen('Settings-with-focus-ring', 'No location yet')
  await tapControl('Type it in', 'radio')
  await fillField('Latitude', '45')
  await findControl('textbox', 'Latitude').selectText()
  await scanScreen('LocationForm-selection', '45.00° N')
  await tapControl('Back')
  await scanScreen('DiscardDialog', 'Discard changes?')
  await tapControl('Discard')

  await tapControl('Data credits')
  await scanScreen('Settings-credits', 'Close')
  await tapControl('Close')

  await tapControl('See Premium')
  await waitForText('a year')
  await scanScreen('Paywall', 'Background solving')
  await callDev('billing.local.setBehavior', 'fail')
  await tapControl('Buy Premium')
  await tapControl('Continue')
  await scanScreen('Paywall-failed', 'could not be reached')
  await tapControl('Back')
}

async function visitTelescopes({ page, tapControl, fillField, scanScreen }) {
  await tapControl('Telescopes', 'tab')
  await tapControl('Add telescope')
  await tapControl('Save')
  await scanScreen('TelescopeForm-errors', 'Enter a name')
  await fillField('Name', 'Dobsonian')
  await fillField('Focal length', '1200')
  await tapControl('Work out the field')
  await fillField('Eyepiece focal length', '25')
  await scanScreen('FieldCalculatorDialog', 'Apparent field')
  await tapControl(/^Use \d/)
  await page.evaluate(injectStorageFailure, 'setItem')
  await tapControl('Save')
  await scanScreen('Telescopes-with-failed-write', 'not saved yet')
  await tapControl(/^Delete/)
  await scanScreen('ConfirmDialog', 'Delete Dobsonian?')
}

async function visitLoadFailure({ page, restartApp, scanScreen }) {
  const initScript = await page.addInitScript(injectStorageFailure, 'getItem')
  await restartApp()
  await initScript.dispose()
  await scanScreen('LoadFailure', 'Your data could not be read')
}

/** A new user who refuses both permissions. */
export async function runSetupTour() {
  const tour = await startTour({
    conditions: { permissionAnswer: 'denied' },
    storage: { 'skytiller/favorites/M31': '{"format":1,"da' },
  })
  await visitFirstRun(tour)
  await visitEmptyScreens(tour)
  await visitSettings(tour)
  await visitTelescopes(tour)
  await visitLoadFailure(tour)
}
