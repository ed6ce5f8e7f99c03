import { createAlpacaProtocol } from '../protocols/alpaca/alpacaProtocol'
import { createIndiProtocol } from '../protocols/indi/indiProtocol'
import { createLx200Protocol } from '../protocols/lx200/lx200Protocol'
import { SERVER_NAMES } from '../stores/connectionsStore'
import { createInterfaceMonitor } from './interfaceMonitor'
import { createManagedServer } from './managedServer'
import { createServedTelescope } from './servedTelescope'

const PROTOCOL_FACTORIES = {
  lx200: createLx200Protocol,
  alpaca: createAlpacaProtocol,
  indi: createIndiProtocol,
}

/**
 * The LX200, Alpaca and INDI servers. While any is on, solving runs on every screen. They close
 * when the app leaves the foreground without background solving, and listen again on its return.
 */
export function createServers(runtime) {
  const { services, stores, premium, solveLoop } = runtime
  const { clock, lifecycle } = services
  const telescope = createServedTelescope(runtime)
  const interfaceMonitor = createInterfaceMonitor(runtime)
  const servers = new Map(SERVER_NAMES.map((name) => [name, createServer(name)]))
  // Not in a store, because polling clients change it dozens of times a second.
  let lastCommand = null
  let releaseFunctions = null

  function createServer(name) {
    const protocol = PROTOCOL_FACTORIES[name]({
      telescope,
      clock,
      getEpoch: () => stores.serverSettings.getState().lx200Epoch,
      onCommand(text) {
        lastCommand = { serverName: name, text, monotonicMs: clock.getMonotonicMs() }
      },
    })
    return createManagedServer({ services, stores, name, protocol, canListen })
  }

  function canListen() {
    return lifecycle.isForeground() || stores.connections.getState().background.isOn
  }

  function updateServers() {
    const isUnlocked = premium.canUse('servers')
    servers.forEach((server) => (isUnlocked ? server.update() : server.turnOff()))
  }

  function updateHolds(serverStates) {
    const isAnyOn = Object.values(serverStates).some(({ isOn }) => isOn)
    if (isAnyOn) {
      releaseFunctions ??= [solveLoop.acquire(), interfaceMonitor.acquire()]
    } else {
      releaseFunctions?.forEach((release) => release())
      releaseFunctions = null
    }
  }

  lifecycle.subscribe(updateServers)
  stores.entitlement.subscribe(updateServers)
  stores.connections.subscribe((state, previous) => {
    if (state.servers !== previous.servers) updateHolds(state.servers)
    if (state.background !== previous.background) updateServers()
  })
  updateServers()

  return {
    acquireInterfaces: interfaceMonitor.acquire,

    /** Resolves once the server listens, has stopped, or has published its error. */
    setEnabled(name, isEnabled) {
      const server = servers.get(name)
      return isEnabled && premium.canUse('servers') ? server.turnOn() : server.turnOff()
    },

    /** Saves the port. A running server moves to it, and a stopped one drops its old error. */
    async setPort(name, port) {
      const { serverPorts, updateFields } = stores.settings.getState()
      if (serverPorts[name] === port) return
      updateFields({ serverPorts: { ...serverPorts, [name]: port } })
      const hasError = stores.connections.getState().servers[name].error !== null
      await (hasError ? servers.get(name).turnOff() : servers.get(name).update())
    },

    /** Returns the connected `clients` and the `lastCommand`, or null before the first one. */
    getActivity: () => ({
      clients: [...servers].flatMap(([serverName, server]) =>
        server.listClients().map((address) => ({ serverName, address }))
      ),
      lastCommand: lastCommand && {
        serverName: lastCommand.serverName,
        text: lastCommand.text,
        ageMs: clock.getMonotonicMs() - lastCommand.monotonicMs,
      },
    }),
  }
}
