import { Buffer } from 'buffer'
import EventEmitter from 'eventemitter3'

async function connectToRelay() {
  const relayPort = await (await fetch('/relay-port')).text()
  const webSocket = new WebSocket(`ws://127.0.0.1:${relayPort}`)
  return new Promise((resolve, reject) => {
    webSocket.onopen = () => resolve(webSocket)
    webSocket.onerror = () => reject(new Error('The dev relay is not running'))
  })
}

function createSocket({ id, localAddress, remoteAddress }, sendCommand) {
  return Object.assign(new EventEmitter(), {
    localAddress,
    remoteAddress,
    write(text, _encoding, callback) {
      sendCommand({ type: 'write', id, text })
      callback()
    },
    end: () => sendCommand({ type: 'end', id }),
    destroy: () => sendCommand({ type: 'destroy', id }),
  })
}

function createServer(_options, onConnection) {
  const server = Object.assign(new EventEmitter(), { listening: false })
  const socketsById = new Map()
  let webSocket
  const sendCommand = (command) => server.listening && webSocket.send(JSON.stringify(command))

  const eventHandlers = {
    listening() {
      server.listening = true
      server.emit('listening')
    },
    connection(event) {
      socketsById.set(event.id, createSocket(event, sendCommand))
      onConnection(socketsById.get(event.id))
    },
    data: ({ id, data }) => socketsById.get(id).emit('data', Buffer.from(data, 'base64')),
    end: ({ id }) => socketsById.get(id).emit('end'),
    error: ({ id, message }) => (socketsById.get(id) ?? server).emit('error', new Error(message)),
    close({ id }) {
      socketsById.get(id).emit('close')
      socketsById.delete(id)
    },
  }

  async function listen(port) {
    webSocket = await connectToRelay()
    webSocket.onmessage = ({ data }) => {
      const event = JSON.parse(data)
      eventHandlers[event.type](event)
    }
    webSocket.onclose = () => {
      if (server.listening) server.emit('error', new Error('The dev relay has stopped'))
    }
    webSocket.send(JSON.stringify({ type: 'listen', port }))
  }

  server.listen = ({ port }) => listen(port).catch((error) => server.emit('error', error))
  server.close = () => {
    server.listening = false
    webSocket?.close()
  }
  return server.on('error', server.close)
}

/** The sockets service of the dev page. Its servers really listen, through `relayServer.js`. */
export const relaySockets = { createServer, listenHost: '127.0.0.1' }
