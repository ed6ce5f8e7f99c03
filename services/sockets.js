import TcpSocket from 'react-native-tcp-socket'

/** Listens on every interface. The servers then refuse connections that are not local. */
export const sockets = {
  createServer: TcpSocket.createServer,
  listenHost: '0.0.0.0',
}
