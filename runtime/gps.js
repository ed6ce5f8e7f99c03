import { withTimeout } from '../utils/withTimeout'

const FIX_TIMEOUT_MS = 15000
// The sky turns 30″ in this time.
const MIN_CLOCK_JUMP_MS = 2000

/**
 * Takes one GPS fix at launch, on each return to the foreground and after a jump of the clock, if
 * Settings uses it for the location or the time. Without a fix, the saved location and clock
 * correction stay as they are.
 */
export function createGps({ services, stores }) {
  const { clock, location } = services
  let clockOriginMs = clock.getTimeMs() - clock.getMonotonicMs()

  function applyFix({ latitude, longitude, elevationM, timeMs }) {
    const { locationSource, updateFields } = stores.settings.getState()
    const site = { latitude, longitude, elevationM: Math.round(elevationM) }
    updateFields({
      gpsClockOffsetMs: timeMs - clock.getTimeMs(),
      ...(locationSource === 'gps' && site),
    })
    stores.gps.setState({ fixStatus: 'fixed' })
  }

  async function takeFix(getPermission) {
    try {
      const permission = await getPermission()
      stores.gps.setState({ permission })
      if (permission !== 'granted' || stores.gps.getState().fixStatus === 'locating') return

      stores.gps.setState({ fixStatus: 'locating' })
      // A cold receiver can take minutes, so a fix that comes after the timeout is still applied.
      await withTimeout(location.getFix().then(applyFix), FIX_TIMEOUT_MS, clock)
    } catch {
      stores.gps.setState({ fixStatus: 'noFix' })
    }
  }

  function refreshFix() {
    const { locationSource, timeSource } = stores.settings.getState()
    if (locationSource === 'gps' || timeSource === 'gps') takeFix(location.getPermission)
  }

  // Once the network has set the clock, the saved correction would put it wrong again.
  function refreshFixAfterClockJump() {
    const previousOriginMs = clockOriginMs
    clockOriginMs = clock.getTimeMs() - clock.getMonotonicMs()
    if (Math.abs(clockOriginMs - previousOriginMs) >= MIN_CLOCK_JUMP_MS) refreshFix()
  }

  stores.solve.subscribe(refreshFixAfterClockJump)
  services.lifecycle.subscribe((isForeground) => {
    if (isForeground) refreshFix()
  })
  stores.settings.subscribe(({ locationSource, timeSource }, previous) => {
    if (locationSource !== previous.locationSource || timeSource !== previous.timeSource) {
      refreshFix()
    }
  })
  refreshFix()

  return {
    /** Asks for permission if need be, then takes a fix. The outcome is in `stores.gps`. */
    requestFix: () => takeFix(location.requestPermission),
  }
}
