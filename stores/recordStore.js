import { createStore } from 'zustand/vanilla'

function resetInvalidFields(schema, data) {
  const validEntries = Object.entries(schema.shape)
    .filter(([name, fieldSchema]) => fieldSchema.safeParse(data?.[name]).success)
    .map(([name]) => [name, data?.[name]])
  return schema.parse(Object.fromEntries(validEntries))
}

/**
 * Loads a store whose state is one persisted record plus `updateFields(changes)`.
 * Every field of `schema` needs a default, for a fresh install and for a damaged value.
 */
export async function loadRecordStore(repository, path, schema) {
  const repairRecord = (data) => resetInvalidFields(schema, data)
  const record = (await repository.loadRecord(path, schema, repairRecord)) ?? schema.parse({})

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
