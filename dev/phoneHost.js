import App from '../App'
import { clock } from '../services/clock'
import { lifecycle } from '../services/lifecycle'
import { location } from '../services/location'
import { system } from '../services/system'

/** Runs the app in a development build, on the phone's own hardware. */
export function createPhoneHost() {
  function createRoot({ loadRuntime }) {
    return function PhoneRoot() {
      return <App loadRuntime={loadRuntime} />
    }
  }

  return { createRoot, services: { clock, lifecycle, location, system } }
}
