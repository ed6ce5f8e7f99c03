import { createSearchIndex } from './searchIndex'
import { getTargetVector } from './targetPosition'
import { isSolarSystemBody } from './targetTypes'
import { convertRaDecToVector, getSeparationDeg, convertVectorToRaDec } from './vectors'

/**
 * Prepares `targets` for searching and ranking. `vectors` holds each one's J2000 direction without
 * proper motion, or null for a solar-system body. `indexesByCategory` lists the targets of each
 * type and constellation.
 */
export function createTargetCollection(targets, searchIndex = createSearchIndex(targets)) {
  const targetsById = new Map()
  const indexesByCategory = new Map()

  function addToCategory(category, index) {
    const indexes = indexesByCategory.get(category)
    if (indexes) indexes.push(index)
    else indexesByCategory.set(category, [index])
  }

  targets.forEach((target, index) => {
    targetsById.set(target.id, target)
    addToCategory(target.type, index)
    addToCategory(target.constellation, index)
  })
  const vectors = targets.map((target) =>
    isSolarSystemBody(target) ? null : convertRaDecToVector(target)
  )
  return { targets, vectors, targetsById, indexesByCategory, searchIndex }
}

/**
 * Returns the target within `radiusDeg` of a J2000 `vector`, or null. Separations are divided by
 * interest, because other catalogs place a showpiece's center a little differently from this one.
 */
export function findNearestTarget(collections, vector, radiusDeg, frame) {
  const { decDeg } = convertVectorToRaDec(vector)
  // The margin covers the proper motion that stored declinations lack.
  const maxDecDifferenceDeg = radiusDeg + 1
  const candidates = collections.flatMap(({ targets }) =>
    targets.filter(
      (target) =>
        isSolarSystemBody(target) || Math.abs(target.decDeg - decDeg) <= maxDecDifferenceDeg
    )
  )

  let nearest = { target: null, cost: Infinity }
  for (const target of candidates) {
    const separationDeg = getSeparationDeg(vector, getTargetVector(target, frame))
    const cost = separationDeg / target.interest
    if (separationDeg <= radiusDeg && cost < nearest.cost) nearest = { target, cost }
  }
  return nearest.target
}
