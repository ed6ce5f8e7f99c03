import { createStore } from 'zustand/vanilla'

export const STORAGE_FORMAT = 1
const KEY_PREFIX = 'skytiller/'
const DAMAGED_KEY_PREFIX = 'skytiller-damaged/'

/** Classifies a stored string as `valid` (with `data`), `newer` or `damaged`. */
function decodeRecord(text, schema) {
  let envelope
  try {
    envelope = JSON.parse(text)
  } catch {
    return { status: 'damaged' }
  }
  if (envelope?.format > STORAGE_FORMAT) return { status: 'newer' }
  const parsed = schema.safeParse(envelope?.data)
  return parsed.success ? { status: 'valid', data: parsed.data } : { status: 'damaged' }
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

  async function writePending() {
    try {
      while (pendingWrites.length > 0) {
        const { key, text } = pendingWrites[0]
        await (text === null ? storage.removeItem(key) : storage.setItem(key, text))
        pendingWrites.shift()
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

  function readEntries(entries, schema) {
    const records = []
    for (const [key, text] of entries) {
      if (text === null) continue
      const { status, data } = decodeRecord(text, schema)
      if (status === 'valid') {
        records.push(data)
      } else if (status === 'newer') {
        newerKeys.add(key)
        statusStore.setState({ newerCount: newerKeys.size })
      } else {
        enqueueWrite(`${DAMAGED_KEY_PREFIX}${clock.getTimeMs()}/${key}`, text)
        enqueueWrite(key, null)
        statusStore.setState(({ damagedCount }) => ({ damagedCount: damagedCount + 1 }))
      }
    }
    return records
  }

  return {
    statusStore,
    flushWrites,

    /** Resolves to the record at `path`, or undefined when it is absent or unreadable. */
    async loadRecord(path, schema) {
      return readEntries(await storage.multiGet([KEY_PREFIX + path]), schema)[0]
    },

    /** Resolves to every readable record at `<collection>/<id>`, in no particular order. */
    async loadCollection(collection, schema) {
      const prefix = `${KEY_PREFIX}${collection}/`
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix))
      return readEntries(await storage.multiGet(keys), schema)
    },

    saveRecord(path, data) {
      return enqueueWrite(KEY_PREFIX + path, JSON.stringify({ format: STORAGE_FORMAT, data }))
    },

    removeRecord(path) {
      return enqueueWrite(KEY_PREFIX + path, null)
    },
  }
}
