/** Presents loopback as Wi-Fi, so that Connections shows the address that really answers. */
export const loopbackInterfaces = {
  listInterfaces: async () => [{ name: 'wlan0', address: '127.0.0.1', prefixLength: 8 }],
}
