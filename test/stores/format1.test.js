import { loadStores } from '../../stores/loadStores'
import * as repositoryModule from '../../stores/repository'
import { startNight } from '../support/simulatedNight'
import { createTestServices } from '../support/testServices'
import { createFormatOneStorage, FORMAT_ONE_RECORDS } from './formatOneStorage'

// For each kind of record, where its data is found once the stores have loaded.
const DATA_SELECTORS = {
  activeTelescopeId: (states) => [states.telescopes.activeTelescopeId],
  alignments: (states) => states.telescopes.alignments,
  cameraFocus: (states) => [states.cameraFocus],
  entitlement: (states) => [states.entitlement.entitlement],
  favorites: (states) => states.favorites.favorites,
  guide: (states) => [states.guide],
  lens: (states) => [states.lens],
  observationDrafts: (states) => states.observationDrafts.drafts,
  observations: (states) => states.observations.observations,
  serverSettings: (states) => [states.serverSettings],
  settings: (states) => [states.settings],
  telescopes: (states) => states.telescopes.telescopes,
  userObjects: (states) => states.userObjects.userObjects,
}

const getRecordKind = (key) => key.split('/')[1]

let states

beforeAll(async () => {
  const services = createTestServices({ storage: createFormatOneStorage() })
  services.clock.setTimeMs(FORMAT_ONE_RECORDS['skytiller/entitlement'].data.lastEvaluatedAt)
  const { repository, ...stores } = await loadStores(services)
  await stores.observations.getState().loadObservations()
  states = Object.fromEntries(
    Object.entries(stores).map(([name, store]) => [name, store.getState()])
  )
})

test.each(Object.keys(FORMAT_ONE_RECORDS))('%s of format 1 opens whole', (key) => {
  const { data } = FORMAT_ONE_RECORDS[key]
  const loadedValues = DATA_SELECTORS[getRecordKind(key)](states)
  expect(loadedValues).toContainEqual(
    typeof data === 'string' ? data : expect.objectContaining(data)
  )
})

test('the snapshot holds every kind of record that the app loads', async () => {
  const services = createTestServices()
  const repository = repositoryModule.createRepository(services)
  const loaders = [jest.spyOn(repository, 'loadRecord'), jest.spyOn(repository, 'loadCollection')]
  jest.spyOn(repositoryModule, 'createRepository').mockReturnValueOnce(repository)

  const stores = await loadStores(services)
  await stores.observations.getState().loadObservations()

  const loadedKinds = loaders.flatMap(({ mock }) => mock.calls.map(([path]) => path))
  expect(new Set(Object.keys(FORMAT_ONE_RECORDS).map(getRecordKind))).toEqual(new Set(loadedKinds))
})

test('the lens and alignment of format 1 still point the telescope', async () => {
  const setupNight = await startNight()
  const { entries } = setupNight.services.storage
  await setupNight.runtime.stores.repository.flushWrites()
  entries.clear()
  for (const [key, text] of createFormatOneStorage().entries) entries.set(key, text)

  const night = await setupNight.restartApp()
  await night.moveTo({ raDeg: 56.87, decDeg: 24.11 })
  expect(night.getPointingErrorArcmin()).toBeLessThan(3)
})
