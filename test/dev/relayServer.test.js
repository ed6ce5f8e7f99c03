import { once } from 'node:events'
import net from 'node:net'
import getPort from 'get-port'
import { WebSocket } from 'ws'
import { startRelayServer } from '../../dev/relay/relayServer'
import { LOOPBACK_ADDRESS } from '../support/tcpClient'

const PAGE_PORT = 8081

let relay

function openWebSocket(origin) {
  return new WebSocket(`ws://${LOOPBACK_ADDRESS}:${relay.port}`, { origin })
}

/** Has the relay listen for the dev page, with any extra `fields` in the command. */
async function listenAsPage(fields) {
  const port = await getPort({ host: LOOPBACK_ADDRESS })
  const webSocket = openWebSocket(`http://localhost:${PAGE_PORT}`)
  await once(webSocket, 'open')
  webSocket.send(JSON.stringify({ type: 'listen', port, ...fields }))
  await once(webSocket, 'message')
  return { port, webSocket }
}

beforeEach(async () => {
  relay = await startRelayServer(PAGE_PORT)
})

afterEach(() => {
  jest.restoreAllMocks()
  relay.close()
})

test.each([
  'https://example.com',
  `http://localhost:${PAGE_PORT + 1}`,
  `http://localhost.example.com:${PAGE_PORT}`,
  'null',
  undefined,
])('a page with the origin %s is refused', async (origin) => {
  const [error] = await once(openWebSocket(origin), 'error')
  expect(error.message).toContain('401')
})

test('it listens on loopback whatever host the page names', async () => {
  const listenSpy = jest.spyOn(net.Server.prototype, 'listen')
  const { port, webSocket } = await listenAsPage({ host: '0.0.0.0' })
  const address = listenSpy.mock.contexts.at(-1).address()
  webSocket.close()
  expect(address).toMatchObject({ address: LOOPBACK_ADDRESS, port })
})

test('closing the page disconnects its clients and frees its port', async () => {
  const { port, webSocket } = await listenAsPage()
  const socket = net.connect(port, LOOPBACK_ADDRESS)
  await once(webSocket, 'message')

  webSocket.close()
  await once(socket, 'close')
  const [error] = await once(net.connect(port, LOOPBACK_ADDRESS), 'error')
  expect(error.code).toBe('ECONNREFUSED')
})
