import { createStore } from 'zustand/vanilla'
import { observationSchema } from '../utils/observationSchema'

const COLLECTION = 'observations'

function insertByTime(observations, observation) {
  const olderIndex = observations.findIndex((item) => item.observedAt <= observation.observedAt)
  const index = olderIndex === -1 ? observations.length : olderIndex
  return observations.slice(0, index).concat(observation, observations.slice(index))
}

/**
 * The log, newest first, with one storage key per entry. It can hold thousands of entries, so
 * nothing is read at start-up: the first screen that needs it calls `loadObservations`.
 * `loadStatus` is `idle`, `loading`, `loaded` or `failed`.
 */
export function createObservationsStore(repository) {
  // Entries saved or deleted since start-up. Memory is newer than what a pending read returns.
  const changedIds = new Set()

  return createStore((set, get) => {
    function omitObservation(id) {
      changedIds.add(id)
      return get().observations.filter((observation) => observation.id !== id)
    }

    return {
      loadStatus: 'idle',
      observations: [],

      async loadObservations() {
        if (['loading', 'loaded'].includes(get().loadStatus)) return
        set({ loadStatus: 'loading' })
        let stored
        try {
          stored = await repository.loadCollection(COLLECTION, observationSchema)
        } catch {
          set({ loadStatus: 'failed' })
          return
        }
        const observations = get()
          .observations.concat(stored.filter(({ id }) => !changedIds.has(id)))
          .sort((first, second) => second.observedAt - first.observedAt)
        set({ loadStatus: 'loaded', observations })
      },

      /** Creates the entry with `fields.id`, or replaces it. */
      saveObservation(fields) {
        const observation = observationSchema.parse(fields)
        repository.saveRecord(`${COLLECTION}/${observation.id}`, observation)
        set({ observations: insertByTime(omitObservation(observation.id), observation) })
      },

      deleteObservation(id) {
        repository.removeRecord(`${COLLECTION}/${id}`)
        set({ observations: omitObservation(id) })
      },
    }
  })
}
