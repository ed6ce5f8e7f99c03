import { getGroundTurn } from './turns'

// A rest is the `{ first, last }` of a run of still solves at one position.

// A nudge smaller than 1′ cannot be told from the scatter of the solves.
const MAX_REST_SHIFT_DEG = 1 / 60
// A star centered this long ago has drifted out of view, so the user has seen it arrive since.
const MAX_CENTERING_AGE_MS = 120_000

/** Roll is left out: it is the noisiest part of a solve and hardly moves the tube's axis. */
export function isSamePosition(firstSolve, secondSolve) {
  const [pitchDeg, yawDeg] = getGroundTurn(firstSolve, secondSolve)
  return (
    firstSolve.geometryId === secondSolve.geometryId &&
    Math.hypot(pitchDeg, yawDeg) <= MAX_REST_SHIFT_DEG
  )
}

/** Returns `rest` extended by a still solve, or a new rest if the tube has moved. */
export function extendRest(rest, solve) {
  return { first: rest && isSamePosition(rest.first, solve) ? rest.first : solve, last: solve }
}

/**
 * Returns the solve from when the user centered the star, which is when the tube came to rest.
 * The sky drifts 15″ for each second that it then takes to reach the phone.
 */
export function getCenteringSolve({ first, last }) {
  return last.monotonicMs - first.monotonicMs <= MAX_CENTERING_AGE_MS ? first : last
}
