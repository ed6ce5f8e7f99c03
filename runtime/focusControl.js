import {
  getNextFocusPosition,
  MAX_FOCUS_SAMPLE_COUNT,
  selectSharpestPosition,
} from '../camera/focusSweep'

/** Decides the focus position: the one under test during a sweep, or else the saved one. */
export function createFocusControl(stores) {
  // Null unless a sweep is running.
  let samples = null

  function publishSweep(status, progress) {
    stores.camera.setState({ focusSweep: { status, progress } })
  }

  function finishSweep(cameraId) {
    const position = selectSharpestPosition(samples)
    samples = null
    if (position !== null) {
      const { positionsByCameraId, updateFields } = stores.cameraFocus.getState()
      updateFields({ positionsByCameraId: { ...positionsByCameraId, [cameraId]: position } })
    }
    publishSweep(position === null ? 'noStars' : 'done', 1)
  }

  return {
    isSweeping: () => samples !== null,

    getPosition({ cameraId, nominalInfinityPosition = 1 }) {
      if (samples) return getNextFocusPosition(samples)
      return stores.cameraFocus.getState().positionsByCameraId[cameraId] ?? nominalInfinityPosition
    },

    startSweep() {
      samples = []
      publishSweep('running', 0)
    },

    /** Records the solver's `image` statistics for the position under test. */
    recordSample(cameraId, { starCount, starSizePx }) {
      samples.push({ position: getNextFocusPosition(samples), starCount, starSizePx })
      if (getNextFocusPosition(samples) === null) finishSweep(cameraId)
      else publishSweep('running', samples.length / MAX_FOCUS_SAMPLE_COUNT)
    },

    clearSweep() {
      samples = null
      stores.camera.setState({ focusSweep: null })
    },
  }
}
