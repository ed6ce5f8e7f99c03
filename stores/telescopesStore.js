import { z } from 'zod'
import { createStore } from 'zustand/vanilla'
import { alignmentSchema } from '../guidance/alignmentSchema'
import { telescopeSchema } from '../utils/telescopeSchema'

const ACTIVE_ID_PATH = 'activeTelescopeId'

function compareByCreation(first, second) {
  return first.createdAt - second.createdAt
}

/**
 * Telescope profiles and their alignments, oldest first. The active profile is one stored id
 * rather than a flag on each profile, so an interrupted change cannot leave two active.
 */
export async function loadTelescopesStore(repository, { clock, system }) {
  const [telescopes, alignments, activeId] = await Promise.all([
    repository.loadCollection('telescopes', telescopeSchema),
    repository.loadCollection('alignments', alignmentSchema),
    repository.loadRecord(ACTIVE_ID_PATH, z.string()),
  ])

  function createRecord(schema, fields) {
    return schema.parse({ ...fields, id: system.createUuid(), createdAt: clock.getTimeMs() })
  }

  return createStore((set, get) => ({
    telescopes: telescopes.sort(compareByCreation),
    alignments: alignments.sort(compareByCreation),
    activeTelescopeId: activeId ?? null,

    addTelescope(fields) {
      const telescope = createRecord(telescopeSchema, fields)
      repository.saveRecord(`telescopes/${telescope.id}`, telescope)
      set({ telescopes: [...get().telescopes, telescope] })
      get().activateTelescope(telescope.id)
      return telescope
    },

    updateTelescope(id, fields) {
      const previous = get().telescopes.find((telescope) => telescope.id === id)
      const updated = telescopeSchema.parse({ ...previous, ...fields })
      repository.saveRecord(`telescopes/${id}`, updated)
      set({ telescopes: get().telescopes.map((item) => (item === previous ? updated : item)) })
    },

    activateTelescope(id) {
      repository.saveRecord(ACTIVE_ID_PATH, id)
      set({ activeTelescopeId: id })
    },

    // References are removed before the profile, so an interruption leaves none dangling.
    deleteTelescope(id) {
      if (get().activeTelescopeId === id) {
        repository.removeRecord(ACTIVE_ID_PATH)
        set({ activeTelescopeId: null })
      }
      for (const alignment of get().alignments) {
        if (alignment.telescopeId === id) get().deleteAlignment(alignment.id)
      }
      repository.removeRecord(`telescopes/${id}`)
      set({ telescopes: get().telescopes.filter((telescope) => telescope.id !== id) })
    },

    addAlignment(fields) {
      const alignment = createRecord(alignmentSchema, fields)
      get().saveAlignment(alignment)
      return alignment
    },

    // A telescope keeps one alignment. The new one is written first, so it is never without.
    saveAlignment(alignment) {
      const { id, telescopeId } = alignment
      const replaced = get().alignments.filter((item) => item.telescopeId === telescopeId)
      const kept = get().alignments.filter((item) => !replaced.includes(item))
      repository.saveRecord(`alignments/${id}`, alignment)
      for (const item of replaced) repository.removeRecord(`alignments/${item.id}`)
      set({ alignments: [...kept, alignment].sort(compareByCreation) })
    },

    deleteAlignment(id) {
      repository.removeRecord(`alignments/${id}`)
      set({ alignments: get().alignments.filter((alignment) => alignment.id !== id) })
    },
  }))
}

export function selectActiveTelescope({ telescopes, activeTelescopeId }) {
  return telescopes.find((telescope) => telescope.id === activeTelescopeId) ?? null
}
