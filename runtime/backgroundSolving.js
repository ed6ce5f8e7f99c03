import { shallow } from 'zustand/vanilla/shallow'
import { selectAnnouncedRequest } from '../stores/connectionsStore'
import { formatAngle } from '../utils/formatAngles'

// Android drops notification updates that come much faster than this.
const STATUS_INTERVAL_MS = 1000

/**
 * "Keep solving in background": holds the solve loop under Android's foreground service, and keeps
 * its notification up to date. It publishes `stores.connections.background`.
 */
export function createBackgroundSolving(dependencies) {
  const { services, stores, premium, frameSource, solveLoop, guide } = dependencies
  const { background, clock, lifecycle } = services
  let releaseSolveLoop = null
  let shownStatus = null
  let timerId
  let permissionError = 'notificationsNeeded'
  let lastOperation = Promise.resolve()

  // Service calls run one at a time: an update that overtook a stop would restart the service.
  function enqueueOperation(operation) {
    lastOperation = lastOperation.then(operation).catch(() => stopService('failed'))
    return lastOperation
  }

  function getStatus() {
    const { state, warning, target, pointing, separationDeg } = guide.getReadout()
    const { angleUnit } = stores.settings.getState()
    return {
      state: warning ?? state ?? (pointing?.isFresh ? 'solved' : 'searching'),
      targetName: target?.name ?? null,
      distance: separationDeg === null ? null : formatAngle(separationDeg, angleUnit),
      // Nothing may hide the warning that the tube is near the Sun.
      request:
        warning === 'tubeNearSun' ? null : selectAnnouncedRequest(stores.connections.getState()),
    }
  }

  function findCameraProblem() {
    const { permission, canRunInBackground } = stores.camera.getState()
    if (permission !== 'granted') return 'noCameraPermission'
    return canRunInBackground ? null : 'autoExposure'
  }

  function scheduleUpdate() {
    clock.clearTimeout(timerId)
    timerId = clock.setTimeout(() => enqueueOperation(updateNotification), STATUS_INTERVAL_MS)
  }

  async function updateNotification() {
    if (!releaseSolveLoop) return
    scheduleUpdate()
    const status = getStatus()
    if (shallow(status, shownStatus)) return
    shownStatus = status
    await background.update(status)
  }

  async function startService() {
    const hasPermission = await background.hasPermission()
    // Android kills an app that starts a camera service while hidden or without the permission.
    const canStart = background.isSupported() && premium.canUse('background')
    if (releaseSolveLoop || !canStart || !lifecycle.isForeground()) return
    const error = findCameraProblem() ?? (hasPermission ? null : permissionError)

    if (!error) {
      releaseSolveLoop = solveLoop.acquire()
      shownStatus = getStatus()
      await background.start(shownStatus)
      frameSource.setBackgroundAllowed(true)
      scheduleUpdate()
    }
    stores.connections.setState({ background: { isOn: !error, error } })
  }

  async function stopService(error = null) {
    stores.connections.setState({ background: { isOn: false, error } })
    if (!releaseSolveLoop) return
    clock.clearTimeout(timerId)
    frameSource.setBackgroundAllowed(false)
    releaseSolveLoop()
    releaseSolveLoop = null
    // A service that fails to stop has already lost its camera, and ends with the process.
    await background.stop().catch(() => {})
  }

  function setEnabled(isEnabled) {
    return enqueueOperation(() => (isEnabled ? startService() : stopService()))
  }

  background.subscribe(() => setEnabled(false))
  stores.entitlement.subscribe(() => {
    if (!premium.canUse('background')) setEnabled(false)
  })
  stores.camera.subscribe(() => {
    const problem = releaseSolveLoop && findCameraProblem()
    if (problem) enqueueOperation(() => stopService(problem))
  })
  // The user may be returning from the permission prompt or from the system settings.
  lifecycle.subscribe((isForeground) => {
    const { error } = stores.connections.getState().background
    if (isForeground && error === permissionError) setEnabled(true)
  })

  return {
    setEnabled,

    /** Asks for the notification permission, or opens the system settings after a refusal. */
    async allowNotifications() {
      if (permissionError === 'notificationsDenied') return services.system.openSettings()
      if (await background.requestPermission()) return setEnabled(true)
      permissionError = 'notificationsDenied'
      return enqueueOperation(() => stopService(permissionError))
    },
  }
}
