const DEFAULT_STATE = {
  cameraPermission: 'granted',
  isCameraInterrupted: false,
  isSubscribed: true,
  // What the sensor sees, in sensor order.
  sensorImage: { pixels: new Uint8Array(64 * 48).fill(20), width: 64, height: 48 },
  // The clockwise turn that makes the sensor's image upright: 90 when the phone is held upright.
  uprightRotationDeg: 90,
  // Some Android cameras turn a photo's pixels instead of tagging it.
  turnsPixels: false,
  // Pointing near the zenith, where gravity says nothing about the turn.
  isFlat: false,
}

/** The hardware behind the fakes. Tests assign its fields. */
export const phone = { ...DEFAULT_STATE, cameraHolders: new Set(), photoRequests: [] }

export function resetPhone() {
  Object.assign(phone, DEFAULT_STATE, { photoRequests: [] })
}
