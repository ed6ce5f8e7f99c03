import { SERVER_NAMES } from '../stores/connectionsStore'
import { useAppStore } from './useAppStore'
import { useRuntime } from './useRuntime'

/** Returns the props of ServersPanel. Each server is `{ name, port, isOn, error }`. */
export function useServers() {
  const { servers } = useRuntime()
  const states = useAppStore('connections', (connections) => connections.servers)
  const ports = useAppStore('settings', (settings) => settings.serverPorts)
  const { lx200Epoch, updateFields } = useAppStore('serverSettings', (settings) => settings)

  return {
    servers: SERVER_NAMES.map((name) => ({ name, port: ports[name], ...states[name] })),
    lx200Epoch,
    onChangeEnabled: servers.setEnabled,
    onChangePort: servers.setPort,
    onChangeEpoch: (epoch) => updateFields({ lx200Epoch: epoch }),
  }
}
