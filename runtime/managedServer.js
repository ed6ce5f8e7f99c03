import { isLocalConnection } from '../protocols/localNetwork'
import { isPortInUseError, startServer } from '../protocols/server'
import { MS_PER_HOUR } from '../utils/units'

// A restart during the night restores the server. Days later, on some other network, it must not.
const MAX_RESTORE_AGE_MS = 12 * MS_PER_HOUR

/**
 * The lifetime of the server `name`: it listens on its port while the user has it turned on and
 * `canListen()` holds. Call `update()` whenever one of those changes.
 */
export function createManagedServer({ services, stores, name, protocol, canListen }) {
  let running = null
  let lastUpdate = Promise.resolve()

  function getEnabledAt() {
    return stores.serverSettings.getState().enabledAt[name]
  }

  function saveEnabledAt(timeMs) {
    const { enabledAt, updateFields } = stores.serverSettings.getState()
    if (enabledAt[name] !== timeMs) updateFields({ enabledAt: { ...enabledAt, [name]: timeMs } })
  }

  function publishState(state) {
    stores.connections.setState(({ servers }) => ({ servers: { ...servers, [name]: state } }))
  }

  function turnOff(error = null) {
    saveEnabledAt(null)
    publishState({ isOn: false, error })
    return update()
  }

  async function startListening(port) {
    try {
      const server = await startServer({
        sockets: services.sockets,
        clock: services.clock,
        port,
        protocol,
        isAllowed: (connection) =>
          isLocalConnection(connection, stores.connections.getState().localInterfaces ?? []),
        onError: () => turnOff('failed'),
      })
      running = { server, port }
    } catch (error) {
      turnOff(isPortInUseError(error) ? 'portInUse' : 'failed')
    }
  }

  async function applyDesiredState() {
    const port = stores.settings.getState().serverPorts[name]
    const shouldListen = getEnabledAt() !== null && canListen()
    if (running && !(shouldListen && running.port === port)) {
      running.server.stop()
      running = null
      if (getEnabledAt() !== null) saveEnabledAt(services.clock.getTimeMs())
    }
    if (shouldListen && !running) {
      // A time in the future means that the clock was changed, so the true age is unknown.
      const ageMs = Math.abs(services.clock.getTimeMs() - getEnabledAt())
      if (ageMs > MAX_RESTORE_AGE_MS) turnOff()
      else await startListening(port)
    }
    const { isOn } = stores.connections.getState().servers[name]
    if (running && !isOn && getEnabledAt() !== null) publishState({ isOn: true, error: null })
  }

  // Updates run one at a time, because a server cannot be closed until it has started.
  function update() {
    lastUpdate = lastUpdate.then(applyDesiredState)
    return lastUpdate
  }

  return {
    update,
    turnOff: () => turnOff(),
    listClients: () => running?.server.listClients() ?? [],

    turnOn() {
      saveEnabledAt(services.clock.getTimeMs())
      return update()
    },
  }
}
