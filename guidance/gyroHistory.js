import { quat, vec3 } from 'gl-matrix'
import { DEGREES_PER_RADIAN } from '../sky/angles'
import { convertTurnToQuaternion } from './turns'

// Longer than an estimate may last, so that the solve after it can be compared with the whole push.
const HISTORY_MS = 70_000
const TRIM_INTERVAL_MS = 5000
// Android can deliver as few as five samples a second. A longer silence means lost motion.
const MAX_SAMPLE_GAP_MS = 500

/** Keeps recent gyroscope samples, and lists them as steps of `{ rate (°/s), seconds }`. */
export function createGyroHistory() {
  let samples = []

  function addSample({ x, y, z, monotonicMs }) {
    const isInOrder = samples.length === 0 || monotonicMs > samples.at(-1).monotonicMs
    if (!isInOrder || !Number.isFinite(x + y + z + monotonicMs)) return
    samples.push({ rate: vec3.scale([], [x, y, z], DEGREES_PER_RADIAN), monotonicMs })
    if (monotonicMs - samples[0].monotonicMs > HISTORY_MS + TRIM_INTERVAL_MS) {
      samples = samples.filter((sample) => monotonicMs - sample.monotonicMs <= HISTORY_MS)
    }
  }

  function getLatestMs() {
    return samples.at(-1)?.monotonicMs ?? -Infinity
  }

  /** A sample's rate holds since the previous sample. Returns null if the span has a gap. */
  function listSteps(fromMs, toMs) {
    if (toMs - getLatestMs() > MAX_SAMPLE_GAP_MS) return null
    const steps = []
    for (let index = samples.length - 1; samples[index]?.monotonicMs > fromMs; index--) {
      const { rate, monotonicMs } = samples[index]
      const previousMs = samples[index - 1]?.monotonicMs ?? fromMs
      const durationMs = Math.min(monotonicMs, toMs) - Math.max(previousMs, fromMs)
      if (durationMs <= 0) continue
      if (monotonicMs - previousMs > MAX_SAMPLE_GAP_MS) return null
      steps.push({ rate, seconds: durationMs / 1000 })
    }
    return steps.reverse()
  }

  return { addSample, getLatestMs, listSteps }
}

function getStepTurn({ rate, seconds }, biasRate) {
  const turn = vec3.subtract([0, 0, 0], rate, biasRate)
  return vec3.scale(turn, turn, seconds)
}

export function getTotalSeconds(steps) {
  return steps.reduce((sum, { seconds }) => sum + seconds, 0)
}

export function getMeanRate(steps) {
  const sum = [0, 0, 0]
  for (const { rate, seconds } of steps) vec3.scaleAndAdd(sum, sum, rate, seconds)
  return vec3.scale(sum, sum, 1 / getTotalSeconds(steps))
}

/** Returns the angle traveled, counting every reversal. */
export function getPathDeg(steps, biasRate) {
  return steps.reduce((sum, step) => sum + vec3.length(getStepTurn(step, biasRate)), 0)
}

/** Returns the greatest angle from the starting attitude. It is accurate for small angles. */
export function getExcursionDeg(steps, biasRate) {
  const sum = [0, 0, 0]
  let excursionDeg = 0
  for (const step of steps) {
    vec3.add(sum, sum, getStepTurn(step, biasRate))
    excursionDeg = Math.max(excursionDeg, vec3.length(sum))
  }
  return excursionDeg
}

/** Returns the angle around the middle step's attitude that holds `fraction` of the steps. */
export function getDwellRadiusDeg(steps, biasRate, fraction) {
  const sum = [0, 0, 0]
  const path = steps.map((step) => [...vec3.add(sum, sum, getStepTurn(step, biasRate))])
  const middle = path[Math.floor(path.length / 2)]
  const distancesDeg = Float64Array.from(path, (point) => vec3.distance(point, middle)).sort()
  return distancesDeg[Math.floor(fraction * path.length)]
}

/** Returns the rotation over `steps` as a quaternion. `axes` maps device axes to camera axes. */
export function integrateSteps(steps, biasRate, axes) {
  const rotation = quat.identity([])
  for (const step of steps) {
    const turn = getStepTurn(step, biasRate)
    quat.multiply(rotation, rotation, convertTurnToQuaternion(vec3.transformMat3(turn, turn, axes)))
  }
  return rotation
}
