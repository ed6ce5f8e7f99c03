import { vec3 } from 'gl-matrix'
import { getBodyTurn, clampToRange } from './geometry'

const MIN_SAMPLE_COUNT = 24
const MAX_SAMPLE_COUNT = 480
// Spots this close together merge into an unbroken trail.
const TRAIL_STEP_PX = 2
const MERGE_DISTANCE_PX = 1

/**
 * Splits an exposure into poses of `{ attitude, exposureFraction }`, whose fractions sum to 1.
 * A still camera gives one pose.
 */
export function sampleExposure({ startMonotonicMs, exposureMs }, getAttitude, focalLengthPx) {
  function sampleAttitudes(count) {
    return Array.from({ length: count }, (_, index) =>
      getAttitude(startMonotonicMs + (exposureMs * (index + 0.5)) / count)
    )
  }

  function getShiftPx(first, second) {
    return vec3.length(getBodyTurn(first, second)) * focalLengthPx
  }

  const probes = sampleAttitudes(MIN_SAMPLE_COUNT)
  const shiftsPx = probes.slice(1).map((attitude, index) => getShiftPx(probes[index], attitude))
  const idealCount = Math.ceil((MIN_SAMPLE_COUNT * Math.max(...shiftsPx)) / TRAIL_STEP_PX)
  const attitudes = sampleAttitudes(clampToRange(idealCount, MIN_SAMPLE_COUNT, MAX_SAMPLE_COUNT))

  const groups = []
  for (const attitude of attitudes) {
    const group = groups.at(-1)
    if (group && getShiftPx(group[0], attitude) < MERGE_DISTANCE_PX) group.push(attitude)
    else groups.push([attitude])
  }
  return groups.map((group) => ({
    attitude: group[Math.floor(group.length / 2)],
    exposureFraction: group.length / attitudes.length,
  }))
}
