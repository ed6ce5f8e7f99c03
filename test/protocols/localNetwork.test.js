import { isLocalConnection, selectLocalInterfaces } from '../../protocols/localNetwork'

const LOCAL_INTERFACES = selectLocalInterfaces([
  { name: 'lo', address: '127.0.0.1', prefixLength: 8 },
  { name: 'rmnet_data0', address: '10.20.30.40', prefixLength: 8 },
  { name: 'tun0', address: '192.168.77.2', prefixLength: 24 },
  { name: 'bridge100', address: '172.20.10.1', prefixLength: 28 },
  { name: 'wlan0', address: '192.168.1.23', prefixLength: 24 },
])

test.each([
  ['wifi', ['wlan0', 'en0']],
  ['hotspot', ['wlan1', 'swlan0', 'ap0', 'softap0', 'ap_br_wlan2', 'bridge100']],
  ['tethering', ['rndis0', 'usb0', 'ncm0', 'eth0', 'en2', 'bt-pan']],
])('recognizes %s interfaces', (kind, names) => {
  const interfaces = selectLocalInterfaces(names.map((name) => ({ name })))
  expect(interfaces).toEqual(names.map((name) => ({ name, kind })))
})

test('leaves out cellular, VPN and unknown interfaces', () => {
  const cellularNames = ['rmnet0', 'v4-rmnet_data0', 'rmnet_usb0', 'ccmni1', 'seth_lte0', 'pdp_ip0']
  const otherNames = ['tun0', 'tap0', 'utun3', 'ipsec0', 'ppp0', 'wg0', 'awdl0', 'dummy0']
  const interfaces = [...cellularNames, ...otherNames].map((name) => ({ name }))
  expect(selectLocalInterfaces(interfaces)).toEqual([])
})

test('lists Wi-Fi first', () => {
  expect(LOCAL_INTERFACES.map(({ kind }) => kind)).toEqual(['wifi', 'hotspot'])
})

test.each([
  ['loopback', '127.0.0.1', '127.0.0.1'],
  ['IPv6 loopback', '::1', '0:0:0:0:0:0:0:1'],
  ['a Wi-Fi peer', '192.168.1.23', '192.168.1.200'],
  ['a Wi-Fi peer on a dual-stack socket', '::ffff:192.168.1.23', '::ffff:192.168.1.200'],
  ['a hotspot peer', '172.20.10.1', '172.20.10.14'],
])('accepts %s', (_description, localAddress, remoteAddress) => {
  expect(isLocalConnection({ localAddress, remoteAddress }, LOCAL_INTERFACES)).toBe(true)
})

test.each([
  ['a private-looking cellular peer', '10.20.30.40', '10.20.30.41'],
  ['a VPN peer', '192.168.77.2', '192.168.77.1'],
  ['a Wi-Fi subnet address that arrives over the VPN', '192.168.77.2', '192.168.1.200'],
  ['a forwarded peer outside the Wi-Fi subnet', '192.168.1.23', '203.0.113.9'],
  ['a peer just outside the hotspot subnet', '172.20.10.1', '172.20.10.16'],
  ['a global IPv6 peer', '2001:db8::1', '2001:db8::2'],
  ['a link-local IPv6 peer on cellular', 'fe80::1%rmnet_data0', 'fe80::2%rmnet_data0'],
  ['a remote peer that addresses loopback', '127.0.0.1', '192.168.1.200'],
  ['mixed address families', '192.168.1.23', '::1'],
  ['a socket that closed before it was accepted', undefined, undefined],
])('refuses %s', (_description, localAddress, remoteAddress) => {
  expect(isLocalConnection({ localAddress, remoteAddress }, LOCAL_INTERFACES)).toBe(false)
})
