import {
  formatLx200Hours,
  formatLx200SignedDegrees,
  parseLx200Dec,
  parseLx200Ra,
} from '../../../protocols/lx200/lx200Angles'
import {
  COMMAND_FORMATTERS,
  formatHttpRequest,
  formatIndiWrite,
  parseHttpResponse,
  READ_MESSAGES,
} from './clientMessages'

function createLx200Client(send) {
  const formatCoordinates = ({ raHours, decDeg }) => [
    formatLx200Hours(raHours * 15, true),
    formatLx200SignedDegrees(decDeg, true),
  ]

  return {
    formatCoordinates,
    parseRefusal: (reply) => reply.match(/^111(.+)#$/)?.[1],
    isSlewing: () => send(':D#') !== '#',
    abortSlew: () => send(':Q#'),
    readCoordinates() {
      const [ra, dec] = send(':GR#:GD#').split('#')
      return { raHours: parseLx200Ra(ra) / 15, decDeg: parseLx200Dec(dec) }
    },
  }
}

function createAlpacaClient(send) {
  const readMember = (member) =>
    parseHttpResponse(send(formatHttpRequest('GET', member))).json.Value

  return {
    parseRefusal: (reply) => parseHttpResponse(reply).json.ErrorMessage,
    isSlewing: () => readMember('slewing'),
    abortSlew: () => send(formatHttpRequest('PUT', 'abortslew')),
    readCoordinates: () => ({
      raHours: readMember('rightascension'),
      decDeg: readMember('declination'),
    }),
  }
}

function createIndiClient(send) {
  return {
    parseRefusal: (reply) => reply.match(/state="Alert".* message="(.+?)"/)?.[1],
    isSlewing: () => send(READ_MESSAGES.indi).includes('state="Busy"'),
    abortSlew: () => send(formatIndiWrite('Switch', 'TELESCOPE_ABORT_MOTION', { ABORT: 'On' })),
    readCoordinates() {
      const [raHours, decDeg] = send(READ_MESSAGES.indi)
        .match(/(?<=>)[-\d.]+(?=<)/g)
        .map(Number)
      return { raHours, decDeg }
    },
  }
}

const CLIENT_FACTORIES = {
  lx200: createLx200Client,
  alpaca: createAlpacaClient,
  indi: createIndiClient,
}

/**
 * A client of `night`'s server `name`, with the same methods for every protocol. Coordinates are
 * `{ raHours, decDeg }`. `slewTo` and `syncTo` return the refusal that the client sees, or null.
 */
export function createTelescopeClient(night, name) {
  function send(message) {
    const connection = night.connect(name)
    const reply = connection.send(message)
    connection.close()
    return reply
  }

  const {
    formatCoordinates = ({ raHours, decDeg }) => [raHours, decDeg],
    parseRefusal,
    ...methods
  } = CLIENT_FACTORIES[name](send)

  function sendCommand(kind, coordinates) {
    const message = COMMAND_FORMATTERS[name][kind](...formatCoordinates(coordinates))
    return parseRefusal(send(message)) || null
  }

  return {
    ...methods,
    send,
    slewTo: (coordinates) => sendCommand('slew', coordinates),
    syncTo: (coordinates) => sendCommand('sync', coordinates),
  }
}
