import { createClientList } from './clientList'
import { createConnection } from './connection'

const TICK_INTERVAL_MS = 1000

/** react-native-tcp-socket reports only the operating system's message, with no error code. */
export function isPortInUseError(error) {
  return /EADDRINUSE|already in use/i.test(error.message)
}

/**
 * Listens on `port` and resolves to the running server, or rejects with the socket error.
 * `onError` reports a failure after that. A `protocol` has:
 * - `idleTimeoutMs`
 * - `hasCapacity(openCounts, remoteAddress)`, and optionally the `capacityReply` sent otherwise
 * - optionally `createClientState()`, for what all connections from one address share
 * - `openSession(connection, clientState)`, returning `{ receive(buffer), close? }`
 * - optionally `handleTick()`, called every second
 */
export async function startServer({ sockets, clock, port, protocol, isAllowed, onError }) {
  const connections = new Set()
  const clientList = createClientList(clock, protocol.createClientState)
  let tickTimerId

  function acceptSocket(socket) {
    let session = null
    const connection = createConnection({
      socket,
      clock,
      idleTimeoutMs: protocol.idleTimeoutMs,
      onClose() {
        if (!session) return
        session.close?.()
        clientList.removeConnection(connection.remoteAddress)
      },
    })
    connections.add(connection)
    socket.on('close', () => connections.delete(connection))
    socket.on('data', (buffer) => {
      if (connection.isOpen()) session.receive(buffer)
    })

    if (!isAllowed(connection)) {
      connection.destroy()
    } else if (!protocol.hasCapacity(clientList.openCounts, connection.remoteAddress)) {
      if (protocol.capacityReply) connection.send(protocol.capacityReply)
      connection.close()
    } else {
      session = protocol.openSession(connection, clientList.addConnection(connection.remoteAddress))
    }
  }

  // One timer serves every timeout: React Native timers are too costly to reset per message.
  function runTick() {
    tickTimerId = clock.setTimeout(runTick, TICK_INTERVAL_MS)
    for (const connection of connections) {
      if (connection.hasTimedOut() || !isAllowed(connection)) connection.destroy()
    }
    clientList.removeExpiredClients()
    protocol.handleTick?.()
  }

  // With allowHalfOpen, a client that closes its sending side still receives its replies.
  const server = sockets.createServer({ allowHalfOpen: true, noDelay: true }, (socket) => {
    // Native code can deliver a connection that it accepted just before `stop`.
    if (server.listening) acceptSocket(socket)
    else socket.destroy()
  })
  await new Promise((resolve, reject) => {
    server.once('listening', resolve)
    server.once('error', reject)
    server.listen({ port, host: sockets.listenHost })
  })
  server.on('error', onError)
  runTick()

  return {
    listClients: clientList.listAddresses,

    stop() {
      clock.clearTimeout(tickTimerId)
      if (server.listening) server.close()
      connections.forEach((connection) => connection.destroy())
    },
  }
}
