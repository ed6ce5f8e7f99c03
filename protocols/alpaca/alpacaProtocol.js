import { MAX_CLIENT_COUNT } from '../clientList'
import { IDLE_TIMEOUT_MS } from '../connection'
import { createPositionReader } from '../positionReader'
import { AlpacaError, BadRequestError } from './alpacaErrors'
import { createParameterReader } from './alpacaParameters'
import { DEVICE_PATH, resolveMember, SETUP_PAGE, SETUP_PATHS } from './alpacaRoutes'
import { createHttpSession, formatHttpRefusal } from './httpSession'

const MAX_CONNECTIONS_PER_CLIENT = 8
const LITERAL_HOST_PATTERN = /^(localhost|\d{1,3}(\.\d{1,3}){3}|\[[\da-f:.]+\])(:\d+)?$/i

// An HTTP client holds several connections, so here a client is a remote address.
function hasCapacity(openCounts, address) {
  return openCounts.has(address)
    ? openCounts.get(address) < MAX_CONNECTIONS_PER_CLIENT
    : openCounts.size < MAX_CLIENT_COUNT
}

// A page sends Origin on cross-origin requests. After DNS rebinding it sends its own name as Host.
function isFromWebPage({ headers }) {
  return headers.has('origin') || !LITERAL_HOST_PATTERN.test(headers.get('host') ?? 'localhost')
}

function runMember(member, context, values) {
  try {
    return { value: member.run(context, values), errorNumber: 0, errorMessage: '' }
  } catch (error) {
    if (!(error instanceof AlpacaError)) throw error
    const value = member.errorValue ?? 0
    return { value, errorNumber: error.errorNumber, errorMessage: error.message }
  }
}

/** The ASCOM Alpaca protocol, for `startServer`: the management API and one ITelescopeV4. */
export function createAlpacaProtocol({ telescope, clock, onCommand }) {
  const device = { targetRaHours: null, targetDecDeg: null }
  let serverTransactionId = 0

  // The phone is always attached, so only a ClientID that asked to disconnect reads as disconnected.
  function createClientState() {
    const positionReader = createPositionReader(() => telescope.getPosition(), clock)
    return { positionReader, disconnectedClientId: null }
  }

  function routeRequest({ method, url, body }, client) {
    const [path] = url.split('?', 1)
    if (method === 'GET' && SETUP_PATHS.includes(path)) {
      return { status: 200, contentType: 'text/html', body: SETUP_PAGE }
    }

    const member = resolveMember(method, path)
    onCommand(`${method} ${path.replace(DEVICE_PATH, '')}`)
    const reader = createParameterReader({ method, query: url.slice(path.length), body })
    const clientId = reader.readId('ClientID')
    const clientTransactionId = reader.readId('ClientTransactionID')
    const context = { telescope, device, client, clientId }
    const result = runMember(member, context, reader.readRequired(member.parameters ?? {}))

    serverTransactionId += 1
    const reply = {
      Value: method === 'GET' ? result.value : undefined,
      ClientTransactionID: clientTransactionId,
      ServerTransactionID: serverTransactionId,
      ErrorNumber: result.errorNumber,
      ErrorMessage: result.errorMessage,
    }
    return { status: 200, contentType: 'application/json', body: JSON.stringify(reply) }
  }

  function handleRequest(request, client) {
    if (isFromWebPage(request)) {
      return { status: 403, body: 'Connect by IP address, from a program other than a web page' }
    }
    try {
      return routeRequest(request, client)
    } catch (error) {
      return { status: error instanceof BadRequestError ? 400 : 500, body: error.message }
    }
  }

  return {
    idleTimeoutMs: IDLE_TIMEOUT_MS,
    hasCapacity,
    capacityReply: formatHttpRefusal(503, 'Too many clients are connected'),
    createClientState,
    openSession: (connection, client) =>
      createHttpSession(connection, (request) => handleRequest(request, client)),
  }
}
