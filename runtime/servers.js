import { PROTOCOL_FACTORIES } from '../protocols/protocolFactories'
import { SERVER_NAMES } from '../stores/connectionsStore'
import { createInterfaceMonitor } from './interfaceMonitor'
import { createManagedServer } from './managedServer'
import { createServedTelescope } from './servedTelescope'

/**
 * The LX200, Alpaca and INDI servers. While any is on, solving runs on every screen. They close
 * when the app leaves the foreground without background solving, and listen again on its return.
 */
export function createServers(dependencies) {
  const { services, stores, premium, solveLoop, pointing } = dependencies
  const { clock, lifecycle } = services
  const telescope = createServedTelescope(dependencies)
  const interfaceMonitor = createInterfaceMonitor(dependencies)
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

  function getPositionStatus(current) {
    if (!releaseFunctions) return 'off'
    if (stores.camera.getState().permission !== 'granted') return 'noCamera'
    if (!telescope.getSite()) return 'noLocation'
    if (stores.telescopes.getState().alignments.length === 0) return 'notAligned'
    if (!current) return 'searching'
    if (current.isFresh) return 'live'
    return current.isEstimated ? 'estimated' : 'stale'
  }

  /** Returns the served `position`'s status, the `clients`, and the `lastCommand` or null. */
  function getActivity() {
    const current = pointing.getPointing()
    return {
      position: { status: getPositionStatus(current), solveAgeMs: current?.solveAgeMs },
      clients: [...servers].flatMap(([serverName, server]) =>
        server.listClients().map((address) => ({ serverName, address }))
      ),
      lastCommand: lastCommand && {
        ...lastCommand,
        ageMs: clock.getMonotonicMs() - lastCommand.monotonicMs,
      },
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
    getActivity,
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
  }
}
