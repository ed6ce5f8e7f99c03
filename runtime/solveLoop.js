import { createSolver } from '../solver/createSolver'
import { parseStarIndex } from '../solver/starIndex'
import { createReferenceCounter } from '../utils/referenceCounter'
import { createCalibrationCache } from './calibrationCache'

const HISTORY_LENGTH = 20
// Only a suspended app makes a frame this old, and the tube may have moved since.
const MAX_FRAME_AGE_MS = 5000
// Frames smeared by a push are not solved, which leaves the CPU to the chart. Some still are,
// so that a faulty gyroscope cannot stop the solves that would expose it.
const MAX_CONSECUTIVE_SKIP_COUNT = 3

export async function loadBundledSolver(services) {
  return createSolver(parseStarIndex(await services.starIndex.loadBytes()))
}

function createFailure(reason) {
  return { solved: false, reason, durationMs: 0, image: null }
}

/** Runs the camera, gyroscope and solver while anything holds the loop. Publishes `stores.solve`. */
export function createSolveLoop({ services, stores, observer, frameSource, tracking, loadSolver }) {
  const { clock } = services
  const lenses = createCalibrationCache({ services, stores }, 'lenses')
  const holders = createReferenceCounter({ onFirstAcquire: startRun, onLastRelease: stopRun })
  let solver = null
  let currentRun = null
  // Incremented to make the solve in flight obsolete.
  let generation = 0
  let pendingFrame = null
  let isDraining = false

  function getMidExposureTimeMs({ startMonotonicMs, exposureMs }) {
    return observer.getTimeMs() - (clock.getMonotonicMs() - startMonotonicMs - exposureMs / 2)
  }

  async function solveFrame(frame, timeMs) {
    try {
      solver ??= await loadSolver(services)
      const options = {
        fovDeg: frame.fovDeg ?? undefined,
        lens: lenses.getValue(frame.cameraId),
        priorAttitude: tracking.predictAttitude(frame),
        zenith: observer.getObserverFrame(timeMs)?.zenith,
      }
      return await solver.solveFrameInSlices(frame, options, clock)
    } catch {
      return createFailure('solverError')
    }
  }

  function publishResult(frame, result, timeMs) {
    let { history } = stores.solve.getState()
    if (result.solved) {
      const { raDeg, decDeg, rollDeg, fovDeg, starsMatched, confidence, durationMs } = result
      const summary = { raDeg, decDeg, rollDeg, fovDeg, starsMatched, confidence }
      const entry = { timestamp: timeMs, ...summary, durationMs: Math.round(durationMs) }
      history = [...history, entry].slice(-HISTORY_LENGTH)
      lenses.setValue(frame.cameraId, result.lens)
      tracking.addSolve(frame, result, timeMs)
    }
    stores.solve.setState({ isSolving: false, frame, result, history })
    frameSource.reportSolve(frame, result)
  }

  async function processFrame(frame, run) {
    const startGeneration = generation
    const timeMs = getMidExposureTimeMs(frame)
    const isSkipped = run.skipCount < MAX_CONSECUTIVE_SKIP_COUNT && tracking.isSmeared(frame)
    run.skipCount = isSkipped ? run.skipCount + 1 : 0
    stores.solve.setState({ isSolving: true })
    const result = isSkipped ? createFailure('moving') : await solveFrame(frame, timeMs)

    const frameAgeMs = clock.getMonotonicMs() - frame.startMonotonicMs - frame.exposureMs
    const isCurrent = generation === startGeneration && frameAgeMs <= MAX_FRAME_AGE_MS
    if (isCurrent) publishResult(frame, result, timeMs)
    else stores.solve.setState({ isSolving: false })
  }

  /** Nothing queues: a frame that arrives during a solve replaces the one that was waiting. */
  async function handleFrame(frame) {
    pendingFrame = frame
    if (isDraining) return
    isDraining = true
    try {
      while (pendingFrame) {
        const newestFrame = pendingFrame
        pendingFrame = null
        await processFrame(newestFrame, currentRun)
      }
    } finally {
      isDraining = false
    }
  }

  function handleSample(sample) {
    tracking.addSample(sample)
    const isSmearing = tracking.getMotionFlags()?.isSmearing ?? false
    if (isSmearing === currentRun.isSmearing) return
    currentRun.isSmearing = isSmearing
    frameSource.reportMotion(isSmearing)
  }

  /** The tube can move unseen while the camera is off, so no earlier frame describes it. */
  function discardPosition() {
    generation += 1
    pendingFrame = null
    tracking.reset()
  }

  function startRun() {
    currentRun = { skipCount: 0, isSmearing: false }
    currentRun.unsubscribeMotion = services.motion.subscribe(handleSample)
    services.keepAwake.activate()
    frameSource.start(handleFrame)
    stores.solve.setState({ isRunning: true })
  }

  function stopRun() {
    currentRun.unsubscribeMotion()
    currentRun = null
    services.keepAwake.deactivate()
    frameSource.stop()
    discardPosition()
    stores.solve.setState({ isRunning: false, isSolving: false, frame: null, result: null })
  }

  stores.camera.subscribe(({ activeAdapter }, previous) => {
    if (previous.activeAdapter && !activeAdapter) discardPosition()
  })

  return { acquire: holders.acquire }
}
