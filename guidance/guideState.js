import { ARCMIN_PER_DEGREE } from '../utils/units'

export const GUIDE_STATES = ['searching', 'solving', 'guiding', 'centered', 'lost']
export const LOST_AFTER_MS = 10_000

const ENTER_FIELD_FRACTION = 0.5
// Wider than the entry limit, so that a target on the rim does not signal arrival repeatedly.
const EXIT_FIELD_FRACTION = 0.55
// A frame exposed during a push can be far off, and would announce an arrival that the next retracts.
const MAX_ARRIVAL_ERROR_FIELD_FRACTION = 0.08

const TRANSITIONS = {
  frameCaptured: { searching: 'solving' },
  solveAccepted: { searching: 'guiding', solving: 'guiding', lost: 'guiding' },
  targetReached: { guiding: 'centered' },
  targetLeft: { centered: 'guiding' },
  solveTimedOut: { searching: 'lost', solving: 'lost', guiding: 'lost', centered: 'lost' },
  positionDiscarded: { guiding: 'searching', centered: 'searching' },
  loopStopped: {
    solving: 'searching',
    guiding: 'searching',
    centered: 'searching',
    lost: 'searching',
  },
}

/** Returns the state after `event`, which is `state` itself when the event does not apply. */
export function getNextGuideState(state, event) {
  return TRANSITIONS[event][state] ?? state
}

export function isInsideField(separationDeg, { eyepieceFovArcmin }) {
  return separationDeg * ARCMIN_PER_DEGREE <= ENTER_FIELD_FRACTION * eyepieceFovArcmin
}

export function hasLeftField(separationDeg, { eyepieceFovArcmin }) {
  return separationDeg * ARCMIN_PER_DEGREE > EXIT_FIELD_FRACTION * eyepieceFovArcmin
}

export function canConfirmArrival(solveErrorDeg, { eyepieceFovArcmin }) {
  return solveErrorDeg * ARCMIN_PER_DEGREE <= MAX_ARRIVAL_ERROR_FIELD_FRACTION * eyepieceFovArcmin
}
