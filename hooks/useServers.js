import { SERVER_NAMES } from '../stores/connectionsStore'
import { useAppStore } from './useAppStore'
import { useRuntime } from './useRuntime'

/** Returns each server as `{ name, port, isOn, error }`, the LX200 epoch, and their setters. */
export function useServers() {
  const { servers } = useRuntime()
  const states = useAppStore('connections', (connections) => connections.servers)
  const ports = useAppStore('settings', (settings) => settings.serverPorts)
  const { lx200Epoch, updateFields } = useAppStore('serverSettings', (settings) => settings)

  return {
    servers: SERVER_NAMES.map((name) => ({ name, port: ports[name], ...states[name] })),
    lx200Epoch,
    setEnabled: servers.setEnabled,
    setPort: servers.setPort,
    setLx200Epoch: (epoch) => updateFields({ lx200Epoch: epoch }),
  }
}
