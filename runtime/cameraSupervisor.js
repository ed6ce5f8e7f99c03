import { createCaptureSession } from './captureSession'

// An adapter gives this code when a phone call or another app holds the camera.
const INTERRUPTED_CODE = 'ERR_CAMERA_INTERRUPTED'
const RETRY_DELAY_MS = 1000

/**
 * Keeps the camera open through failures: reopens it, falls back from the manual adapter to the
 * auto one, and waits out interruptions. At most one adapter holds the camera at a time.
 */
export function createCameraSupervisor({ services, store, getPlan, getPauseMs, onFrame, onError }) {
  const { camera, clock } = services
  let preferredAdapter = null
  let session = null
  let isClosing = false
  let hasSessionDelivered = false
  let hasManualFailed = false
  let retryTimerId = null

  function handleFrame(frame, plan) {
    if (!hasSessionDelivered) {
      hasSessionDelivered = true
      store.setState({ isInterrupted: false, hasFallenBack: hasManualFailed })
    }
    onFrame(frame, plan)
  }

  function handleError(error) {
    const isManualFault =
      store.getState().activeAdapter === 'manual' && error.code !== INTERRUPTED_CODE

    // An adapter that was working is simply reopened.
    if (!hasSessionDelivered) {
      // When the auto adapter fails too, the camera is at fault rather than the manual adapter.
      hasManualFailed = isManualFault
      if (!isManualFault) scheduleRetry()
    }
    reopenSession()
    onError()
  }

  function scheduleRetry() {
    store.setState({ isInterrupted: true })
    retryTimerId = clock.setTimeout(() => {
      retryTimerId = null
      openSession()
    }, RETRY_DELAY_MS)
  }

  function openSession() {
    if (!preferredAdapter || isClosing || retryTimerId !== null) return
    const activeAdapter = hasManualFailed ? 'auto' : preferredAdapter
    hasSessionDelivered = false
    session = createCaptureSession({
      adapter: camera[activeAdapter],
      clock,
      getPauseMs,
      onFrame: handleFrame,
      onError: handleError,
    })
    session.start(getPlan(activeAdapter))
    store.setState({ activeAdapter })
  }

  function handleClosed() {
    isClosing = false
    openSession()
  }

  function reopenSession() {
    if (!session) {
      openSession()
      return
    }
    isClosing = true
    session.close().then(handleClosed, handleClosed)
    session = null
    store.setState({ activeAdapter: null })
  }

  return {
    /** Runs the camera on 'manual' or 'auto', or releases it on null. */
    setPreferredAdapter(adapterName) {
      if (adapterName === preferredAdapter) return
      preferredAdapter = adapterName
      hasManualFailed = false
      clock.clearTimeout(retryTimerId)
      retryTimerId = null
      reopenSession()
      store.setState({ isInterrupted: false, hasFallenBack: false })
    },

    restartExposure: () => session?.start(getPlan(store.getState().activeAdapter)),
    endPause: () => session?.endPause(),
  }
}
