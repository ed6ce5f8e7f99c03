export const DEVICE_NAME = 'Skytiller'

// Some clients disconnect unless every read succeeds, even with no location saved.
export const FALLBACK_SITE = { latitude: 0, longitude: 0 }

/** The text that clients receive for each reason to refuse a slew or a sync. */
export const REFUSAL_MESSAGES = {
  invalidCoordinates: 'The coordinates are missing or out of range',
  noLocation: 'Skytiller has no location yet',
  noTelescope: 'Skytiller has no active telescope',
  belowHorizon: 'The target is below the horizon',
  nearSun: 'The target is too close to the Sun',
  noFreshSolve: 'Sync needs a fresh solve with the telescope held still',
  implausible: 'The sync position is too far from where the telescope points',
}
