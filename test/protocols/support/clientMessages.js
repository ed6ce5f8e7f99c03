export const GET_PROPERTIES = "<getProperties version='1.7'/>\n"

/** Formats an HTTP request. A `path` without a leading slash names a member of the telescope. */
export function formatHttpRequest(method, path, { body = '', headers = {} } = {}) {
  const url = path.startsWith('/') ? path : `/api/v1/telescope/0/${path}`
  const allHeaders = { Host: '127.0.0.1:11111', 'Content-Length': body.length, ...headers }
  const headerLines = Object.entries(allHeaders).map(([name, value]) => `${name}: ${value}\r\n`)
  return `${method} ${url} HTTP/1.1\r\n${headerLines.join('')}\r\n${body}`
}

/** Parses one HTTP response. `json` is set when its content type is JSON. */
export function parseHttpResponse(text) {
  const [head, body] = text.split('\r\n\r\n')
  const json = head.includes('Content-Type: application/json') ? JSON.parse(body) : undefined
  return { status: Number(head.split(' ')[1]), head, body, json }
}

/** Formats an INDI write as libindi does: single quotes, and values padded with whitespace. */
export function formatIndiWrite(type, name, values) {
  const members = Object.entries(values).map(
    ([member, value]) => `  <one${type} name='${member}'>\n      ${value}\n  </one${type}>\n`
  )
  return `<new${type}Vector device='Skytiller' name='${name}'>\n${members.join('')}</new${type}Vector>\n`
}

export function formatIndiCoordinates(values) {
  return formatIndiWrite('Number', 'EQUATORIAL_EOD_COORD', values)
}

export function formatIndiMode(mode) {
  return formatIndiWrite('Switch', 'ON_COORD_SET', { [mode]: 'On' })
}

/** For each protocol, the messages that slew and sync to coordinates given as text. */
export const COMMAND_FORMATTERS = {
  lx200: {
    slew: (ra, dec) => `:Sr${ra}#:Sd${dec}#:MS#`,
    sync: (ra, dec) => `:Sr${ra}#:Sd${dec}#:CM#`,
  },
  alpaca: {
    slew: (ra, dec) => formatAlpacaCommand('slewtocoordinatesasync', ra, dec),
    sync: (ra, dec) => formatAlpacaCommand('synctocoordinates', ra, dec),
  },
  indi: {
    slew: (RA, DEC) => formatIndiMode('TRACK') + formatIndiCoordinates({ RA, DEC }),
    sync: (RA, DEC) => formatIndiMode('SYNC') + formatIndiCoordinates({ RA, DEC }),
  },
}

function formatAlpacaCommand(member, ra, dec) {
  return formatHttpRequest('PUT', member, { body: `RightAscension=${ra}&Declination=${dec}` })
}

/** For each protocol, a message that slews to RA 12.5 h, Dec +20.25°. */
export const SLEW_MESSAGES = {
  lx200: ':Sr12:30:00#:Sd+20*15:00#:MS#',
  alpaca: formatHttpRequest('PUT', 'slewtocoordinatesasync', {
    body: 'RightAscension=12.5&Declination=20.25&ClientID=7&ClientTransactionID=9',
  }),
  indi: formatIndiCoordinates({ RA: '12.5', DEC: '20.25' }),
}

/** For each protocol, a message that reads the position. */
export const READ_MESSAGES = {
  lx200: ':GR#',
  alpaca: formatHttpRequest('GET', 'rightascension?ClientID=7&ClientTransactionID=9'),
  indi: "<getProperties version='1.7' device='Skytiller' name='EQUATORIAL_EOD_COORD'/>",
}
