import { SaxesParser } from 'saxes'

const MAX_MESSAGE_LENGTH = 16 * 1024
// A message is a vector element and its members.
const MAX_DEPTH = 2
// Some clients open with `<?xml ...?>`, which a parser of fragments reports but recovers from.
const XML_DECLARATION_ERROR = /XML declaration must be at the start/

/**
 * Returns `receiveText(text)`, which calls `onMessage({ name, attributes, text, children })` for
 * each top-level element. Malformed, oversized or deeply nested XML closes the connection, and so
 * does a DOCTYPE, which is an error in a fragment.
 */
export function createIndiReader(connection, onMessage) {
  const parser = new SaxesParser({ fragment: true, position: false })
  const openElements = []
  let completedMessage = null
  let messageLength = 0

  parser.on('opentag', ({ name, attributes }) => {
    const element = { name, attributes, text: '', children: [] }
    openElements[0]?.children.push(element)
    openElements.unshift(element)
    if (openElements.length > MAX_DEPTH) parser.fail(`The depth exceeds ${MAX_DEPTH}`)
  })
  parser.on('text', (text) => {
    if (openElements.length > 0) openElements[0].text += text
  })
  parser.on('closetag', () => {
    const element = openElements.shift()
    if (openElements.length === 0) completedMessage = element
  })
  // Unless this throws, the parser goes on and builds an error for every bad character.
  parser.on('error', (error) => {
    if (!XML_DECLARATION_ERROR.test(error.message)) throw error
  })

  function parseSegment(segment) {
    if (messageLength === 0 && segment.trim() === '') return
    messageLength += segment.length
    connection.beginMessage()
    try {
      if (messageLength > MAX_MESSAGE_LENGTH) {
        parser.fail(`The length exceeds ${MAX_MESSAGE_LENGTH}`)
      }
      parser.write(segment)
    } catch {
      connection.close()
    }

    // The parser closes an element before it reports a mismatched end tag, so dispatch comes last.
    if (completedMessage && connection.isOpen()) {
      const message = completedMessage
      completedMessage = null
      messageLength = 0
      connection.endMessage()
      onMessage(message)
    }
  }

  // A segment ends at `>`, so it completes at most one message and is counted before parsing.
  return (text) => {
    let offset = 0
    while (offset < text.length && connection.isOpen()) {
      const endOffset = text.indexOf('>', offset) + 1 || text.length
      parseSegment(text.slice(offset, endOffset))
      offset = endOffset
    }
  }
}
