import { formatHttpRequest, parseHttpResponse } from './clientMessages'
import { startProtocol } from './startProtocol'

/** Starts the Alpaca server with one keep-alive connection that `sendGet` and `sendPut` use. */
export async function startAlpacaClient() {
  const setup = await startProtocol('alpaca')
  const client = setup.connect()
  const sendRequest = (...request) => parseHttpResponse(client.send(formatHttpRequest(...request)))

  return {
    ...setup,
    client,
    sendRequest,
    sendGet: (path, headers) => sendRequest('GET', path, { headers }),
    sendPut: (path, body) => sendRequest('PUT', path, { body }),
  }
}
