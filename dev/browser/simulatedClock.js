/** Resolves once pending promise callbacks have run, without the minimum delay of a timer. */
function waitForNextTask() {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel()
    port1.onmessage = () => {
      port1.close()
      resolve()
    }
    port2.postMessage(null)
  })
}

/** A clock service that runs at real speed from `startTimeMs`, and can be set, paused or advanced. */
export function createSimulatedClock(startTimeMs) {
  const timers = new Map()
  let lastTimerId = 0
  let realTimerId = null
  let pausedAtMs = null
  let monotonicOffsetMs = 0
  let timeOffsetMs = startTimeMs - getMonotonicMs()

  function getMonotonicMs() {
    return (pausedAtMs ?? performance.now()) + monotonicOffsetMs
  }

  function skipTo(monotonicMs) {
    monotonicOffsetMs += Math.max(0, monotonicMs - getMonotonicMs())
  }

  function findNextTimer() {
    return [...timers.values()].sort((first, second) => first.dueMs - second.dueMs)[0]
  }

  function runTimer({ id, dueMs, callback }) {
    timers.delete(id)
    skipTo(dueMs)
    scheduleNextTimer()
    callback()
  }

  function scheduleNextTimer() {
    clearTimeout(realTimerId)
    const timer = findNextTimer()
    if (!timer || pausedAtMs !== null) return
    realTimerId = setTimeout(() => runTimer(timer), Math.ceil(timer.dueMs - getMonotonicMs()))
  }

  return {
    getMonotonicMs,
    getTimeMs: () => Math.round(timeOffsetMs + getMonotonicMs()),

    setTimeout(callback, delayMs = 0) {
      const id = ++lastTimerId
      timers.set(id, { id, callback, dueMs: getMonotonicMs() + delayMs })
      scheduleNextTimer()
      return id
    },

    clearTimeout(id) {
      if (timers.delete(id)) scheduleNextTimer()
    },

    /** Changes the date and time as a user would. Monotonic time and timers are unaffected. */
    setTimeMs(timeMs) {
      timeOffsetMs = timeMs - getMonotonicMs()
    },

    /** While paused, time passes only through `advance`. */
    setPaused(isPaused) {
      const monotonicMs = getMonotonicMs()
      const realMs = performance.now()
      pausedAtMs = isPaused ? realMs : null
      monotonicOffsetMs = monotonicMs - realMs
      scheduleNextTimer()
    },

    /** Lets `durationMs` pass at full processor speed, running each timer at its own time. */
    async advance(durationMs) {
      const endMs = getMonotonicMs() + durationMs
      await waitForNextTask()
      for (let timer = findNextTimer(); timer?.dueMs <= endMs; timer = findNextTimer()) {
        runTimer(timer)
        await waitForNextTask()
      }
      skipTo(endMs)
      scheduleNextTimer()
    },
  }
}
