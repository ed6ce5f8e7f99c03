export const MAX_CLIENT_COUNT = 4

// SkySafari reconnects for each command, and would otherwise flicker in and out of the list.
const LINGER_MS = 10_000
const STATE_LIFETIME_MS = 600_000

/**
 * Tracks the clients of one server by remote address. Each has a state from `createState`, which
 * outlives its last connection by `STATE_LIFETIME_MS`.
 */
export function createClientList(clock, createState) {
  const openCounts = new Map()
  const clients = new Map()

  function getAbsenceMs(address) {
    return openCounts.has(address) ? 0 : clock.getMonotonicMs() - clients.get(address).lastSeenMs
  }

  return {
    /** A Map from each connected address to its number of open connections. */
    openCounts,

    /** Returns the client's state. */
    addConnection(address) {
      openCounts.set(address, (openCounts.get(address) ?? 0) + 1)
      if (!clients.has(address)) clients.set(address, { state: createState?.() })
      return clients.get(address).state
    },

    removeConnection(address) {
      const remainingCount = openCounts.get(address) - 1
      if (remainingCount > 0) openCounts.set(address, remainingCount)
      else openCounts.delete(address)
      clients.get(address).lastSeenMs = clock.getMonotonicMs()
    },

    removeExpiredClients() {
      for (const address of clients.keys()) {
        if (getAbsenceMs(address) >= STATE_LIFETIME_MS) clients.delete(address)
      }
    },

    /** Returns the addresses that are connected, or were within the last `LINGER_MS`. */
    listAddresses: () => [...clients.keys()].filter((address) => getAbsenceMs(address) < LINGER_MS),
  }
}

/** The client limit of a protocol in which each open connection is one client. */
export function isBelowConnectionLimit(openCounts) {
  return [...openCounts.values()].reduce((total, count) => total + count, 0) < MAX_CLIENT_COUNT
}
