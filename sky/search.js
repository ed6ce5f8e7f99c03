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
 * Returns a function that tells whether the target at an index of `collection` is too low to
 * observe: now when the horizon filter is on, otherwise at any time of night.
 */
function createLowAltitudePredicate({ targets, getCosine }, { isAboveHorizon }, { frame }) {
  if (!frame) return () => false
  if (isAboveHorizon) return (index) => getCosine(index, frame.zenith, frame) < MIN_USEFUL_SINE
  const minDecDeg = frame.site.latitude - 90 + MIN_USEFUL_ALTITUDE_DEG
  const maxDecDeg = frame.site.latitude + 90 - MIN_USEFUL_ALTITUDE_DEG
  return (index) => {
    const { decDeg } = targets[index]
    return decDeg !== null && (decDeg < minDecDeg || decDeg > maxDecDeg)
  }
}

/** Keeps the collections' order, but puts last what is too low to observe. */
function listAllTargets(collections, filters, sky) {
  const highTargets = []
  const lowTargets = []
  for (const collection of collections) {
    const { targets } = collection
    const passesFilters = createFilter(collection, filters, sky)
    const isLow = createLowAltitudePredicate(collection, filters, sky)
    for (let index = 0; index < targets.length; index++) {
      if (!passesFilters(index)) continue
      if (isLow(index)) lowTargets.push(targets[index])
      else highTargets.push(targets[index])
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
