import { vec3 } from 'gl-matrix'
import {
  canConfirmArrival,
  getNextGuideState,
  hasLeftField,
  isInsideField,
  LOST_AFTER_MS,
} from '../guidance/guideState'
import { getTargetRefusal } from '../guidance/targetSafety'
import { applyRefraction } from '../sky/refraction'
import { getSeparationDeg } from '../sky/vectors'
import { selectActiveTelescope } from '../stores/telescopesStore'

/** Drives the session's state and the arrival haptic. It needs no screen and no gyroscope. */
export function createGuideSession({ services, stores, tracking, pointing, readGuideSky }) {
  const { clock } = services
  let lostTimerId = null

  const getSession = () => stores.guide.getState().session
  const saveSession = (session) => stores.guide.getState().updateFields({ session })
  const getTelescope = () => selectActiveTelescope(stores.telescopes.getState())

  function dispatchEvent(event) {
    const session = getSession()
    const state = session && getNextGuideState(session.state, event)
    if (!session || state === session.state) return
    if (state === 'centered') {
      saveSession({ ...session, state, centeredAt: clock.getTimeMs() })
      services.haptics.signalArrival()
    } else {
      // A restored session always starts from Searching, so this needs no write.
      stores.guide.setState({ session: { ...session, state } })
    }
  }

  function restartLostTimer(delayMs = LOST_AFTER_MS) {
    clock.clearTimeout(lostTimerId)
    const isNeeded = getSession() !== null && stores.solve.getState().isRunning
    lostTimerId = isNeeded ? clock.setTimeout(() => dispatchEvent('solveTimedOut'), delayMs) : null
  }

  /** Returns Infinity when the separation is unknown or the target must not be reached. */
  function getTargetSeparationDeg({ attitude, unmappedTurnDeg = 0 }) {
    const { observerFrame, targetVector, sunVector } = readGuideSky()
    const axis = pointing.getTubeAxis(tracking.getLatestSolve())
    if (!axis || !targetVector || getTargetRefusal(targetVector, sunVector, observerFrame)) {
      return Infinity
    }
    const apparentTarget = applyRefraction(targetVector, observerFrame.zenith)
    const tubeVector = vec3.transformQuat([], axis, attitude)
    return getSeparationDeg(tubeVector, apparentTarget) + unmappedTurnDeg
  }

  function checkArrival(solve) {
    const telescope = getTelescope()
    if (!telescope || !canConfirmArrival(solve.errorDeg, telescope)) return
    const isAtTarget = (pose) => isInsideField(getTargetSeparationDeg(pose), telescope)
    if (isAtTarget(solve) && isAtTarget(tracking.getEstimate())) dispatchEvent('targetReached')
  }

  function checkDeparture() {
    const state = getSession()?.state
    if (!tracking.getLatestSolve()) {
      dispatchEvent('positionDiscarded')
    } else if (state === 'centered') {
      const telescope = getTelescope()
      const separationDeg = getTargetSeparationDeg(tracking.getEstimate())
      if (!telescope || hasLeftField(separationDeg, telescope)) dispatchEvent('targetLeft')
    }
  }

  function handleTrackingChange(solve) {
    checkDeparture()
    if (!solve || !getSession()) return
    restartLostTimer()
    dispatchEvent('solveAccepted')
    checkArrival(solve)
  }

  function handleLoopChange({ isRunning, isSolving }, previous) {
    if (isRunning && !previous.isRunning) checkTargetExists()
    if (isRunning !== previous.isRunning) restartLostTimer()
    if (!isRunning) dispatchEvent('loopStopped')
    else if (isSolving) dispatchEvent('frameCaptured')
  }

  function handleTelescopesChange({ activeTelescopeId }) {
    const session = getSession()
    if (session && session.telescopeId !== activeTelescopeId) {
      saveSession({ ...session, telescopeId: activeTelescopeId })
    }
    checkDeparture()
  }

  function startSession(targetId) {
    const estimate = tracking.getEstimate()
    saveSession({
      id: services.system.createUuid(),
      targetId,
      telescopeId: getTelescope()?.id ?? null,
      state: estimate?.isFresh ? 'guiding' : 'searching',
      startedAt: clock.getTimeMs(),
      centeredAt: null,
    })
    restartLostTimer(LOST_AFTER_MS - (estimate?.isFresh ? estimate.solveAgeMs : 0))
  }

  function endSession() {
    saveSession(null)
    restartLostTimer()
  }

  function checkTargetExists() {
    if (getSession() && !readGuideSky().target) endSession()
    checkDeparture()
  }

  tracking.subscribe(handleTrackingChange)
  stores.solve.subscribe(handleLoopChange)
  stores.telescopes.subscribe(handleTelescopesChange)
  stores.settings.subscribe(checkDeparture)
  stores.userObjects.subscribe(checkTargetExists)
  dispatchEvent('loopStopped')

  return { startSession, endSession }
}
