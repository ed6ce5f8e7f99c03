import App from '../App'
import i18n from '../localization/i18n'
import networkInterfacesModule from '../modules/network-interfaces'
import { createBackground } from '../services/background'
import { clock } from '../services/clock'
import { lifecycle } from '../services/lifecycle'
import { location } from '../services/location'
import { createNetworkInterfaces } from '../services/networkInterfaces'
import { sockets } from '../services/sockets'
import { system } from '../services/system'

/** Runs the app in a development build, on the phone's own hardware. */
export function createPhoneHost() {
  function createRoot({ loadRuntime }) {
    return function PhoneRoot() {
      return <App loadRuntime={loadRuntime} />
    }
  }

  return {
    createRoot,
    services: {
      background: createBackground(i18n.t),
      clock,
      lifecycle,
      location,
      networkInterfaces: createNetworkInterfaces(networkInterfacesModule),
      sockets,
      system,
    },
  }
}
