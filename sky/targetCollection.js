import { RADIANS_PER_DEGREE } from './angles'
import { createSearchIndex } from './searchIndex'
import { getTargetVector } from './targetPosition'
import { convertColumnsToVectors } from './vectorColumns'
import { getSeparationDeg } from './vectors'

// Covers the proper motion that a collection's vectors lack: a century of the fastest star's.
const PROPER_MOTION_MARGIN_DEG = 0.3

/** Prepares `targets` for look-up, search and ranking. */
export function createTargetCollection(targets, searchIndex = createSearchIndex(targets)) {
  const vectors = convertColumnsToVectors({
    raDeg: targets.map((target) => target.raDeg),
    decDeg: targets.map((target) => target.decDeg),
  })
  // Filled on demand: few ids are ever asked for, and indexing all would slow the load.
  const targetsById = new Map()

  return {
    targets,
    searchIndex,

    /** Returns the target with this id, or undefined. */
    findById(id) {
      if (!targetsById.has(id)) {
        const target = targets.find((candidate) => candidate.id === id)
        targetsById.set(id, target)
      }
      return targetsById.get(id)
    },

    /**
     * Returns the cosine of the angle between the target at `index` and a J2000 `direction`,
     * without proper motion. Fast enough to call for every target.
     */
    getCosine(index, direction, frame) {
      const isMoving = targets[index].raDeg === null
      const source = isMoving ? getTargetVector(targets[index], frame) : vectors
      const offset = isMoving ? 0 : 3 * index
      return (
        source[offset] * direction[0] +
        source[offset + 1] * direction[1] +
        source[offset + 2] * direction[2]
      )
    },
  }
}

/**
 * Returns the target within `radiusDeg` of a J2000 `vector`, or null. Separations are divided by
 * interest, because other catalogs place a showpiece's center a little differently from this one.
 */
export function findNearestTarget(collections, vector, radiusDeg, frame) {
  const minCosine = Math.cos((radiusDeg + PROPER_MOTION_MARGIN_DEG) * RADIANS_PER_DEGREE)
  const candidates = collections.flatMap(({ targets, getCosine }) =>
    targets.filter((_, index) => getCosine(index, vector, frame) >= minCosine)
  )

  let nearest = { target: null, cost: Infinity }
  for (const target of candidates) {
    const separationDeg = getSeparationDeg(vector, getTargetVector(target, frame))
    const cost = separationDeg / target.interest
    if (separationDeg <= radiusDeg && cost < nearest.cost) nearest = { target, cost }
  }
  return nearest.target
}
