import { once } from 'node:events'
import { createServer } from 'node:http'
import { json } from 'node:stream/consumers'
import { createHttpDiagnostics } from '../../services/diagnostics'

const EVENT = { name: 'startup', appVersion: '1.0.0', durationMs: 120 }

test('an event is posted as JSON to the configured address', async () => {
  const requests = []
  const server = createServer(async (request, response) => {
    requests.push({ method: request.method, body: await json(request) })
    response.setHeader('Connection', 'close').end()
  }).listen(0, '127.0.0.1')
  await once(server, 'listening')

  const diagnostics = createHttpDiagnostics(`http://127.0.0.1:${server.address().port}/`)
  await diagnostics.sendDiagnostics(EVENT).finally(() => server.close())

  expect(requests).toEqual([{ method: 'POST', body: EVENT }])
})

test('a build without an address sends nothing', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch')
  await createHttpDiagnostics(undefined).sendDiagnostics(EVENT)
  expect(fetchSpy).not.toHaveBeenCalled()
})
