import { HTTPParser } from 'http-parser-js'

// The limit for the headers, and again for the body. The parser enforces neither reliably.
const MAX_SECTION_BYTES = 8 * 1024
const LINE_FEED = 0x0a

const STATUS_TEXTS = {
  200: 'OK',
  400: 'Bad Request',
  403: 'Forbidden',
  413: 'Content Too Large',
  431: 'Request Header Fields Too Large',
  500: 'Internal Server Error',
  503: 'Service Unavailable',
}

function formatHttpHead({ status, contentType = 'text/plain', body }, shouldKeepAlive) {
  return (
    `HTTP/1.1 ${status} ${STATUS_TEXTS[status]}\r\n` +
    `Content-Type: ${contentType}; charset=utf-8\r\n` +
    `Content-Length: ${new TextEncoder().encode(body).length}\r\n` +
    'Cache-Control: no-store\r\n' +
    'X-Content-Type-Options: nosniff\r\n' +
    `Connection: ${shouldKeepAlive ? 'keep-alive' : 'close'}\r\n\r\n`
  )
}

/** Formats a plain-text response after which the connection closes. */
export function formatHttpRefusal(status, body) {
  return formatHttpHead({ status, body }, false) + body
}

function indexHeaders(namesAndValues) {
  const headers = new Map()
  for (let index = 0; index < namesAndValues.length; index += 2) {
    headers.set(namesAndValues[index].toLowerCase(), namesAndValues[index + 1])
  }
  return headers
}

/**
 * Serves HTTP/1.1 on one connection. `handleRequest({ method, url, headers, body })` returns
 * `{ status, contentType, body }`. `headers` is a Map with lower-case names.
 */
export function createHttpSession(connection, handleRequest) {
  const parser = new HTTPParser(HTTPParser.REQUEST)
  // Null while the headers are being read.
  let request = null
  let sectionByteCount = 0

  function refuseRequest(status, message) {
    connection.send(formatHttpRefusal(status, message))
    connection.close()
  }

  function refuseOversizedSection() {
    if (request) refuseRequest(413, `The body exceeds ${MAX_SECTION_BYTES} bytes`)
    else refuseRequest(431, `The headers exceed ${MAX_SECTION_BYTES} bytes`)
  }

  parser[HTTPParser.kOnHeadersComplete] = ({ method, url, headers, shouldKeepAlive }) => {
    request = {
      method: HTTPParser.methods[method],
      url,
      headers: indexHeaders(headers),
      body: '',
      shouldKeepAlive,
    }
    sectionByteCount = 0
    if (Number(request.headers.get('content-length')) > MAX_SECTION_BYTES) {
      refuseOversizedSection()
    } else if (request.headers.get('expect')?.toLowerCase() === '100-continue') {
      connection.send('HTTP/1.1 100 Continue\r\n\r\n')
    }
  }

  parser[HTTPParser.kOnBody] = (buffer, offset, length) => {
    request.body += buffer.toString('latin1', offset, offset + length)
  }

  parser[HTTPParser.kOnMessageComplete] = () => {
    connection.endMessage()
    const response = handleRequest(request)
    const head = formatHttpHead(response, request.shouldKeepAlive)
    connection.send(request.method === 'HEAD' ? head : head + response.body)
    if (!request.shouldKeepAlive) connection.close()
    request = null
    sectionByteCount = 0
  }

  // The parser gets one line at a time, so that bytes are counted before it acts on them.
  function receive(buffer) {
    let offset = 0
    while (offset < buffer.length && connection.isOpen()) {
      const length = (buffer.indexOf(LINE_FEED, offset) + 1 || buffer.length) - offset
      sectionByteCount += length
      connection.beginMessage()
      if (sectionByteCount > MAX_SECTION_BYTES) {
        refuseOversizedSection()
      } else if (parser.execute(buffer, offset, length) instanceof Error) {
        refuseRequest(400, 'Malformed HTTP request')
      }
      offset += length
    }
  }

  return { receive }
}
