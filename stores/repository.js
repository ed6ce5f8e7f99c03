import { createStore } from 'zustand/vanilla'

export const STORAGE_FORMAT = 1
const KEY_PREFIX = 'skytiller/'
const DAMAGED_KEY_PREFIX = 'skytiller-damaged/'
// AsyncStorage.multiGet is quadratic in its key count, and the UI can run between batches.
const READ_BATCH_SIZE = 200

function throwReadError(cause) {
  const error = new Error('Reading from storage failed', { cause })
  error.name = 'StorageReadError'
  throw error
}

/** Classifies a stored string as `valid`, `newer` or `damaged`, with its `data` if it has any. */
function decodeRecord(text, schema) {
  let envelope
  try {
    envelope = JSON.parse(text)
  } catch {
    return { status: 'damaged' }
  }
  if (envelope?.format > STORAGE_FORMAT) return { status: 'newer' }
  const parsed = schema.safeParse(envelope?.data)
  if (!parsed.success) return { status: 'damaged', data: envelope?.data }
  return { status: 'valid', data: parsed.data }
}

function encodeRecord(data) {
  return JSON.stringify({ format: STORAGE_FORMAT, data })
}

/**
 * Stores one versioned record per key, so that a damaged record never costs another.
 * Writes reach `storage` in call order. A failed write holds back the later ones until a retry,
 * so the stored data always equals some earlier state of the app.
 */
export function createRepository({ storage, clock }) {
  const statusStore = createStore(() => ({ hasFailedWrite: false, damagedCount: 0, newerCount: 0 }))
  const newerKeys = new Set()
  const pendingWrites = []
  let lastFlush = Promise.resolve(true)
  let keyListing = null

  /** Lists every stored key. A long log makes that slow, so start-up's loads share one listing. */
  function listKeys() {
    keyListing ??= storage.getAllKeys().catch((cause) => {
      keyListing = null
      throwReadError(cause)
    })
    return keyListing
  }

  async function writePending() {
    try {
      while (pendingWrites.length > 0) {
        const { key, text } = pendingWrites[0]
        await (text === null ? storage.removeItem(key) : storage.setItem(key, text))
        pendingWrites.shift()
        keyListing = null
      }
    } catch {
      statusStore.setState({ hasFailedWrite: true })
      return false
    }
    statusStore.setState({ hasFailedWrite: false })
    return true
  }

  /** Resolves to whether every write so far has reached storage. Also retries a failed write. */
  function flushWrites() {
    lastFlush = lastFlush.then(writePending)
    return lastFlush
  }

  function enqueueWrite(key, text) {
    if (!newerKeys.has(key)) pendingWrites.push({ key, text })
    return flushWrites()
  }

  // The copy is written first, so an interruption cannot lose the original text.
  function replaceDamagedRecord(key, text, repairedRecord) {
    enqueueWrite(`${DAMAGED_KEY_PREFIX}${clock.getTimeMs()}/${key}`, text)
    enqueueWrite(key, repairedRecord ? encodeRecord(repairedRecord) : null)
    statusStore.setState(({ damagedCount }) => ({ damagedCount: damagedCount + 1 }))
  }

  async function readRecords(keys, schema, repairRecord) {
    const records = []
    for (const [key, text] of await storage.multiGet(keys).catch(throwReadError)) {
      if (text === null) continue
      const { status, data } = decodeRecord(text, schema)
      if (status === 'valid') {
        records.push(data)
      } else if (status === 'newer') {
        newerKeys.add(key)
        statusStore.setState({ newerCount: newerKeys.size })
      } else {
        const repairedRecord = repairRecord?.(data)
        replaceDamagedRecord(key, text, repairedRecord)
        if (repairedRecord) records.push(repairedRecord)
      }
    }
    return records
  }

  return {
    statusStore,
    flushWrites,

    /**
     * Resolves to the record at `path`, or undefined when it is absent or unreadable. The optional
     * `repairRecord(data)` returns what can be kept of data that fails `schema`.
     */
    async loadRecord(path, schema, repairRecord) {
      const [record] = await readRecords([KEY_PREFIX + path], schema, repairRecord)
      return record
    },

    /** Resolves to every readable record at `<collection>/<id>`, in no particular order. */
    async loadCollection(collection, schema) {
      const prefix = `${KEY_PREFIX}${collection}/`
      const keys = (await listKeys()).filter((key) => key.startsWith(prefix))
      const records = []
      for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
        records.push(...(await readRecords(keys.slice(start, start + READ_BATCH_SIZE), schema)))
      }
      return records
    },

    saveRecord(path, data) {
      return enqueueWrite(KEY_PREFIX + path, encodeRecord(data))
    },

    removeRecord(path) {
      return enqueueWrite(KEY_PREFIX + path, null)
    },
  }
}
