import { startAlpacaClient } from './support/alpacaClient'
import { formatHttpRequest, parseHttpResponse } from './support/clientMessages'

const SLEW_BODY = 'RightAscension=12.5&Declination=20.25'

let telescope, connect, client, sendRequest, sendGet, sendPut

beforeEach(async () => {
  ;({ telescope, connect, client, sendRequest, sendGet, sendPut } = await startAlpacaClient())
})

describe('management', () => {
  test('lists API version 1', () => {
    expect(sendGet('/management/apiversions').json.Value).toEqual([1])
  })

  test('describes the server', () => {
    expect(sendGet('/management/v1/description').json.Value).toEqual({
      ServerName: 'Skytiller',
      Manufacturer: 'Skytiller',
      ManufacturerVersion: '1.2.3',
      Location: expect.any(String),
    })
  })

  test('lists one telescope', () => {
    expect(sendGet('/management/v1/configureddevices').json.Value).toEqual([
      {
        DeviceName: 'Skytiller',
        DeviceType: 'Telescope',
        DeviceNumber: 0,
        UniqueID: telescope.getUniqueId(),
      },
    ])
  })

  test.each(['/setup', '/setup/v1/telescope/0/setup'])('%s is an HTML page', (path) => {
    expect(sendGet(path)).toMatchObject({ status: 200, head: expect.stringMatching('text/html') })
  })
})

describe('parameters', () => {
  test('a reply echoes the client transaction and counts its own from 1', () => {
    expect(sendGet('name?ClientTransactionID=4294967295').json).toEqual({
      Value: 'Skytiller',
      ClientTransactionID: 4294967295,
      ServerTransactionID: 1,
      ErrorNumber: 0,
      ErrorMessage: '',
    })
    expect(sendPut('abortslew').json).toEqual({
      ClientTransactionID: 0,
      ServerTransactionID: 2,
      ErrorNumber: 0,
      ErrorMessage: '',
    })
  })

  test('GET names may be in any case', () => {
    const { json } = sendGet('canmoveaxis?aXIS=1&clienttransactionid=5')
    expect(json).toMatchObject({ ClientTransactionID: 5, ErrorNumber: 0 })
  })

  test('a miscased PUT id counts as absent', () => {
    expect(sendPut('abortslew', 'clienttransactionid=5').json.ClientTransactionID).toBe(0)
  })

  test('unknown parameters are ignored', () => {
    expect(sendGet('name?Extra=%E0%A4%A').status).toBe(200)
  })

  test('the member name may be capitalized', () => {
    expect(sendGet('Connected').status).toBe(200)
  })

  test.each(['', '%20', '-1', '1.5', 'abc', '4294967296'])('the id "%s" gives 400', (id) => {
    expect(sendGet(`name?ClientID=${id}`).status).toBe(400)
    expect(sendPut('abortslew', `ClientTransactionID=${id}`).status).toBe(400)
    expect(telescope.abortSlew).not.toHaveBeenCalled()
  })

  test.each([
    ['slewtocoordinatesasync', 'rightascension=12.5&Declination=20'],
    ['slewtocoordinatesasync', 'RightAscension=12.5'],
    ['slewtocoordinatesasync', 'RightAscension=12,5&Declination=20'],
    ['slewtocoordinatesasync', 'RightAscension=&Declination=20'],
    ['slewtocoordinatesasync', 'RightAscension=NaN&Declination=20'],
    [`slewtocoordinatesasync?${SLEW_BODY}`, ''],
    ['connected', 'Connected=1'],
    ['tracking', 'Tracking=maybe'],
    ['utcdate', 'UTCDate=tomorrow'],
  ])('PUT %s with "%s" gives 400 in plain text', (path, body) => {
    expect(sendPut(path, body)).toMatchObject({
      status: 400,
      head: expect.stringMatching('text/plain'),
      body: expect.stringMatching(/^Parameter \w+ is/),
    })
  })

  test.each([
    ['GET', '/'],
    ['GET', '/api/v2/telescope/0/name'],
    ['GET', '/api/v1/Telescope/0/name'],
    ['GET', '/api/v1/telescope/1/name'],
    ['GET', '/api/v1/camera/0/name'],
    ['GET', 'constructor'],
    ['GET', `slewtocoordinatesasync?${SLEW_BODY}`],
    ['PUT', 'name'],
    ['PUT', '/management/apiversions'],
    ['POST', 'abortslew'],
    ['DELETE', 'connected'],
  ])('%s %s gives 400', (method, path) => {
    expect(sendRequest(method, path).status).toBe(400)
  })

  test('a fault of our own gives 500, and the connection survives', () => {
    telescope.getPosition.mockImplementationOnce(() => {
      throw new Error('Unexpected')
    })
    expect(sendGet('declination').status).toBe(500)
    expect(sendGet('declination').status).toBe(200)
  })
})

