import { isBelowConnectionLimit } from '../clientList'
import { DEVICE_NAME } from '../device'
import { guardAgainstWebRequests } from '../webRequestGuard'
import { createIndiDevice } from './indiDevice'
import { formatDefinition, formatPingReply, formatUpdate, PROPERTY_NAMES } from './indiProperties'
import { createIndiReader } from './indiReader'

// A chaining indiserver asks for the device `*`.
const MATCHING_DEVICE_NAMES = [undefined, '', '*', DEVICE_NAME]

/** The INDI protocol, for `startServer`: one telescope device that pushes its position. */
export function createIndiProtocol({ telescope, onCommand }) {
  const device = createIndiDevice(telescope)
  // The clients that have addressed the device, and therefore receive its updates.
  const subscribers = new Set()

  function getTimestamp() {
    return new Date(telescope.getTimeMs()).toISOString().split('.')[0]
  }

  function sendUpdate(clients, { name, ...overrides }) {
    for (const client of clients) {
      const property = { ...device.readProperty(name, client), ...overrides }
      client.connection.send(formatUpdate(name, property, getTimestamp()))
    }
  }

  function sendDefinitions(client, requestedName) {
    const definitions = PROPERTY_NAMES.filter((name) => !requestedName || name === requestedName)
      .map((name) => formatDefinition(name, device.readProperty(name, client), getTimestamp()))
      .join('')
    if (definitions) client.connection.send(definitions)
  }

  function handleMessage(message, client) {
    const { name, attributes } = message
    onCommand(attributes.name ? `${name} ${attributes.name}` : name)

    if (name === 'pingRequest') {
      client.connection.send(formatPingReply(attributes.uid))
    } else if (name === 'getProperties' && MATCHING_DEVICE_NAMES.includes(attributes.device)) {
      subscribers.add(client)
      sendDefinitions(client, attributes.name)
    } else if (attributes.device === DEVICE_NAME) {
      subscribers.add(client)
      // Every client must learn of a mode change, or its next slew would become a sync.
      for (const update of device.writeProperty(message, client)) {
        sendUpdate(update.name === 'CONNECTION' ? [client] : subscribers, update)
      }
    }
  }

  return {
    // Healthy clients stay silent after their first message.
    idleTimeoutMs: Infinity,
    hasCapacity: isBelowConnectionLimit,

    openSession(connection) {
      const client = { connection, isConnected: true }
      const readMessages = createIndiReader(connection, (message) => handleMessage(message, client))
      return {
        receive: guardAgainstWebRequests(connection, readMessages),
        close: () => subscribers.delete(client),
      }
    },

    handleTick() {
      const connectedClients = [...subscribers].filter((client) => client.isConnected)
      sendUpdate(connectedClients, { name: 'EQUATORIAL_EOD_COORD' })
    },
  }
}
