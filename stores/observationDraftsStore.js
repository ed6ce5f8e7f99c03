import { createStore } from 'zustand/vanilla'
import { observationDraftSchema } from '../utils/observationSchema'

const COLLECTION = 'observationDrafts'

/** Unsaved observation forms, stored at each change because a cold phone can switch off. */
export async function loadObservationDraftsStore(repository) {
  const drafts = await repository.loadCollection(COLLECTION, observationDraftSchema)

  return createStore((set, get) => ({
    drafts,

    saveDraft(values) {
      const draft = observationDraftSchema.parse(values)
      repository.saveRecord(`${COLLECTION}/${draft.id}`, draft)
      set({ drafts: [draft, ...get().drafts.filter(({ id }) => id !== draft.id)] })
    },

    deleteDraft(draftId) {
      const remainingDrafts = get().drafts.filter(({ id }) => id !== draftId)
      if (remainingDrafts.length === get().drafts.length) return
      repository.removeRecord(`${COLLECTION}/${draftId}`)
      set({ drafts: remainingDrafts })
    },
  }))
}
