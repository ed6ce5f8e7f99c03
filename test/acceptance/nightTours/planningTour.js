import { MS_PER_MINUTE } from '../../../utils/units'
import { getTargetRow } from '../../browser/support/targetScreens'
import { startTour } from './tourDriver'

async function visitFilterDialogs({ tap, scanOrientation }) {
  await tap('Type')
  await scanOrientation('Catalog-type-filter', 'Show only')
  await tap('Done')
  await tap(/^Mag ≤|^Any mag/)
  await scanOrientation('Catalog-magnitude-filter', 'Faintest magnitude')
  await tap('No limit')
}

async function visitCatalog(tour) {
  const { page, tap, fill, scan, rotateToPortrait } = tour
  await tap('Catalog', 'tab')
  // The scan between these visits rotates, so the dialogs are seen in each orientation.
  await visitFilterDialogs(tour)
  await scan('Catalog', 'Alt ')
  await visitFilterDialogs(tour)
  await fill('Search', 'no such object')
  await tap('123')
  await scan('Catalog-no-match', 'No match')

  await rotateToPortrait()
  await fill('Search', 'M42')
  await getTargetRow(page, 'M42').first().click()
  await tap('Favorite', 'checkbox')
  await scan('TargetDetail', 'Transits')
}

async function visitLog({ page, tap, fill, scan }) {
  await tap('Log')
  // The misspelling would draw a spelling mark.
  await fill('Notes', 'Four stars in the Trapezium.\nGreenish wngs.')
  await scan('ObservationForm', 'Seeing')
  await tap('Save')
  await tap('Back')
  await tap('Log', 'tab')
  await scan('Log', 'Trapezium')
  await page.getByTestId('observation-tile').click()
  await tap('Delete')
  await scan('ObservationForm-delete', 'Delete this observation?')
  await tap('Delete')
}

async function visitOwnTargets({ page, tap, fill, scan }) {
  await tap('Catalog', 'tab')
  await tap('Clear search')
  await tap('My targets', 'tab')
  await tap('Add target')
  await scan('UserObjectForm', 'Right ascension')
  await tap('Comet', 'radio')
  await fill('Name', 'ATLAS')
  await tap('Look up by name')
  await scan('CometChoiceDialog', 'Which comet?')
  await page.getByRole('dialog').getByText('ATLAS').first().click()
  await scan('UserObjectForm-comet', 'The elements are filled in')
  await tap('Back')
  await tap('Discard')
}

async function visitBestTonight({ tap, scan, setTime, advanceClock }) {
  await tap('Tonight', 'tab')
  await scan('BestTonight', 'Pleiades')
  await setTime('2027-01-08T12:00Z')
  await advanceClock(10 * MS_PER_MINUTE)
  await scan('BestTonight-daylight', 'Nothing suitable now')
}

/** A subscriber who browses, logs and adds a comet. */
export async function runPlanningTour() {
  const tour = await startTour({ setup: 'telescope', premium: true })
  await visitCatalog(tour)
  await visitLog(tour)
  await visitOwnTargets(tour)
  await visitBestTonight(tour)
}
