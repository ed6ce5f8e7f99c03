import { selectLocalInterfaces } from '../protocols/localNetwork'
import { createReferenceCounter } from '../utils/referenceCounter'

// Neither platform reports that its hotspot was turned on, so the list is polled.
const POLL_INTERVAL_MS = 2000

/** Keeps `stores.connections.localInterfaces` up to date while anyone holds `acquire()`. */
export function createInterfaceMonitor({ services, stores }) {
  const { clock, networkInterfaces } = services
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

  return createReferenceCounter({
    onFirstAcquire: pollInterfaces,
    onLastRelease: () => clock.clearTimeout(timerId),
  })
}
