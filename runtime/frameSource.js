import { getExposureAdvice } from '../camera/exposureAdvice'
import { planExposure } from '../camera/exposurePlan'
import { createFramePacer } from '../camera/framePacing'
import { withTimeout } from '../utils/withTimeout'
import { createCameraSupervisor } from './cameraSupervisor'
import { createFocusControl } from './focusControl'

const NO_MANUAL_CONTROL = { hasManualControl: false, hasManualFocus: false }
const AUTO_PLAN = { stackCount: 1 }
// The app's start waits for the camera's capabilities.
const CAPABILITIES_TIMEOUT_MS = 3000
// Wind can stop and start the tube many times a second, and each restart discards an exposure.
const MAX_RESTARTS_PER_FRAME = 3

/**
 * Delivers camera frames between `start(onFrame)` and `stop()`, whenever the permission and the
 * app's state allow. Chooses the adapter, exposure, focus and pace, and publishes `stores.camera`.
 */
export async function createFrameSource({ services, stores }) {
  const { camera, clock, lifecycle } = services
  const pacer = createFramePacer()
  const focus = createFocusControl(stores)
  const plansByFrame = new WeakMap()
  const supervisor = createCameraSupervisor({
    services,
    store: stores.camera,
    getPlan,
    getPauseMs: pacer.getPauseMs,
    onFrame: handleFrame,
    // A revoked permission first shows as a camera error.
    onError: refreshPermission,
  })
  let capabilities = NO_MANUAL_CONTROL
  let frameListener = null
  let currentPlan = null
  let isBackgroundAllowed = false
  let wasMoving = false
  let restartCount = 0

  function getPreset() {
    return capabilities.hasManualControl ? stores.settings.getState().exposurePreset : 'auto'
  }

  function getPlan(adapterName) {
    if (adapterName === 'auto') {
      focus.clearSweep()
      currentPlan = AUTO_PLAN
    } else {
      const focusPosition = focus.getPosition(capabilities)
      currentPlan = { ...planExposure(getPreset(), capabilities), focusPosition }
    }
    return currentPlan
  }

  function handleFrame(frame, plan) {
    restartCount = 0
    plansByFrame.set(frame, plan)
    const { stackCount } = plan
    const exposureMs = stackCount === 1 ? frame.exposureMs : plan.exposureMs
    stores.camera.setState({ exposure: { exposureMs, iso: frame.iso, stackCount } })
    frameListener?.(frame)
  }

  function clearMeasurements() {
    pacer.reset()
    focus.clearSweep()
    stores.camera.setState({ exposure: null, exposureAdvice: null })
  }

  function publishBackgroundSupport() {
    const { hasFallenBack } = stores.camera.getState()
    stores.camera.setState({ canRunInBackground: getPreset() !== 'auto' && !hasFallenBack })
  }

  function updateAdapter() {
    const isManual = getPreset() !== 'auto'
    const shouldRun =
      frameListener !== null &&
      stores.camera.getState().permission === 'granted' &&
      (lifecycle.isForeground() || (isBackgroundAllowed && isManual))

    if (!shouldRun) {
      currentPlan = null
      clearMeasurements()
    }
    const adapterName = isManual ? 'manual' : 'auto'
    supervisor.setPreferredAdapter(shouldRun ? adapterName : null)
    publishBackgroundSupport()
  }

  async function readCapabilities() {
    if (!camera.manual) return NO_MANUAL_CONTROL
    const request = withTimeout(camera.manual.getCapabilities(), CAPABILITIES_TIMEOUT_MS, clock)
    return request.catch(() => capabilities)
  }

  async function applyPermission(permission) {
    // Android withholds the lens's properties until the permission is granted.
    capabilities = await readCapabilities()
    const { hasManualControl, hasManualFocus } = capabilities
    stores.camera.setState({ permission, hasManualControl, hasManualFocus })
    updateAdapter()
    return permission
  }

  async function refreshPermission() {
    return applyPermission(await camera.getPermission())
  }

  function reportSolve(frame, result) {
    pacer.recordSolve(result, frame.startMonotonicMs)
    if (pacer.getPauseMs() === 0) supervisor.endPause()

    // Only a sharp frame taken with the current settings says anything about them.
    const hasCurrentPlan = plansByFrame.get(frame) === currentPlan
    if (!hasCurrentPlan || !result.image || result.reason === 'moving') return
    if (focus.isSweeping()) {
      focus.recordSample(capabilities.cameraId, result.image)
      supervisor.restartExposure()
    } else {
      const preset = currentPlan === AUTO_PLAN ? 'auto' : getPreset()
      stores.camera.setState({ exposureAdvice: getExposureAdvice(result, preset) })
    }
  }

  function reportMotion(isMoving) {
    if (isMoving) {
      pacer.reset()
      supervisor.endPause()
    } else if (wasMoving && restartCount < MAX_RESTARTS_PER_FRAME) {
      restartCount += 1
      supervisor.restartExposure()
    }
    wasMoving = isMoving
  }

  lifecycle.subscribe((isForeground) => (isForeground ? refreshPermission() : updateAdapter()))
  stores.camera.subscribe((state, previous) => {
    if (state.hasFallenBack !== previous.hasFallenBack) publishBackgroundSupport()
  })
  stores.settings.subscribe((settings, previous) => {
    if (settings.exposurePreset === previous.exposurePreset) return
    clearMeasurements()
    updateAdapter()
    supervisor.restartExposure()
  })
  await refreshPermission()

  return {
    reportSolve,
    reportMotion,
    refreshPermission,
    requestPermission: async () => applyPermission(await camera.requestPermission()),

    start(onFrame) {
      frameListener = onFrame
      updateAdapter()
    },

    stop() {
      frameListener = null
      updateAdapter()
    },

    setBackgroundAllowed(isAllowed) {
      isBackgroundAllowed = isAllowed
      updateAdapter()
    },

    retryManualAdapter() {
      supervisor.setPreferredAdapter(null)
      updateAdapter()
    },

    startFocusSweep() {
      if (stores.camera.getState().activeAdapter !== 'manual') return
      focus.startSweep()
      stores.camera.setState({ exposureAdvice: null })
      supervisor.restartExposure()
    },

    cancelFocusSweep() {
      focus.clearSweep()
      supervisor.restartExposure()
    },
  }
}
