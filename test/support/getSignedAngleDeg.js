const POSITIVE_DIRECTIONS = ['up', 'north', 'right', 'west']

/** Converts a cue to the simulated tube's `upDeg` or `rightDeg`. */
export function getSignedAngleDeg({ direction, angleDeg }) {
  return POSITIVE_DIRECTIONS.includes(direction) ? angleDeg : -angleDeg
}
