// A declination read later than this after a right ascension read is not part of the same poll.
const PAIRING_WINDOW_MS = 1000

/**
 * Serves protocols that read right ascension and declination with separate requests. Both come
 * from one `getPosition()` result, even when a solve lands between the two requests.
 */
export function createPositionReader(getPosition, clock) {
  const pendingReads = new Map()

  return {
    readRaDeg(address) {
      const { raDeg, decDeg } = getPosition()
      pendingReads.set(address, { decDeg, expiryMs: clock.getMonotonicMs() + PAIRING_WINDOW_MS })
      return raDeg
    },

    readDecDeg(address) {
      const pendingRead = pendingReads.get(address)
      pendingReads.delete(address)
      const isPaired = pendingRead && clock.getMonotonicMs() < pendingRead.expiryMs
      return isPaired ? pendingRead.decDeg : getPosition().decDeg
    },
  }
}
