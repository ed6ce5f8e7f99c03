import { getIpAddressAsync, getNetworkStateAsync, NetworkStateType } from 'expo-network'

// expo-network reports no netmask. Home routers and phone hotspots use this one, or a narrower one.
const ASSUMED_PREFIX_LENGTH = 24
const UNKNOWN_ADDRESS = '0.0.0.0'

async function listWifiInterface() {
  const [{ type }, address] = await Promise.all([getNetworkStateAsync(), getIpAddressAsync()])
  if (type !== NetworkStateType.WIFI || address === UNKNOWN_ADDRESS) return []
  return [{ name: 'wlan0', address, prefixLength: ASSUMED_PREFIX_LENGTH }]
}

/**
 * `listInterfaces()` resolves to `{ name, address, prefixLength }` for each IPv4 interface.
 * Without `nativeModule`, only the Wi-Fi address is known, so a hotspot cannot be served.
 */
export function createNetworkInterfaces(nativeModule) {
  return {
    listInterfaces: () => (nativeModule ? nativeModule.listInterfaces() : listWifiInterface()),
  }
}
