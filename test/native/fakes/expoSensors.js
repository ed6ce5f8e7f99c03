import { phone } from './phone'

// Android's accelerometer reads +1 g along whichever device axis points up.
const UP_VECTORS = { 0: [1, 0], 90: [0, 1], 180: [-1, 0], 270: [0, -1] }

const gyroscopeListeners = new Set()

export function emitGyroscopeSample(sample) {
  for (const listener of gyroscopeListeners) listener(sample)
}

export const Gyroscope = {
  setUpdateInterval() {},
  addListener(listener) {
    gyroscopeListeners.add(listener)
    return { remove: () => gyroscopeListeners.delete(listener) }
  },
}

function readAcceleration() {
  const [x, y] = UP_VECTORS[phone.uprightRotationDeg]
  // Near the zenith, a tilted holder can put the small remainder on the wrong side.
  return phone.isFlat ? { x: -0.1 * x, y: -0.1 * y, z: -1 } : { x: 0.7 * x, y: 0.7 * y, z: -0.7 }
}

export const Accelerometer = {
  setUpdateInterval() {},
  addListener(listener) {
    const timerId = setInterval(() => listener(readAcceleration()), 200)
    return { remove: () => clearInterval(timerId) }
  },
}
