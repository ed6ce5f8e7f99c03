import { once } from 'node:events'
import net from 'node:net'
import { WebSocketServer } from 'ws'

const LOOPBACK_ADDRESS = '127.0.0.1'

/** Runs one TCP server on behalf of the page, for as long as `webSocket` stays open. */
function relayTcpServer(webSocket) {
  const socketsById = new Map()
  let lastSocketId = 0
  const sendEvent = (event) => webSocket.send(JSON.stringify(event))
  const server = net.createServer({ allowHalfOpen: true, noDelay: true }, relaySocket)

  function relaySocket(socket) {
    const id = ++lastSocketId
    const { localAddress, remoteAddress } = socket
    socketsById.set(id, socket)
    sendEvent({ type: 'connection', id, localAddress, remoteAddress })
    socket.on('data', (data) => sendEvent({ type: 'data', id, data: data.toString('base64') }))
    socket.on('end', () => sendEvent({ type: 'end', id }))
    socket.on('error', ({ message }) => sendEvent({ type: 'error', id, message }))
    socket.on('close', () => {
      socketsById.delete(id)
      sendEvent({ type: 'close', id })
    })
  }

  const commands = {
    listen: ({ port }) => server.listen(port, LOOPBACK_ADDRESS),
    write: ({ id, text }) => socketsById.get(id)?.write(text),
    end: ({ id }) => socketsById.get(id)?.destroySoon(),
    destroy: ({ id }) => socketsById.get(id)?.destroy(),
  }

  server.on('listening', () => sendEvent({ type: 'listening' }))
  server.on('error', ({ message }) => sendEvent({ type: 'error', message }))
  webSocket.on('message', (json) => {
    const command = JSON.parse(json)
    commands[command.type](command)
  })
  webSocket.on('close', () => {
    server.close()
    socketsById.forEach((socket) => socket.destroy())
  })
}

/**
 * A browser cannot listen on TCP, so the dev page asks this relay to listen on loopback for it.
 * Only the page served on `pagePort` may connect. Resolves to `{ port, close }`.
 */
export async function startRelayServer(pagePort) {
  const pageOrigins = ['localhost', LOOPBACK_ADDRESS].map((host) => `http://${host}:${pagePort}`)
  const relay = new WebSocketServer({
    host: LOOPBACK_ADDRESS,
    port: 0,
    verifyClient: ({ origin }) => pageOrigins.includes(origin),
  })
  relay.on('connection', relayTcpServer)
  await once(relay, 'listening')
  return { port: relay.address().port, close: () => relay.close() }
}
