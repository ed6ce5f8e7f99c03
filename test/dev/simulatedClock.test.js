import { createSimulatedClock } from '../../dev/browser/simulatedClock'

function createPausedClock() {
  const clock = createSimulatedClock(0)
  clock.setPaused(true)
  clock.setTimeMs(0)
  return clock
}

test('a timer fires in real time, and never early', async () => {
  const clock = createSimulatedClock(0)
  await new Promise((resolve) => clock.setTimeout(resolve, 20))

  expect(clock.getTimeMs()).toBeGreaterThanOrEqual(20)
})

test('advancing runs the due timers in order, each at its own time', async () => {
  const clock = createPausedClock()
  const firedAtMs = []
  const recordTime = () => firedAtMs.push(clock.getTimeMs())
  for (const delayMs of [3000, 1000, 9000]) clock.setTimeout(recordTime, delayMs)
  clock.clearTimeout(clock.setTimeout(recordTime, 2000))

  await clock.advance(5000)

  expect(firedAtMs).toEqual([1000, 3000])
  expect(clock.getTimeMs()).toBe(5000)
})

test('setting the time leaves monotonic time alone', () => {
  const clock = createPausedClock()
  const monotonicMs = clock.getMonotonicMs()
  clock.setTimeMs(86_400_000)

  expect(clock.getTimeMs()).toBe(86_400_000)
  expect(clock.getMonotonicMs()).toBe(monotonicMs)
})
