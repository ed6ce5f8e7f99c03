import { breakStorage } from '../../browser/support/breakStorage'
import { openSetupTab } from '../../browser/support/openSetupTab'
import { startTour } from './tourDriver'

async function visitFirstRun({ page, tap, scan, findControl }) {
  await findControl('button', 'Allow camera and location').hover()
  await page.mouse.down()
  await scan('FirstRun-pressed-with-damaged-record', 'set aside')
  await page.mouse.move(0, 0)
  await page.mouse.up()
  await tap('Dismiss')
  await tap('Allow camera and location')
  await scan('BrightScreenDialog', 'Bright screen ahead')
  await tap('Continue')
  await tap('Latitude', 'textbox')
  await tap('Continue')
  await scan('FirstRun-typing', 'Enter a value')
  await tap('Later')
}

async function visitEmptyScreens({ tap, scan }) {
  await scan('Telescopes-empty', 'No telescopes yet')
  await tap('Connections', 'tab')
  await scan('Connections-locked', 'part of Premium')
  await tap('Guide', 'tab')
  await scan('Guide-camera-denied', 'Open settings')
  await tap('Log', 'tab')
  await scan('Log-empty', 'No observations yet')
  await tap('Tonight', 'tab')
  await scan('BestTonight-blocked', /part of Premium|needs your location/)
}

async function visitSettings({ page, tap, fill, scan, findControl, callDev, waitForText }) {
  await openSetupTab(page, 'Settings')
  await tap('Share diagnostics', 'switch')
  await page.keyboard.press('Tab')
  await scan('Settings-with-focus-ring', 'No location yet')
  await tap('Type it in', 'radio')
  await fill('Latitude', '45')
  await findControl('textbox', 'Latitude').selectText()
  await scan('LocationForm-selection', '45.00° N')
  await tap('Back')
  await scan('DiscardDialog', 'Discard changes?')
  await tap('Discard')

  await tap('Data credits')
  await scan('Settings-credits', 'Close')
  await tap('Close')

  await tap('See Premium')
  await waitForText('a year')
  await scan('Paywall', 'Background solving')
  await callDev('billing.local.setBehavior', 'fail')
  await tap('Buy Premium')
  await tap('Continue')
  await scan('Paywall-failed', 'could not be reached')
  await tap('Back')
}

async function visitTelescopes({ page, tap, fill, scan }) {
  await tap('Telescopes', 'tab')
  await tap('Add telescope')
  await tap('Save')
  await scan('TelescopeForm-errors', 'Enter a name')
  await fill('Name', 'Dobsonian')
  await fill('Focal length', '1200')
  await tap('Work out the field')
  await fill('Eyepiece focal length', '25')
  await scan('FieldCalculatorDialog', 'Apparent field')
  await tap(/^Use \d/)
  await page.evaluate(breakStorage, 'setItem')
  await tap('Save')
  await scan('Telescopes-with-failed-write', 'not saved yet')
  await tap(/^Delete/)
  await scan('ConfirmDialog', 'Delete Dobsonian?')
}

async function visitLoadFailure({ page, restart, scan }) {
  const initScript = await page.addInitScript(breakStorage, 'getItem')
  await restart()
  await initScript.dispose()
  await scan('LoadFailure', 'Your data could not be read')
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
