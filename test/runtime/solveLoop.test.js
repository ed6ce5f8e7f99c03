import { loadBundledSolver } from '../../runtime/solveLoop'
import { sleep } from '../../utils/sleep'
import { startAlignedNight, startUnalignedNight } from '../support/guidedNight'
import { loadTimedSolver } from '../support/simulatedNight'

/** Starts a night whose solver first waits `delayMs`, and lists the frames given to it. */
async function startWithObservedSolver(delayMs = 0) {
  const solvedFrames = []
  const night = await startUnalignedNight({
    async loadSolver(services) {
      const solver = await loadTimedSolver(services)
      return {
        async solveFrameInSlices(frame, options, clock) {
          solvedFrames.push(frame)
          await sleep(delayMs, clock)
          return solver.solveFrameInSlices(frame, options, clock)
        },
      }
    },
  })
  return { ...night, solvedFrames }
}

const getSolveState = ({ runtime }) => runtime.stores.solve.getState()

test('the history holds the last 20 solves, stamped at mid-exposure', async () => {
  const night = await startUnalignedNight()
  const startTimeMs = night.clock.getTimeMs()
  await night.clock.advance(22_500)

  const { history } = getSolveState(night)
  const expectedAgesMs = Array.from({ length: 20 }, (_, index) => 2500 + 1000 * index)
  expect(history.map(({ timestamp }) => timestamp - startTimeMs)).toEqual(expectedAgesMs)
  expect(Object.keys(history[0]).join(' ')).toBe(
    'timestamp raDeg decDeg rollDeg fovDeg starsMatched confidence durationMs'
  )
})

test('a solve that reaches 1.5 s is skipped, and the next frame is tried', async () => {
  let stallMs = 1500
  const night = await startUnalignedNight({
    async loadSolver(services) {
      const solver = await loadBundledSolver(services)
      let monotonicMs = 0
      const slowClock = { ...services.clock, getMonotonicMs: () => (monotonicMs += stallMs) }
      return {
        solveFrameInSlices: (frame, options) =>
          solver.solveFrameInSlices(frame, options, slowClock),
      }
    },
  })
  await night.clock.advance(1100)
  expect(getSolveState(night)).toMatchObject({ result: { reason: 'timeout' }, history: [] })

  stallMs = 0
  await night.clock.advance(1000)
  expect(getSolveState(night).history).toHaveLength(1)
})

test('frames do not queue behind a slow solve: the newest is taken', async () => {
  const night = await startWithObservedSolver(2100)
  await night.clock.advance(8500)
  expect(night.solvedFrames.map((frame) => frame.startMonotonicMs)).toEqual([0, 2000, 4000, 7000])
})

test('only every fourth frame of a long push is given to the solver', async () => {
  const night = await startWithObservedSolver()
  await night.clock.advance(2000)
  night.solvedFrames.length = 0
  await night.pushTube({ rightDeg: 16, durationMs: 8000 })
  expect(night.solvedFrames).toHaveLength(2)
})

test('an unmeasured gyroscope bias does not make the first frame count as smeared', async () => {
  const night = await startUnalignedNight({ gyroscope: { biasDegPerS: 2 } })
  await night.clock.advance(1400)
  expect(getSolveState(night).result.solved).toBe(true)
})

test('a new exposure starts within 0.25 s of the end of a push', async () => {
  const night = await startUnalignedNight()
  await night.waitForSolve()
  await night.pushTube({ rightDeg: 10 })
  const stopMs = night.clock.getMonotonicMs()
  await night.waitForSolve()
  expect(getSolveState(night).frame.startMonotonicMs - stopMs).toBeLessThan(250)
})

test('a nudge too slow to smear the stars costs no exposure', async () => {
  const night = await startUnalignedNight()
  await night.clock.advance(3000)
  await night.pushTube({ upDeg: 0.2, durationMs: 500 })
  await night.clock.advance(900)
  expect(getSolveState(night).history).toHaveLength(4)
})

test('the camera and the wake lock stay on until the last holder releases the loop', async () => {
  const night = await startUnalignedNight()
  const { stores, solveLoop } = night.runtime
  const getActivity = () => [
    stores.camera.getState().activeAdapter,
    night.simulator.getOutputs().isKeptAwake,
  ]
  const releaseSecondHold = solveLoop.acquire()
  night.releaseLoop()
  night.releaseLoop()
  expect(getActivity()).toEqual(['manual', true])
  releaseSecondHold()
  expect(getActivity()).toEqual([null, false])
})

test('a solve that outlives its run of the loop is dropped', async () => {
  const night = await startUnalignedNight()
  await night.advanceUntil(() => getSolveState(night).isSolving)
  night.releaseLoop()
  night.runtime.solveLoop.acquire()
  await night.clock.advance(500)
  expect(getSolveState(night)).toMatchObject({ isSolving: false, result: null, history: [] })
})

test('a solve that finishes after the camera has closed does not restore the position', async () => {
  const night = await startAlignedNight()
  await night.advanceUntil(() => getSolveState(night).isSolving)
  night.simulator.setConditions({ isForeground: false })
  await night.pushTube({ rightDeg: 20 })
  night.simulator.setConditions({ isForeground: true })
  expect(night.runtime.pointing.getPointing()).toBeNull()
})

test('a star index that fails to load is reported, and loaded again for the next frame', async () => {
  const loadSolver = jest.fn(loadTimedSolver).mockRejectedValueOnce(new Error('Read failed'))
  const night = await startUnalignedNight({ loadSolver })
  await night.clock.advance(1100)
  expect(getSolveState(night).result.reason).toBe('solverError')
  await night.clock.advance(1300)
  expect(getSolveState(night).result.solved).toBe(true)
})

test('a damaged lens model in storage does not stop the solves', async () => {
  const night = await startUnalignedNight()
  const lenses = { simulated: { width: 640, height: 480 } }
  await night.runtime.stores.repository.saveRecord('lens', { lenses })
  const restarted = await night.restartApp()
  await restarted.clock.advance(1400)
  expect(getSolveState(restarted).result.solved).toBe(true)
})
