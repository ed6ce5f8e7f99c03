import { getStillLimitDeg, MAX_STILL_EXCURSION_DEG } from '../guidance/stillness'
import { extendRest, getCenteringSolve, isSamePosition } from '../guidance/tubeRest'

// Time for a shake to decay and for two of the longest exposures.
const STILL_SOLVE_TIMEOUT_MS = 12_000
// The finger pushes the phone from about this long before a tap registers until just after it.
const TAP_LEAD_MS = 300
const TAP_RELEASE_MS = 50
const MAX_TAP_SHAKE_DEG = 1

/** Finds the solve that shows the tube as it stood when the user had the star centered. */
export function createCenteringSolveFinder({ clock, tracking }) {
  let rest = null
  let request = null

  /** Returns whether the gyroscope shows that the tube has not moved since the last still solve. */
  function isResting() {
    if (!rest || !tracking.getEstimate().isFresh) return false
    const excursionDeg = tracking.getExcursionDeg(rest.last.monotonicMs, clock.getMonotonicMs())
    return excursionDeg !== null && excursionDeg <= MAX_STILL_EXCURSION_DEG
  }

  /** A light mount does not spring all the way back from a tap. The gyroscope undoes the rest. */
  function rewindTap(solve, tapMs) {
    const monotonicMs = tapMs - TAP_LEAD_MS
    const attitude = tracking.getCarriedAttitude(monotonicMs)
    const timeMs = solve.timeMs - (solve.monotonicMs - monotonicMs)
    const rewound = { ...solve, attitude, monotonicMs, timeMs }
    const isTapOnly = tracking.getExcursionDeg(monotonicMs, solve.monotonicMs) <= MAX_TAP_SHAKE_DEG
    return attitude && isTapOnly && !isSamePosition(rewound, solve) ? rewound : null
  }

  function describeOutcome(solve, tapMs) {
    const isAtPreTapPosition = rest.first.monotonicMs < tapMs
    const shakeDeg = tracking.getExcursionDeg(tapMs + TAP_RELEASE_MS, solve.monotonicMs) ?? 0
    if (isAtPreTapPosition || shakeDeg <= getStillLimitDeg(solve)) {
      return { solve: getCenteringSolve(rest) }
    }
    if (shakeDeg > MAX_TAP_SHAKE_DEG) return { refusal: 'tubeMoved' }
    return { solve: rewindTap(solve, tapMs) ?? solve }
  }

  function settleRequest(outcome) {
    if (!request) return
    clock.clearTimeout(request.timerId)
    request.resolve(outcome)
    request = null
  }

  function cancelRequest() {
    settleRequest({ refusal: 'cancelled' })
  }

  /** Call at the tap. Resolves to `{ solve }` or `{ refusal }`, and cancels an earlier request. */
  function requestSolve() {
    cancelRequest()
    if (isResting()) return Promise.resolve({ solve: getCenteringSolve(rest) })
    return new Promise((resolve) => {
      const timeOut = () => settleRequest({ refusal: 'noFreshSolve' })
      const timerId = clock.setTimeout(timeOut, STILL_SOLVE_TIMEOUT_MS)
      request = { resolve, timerId, tapMs: clock.getMonotonicMs() }
    })
  }

  tracking.subscribe((solve) => {
    if (!tracking.getLatestSolve()) rest = null
    if (!solve?.isStill) return
    rest = extendRest(rest, solve)
    if (request && solve.monotonicMs - solve.exposureMs / 2 >= request.tapMs) {
      settleRequest(describeOutcome(solve, request.tapMs))
    }
  })

  return { requestSolve, cancelRequest, isWaiting: () => request !== null }
}
