import { createSolver } from '../../solver/createSolver'
import { renderField } from './support/renderField'
import { solveFrame, starIndex } from './support/solveScene'

const CLEAR_FRAME = renderField({}).frame
const UNSOLVABLE_FRAME = renderField({ starCount: 0, falseStarCount: 40 }).frame

/** A clock on which each reading costs `stepMs` and each timeout `waitMs`. It records the slices. */
function createSteppingClock({ stepMs, waitMs = 0 }) {
  const slicesMs = []
  let nowMs = 0
  let sliceStartMs = 0

  return {
    slicesMs,
    getMonotonicMs: () => (nowMs += stepMs),
    setTimeout(callback) {
      slicesMs.push(nowMs - sliceStartMs)
      nowMs += waitMs
      sliceStartMs = nowMs
      callback()
    },
  }
}

async function solveInSlices(frame, clockOptions, solver = createSolver(starIndex)) {
  const clock = createSteppingClock(clockOptions)
  return { ...(await solver.solveFrameInSlices(frame, {}, clock)), slicesMs: clock.slicesMs }
}

test('slicing does not change the solution', async () => {
  const { attitude } = await solveInSlices(CLEAR_FRAME, { stepMs: 0.5 })
  expect(attitude).toEqual(solveFrame(CLEAR_FRAME).attitude)
})

test('a solve gives way to the event loop within every 8 ms', async () => {
  const { slicesMs } = await solveInSlices(CLEAR_FRAME, { stepMs: 0.5 })
  expect(slicesMs.length).toBeGreaterThan(5)
  expect(Math.max(...slicesMs)).toBeLessThanOrEqual(8)
})

test('a late solve takes longer slices if each timeout lasts a display frame', async () => {
  const { slicesMs } = await solveInSlices(UNSOLVABLE_FRAME, { stepMs: 0.5, waitMs: 16 })
  expect(slicesMs[0]).toBeLessThanOrEqual(8)
  expect(slicesMs.at(-1)).toBeCloseTo(25, -0.5)
})

test('a solve stops at 1.5 s', async () => {
  expect(await solveInSlices(UNSOLVABLE_FRAME, { stepMs: 1 })).toMatchObject({
    reason: 'timeout',
    durationMs: expect.closeTo(1500, -1),
  })
})

test('a fault in the picture is reported rather than the timeout that it leads to', async () => {
  const { frame } = renderField({ starCount: 0, falseStarCount: 40, moonHaloPx: 120 })
  const { reason, durationMs } = await solveInSlices(frame, { stepMs: 1 })
  expect(durationMs).toBeGreaterThanOrEqual(1500)
  expect(reason).toBe('glare')
})

test.each([
  ['a narrow field', { fovDeg: 12, starCount: 20, falseStarCount: 12 }, 4],
  ['a frame with lamps', { lampCount: 100, faintestFlux: 60 }, 1],
])('on a slow phone, the blind search of %s carries on over frames', async (_, scene, stepMs) => {
  const { frame } = renderField(scene)
  const solver = createSolver(starIndex)
  const results = []
  while (results.length < 20 && !results.at(-1)?.solved) {
    results.push(await solveInSlices(frame, { stepMs }, solver))
  }
  expect(results[0].reason).toBe('timeout')
  expect(results.at(-1).solved).toBe(true)
})
