import { vec3 } from 'gl-matrix'
import { getBodyTurn, RADIANS_PER_DEG } from './geometry'
import { convertToDeviceAxes } from './phone'

/** The motion service. Each sample is the mean rate since the previous one, in device axes. */
export function createGyroscope({ clock, getConditions, getAttitude, random }) {
  const biasDirection = vec3.normalize([], Array.from({ length: 3 }, random.drawNormal))
  const scaleSigns = Array.from({ length: 3 }, () => Math.sign(random.drawNormal()))

  function readSample(monotonicMs) {
    const { phone, gyroscope } = getConditions()
    const { intervalMs, biasDegPerS, noiseDegPerS, scaleError } = gyroscope
    const turn = getBodyTurn(getAttitude(monotonicMs - intervalMs), getAttitude(monotonicMs))
    const [x, y, z] = convertToDeviceAxes(turn, phone).map((angle, axis) => {
      const rate = ((angle * 1000) / intervalMs) * (1 + scaleError * scaleSigns[axis])
      const errorDegPerS = biasDegPerS * biasDirection[axis] + noiseDegPerS * random.drawNormal()
      return rate + errorDegPerS * RADIANS_PER_DEG
    })
    return { x, y, z, monotonicMs }
  }

  return {
    subscribe(listener) {
      const { intervalMs } = getConditions().gyroscope
      let nextSampleMs = clock.getMonotonicMs() + intervalMs
      let timerId = clock.setTimeout(deliverSamples, intervalMs)

      // Like a real sensor's, samples queue up while the JavaScript thread is busy.
      function deliverSamples() {
        timerId = clock.setTimeout(deliverSamples, intervalMs)
        for (
          const nowMs = clock.getMonotonicMs();
          nextSampleMs <= nowMs;
          nextSampleMs += intervalMs
        ) {
          if (getConditions().phone.hasGyroscope) listener(readSample(nextSampleMs))
        }
      }

      return () => clock.clearTimeout(timerId)
    },
  }
}
