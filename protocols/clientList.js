export const MAX_CLIENT_COUNT = 4

// SkySafari reconnects for each command, and would otherwise flicker in and out of the list.
const LINGER_MS = 10_000

/** Counts the open connections of one server by remote address. */
export function createClientList(clock) {
  const openCounts = new Map()
  const lastSeenTimesMs = new Map()

  return {
    /** A Map from each connected address to its number of open connections. */
    openCounts,

    addConnection(address) {
      openCounts.set(address, (openCounts.get(address) ?? 0) + 1)
      lastSeenTimesMs.set(address, clock.getMonotonicMs())
    },

    removeConnection(address) {
      const remainingCount = openCounts.get(address) - 1
      if (remainingCount > 0) openCounts.set(address, remainingCount)
      else openCounts.delete(address)
      lastSeenTimesMs.set(address, clock.getMonotonicMs())
    },

    /** Returns the addresses that are connected, or were within the last `LINGER_MS`. */
    listAddresses() {
      for (const [address, lastSeenMs] of lastSeenTimesMs) {
        const hasExpired = clock.getMonotonicMs() - lastSeenMs >= LINGER_MS
        if (hasExpired && !openCounts.has(address)) lastSeenTimesMs.delete(address)
      }
      return [...lastSeenTimesMs.keys()]
    },
  }
}

/** The client limit of a protocol in which each open connection is one client. */
export function isBelowConnectionLimit(openCounts) {
  return [...openCounts.values()].reduce((total, count) => total + count, 0) < MAX_CLIENT_COUNT
}
