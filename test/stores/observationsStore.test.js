import * as fc from 'fast-check'
import { loadStores } from '../../stores/loadStores'
import { createObservation } from '../support/createObservation'
import { createTestServices } from '../support/testServices'

/** Returns services whose storage holds `observations`. */
async function createServicesWithLog(observations) {
  const services = createTestServices()
  const stores = await loadStores(services)
  observations.forEach(stores.observations.getState().saveObservation)
  await stores.repository.flushWrites()
  return services
}

async function readLog(services) {
  const { observations } = await loadStores(services)
  await observations.getState().loadObservations()
  return observations.getState().observations
}

test('start-up reads no log entry', async () => {
  const services = await createServicesWithLog([createObservation()])
  const multiGet = jest.spyOn(services.storage, 'multiGet')

  await loadStores(services)

  expect(multiGet.mock.calls.flat(2).filter((key) => key.includes('/observations/'))).toEqual([])
})

test('start-up lists the stored keys once', async () => {
  const services = await createServicesWithLog([createObservation()])
  const getAllKeys = jest.spyOn(services.storage, 'getAllKeys')

  await loadStores(services)

  expect(getAllKeys).toHaveBeenCalledTimes(1)
})

test('a log of several read batches loads whole, newest first', async () => {
  const observations = Array.from({ length: 450 }, (_, index) =>
    createObservation({ id: `id-${index}`, observedAt: index })
  )

  expect(await readLog(await createServicesWithLog(observations))).toEqual(observations.reverse())
})

test('any sequence of saves keeps one entry per id, newest first', async () => {
  const saves = fc.array(fc.record({ id: fc.constantFrom('a', 'b', 'c'), observedAt: fc.nat(9) }))

  await fc.assert(
    fc.asyncProperty(saves, async (fieldSets) => {
      const { observations } = await loadStores(createTestServices())
      for (const fields of fieldSets) {
        observations.getState().saveObservation(createObservation(fields))
      }

      const timesById = new Map(fieldSets.map(({ id, observedAt }) => [id, observedAt]))
      const expectedTimes = [...timesById.values()].sort((first, second) => second - first)
      const times = observations.getState().observations.map(({ observedAt }) => observedAt)
      expect(times).toEqual(expectedTimes)
    })
  )
})

test('saving one entry writes only its own key', async () => {
  const services = await createServicesWithLog([createObservation({ id: 'other' })])
  const stores = await loadStores(services)
  await stores.observations.getState().loadObservations()
  const setItem = jest.spyOn(services.storage, 'setItem')

  stores.observations.getState().saveObservation(createObservation({ id: 'new' }))
  await stores.repository.flushWrites()

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['skytiller/observations/new'])
})

test('an entry saved before the log is read appears once', async () => {
  const stores = await loadStores(createTestServices())
  stores.observations.getState().saveObservation(createObservation())
  await stores.repository.flushWrites()

  await stores.observations.getState().loadObservations()

  expect(stores.observations.getState().observations).toEqual([createObservation()])
})

test('an entry deleted while the log is being read stays deleted', async () => {
  const services = await createServicesWithLog([createObservation({ id: 'deleted' })])
  const { observations } = await loadStores(services)
  jest.spyOn(services.storage, 'removeItem').mockReturnValue(new Promise(() => {}))

  const loading = observations.getState().loadObservations()
  observations.getState().deleteObservation('deleted')
  await loading

  expect(observations.getState().observations).toEqual([])
})

test('a failed read can be retried', async () => {
  const services = await createServicesWithLog([createObservation()])
  const { observations } = await loadStores(services)
  jest.spyOn(services.storage, 'multiGet').mockRejectedValueOnce(new Error('disk I/O error'))

  await observations.getState().loadObservations()
  expect(observations.getState().loadStatus).toBe('failed')

  await observations.getState().loadObservations()
  expect(observations.getState().observations).toEqual([createObservation()])
})

test('a failed listing of the keys can be retried', async () => {
  const services = await createServicesWithLog([createObservation()])
  const { observations, settings } = await loadStores(services)
  // A write discards the listing that start-up made.
  await settings.getState().updateFields({ magLimit: 9 })
  jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('disk I/O error'))

  await observations.getState().loadObservations()
  expect(observations.getState().loadStatus).toBe('failed')

  await observations.getState().loadObservations()
  expect(observations.getState().observations).toEqual([createObservation()])
})
