/** Everything about the simulated world that can be changed while it runs. Plain JSON. */
export const DEFAULT_CONDITIONS = {
  site: { latitude: 45, longitude: 7, elevationM: 300 },
  mount: 'altaz',
  phone: {
    offAxisDeg: 5,
    offAxisBearingDeg: 40,
    rollDeg: 12,
    mirrored: false,
    width: 1280,
    height: 960,
    fovDeg: 70,
    distortion: 0.02,
    infinityFocusPosition: 0.96,
    hasManualControl: true,
    maxExposureMs: 4000,
    hasGyroscope: true,
  },
  gyroscope: { intervalMs: 16, biasDegPerS: 0.1, noiseDegPerS: 0.05, scaleError: 0.01 },
  // Relative to a suburb: about 0.3 at a dark site and 4 in a city.
  skyGlow: 1,
  cloudCover: 0,
  isLensCapped: false,
  isCameraInterrupted: false,
  isForeground: true,
  isOnline: true,
  hasGpsFix: true,
  cameraPermission: 'granted',
  locationPermission: 'granted',
  // What the user answers when the app asks for an undetermined permission.
  permissionAnswer: 'granted',
}

/** Applies `changes`, in which `site`, `phone` and `gyroscope` may be partial. */
export function mergeConditions(conditions, changes) {
  const unknownKey = Object.keys(changes).find((key) => !(key in DEFAULT_CONDITIONS))
  if (unknownKey) throw new Error(`Unknown simulator condition "${unknownKey}"`)
  return {
    ...conditions,
    ...changes,
    site: { ...conditions.site, ...changes.site },
    phone: { ...conditions.phone, ...changes.phone },
    gyroscope: { ...conditions.gyroscope, ...changes.gyroscope },
  }
}
