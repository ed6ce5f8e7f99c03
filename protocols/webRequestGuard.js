// An HTTP method and its space, or the first two bytes of a TLS handshake.
const WEB_OPENING_PATTERN = /^([A-Z]{3,} |\x16\x03)/
const OPENING_LENGTH = 16

/**
 * Wraps `receiveText` into a `receive(buffer)` that drops a connection opened by a browser.
 * Any web page can POST to a local port, and the body could carry a valid command.
 */
export function guardAgainstWebRequests(connection, receiveText) {
  let opening = ''

  return (buffer) => {
    const text = buffer.toString('latin1')
    if (opening.length < OPENING_LENGTH) {
      opening += text.slice(0, OPENING_LENGTH)
      if (WEB_OPENING_PATTERN.test(opening)) {
        connection.destroy()
        return
      }
    }
    receiveText(text)
  }
}
