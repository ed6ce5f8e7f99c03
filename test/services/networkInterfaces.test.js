import { getIpAddressAsync, getNetworkStateAsync } from 'expo-network'
import { selectLocalInterfaces } from '../../protocols/localNetwork'
import { createNetworkInterfaces } from '../../services/networkInterfaces'

jest.mock('expo-network', () => ({
  getIpAddressAsync: jest.fn(),
  getNetworkStateAsync: jest.fn(),
  NetworkStateType: { WIFI: 'WIFI' },
}))

test.each([
  ['WIFI', '192.168.1.20', ['192.168.1.20']],
  ['WIFI', '0.0.0.0', []],
  ['CELLULAR', '10.40.0.7', []],
  ['VPN', '10.8.0.2', []],
])('without the native module, %s at %s serves %j', async (type, address, expectedAddresses) => {
  getNetworkStateAsync.mockResolvedValue({ type })
  getIpAddressAsync.mockResolvedValue(address)
  const interfaces = selectLocalInterfaces(await createNetworkInterfaces(null).listInterfaces())
  expect(interfaces.map((item) => item.address)).toEqual(expectedAddresses)
})
