import { createStore } from 'zustand/vanilla'

/**
 * Loads a store whose state is one persisted record plus `updateFields(changes)`.
 * Every field of `schema` needs a default, which a fresh install starts from.
 */
export async function loadRecordStore(repository, path, schema) {
  const record = (await repository.loadRecord(path, schema)) ?? schema.parse({})

  return createStore((set, get) => ({
    ...record,
    updateFields(changes) {
      // Parsing first keeps an invalid value from reaching storage and damaging the record.
      const nextRecord = schema.parse({ ...get(), ...changes })
      const saved = repository.saveRecord(path, nextRecord)
      set(changes)
      return saved
    },
  }))
}
