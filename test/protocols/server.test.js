import { isPortInUseError } from '../../protocols/server'
import { formatHttpRequest, READ_MESSAGES, SLEW_MESSAGES } from './support/clientMessages'
import { expectCoordinates, startProtocol } from './support/startProtocol'

const FOUR_ADDRESSES = ['127.0.0.1', '127.0.0.2', '127.0.0.3', '127.0.0.4']

describe.each(['lx200', 'alpaca', 'indi'])('%s', (name) => {
  test('a slew split at any byte is carried out once', async () => {
    const { telescope, connect } = await startProtocol(name)
    const message = SLEW_MESSAGES[name]
    const client = connect()
    for (let index = 1; index < message.length; index++) {
      client.send(message.slice(0, index))
      client.send(message.slice(index))
      expect(telescope.slewTo).toHaveBeenCalledTimes(index)
      expect(telescope.slewTo.mock.lastCall[0]).toEqual(expectCoordinates(187.5, 20.25))
    }
  })

  test('messages sent byte by byte get the same replies as in one write', async () => {
    const messages = READ_MESSAGES[name] + SLEW_MESSAGES[name] + READ_MESSAGES[name]
    const expectedReplies = (await startProtocol(name)).connect().send(messages)
    const client = (await startProtocol(name)).connect()
    expect([...messages].map(client.send).join('')).toBe(expectedReplies)
  })

  test('a fifth client is refused, and the first four are still served', async () => {
    const { connect, server } = await startProtocol(name)
    const clients = FOUR_ADDRESSES.map(connect)
    expect(connect('127.0.0.5').isClosed()).toBe(true)
    expect(clients.map((client) => client.send(READ_MESSAGES[name]))).not.toContain('')
    expect(server.listClients()).toEqual(FOUR_ADDRESSES)
  })

  test('a closed connection frees its slot at once', async () => {
    const { connect } = await startProtocol(name)
    FOUR_ADDRESSES.map(connect)[0].close()
    expect(connect('127.0.0.5').isClosed()).toBe(false)
  })

  test('a socket error frees its slot', async () => {
    const { connect } = await startProtocol(name)
    FOUR_ADDRESSES.map(connect)[0].fail()
    expect(connect('127.0.0.5').isClosed()).toBe(false)
  })

  test('an unfinished message closes the connection after 10 s, even if bytes trickle in', async () => {
    const { clock, connect } = await startProtocol(name)
    const client = connect()
    client.send(SLEW_MESSAGES[name].slice(0, 4))
    await clock.advance(9000)
    client.send(SLEW_MESSAGES[name][4])
    expect(client.isClosed()).toBe(false)
    await clock.advance(1000)
    expect(client.isClosed()).toBe(true)
  })

  test('a connection that never sends a message closes after 60 s', async () => {
    const { clock, connect } = await startProtocol(name)
    const client = connect()
    await clock.advance(60_000)
    expect(client.isClosed()).toBe(true)
  })

  test('a client that leaves 64 KiB of replies unread is dropped', async () => {
    const client = (await startProtocol(name)).connect()
    client.stopReading()
    const replies = client.send(READ_MESSAGES[name].repeat(8000))
    expect(replies.length).toBeLessThanOrEqual(64 * 1024)
    expect(client.isClosed()).toBe(true)
  })
})

describe.each(['lx200', 'alpaca'])('%s', (name) => {
  test('a connection closes 60 s after its last message', async () => {
    const { clock, connect } = await startProtocol(name)
    const client = connect()
    await clock.advance(30_000)
    client.send(READ_MESSAGES[name])
    await clock.advance(59_000)
    expect(client.isClosed()).toBe(false)
    await clock.advance(1000)
    expect(client.isClosed()).toBe(true)
  })
})

describe.each(['lx200', 'indi'])('%s', (name) => {
  test.each([
    ['an HTTP POST', formatHttpRequest('POST', '/', { body: `#${SLEW_MESSAGES[name]}` })],
    ['a TLS handshake', `\x16\x03\x01${SLEW_MESSAGES[name]}`],
  ])('a slew inside %s is refused, whole or byte by byte', async (_description, request) => {
    const { telescope, connect } = await startProtocol(name)
    for (const writes of [[request], [...request]]) {
      const client = connect()
      expect(writes.map(client.send).join('')).toBe('')
      expect(client.isClosed()).toBe(true)
    }
    expect(telescope.slewTo).not.toHaveBeenCalled()
  })

  test('each connection from one address counts as a client', async () => {
    const { connect } = await startProtocol(name)
    const clients = Array.from({ length: 5 }, () => connect())
    expect(clients.map((client) => client.isClosed())).toEqual([false, false, false, false, true])
  })
})

test('a client stays listed for 10 s after its last connection closes', async () => {
  const { clock, connect, server } = await startProtocol('lx200')
  connect().close()
  await clock.advance(9000)
  expect(server.listClients()).toEqual(['127.0.0.1'])
  await clock.advance(1000)
  expect(server.listClients()).toEqual([])
})

test('a client that closes its sending side gets its queued replies first', async () => {
  const client = (await startProtocol('lx200')).connect()
  const resumeReading = client.stopReading()
  client.send(':GR#')
  client.close()
  expect(client.isClosed()).toBe(false)
  resumeReading()
  expect(client.isClosed()).toBe(true)
})

test('a connection that is not allowed gets no reply and is not listed', async () => {
  const { connect, server } = await startProtocol('alpaca', { isAllowed: () => false })
  const client = connect()
  expect(client.send(READ_MESSAGES.alpaca)).toBe('')
  expect(client.isClosed()).toBe(true)
  expect(server.listClients()).toEqual([])
})

test('stopping the server closes its connections', async () => {
  const { connect, server } = await startProtocol('indi')
  const client = connect()
  server.stop()
  expect(client.isClosed()).toBe(true)
})

test.each([
  ['bind failed: EADDRINUSE (Address already in use)', true],
  ['Address already in use', true],
  ['listen EADDRINUSE: address already in use 127.0.0.1:7624', true],
  ['bind failed: EACCES (Permission denied)', false],
])('"%s" means a busy port: %s', (message, expected) => {
  expect(isPortInUseError(new Error(message))).toBe(expected)
})
