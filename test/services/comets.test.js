import { once } from 'node:events'
import { createServer } from 'node:http'
import { createCometLookup, LOOKUP_TIMEOUT_MS, MAX_RESPONSE_BYTES } from '../../services/comets'
import { createMpcLine } from '../support/createMpcLine'
import { createVirtualClock } from '../support/virtualClock'

const COMET_LIST = [
  createMpcLine('C/2026 Z7 (Sample)'),
  'a malformed line',
  createMpcLine('C/2026 Z8 (Survey)'),
  createMpcLine('C/2026 Z9 (Survey)'),
  '',
].join('\n')

let server

/** Serves `handleRequest` on loopback and returns the real lookup, configured with its address. */
async function startLookup(handleRequest, clock = createVirtualClock()) {
  server = createServer(handleRequest).listen(0, '127.0.0.1')
  await once(server, 'listening')
  const url = `http://127.0.0.1:${server.address().port}/CometEls.txt`
  return createCometLookup({ url, fetch, clock })
}

function sendCometList(_request, response) {
  response.end(COMET_LIST)
}

afterEach(() => {
  server?.closeAllConnections()
  server?.close()
})

test('a name gives its elements', async () => {
  const lookup = await startLookup(sendCometList)

  expect(await lookup.fetchCometElements('sample')).toEqual([
    {
      name: 'C/2026 Z7 (Sample)',
      orbit: { e: 0.998, q: 1.9, i: 70, om: 75, w: 40, tp: 2461426, epoch: 2461406.5 },
      absoluteMagnitude: 4.5,
      slope: 4,
    },
  ])
})

test('a shared name gives every match, also after a malformed line', async () => {
  const lookup = await startLookup(sendCometList)

  expect(await lookup.fetchCometElements('Survey')).toHaveLength(2)
})

test('an unknown name gives no match', async () => {
  const lookup = await startLookup(sendCometList)

  expect(await lookup.fetchCometElements('Halley')).toEqual([])
})

test('the request does not contain the name', async () => {
  const handleRequest = jest.fn(sendCometList)

  await (await startLookup(handleRequest)).fetchCometElements('Sample')

  expect(handleRequest.mock.calls[0][0].url).toBe('/CometEls.txt')
})

test('an HTTP error rejects', async () => {
  const lookup = await startLookup((_request, response) => response.writeHead(503).end(COMET_LIST))

  await expect(lookup.fetchCometElements('Sample')).rejects.toThrow('HTTP 503')
})

test('a Wi-Fi sign-in page rejects instead of giving no match', async () => {
  const lookup = await startLookup((_request, response) => response.end('<h1>Sign in</h1>'))

  await expect(lookup.fetchCometElements('Sample')).rejects.toThrow('no orbital elements')
})

test('a response past the size limit rejects without waiting for its end', async () => {
  const lookup = await startLookup((_request, response) =>
    response.write('x'.repeat(MAX_RESPONSE_BYTES + 1))
  )

  await expect(lookup.fetchCometElements('Sample')).rejects.toThrow('exceeds')
})

test('a response that stalls times out and is disconnected', async () => {
  const clock = createVirtualClock()
  const lookup = await startLookup((_request, response) => response.write(COMET_LIST), clock)
  const rejection = lookup.fetchCometElements('Sample').catch((error) => error)
  const [, response] = await once(server, 'request')

  await Promise.all([once(response, 'close'), clock.advance(LOOKUP_TIMEOUT_MS)])

  expect(await rejection).toHaveProperty('name', 'TimeoutError')
})

test('a build with no address makes no request', async () => {
  const fetch = jest.fn()
  const lookup = createCometLookup({ url: undefined, fetch, clock: createVirtualClock() })

  await expect(lookup.fetchCometElements('Sample')).rejects.toThrow('was not set')
  expect(fetch).not.toHaveBeenCalled()
})
