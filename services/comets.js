import { findCometsByName, parseMpcList } from '../utils/mpcElements'
import { withTimeout } from '../utils/withTimeout'

export const LOOKUP_TIMEOUT_MS = 15_000
// The Minor Planet Center's list of current comets is about 170 kB.
export const MAX_RESPONSE_BYTES = 2_000_000

async function readLimitedText(response) {
  const reader = response.body.getReader()
  const decoder = new TextDecoder()
  let byteCount = 0
  let text = ''

  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.byteLength
    if (byteCount > MAX_RESPONSE_BYTES) {
      throw new Error(`The comet list exceeds ${MAX_RESPONSE_BYTES} bytes`)
    }
    text += decoder.decode(chunk.value, { stream: true })
  }
  return text
}

/**
 * Looks comets up in a list at `url`, in the Minor Planet Center's CometEls.txt format. Names are
 * matched on the device, so the request says nothing about the user.
 */
export function createCometLookup({ url, fetch, clock }) {
  async function downloadComets(signal) {
    const response = await fetch(url, { signal })
    if (!response.ok) throw new Error(`The comet list returned HTTP ${response.status}`)
    const comets = parseMpcList(await readLimitedText(response))
    // A Wi-Fi sign-in page also answers with HTTP 200, and must not read as "no such comet".
    if (comets.length === 0) throw new Error('The response holds no orbital elements')
    return comets
  }

  return {
    /**
     * Resolves to every match of `name` as `{ name, orbit, absoluteMagnitude, slope }`, so an empty
     * array means not found. Rejects when the lookup is unavailable.
     */
    async fetchCometElements(name) {
      if (!url) throw new Error('EXPO_PUBLIC_COMET_ELEMENTS_URL was not set for this build')
      const controller = new AbortController()
      try {
        const download = downloadComets(controller.signal)
        return findCometsByName(await withTimeout(download, LOOKUP_TIMEOUT_MS, clock), name)
      } finally {
        controller.abort()
      }
    },
  }
}
