import { z } from 'zod'
import { createRuntimeLoader } from '../../runtime/runtimeLoader'
import { createRepository } from '../../stores/repository'
import { loadSettingsStore } from '../../stores/settingsStore'
import { createMemoryStorage } from '../support/memoryStorage'
import { createTestServices } from '../support/testServices'
import { createVirtualClock } from '../support/virtualClock'

const noteSchema = z.object({ text: z.string() })

function encodeRecord(data, format = 1) {
  return JSON.stringify({ format, data })
}

function openRepository(entries = {}) {
  const storage = createMemoryStorage(new Map(Object.entries(entries)))
  return { storage, repository: createRepository({ storage, clock: createVirtualClock() }) }
}

describe.each([
  ['cut short', '{"format":1,"data":{"te'],
  ['empty', ''],
  ['null', 'null'],
  ['of the wrong shape', encodeRecord({ text: 7 })],
])('a record that is %s', (_name, damagedText) => {
  const entries = {
    'skytiller/notes/a': damagedText,
    'skytiller/notes/b': encodeRecord({ text: 'intact' }),
  }

  test('is counted, and costs no other record', async () => {
    const { repository } = openRepository(entries)
    expect(await repository.loadCollection('notes', noteSchema)).toEqual([{ text: 'intact' }])
    expect(repository.statusStore.getState().damagedCount).toBe(1)
  })

  test('is kept when its key is written again', async () => {
    const { repository, storage } = openRepository(entries)
    await repository.loadCollection('notes', noteSchema)
    await repository.saveRecord('notes/a', { text: 'new' })
    expect([...storage.entries.values()]).toContain(damagedText)
  })
})

describe('settings with one invalid field', () => {
  const damagedText = encodeRecord({ latitude: 48.85, magLimit: 'nine', nightMode: 'on' })

  test('keep every other field', async () => {
    const { repository } = openRepository({ 'skytiller/settings': damagedText })
    const settings = (await loadSettingsStore(repository)).getState()
    expect(settings).toMatchObject({ latitude: 48.85, magLimit: 10, nightMode: 'on' })
  })

  test('are repaired once, beside a copy of the original', async () => {
    const { repository, storage } = openRepository({ 'skytiller/settings': damagedText })
    await loadSettingsStore(repository)
    await repository.flushWrites()

    const reopened = openRepository(Object.fromEntries(storage.entries)).repository
    expect((await loadSettingsStore(reopened)).getState().latitude).toBe(48.85)
    expect(reopened.statusStore.getState().damagedCount).toBe(0)
    expect([...storage.entries.values()]).toContain(damagedText)
  })
})

test('a record of a newer format is neither read, replaced nor removed', async () => {
  const entries = { 'skytiller/notes/a': encodeRecord({ paragraphs: [] }, 2) }
  const { repository, storage } = openRepository(entries)

  expect(await repository.loadRecord('notes/a', noteSchema)).toBeUndefined()
  await repository.saveRecord('notes/a', { text: 'new' })
  await repository.removeRecord('notes/a')

  expect(Object.fromEntries(storage.entries)).toEqual(entries)
  expect(repository.statusStore.getState().newerCount).toBe(1)
})

test('a failed write holds back later ones until a retry stores them in order', async () => {
  const { repository, storage } = openRepository()
  const setItem = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'))

  repository.saveRecord('notes/a', { text: 'first' })
  expect(await repository.saveRecord('notes/b', { text: 'second' })).toBe(false)
  expect(repository.statusStore.getState().hasFailedWrite).toBe(true)

  setItem.mockRestore()
  expect(await repository.flushWrites()).toBe(true)
  expect([...storage.entries.keys()]).toEqual(['skytiller/notes/a', 'skytiller/notes/b'])
  expect(repository.statusStore.getState().hasFailedWrite).toBe(false)
})

test.each(['multiGet', 'getAllKeys'])(
  'a failed %s at start-up writes nothing and can be retried',
  async (methodName) => {
    const entries = { 'skytiller/settings': encodeRecord({ magLimit: 12 }) }
    const { storage } = openRepository(entries)
    jest.spyOn(storage, methodName).mockRejectedValueOnce(new Error('Database is locked'))
    const loadRuntime = createRuntimeLoader(createTestServices({ storage }))

    await expect(loadRuntime()).rejects.toMatchObject({ name: 'StorageReadError' })
    expect(Object.fromEntries(storage.entries)).toEqual(entries)
    expect((await loadRuntime()).stores.settings.getState().magLimit).toBe(12)
  }
)
