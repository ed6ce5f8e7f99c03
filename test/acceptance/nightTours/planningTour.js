import { MS_PER_MINUTE } from '../../../utils/units'
import { getTargetRow } from '../../browser/support/targetScreens'
import { startTour } from './tourDriver'

async function visitFilterDialogs({ tapControl, scanOrientation }) {
  await tapControl('Type')
  await scanOrientation('Catalog-type-filter', 'Show only')
  await tapControl('Done')
  await tapControl(/^Mag ≤|^Any mag/)
  await scanOrientation('Catalog-magnitude-filter', 'Faintest magnitude')
  await tapControl('No limit')
}

async function visitCatalog(tour) {
  const { page, tapControl, fillField, scanScreen, rotateToPortrait } = tour
  await tapControl('Catalog', 'tab')
  // The scan between these visits rotates, so the dialogs are seen in each orientation.
  await visitFilterDialogs(tour)
  await scanScreen('Catalog', 'Alt ')
  await visitFilterDialogs(tour)
  await fillField('Search', 'no such object')
  await tapControl('123')
  await scanScreen('Catalog-no-match', 'No match')

  await rotateToPortrait()
  await fillField('Search', 'M42')
  await getTargetRow(page, 'M42').first().click()
  await tapControl('Favorite', 'checkbox')
  await scanScreen('TargetDetail', 'Transits')
}

async function visitLog({ page, tapControl, fillField, scanScreen }) {
  await tapControl('Log')
  // The misspelling would draw a spelling mark.
  await fillField('Notes', 'Four stars in the Trapezium.\nGreenish wngs.')
  await scanScreen('ObservationForm', 'Seeing')
  await tapControl('Save')
  await tapControl('Back')
  await tapControl('Log', 'tab')
  await scanScreen('Log', 'Trapezium')
  await page.getByTestId('observation-tile').click()
  await tapControl('Delete')
  await scanScreen('ObservationForm-delete', 'Delete this observation?')
  await tapControl('Delete')
}

async function visitOwnTargets({ page, tapControl, fillField, scanScreen }) {
  await tapControl('Catalog', 'tab')
  await tapControl('Clear search')
  await tapControl('My targets', 'tab')
  await tapControl('Add target')
  await scanScreen('UserObjectForm', 'Right ascension')
  await tapControl('Comet', 'radio')
  await fillField('Name', 'ATLAS')
  await tapControl('Look up by name')
  await scanScreen('CometChoiceDialog', 'Which comet?')
  await page.getByRole('dialog').getByText('ATLAS').first().click()
  await scanScreen('UserObjectForm-comet', 'The elements are filled in')
  await tapControl('Back')
  await tapControl('Discard')
}

async function visitBestTonight({ tapControl, scanScreen, setTime, advanceClock }) {
  await tapControl('Tonight', 'tab')
  await scanScreen('BestTonight', 'Pleiades')
  await setTime('2027-01-08T12:00Z')
  await advanceClock(10 * MS_PER_MINUTE)
  await scanScreen('BestTonight-daylight', 'Nothing suitable now')
}

/** A subscriber who browses, logs and adds a comet. */
export async function runPlanningTour() {
  const tour = await startTour({ setup: 'telescope', premium: true })
  await visitCatalog(tour)
  await visitLog(tour)
  await visitOwnTargets(tour)
  await visitBestTonight(tour)
}
