import { loadStores } from '../../stores/loadStores'
import { createMemoryStorage } from '../support/memoryStorage'
import { createTestServices } from '../support/testServices'
import { createFormatOneStorage } from './formatOneStorage'

const DAMAGED_SETTINGS = JSON.stringify({ format: 1, data: { latitude: 45, magLimit: 'nine' } })

async function openStores(storage) {
  const stores = await loadStores(createTestServices({ storage }))
  await stores.observations.getState().loadObservations()
  await stores.repository.flushWrites()
  return stores
}

/** Runs `applyChange`, and returns what a crash after each write would have left in storage. */
async function captureEachWrite(storage, applyChange) {
  const snapshots = []
  const takeSnapshot = () => snapshots.push(createMemoryStorage(new Map(storage.entries)))
  const stores = await openStores({
    ...storage,
    setItem: (key, text) => storage.setItem(key, text).then(takeSnapshot),
    removeItem: (key) => storage.removeItem(key).then(takeSnapshot),
  })

  applyChange(stores)
  await stores.repository.flushWrites()
  expect(snapshots.length).toBeGreaterThan(2)
  return snapshots
}

async function reopenAfterEachWrite(applyChange) {
  return Promise.all(
    (await captureEachWrite(createFormatOneStorage(), applyChange)).map(openStores)
  )
}

function listDanglingIds({ telescopes, alignments, activeTelescopeId }) {
  return [activeTelescopeId, ...alignments.map(({ telescopeId }) => telescopeId)].filter(
    (id) => id !== null && !telescopes.some((telescope) => telescope.id === id)
  )
}

test.each([
  ['deleting the active telescope', (state) => state.deleteTelescope(state.activeTelescopeId)],
  ['adding a telescope', (state) => state.addTelescope(state.telescopes[0])],
])('a crash while %s leaves no reference to a missing one', async (_name, applyChange) => {
  const reopened = await reopenAfterEachWrite((stores) => applyChange(stores.telescopes.getState()))

  for (const stores of reopened) {
    expect(listDanglingIds(stores.telescopes.getState())).toEqual([])
    expect(stores.observations.getState().observations).toHaveLength(2)
    expect(stores.repository.statusStore.getState().damagedCount).toBe(0)
  }
})

test('a crash while aligning again never leaves the telescope unaligned', async () => {
  const reopened = await reopenAfterEachWrite((stores) => {
    const { alignments, addAlignment } = stores.telescopes.getState()
    addAlignment({ ...alignments[0], rollDeg: 90 })
  })

  for (const stores of reopened) expect(stores.telescopes.getState().alignments).not.toEqual([])
})

test('a crash while saving a note keeps it as a draft or as an entry', async () => {
  let draft
  const reopened = await reopenAfterEachWrite(({ observations, observationDrafts }) => {
    draft = observationDrafts.getState().drafts[0]
    observations.getState().saveObservation(draft)
    observationDrafts.getState().deleteDraft(draft.id)
  })

  for (const { observations, observationDrafts } of reopened) {
    const entries = [
      ...observations.getState().observations,
      ...observationDrafts.getState().drafts,
    ]
    expect(entries.map(({ notes }) => notes)).toContain(draft.notes)
  }
})

test('a crash while repairing a damaged record keeps its original text', async () => {
  const damagedStorage = createFormatOneStorage()
  await damagedStorage.setItem('skytiller/settings', DAMAGED_SETTINGS)

  for (const storage of await captureEachWrite(damagedStorage, () => {})) {
    expect((await openStores(storage)).settings.getState().latitude).toBe(45)
    expect([...storage.entries.values()]).toContain(DAMAGED_SETTINGS)
  }
})
