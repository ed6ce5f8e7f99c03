import './phoneLook.css'
import App from '../../App'
import { version } from '../../package.json'
import { system } from '../../services/system'
import SimulatorPage from '../panel/SimulatorPage'
import { relaySockets } from '../relay/relaySockets'
import { createLocalBackground } from '../services/localBackground'
import { loopbackInterfaces } from '../services/loopbackInterfaces'
import { createSimulator } from '../simulator/createSimulator'
import { keepFieldFocusOnPress } from './phoneFocus'
import { loadWorld, saveWorld } from './savedWorld'
import { createShortcuts } from './shortcuts'
import { createSimulatedClock } from './simulatedClock'

/** Runs the app in a browser, with the simulator in place of the phone's hardware. */
export function createBrowserHost() {
  const { timeMs, axisAngles, conditions } = loadWorld()
  const clock = createSimulatedClock(timeMs)
  const simulator = createSimulator({ clock, ...conditions })
  simulator.tube.setAxisAngles(axisAngles)
  window.addEventListener('pagehide', () => saveWorld({ clock, simulator }))
  keepFieldFocusOnPress()

  function createRoot({ services, loadRuntime }) {
    const shortcuts = createShortcuts({ simulator, loadRuntime })
    // Tests and the browser's console act on the world through this.
    window.skytillerDev = { ...services, simulator, shortcuts, loadRuntime }

    services.network.setOnline(simulator.getConditions().isOnline)
    simulator.store.subscribe(({ isOnline }) => services.network.setOnline(isOnline))

    const hasPanel = new URLSearchParams(location.search).get('panel') !== 'off'
    return function BrowserRoot() {
      if (!hasPanel) return <App loadRuntime={loadRuntime} />
      return (
        <SimulatorPage
          simulator={simulator}
          clock={clock}
          shortcuts={shortcuts}
          loadRuntime={loadRuntime}
        />
      )
    }
  }

  return {
    createRoot,
    services: {
      ...simulator.services,
      background: createLocalBackground(),
      clock,
      networkInterfaces: loopbackInterfaces,
      sockets: relaySockets,
      system: {
        ...system,
        getAppVersion: () => version,
        openSettings: simulator.openSystemSettings,
      },
    },
  }
}
