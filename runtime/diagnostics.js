import { getMedian } from '../solver/statistics'

// About five minutes of guiding.
const SOLVES_PER_EVENT = 300

/**
 * Reports the start-up time and summaries of solve times. An event holds the app version and
 * timings only, and is dropped unless the user has opted in and the device is online.
 */
export function startDiagnostics({ services, stores, startMonotonicMs }) {
  let durationsMs = []

  async function reportEvent(name, timings) {
    if (!stores.settings.getState().diagnosticsOptIn) return
    try {
      if (!(await services.network.isOnline())) return
      const appVersion = services.system.getAppVersion()
      await services.diagnostics.sendDiagnostics({ name, appVersion, ...timings })
    } catch {
      // A failed event is dropped without notice.
    }
  }

  function recordSolve({ durationMs }) {
    durationsMs.push(Math.round(durationMs))
    if (durationsMs.length < SOLVES_PER_EVENT) return

    reportEvent('solves', {
      medianMs: getMedian(durationsMs),
      maxMs: Math.max(...durationsMs),
    })
    durationsMs = []
  }

  stores.solve.subscribe(({ result }, previous) => {
    // A frame that never reached the solver has no `image`.
    if (result?.image && result !== previous.result) recordSolve(result)
  })
  reportEvent('startup', {
    durationMs: Math.round(services.clock.getMonotonicMs() - startMonotonicMs),
  })
}
