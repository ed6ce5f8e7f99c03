import { phone } from './phone'

export const { Orientation, OrientationLock } = jest.requireActual('expo-screen-orientation')

const ORIENTATIONS = {
  0: Orientation.LANDSCAPE_RIGHT,
  90: Orientation.PORTRAIT_UP,
  180: Orientation.LANDSCAPE_LEFT,
  270: Orientation.PORTRAIT_DOWN,
}

export async function getOrientationAsync() {
  return ORIENTATIONS[phone.uprightRotationDeg]
}

export async function lockAsync(orientationLock) {
  if (!(orientationLock in OrientationLock)) {
    throw new TypeError(`Invalid orientationLock: ${orientationLock}`)
  }
}
