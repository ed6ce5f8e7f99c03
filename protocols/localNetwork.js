import ipaddr from 'ipaddr.js'

// An allowlist of Android and iOS interface names. Cellular (rmnet, ccmni, pdp_ip) and VPN (tun,
// utun, ipsec, ppp) interfaces have private addresses too, so an address alone proves nothing.
const INTERFACE_NAME_PATTERNS = {
  wifi: /^(wlan0|en0)$/,
  hotspot: /^(wlan[1-9]|(swlan|softap|ap|bridge)\d+|ap_br_\w+)$/,
  tethering: /^((rndis|usb|ncm|eth)\d+|en[1-9]\d*|bt-pan)$/,
}

/** Keeps the local ones of `{ name, address, prefixLength }`, Wi-Fi first, adding their `kind`. */
export function selectLocalInterfaces(interfaces) {
  return Object.entries(INTERFACE_NAME_PATTERNS).flatMap(([kind, pattern]) =>
    interfaces.filter(({ name }) => pattern.test(name)).map((item) => ({ ...item, kind }))
  )
}

/** Whether a socket runs over loopback, or to one of `localInterfaces` from inside its subnet. */
export function isLocalConnection({ localAddress, remoteAddress }, localInterfaces) {
  if (![localAddress, remoteAddress].every((address) => ipaddr.isValid(address ?? ''))) return false
  const local = ipaddr.process(localAddress)
  const remote = ipaddr.process(remoteAddress)
  if (local.kind() !== remote.kind()) return false
  if (local.range() === 'loopback') return remote.range() === 'loopback'

  return localInterfaces.some(
    ({ address, prefixLength }) => address === local.toString() && remote.match(local, prefixLength)
  )
}
