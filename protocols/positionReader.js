// A declination read later than this after a right ascension read is not part of the same poll.
const PAIRING_WINDOW_MS = 1000

/**
 * Serves one client that reads right ascension and declination with separate requests. Both come
 * from one `getPosition()` result, even when a solve lands between the two requests.
 */
export function createPositionReader(getPosition, clock) {
  let pendingRead = null

  return {
    readRaDeg() {
      const { raDeg, decDeg } = getPosition()
      pendingRead = { decDeg, expiryMs: clock.getMonotonicMs() + PAIRING_WINDOW_MS }
      return raDeg
    },

    readDecDeg() {
      const isPaired = pendingRead && clock.getMonotonicMs() < pendingRead.expiryMs
      const { decDeg } = isPaired ? pendingRead : getPosition()
      pendingRead = null
      return decDeg
    },
  }
}
