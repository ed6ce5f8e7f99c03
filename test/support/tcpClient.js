import { once } from 'node:events'
import net from 'node:net'
import { text } from 'node:stream/consumers'
import getPort from 'get-port'

export const LOOPBACK_ADDRESS = '127.0.0.1'

/** The sockets service over real loopback sockets. */
export const nodeSockets = { createServer: net.createServer, listenHost: LOOPBACK_ADDRESS }

/** Resolves to a value for `settings.serverPorts` in which every port is free. */
export async function findServerPorts() {
  const findPort = () => getPort({ host: LOOPBACK_ADDRESS })
  return { lx200: await findPort(), alpaca: await findPort(), indi: await findPort() }
}

/** Sends `message` on a new loopback connection and resolves to everything that comes back. */
export function exchangeMessage(port, message) {
  return text(net.connect(port, LOOPBACK_ADDRESS).end(message))
}

/** Listens on `port` and resolves to the function that frees it. */
export async function occupyPort(port) {
  const server = net.createServer().listen(port, LOOPBACK_ADDRESS).unref()
  await once(server, 'listening')
  return () => once(server.close(), 'close')
}
