import { nodeSockets } from '../../support/tcpClient'

/** Real loopback sockets that list each received chunk and its reply in `exchanges`. */
export function createRecordedSockets() {
  const exchanges = []

  function recordSocket(socket) {
    const write = socket.write.bind(socket)
    let exchange
    socket.on('data', (buffer) => {
      exchange = { request: buffer.toString('latin1'), reply: '' }
      exchanges.push(exchange)
    })
    socket.write = (text, ...writeArguments) => {
      exchange.reply += text
      return write(text, ...writeArguments)
    }
  }

  return {
    ...nodeSockets,
    exchanges,
    createServer: (...serverArguments) =>
      nodeSockets.createServer(...serverArguments).prependListener('connection', recordSocket),
  }
}
