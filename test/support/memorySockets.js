import { Buffer } from 'buffer/'
import EventEmitter from 'eventemitter3'

function createSocketPair({ localAddress, remoteAddress }) {
  const socket = Object.assign(new EventEmitter(), {
    localAddress,
    remoteAddress,
    destroyed: false,
  })
  let receivedText = ''
  let heldCallbacks = null

  socket.write = (text, _encoding, callback) => {
    if (socket.destroyed) throw new Error('Socket is closed.')
    receivedText += text
    if (heldCallbacks) heldCallbacks.push(callback)
    else callback()
  }
  socket.destroy = () => {
    if (socket.destroyed) return
    socket.destroyed = true
    socket.emit('close')
  }
  socket.end = socket.destroy

  function readText() {
    const text = receivedText
    receivedText = ''
    return text
  }

  const client = {
    readText,
    isClosed: () => socket.destroyed,
    close: () => socket.emit('end'),
    fail: () => socket.emit('error', new Error('Connection reset')),

    /** Sends Latin-1 `text` and returns everything received since the last read. */
    send(text) {
      if (!socket.destroyed) socket.emit('data', Buffer.from(text, 'latin1'))
      return readText()
    },

    /** Leaves the server's writes unacknowledged until the returned function is called. */
    stopReading() {
      heldCallbacks = []
      return () => heldCallbacks.forEach((callback) => callback())
    },
  }
  return { socket, client }
}

/**
 * A synchronous sockets service with the traits of react-native-tcp-socket: it delivers the
 * `buffer` package's Buffers, throws on a write after close, and gives errors no code.
 */
export function createMemorySockets() {
  const serversByPort = new Map()

  function createServer(_options, onConnection) {
    const server = Object.assign(new EventEmitter(), { listening: false })
    server.on('connection', onConnection)
    server.listen = ({ port }) => {
      if (serversByPort.has(port)) {
        server.emit('error', new Error('bind failed: EADDRINUSE (Address already in use)'))
        return
      }
      serversByPort.set(port, server)
      server.close = () => {
        serversByPort.delete(port)
        server.listening = false
      }
      server.listening = true
      server.emit('listening')
    }
    return server
  }

  return {
    createServer,
    listenHost: '127.0.0.1',
    isListening: (port) => serversByPort.has(port),
    occupyPort: (port) => createServer({}, () => {}).listen({ port }),
    failServer: (port) => serversByPort.get(port).emit('error', new Error('accept failed')),

    connect(port, { remoteAddress = '127.0.0.1', localAddress = '127.0.0.1' } = {}) {
      const { socket, client } = createSocketPair({ localAddress, remoteAddress })
      serversByPort.get(port).emit('connection', socket)
      return client
    },
  }
}
