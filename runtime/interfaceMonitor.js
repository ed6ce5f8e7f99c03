import { selectLocalInterfaces } from '../protocols/localNetwork'

// Neither platform reports that its hotspot was turned on, so the list is polled.
const POLL_INTERVAL_MS = 2000

/** Keeps `stores.connections.localInterfaces` up to date while anyone holds `acquire()`. */
export function createInterfaceMonitor({ services, stores }) {
  const { clock, networkInterfaces } = services
  let holderCount = 0
  let timerId

  async function refreshInterfaces() {
    // When the list is unavailable, only loopback is served.
    const interfaces = await networkInterfaces.listInterfaces().catch(() => [])
    stores.connections.setState({ localInterfaces: selectLocalInterfaces(interfaces) })
  }

  function pollInterfaces() {
    timerId = clock.setTimeout(pollInterfaces, POLL_INTERVAL_MS)
    refreshInterfaces()
  }

  return {
    /** Returns the function that releases the hold. */
    acquire() {
      holderCount += 1
      if (holderCount === 1) pollInterfaces()
      return () => {
        holderCount -= 1
        if (holderCount === 0) clock.clearTimeout(timerId)
      }
    },
  }
}
