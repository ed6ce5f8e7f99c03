import { selectActiveTelescope } from '../../stores/telescopesStore'
import { sleep } from '../../utils/sleep'
import { STARS } from '../simulator/stars'

const SAMPLE_TELESCOPES = {
  altaz: { name: '8-inch Dobsonian', type: 'dobsonian', focalLengthMm: 1200 },
  eq: { name: '6-inch Newtonian', type: 'reflector', focalLengthMm: 750 },
}
export const SAMPLE_EYEPIECE_FOV_ARCMIN = 60
export const SLEW_DURATION_MS = 600
const SETTLE_DURATION_MS = 400
const ALIGNMENT_ALTITUDE_RANGE_DEG = { min: 35, max: 75 }

/** The steps that a user would take before guiding, done without the screens. */
export function createShortcuts({ simulator, loadRuntime }) {
  function isInAltitudeRange(star) {
    const { altitudeDeg } = simulator.getObjectAltAz(star.id)
    const { min, max } = ALIGNMENT_ALTITUDE_RANGE_DEG
    return altitudeDeg > min && altitudeDeg < max
  }

  return {
    async completeFirstRun() {
      const { stores, frameSource } = await loadRuntime()
      simulator.setConditions({ cameraPermission: 'granted', locationPermission: 'granted' })
      await frameSource.refreshPermission()
      const { site } = simulator.getConditions()
      await stores.settings.getState().updateFields({ ...site, hasCompletedFirstRun: true })
    },

    /** Adds a profile for the simulated mount, unless the active one already fits it. */
    async addTelescope() {
      const { stores } = await loadRuntime()
      const { mount } = simulator.getConditions()
      const telescopes = stores.telescopes.getState()
      if (selectActiveTelescope(telescopes)?.mount === mount) return
      telescopes.addTelescope({
        ...SAMPLE_TELESCOPES[mount],
        mount,
        eyepieceFovArcmin: SAMPLE_EYEPIECE_FOV_ARCMIN,
      })
    },

    /**
     * Centers a bright star and lets the app align from its own solve.
     * Resolves to null, or to the reason for which the app refused.
     */
    async alignTelescope() {
      const { services, solveLoop, aligner } = await loadRuntime()
      const star = STARS.find(isInAltitudeRange)
      simulator.pointAt(star.id, { durationMs: SLEW_DURATION_MS })
      await sleep(SLEW_DURATION_MS + SETTLE_DURATION_MS, services.clock)
      const release = solveLoop.acquire()
      return aligner.alignOnTarget(star.id).finally(release)
    },
  }
}