describe('web pages', () => {
  test.each([{ Origin: 'null' }, { Host: 'rebound.example:11111' }, { Host: '127.0.0.1.example' }])(
    'a request with %j is refused',
    (headers) => {
      const response = sendRequest('PUT', 'slewtocoordinatesasync', { body: SLEW_BODY, headers })
      expect(response.status).toBe(403)
      expect(telescope.slewTo).not.toHaveBeenCalled()
    }
  )

  test.each(['localhost:11111', '192.168.1.23', '[::1]:11111'])('Host %s is served', (Host) => {
    expect(sendGet('name', { Host }).status).toBe(200)
  })

  test('no CORS header is sent', () => {
    expect(sendGet('name').head).not.toMatch(/access-control/i)
  })
})

describe('HTTP', () => {
  test('Expect: 100-continue is answered before the body is sent', () => {
    const headers = { Expect: '100-continue', 'Content-Length': SLEW_BODY.length }
    const head = formatHttpRequest('PUT', 'slewtocoordinatesasync', { headers })
    expect(client.send(head)).toBe('HTTP/1.1 100 Continue\r\n\r\n')
    expect(parseHttpResponse(client.send(SLEW_BODY)).json.ErrorNumber).toBe(0)
  })

  test('a chunked body is understood', () => {
    const body = `${SLEW_BODY.length.toString(16)}\r\n${SLEW_BODY}\r\n0\r\n\r\n`
    sendRequest('PUT', 'slewtocoordinates', { body, headers: { 'Transfer-Encoding': 'chunked' } })
    expect(telescope.slewTo).toHaveBeenCalledTimes(1)
  })

  test('pipelined requests beyond the header limit are all answered', () => {
    const replies = client.send(formatHttpRequest('GET', 'name').repeat(200))
    expect(replies.match(/200 OK/g)).toHaveLength(200)
  })

  test('Connection: close is honored after the reply', () => {
    expect(sendGet('name', { Connection: 'close' }).status).toBe(200)
    expect(client.isClosed()).toBe(true)
  })

  test('the reply to HEAD has no body', () => {
    expect(sendRequest('HEAD', 'name').body).toBe('')
  })

  test.each([
    [400, 'NONSENSE\r\n'],
    [431, formatHttpRequest('GET', 'name', { headers: { Padding: 'x'.repeat(8192) } })],
    [413, formatHttpRequest('PUT', 'abortslew', { headers: { 'Content-Length': 8193 } })],
    [
      413,
      formatHttpRequest('PUT', 'abortslew', {
        headers: { 'Transfer-Encoding': 'chunked', 'Content-Length': 0 },
        body: '1\r\nx\r\n'.repeat(2000),
      }),
    ],
  ])('a malformed or oversized request gives %i and closes the connection', (status, request) => {
    expect(parseHttpResponse(client.send(request)).status).toBe(status)
    expect(client.isClosed()).toBe(true)
  })

  test('a fifth address gets 503', () => {
    const replies = [2, 3, 4, 5].map((host) => connect(`127.0.0.${host}`).readText())
    expect(replies).toEqual(['', '', '', expect.stringMatching(/^HTTP\/1.1 503/)])
  })

  test('one address may hold 8 connections', () => {
    const clients = [client, ...Array.from({ length: 8 }, () => connect())]
    expect(clients.findIndex((item) => item.isClosed())).toBe(8)
  })
})
