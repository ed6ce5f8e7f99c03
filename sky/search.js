import { RADIANS_PER_DEGREE } from './angles'
import { getAirlessAltitudeDeg } from './refraction'
import {
  MATCH_QUALITY,
  rateMatches,
  rateMisspelledMatches,
  rateSingleWordMatches,
} from './searchMatches'
import { splitIntoSearchWords } from './searchTerms'
import { getTargetMagnitude } from './targetPosition'

const HORIZON_SINE = Math.sin(getAirlessAltitudeDeg(0) * RADIANS_PER_DEGREE)
const MIN_USEFUL_ALTITUDE_DEG = 10
const MIN_USEFUL_SINE = Math.sin(MIN_USEFUL_ALTITUDE_DEG * RADIANS_PER_DEGREE)
// Longer than any name. It bounds the work that pasted text can cause.
const MAX_QUERY_LENGTH = 80
const NO_MATCHES = { targets: [], hiddenCount: 0 }

/** Returns a function that tells whether the target at an index of `collection` passes. */
function createFilter({ targets, getCosine }, filters, { frame, timeMs }) {
  const { types, magLimit = null, isAboveHorizon, favoriteIds, isOwnOnly } = filters
  const hasTypes = types?.length > 0
  const zenith = isAboveHorizon && frame?.zenith

  return (index) => {
    const target = targets[index]
    if (isOwnOnly && !target.isUserObject) return false
    if (favoriteIds && !favoriteIds.has(target.id)) return false
    if (hasTypes && !types.includes(target.type)) return false
    if (zenith && getCosine(index, zenith, frame) < HORIZON_SINE) return false
    if (magLimit === null) return true
    const magnitude = target.raDeg === null ? getTargetMagnitude(target, timeMs) : target.magnitude
    // The user's own positions have no magnitude, and must not vanish for that.
    return magnitude === null ? target.isUserObject === true : magnitude <= magLimit
  }
}

/**
 * Keeps the collections' order, but puts last what is too low to observe: what always is at this
 * latitude and, with the horizon filter, what is now.
 */
function listAllTargets(collections, { isAboveHorizon, ...otherFilters }, sky) {
  const { frame } = sky
  const zenith = isAboveHorizon && frame?.zenith
  const maxZenithAngleDeg = 90 - MIN_USEFUL_ALTITUDE_DEG
  const minDecDeg = frame ? frame.site.latitude - maxZenithAngleDeg : -90
  const maxDecDeg = frame ? frame.site.latitude + maxZenithAngleDeg : 90
  const highTargets = []
  const lowTargets = []
  for (const collection of collections) {
    const { targets, getCosine } = collection
    const passesOtherFilters = createFilter(collection, otherFilters, sky)
    for (let index = 0; index < targets.length; index++) {
      const altitudeSine = zenith ? getCosine(index, zenith, frame) : 1
      if (altitudeSine < HORIZON_SINE || !passesOtherFilters(index)) continue
      const target = targets[index]
      const { decDeg } = target
      const isAlwaysLow = decDeg !== null && (decDeg < minDecDeg || decDeg > maxDecDeg)
      if (isAlwaysLow || altitudeSine < MIN_USEFUL_SINE) lowTargets.push(target)
      else highTargets.push(target)
    }
  }
  return highTargets.concat(lowTargets)
}

/** Returns `{ targets, hiddenCount }` for the rated targets, or null when none was rated. */
function listMatches(collections, filters, sky, rateCollection) {
  const groups = Array.from({ length: MATCH_QUALITY.exact + 1 }, () => [])
  let matchCount = 0
  for (const collection of collections) {
    const { targets } = collection
    const passesFilters = createFilter(collection, filters, sky)
    const qualities = rateCollection(collection)
    for (let index = 0; index < targets.length; index++) {
      const quality = qualities[index]
      if (quality === 0) continue
      matchCount++
      if (quality === MATCH_QUALITY.exact || passesFilters(index)) {
        groups[quality].push(targets[index])
      }
    }
  }
  if (matchCount === 0) return null
  const targets = [].concat(...groups.reverse())
  return { targets, hiddenCount: matchCount - targets.length }
}

/**
 * Returns the `targets` of `collections` that match `query` and pass `filters`, best first, and the
 * `hiddenCount` of the query's other matches. An exact name or designation passes any filter.
 * `sky` is `{ frame, timeMs }`; with no site `frame` is null and the horizon filter is ignored.
 */
export function searchCollections(collections, query, filters, sky) {
  if (query.trim() === '') {
    return { targets: listAllTargets(collections, filters, sky), hiddenCount: 0 }
  }
  const words = splitIntoSearchWords(query.trim().slice(0, MAX_QUERY_LENGTH))
  if (words.length === 0) return NO_MATCHES

  for (const rateTargets of [rateMatches, rateMisspelledMatches, rateSingleWordMatches]) {
    const matches = listMatches(collections, filters, sky, (collection) =>
      rateTargets(collection, words)
    )
    if (matches) return matches
  }
  return NO_MATCHES
}
