import { createStore } from 'zustand/vanilla'
import { CAMERA_ID, createCameraAdapter } from './cameraAdapter'
import { DEFAULT_CONDITIONS, mergeConditions } from './conditions'
import { createDeviceServices, createPermission } from './deviceServices'
import {
  composeRotations,
  getAltAz,
  getAngleDeg,
  getLatitudeDeg,
  getLongitudeDeg,
} from './geometry'
import { createGyroscope } from './gyroscope'
import { getHolderAttitude } from './phone'
import { createRandom } from './random'
import { renderImage } from './renderImage'
import { createSky } from './sky'
import { createTube } from './tube'

// A phone reports its field of view only roughly.
const REPORTED_FOV_RATIO = 1.03

/**
 * A telescope with a phone on it, under the true sky. It has no DOM and runs on any `clock`.
 * The app receives only `services`; everything else is for the panel, tests and benchmarks.
 */
export function createSimulator({ clock, seed = 1, ...initialConditions }) {
  const store = createStore(() => mergeConditions(DEFAULT_CONDITIONS, initialConditions))
  const outputStore = createStore(() => ({
    hapticCount: 0,
    isKeptAwake: false,
    frameCount: 0,
    systemSettingsOpenCount: 0,
  }))
  const getConditions = store.getState
  const tube = createTube({ clock, getConditions })
  const pixelRandom = createRandom(seed)
  let photo = null

  function setConditions(changes) {
    store.setState(mergeConditions(getConditions(), changes))
  }

  function getSky(timeMs = clock.getTimeMs()) {
    return createSky(getConditions().site, timeMs)
  }

  function getAttitude(monotonicMs) {
    return composeRotations(tube.getAttitude(monotonicMs), getHolderAttitude(getConditions().phone))
  }

  function renderSky(exposure) {
    const conditions = getConditions()
    const midExposureMs = exposure.startMonotonicMs + exposure.exposureMs / 2
    const sky = getSky(clock.getTimeMs() - clock.getMonotonicMs() + midExposureMs)
    return {
      ...renderImage({ exposure, sky, conditions, getAttitude, random: pixelRandom }),
      cameraId: CAMERA_ID,
      fovDeg: conditions.phone.fovDeg * REPORTED_FOV_RATIO,
    }
  }

  function createFrame(exposure) {
    const { startMonotonicMs, exposureMs, iso } = exposure
    outputStore.setState(({ frameCount }) => ({ frameCount: frameCount + 1 }))
    return { ...(photo ?? renderSky(exposure)), startMonotonicMs, exposureMs, iso }
  }

  return {
    store,
    outputStore,
    tube,
    getConditions,
    setConditions,
    getSky,
    getOutputs: outputStore.getState,
    hasPhoto: () => photo !== null,

    services: {
      ...createDeviceServices({ clock, store, outputStore }),
      camera: {
        ...createPermission(store, 'cameraPermission'),
        manual: createCameraAdapter({ isManual: true, clock, store, createFrame }),
        auto: createCameraAdapter({ isManual: false, clock, store, createFrame }),
      },
      motion: createGyroscope({ clock, getConditions, getAttitude, random: createRandom(seed) }),
    },

    /** Where the tube truly points: apparent altitude and azimuth, and J2000 coordinates. */
    getTruePointing() {
      const direction = tube.getDirection()
      const vector = getSky().convertToJ2000(direction)
      const [raDeg, decDeg] = [getLongitudeDeg(vector), getLatitudeDeg(vector)]
      return { ...getAltAz(direction), vector, raDeg, decDeg }
    },

    getObjectAltAz: (object) => getAltAz(getSky().getDirection(object)),
    getSeparationDeg: (object) => getAngleDeg(tube.getDirection(), getSky().getDirection(object)),

    /** Centers `object` in the eyepiece as it will stand when the move ends. */
    pointAt(object, { durationMs = 0, pierSide } = {}) {
      const direction = getSky(clock.getTimeMs() + durationMs).getDirection(object)
      tube.turnToDirection(direction, { durationMs, pierSide })
    },

    /** Leaves the app, applies `changes` and returns, as a visit to system settings would. */
    setConditionsInBackground(changes) {
      setConditions({ ...changes, isForeground: false })
      setConditions({ isForeground: true })
    },

    async openSystemSettings() {
      outputStore.setState({
        systemSettingsOpenCount: outputStore.getState().systemSettingsOpenCount + 1,
      })
    },

    /** Tilts the phone in its holder, which invalidates the alignment by `angleDeg`. */
    knockPhone(angleDeg) {
      setConditions({ phone: { offAxisDeg: getConditions().phone.offAxisDeg + angleDeg } })
    },

    /** Sends a greyscale `{ pixels, width, height, fovDeg }` as every frame; null restores the sky. */
    setPhoto(image) {
      photo = image && { fovDeg: null, cameraId: `photo-${image.width}x${image.height}`, ...image }
    },
  }
}
