import { vec3 } from 'gl-matrix'
import { RADIANS_PER_DEGREE } from './angles'
import { getAirlessAltitudeDeg } from './refraction'
import { MATCH_QUALITY, rateMatches, rateMisspelledMatches } from './searchMatches'
import { splitIntoSearchWords } from './searchTerms'
import { getTargetMagnitude, getTargetVector } from './targetPosition'

const HORIZON_SINE = Math.sin(getAirlessAltitudeDeg(0) * RADIANS_PER_DEGREE)
// Longer than any name. It bounds the work that pasted text can cause.
const MAX_QUERY_LENGTH = 80

/** Returns `(target, vector) => boolean`, where `vector` is null for a solar-system body. */
function createFilter({ types, magLimit = null, isAboveHorizon, favoriteIds, isOwnOnly }, sky) {
  const { frame, timeMs } = sky

  function isBrightEnough(target) {
    const magnitude = target.magnitude ?? getTargetMagnitude(target, timeMs)
    // The user's own positions have no magnitude, and must not vanish for that.
    return magnitude === null ? target.isUserObject === true : magnitude <= magLimit
  }

  function isUp(target, vector) {
    return vec3.dot(vector ?? getTargetVector(target, frame), frame.zenith) >= HORIZON_SINE
  }

  return (target, vector) =>
    (!isOwnOnly || target.isUserObject) &&
    (!favoriteIds || favoriteIds.has(target.id)) &&
    (!types?.length || types.includes(target.type)) &&
    (magLimit === null || isBrightEnough(target)) &&
    (!isAboveHorizon || !frame || isUp(target, vector))
}

/** Keeps the collections' order, but puts last what never rises at the observer's latitude. */
function listAllTargets(collections, passesFilters, frame) {
  const latitude = frame?.site.latitude ?? 0
  const rising = []
  const neverRising = []
  for (const { targets, vectors } of collections) {
    targets.forEach((target, index) => {
      if (!passesFilters(target, vectors[index])) return
      const neverRises = target.decDeg < latitude - 90 || target.decDeg > latitude + 90
      if (neverRises) neverRising.push(target)
      else rising.push(target)
    })
  }
  return rising.concat(neverRising)
}

/** Returns the rated targets that pass the filters, best first, or null when none was rated. */
function listMatches(collections, passesFilters, rateCollection) {
  const groups = Array.from({ length: MATCH_QUALITY.exact + 1 }, () => [])
  let hasMatch = false
  for (const collection of collections) {
    const { targets, vectors } = collection
    const qualities = rateCollection(collection)
    for (let index = 0; index < targets.length; index++) {
      const quality = qualities[index]
      if (quality === 0) continue
      hasMatch = true
      if (quality === MATCH_QUALITY.exact || passesFilters(targets[index], vectors[index])) {
        groups[quality].push(targets[index])
      }
    }
  }
  return hasMatch ? [].concat(...groups.reverse()) : null
}

/**
 * Returns the targets of `collections` that match `query` and pass `filters`, best first. An exact
 * name or designation passes any filter. `sky` is `{ frame, timeMs }`; `frame` is null with no
 * site, and the horizon filter is then ignored.
 */
export function searchCollections(collections, query, filters, sky) {
  const passesFilters = createFilter(filters, sky)
  const words = splitIntoSearchWords(query.trim().slice(0, MAX_QUERY_LENGTH))
  if (words.length === 0) return listAllTargets(collections, passesFilters, sky.frame)

  return (
    listMatches(collections, passesFilters, (collection) => rateMatches(collection, words)) ??
    listMatches(collections, passesFilters, (collection) =>
      rateMisspelledMatches(collection, words)
    ) ??
    []
  )
}
