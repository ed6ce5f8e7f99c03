import { Gyroscope } from 'expo-sensors'
import { clock } from './clock'

// At least one sample for each display frame.
const UPDATE_INTERVAL_MS = 12
// One clock stops while the phone sleeps and the other does not, so a pause can shift the offset.
const RESYNC_THRESHOLD_MS = 1000

/**
 * Returns a function that maps sensor time to the monotonic clock. Samples arrive late and in
 * bursts while a solve runs, so the offset is taken from the sample that was delayed least.
 */
function createTimeConverter() {
  let offsetMs = Infinity
  let lastArrivalMs = -Infinity

  return function convertSensorTime(sensorMs) {
    const arrivalMs = clock.getMonotonicMs()
    if (arrivalMs - lastArrivalMs > RESYNC_THRESHOLD_MS) offsetMs = Infinity
    lastArrivalMs = arrivalMs
    offsetMs = Math.min(offsetMs, arrivalMs - sensorMs)
    return sensorMs + offsetMs
  }
}

/** The raw gyroscope. DeviceMotion is not used: it mixes in the compass and differs by platform. */
export const motion = {
  subscribe(listener) {
    const convertSensorTime = createTimeConverter()
    Gyroscope.setUpdateInterval(UPDATE_INTERVAL_MS)
    const subscription = Gyroscope.addListener(({ x, y, z, timestamp }) =>
      listener({ x, y, z, monotonicMs: convertSensorTime(timestamp * 1000) })
    )
    return () => subscription.remove()
  },
}
