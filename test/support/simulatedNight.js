import { createSimulator } from '../../dev/simulator/createSimulator'
import { getAngleDeg } from '../../dev/simulator/geometry'
import { createRuntime } from '../../runtime/createRuntime'
import { loadBundledSolver } from '../../runtime/solveLoop'
import { sleep } from '../../utils/sleep'
import { createMemoryStorage } from './memoryStorage'
import { createTestServices } from './testServices'
import { createVirtualClock } from './virtualClock'

export const SOLVE_DURATION_MS = 300
export const DOBSONIAN = {
  name: 'Dobsonian',
  type: 'dobsonian',
  mount: 'altaz',
  focalLengthMm: 1200,
  eyepieceFovArcmin: 30,
}
const POLL_INTERVAL_MS = 50

/** The real solver, taking as long in simulated time as it does on a phone. */
export async function loadTimedSolver(services) {
  const solver = await loadBundledSolver(services)
  return {
    async solveFrameInSlices(frame, options, clock) {
      const result = solver.solveFrame(frame, { ...options, timeLimitMs: Infinity })
      await sleep(SOLVE_DURATION_MS, clock)
      return { ...result, durationMs: SOLVE_DURATION_MS }
    },
  }
}

async function startApp({ clock, simulator, storage, loadSolver }) {
  const services = createTestServices({ clock, storage, ...simulator.services })
  const runtime = await createRuntime(services, loadSolver)
  const releaseLoop = runtime.solveLoop.acquire()

  async function advanceUntil(isDone, timeoutMs = 15_000) {
    for (let elapsedMs = 0; !isDone(); elapsedMs += POLL_INTERVAL_MS) {
      if (elapsedMs >= timeoutMs) throw new Error(`Still false after ${timeoutMs} ms: ${isDone}`)
      await clock.advance(POLL_INTERVAL_MS)
    }
  }

  async function advanceUntilSettled(promise) {
    let isSettled = false
    const observed = promise.finally(() => (isSettled = true))
    await advanceUntil(() => isSettled)
    return observed
  }

  /** Waits for an accepted solve whose exposure starts after this call. */
  async function waitForSolve() {
    const startMs = clock.getMonotonicMs() + POLL_INTERVAL_MS
    await advanceUntil(() => {
      const { frame, result } = runtime.stores.solve.getState()
      return result?.solved && frame.startMonotonicMs >= startMs
    })
  }

  /** Pushes the tube onto `object` and waits for a solve there. */
  async function moveTo(object, { durationMs = 1000, pierSide } = {}) {
    simulator.pointAt(object, { durationMs, pierSide })
    await clock.advance(durationMs)
    await waitForSolve()
  }

  /** `targetId` is a Hipparcos id or a planet's name, which the simulator knows too. */
  async function alignOn(targetId, { pierSide } = {}) {
    await moveTo(targetId, { durationMs: 0, pierSide })
    const refusal = await advanceUntilSettled(runtime.aligner.alignOnTarget(targetId))
    if (refusal) throw new Error(`Alignment on ${targetId} was refused: ${refusal}`)
  }

  /** Returns a new app in the same world, from what storage held when the power failed. */
  async function restartApp() {
    const savedStorage = createMemoryStorage(new Map(storage.entries))
    releaseLoop()
    await clock.advance(POLL_INTERVAL_MS)
    return startApp({ clock, simulator, storage: savedStorage, loadSolver })
  }

  return {
    clock,
    simulator,
    services,
    runtime,
    releaseLoop,
    advanceUntil,
    advanceUntilSettled,
    waitForSolve,
    moveTo,
    alignOn,
    restartApp,
    getState: () => runtime.stores.guide.getState().session?.state,
    getHapticCount: () => simulator.getOutputs().hapticCount,

    /** The angle between where the app believes that the tube points and where it truly does. */
    getPointingErrorArcmin: () =>
      60 * getAngleDeg(runtime.pointing.getPointing().vector, simulator.getTruePointing().vector),
  }
}

/**
 * Runs the whole runtime on the simulated telescope in simulated time, with a location and an
 * active telescope, and with the solve loop held. Other options are the simulator's conditions.
 */
export async function startNight({ time, loadSolver = loadTimedSolver, ...conditions } = {}) {
  const clock = createVirtualClock(time)
  const simulator = createSimulator({ clock, ...conditions })
  const night = await startApp({ clock, simulator, storage: createMemoryStorage(), loadSolver })
  const { site, mount } = simulator.getConditions()
  const { settings, telescopes } = night.runtime.stores
  settings.getState().updateFields({ ...site, locationSource: 'manual' })
  telescopes.getState().addTelescope({ ...DOBSONIAN, mount })
  return night
}
