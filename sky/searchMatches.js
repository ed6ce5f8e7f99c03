import { GREEK_LETTER_NAMES } from '../utils/searchText'
import { lookUpCategories } from './searchCategories'
import { lookUpPrefix, lookUpTerm } from './searchIndex'
import { listLikelySpellings } from './searchSpelling'
import { repeatCatalogPrefixes } from './searchTerms'

/** How well a target matches a query. Higher is better, and 0 is no match. */
export const MATCH_QUALITY = { category: 1, catalogPrefix: 2, words: 3, prefix: 4, exact: 5 }
// The catalogs in which observers use a number alone: "7331".
const IMPLIED_CATALOGS = ['m', 'ngc', 'ic']

function listImpliedNumbers(word) {
  return /^\d/.test(word) ? IMPLIED_CATALOGS.map((catalog) => catalog + word) : []
}

/** Reads the first of several `words` as the start of a Greek letter: `a cma` is `alphacma`. */
function listImpliedStarAliases([firstWord, ...otherWords]) {
  if (otherWords.length === 0) return []
  const letters = GREEK_LETTER_NAMES.filter((letter) => letter.startsWith(firstWord))
  return letters.map((letter) => letter + otherWords.join(''))
}

function lookUpWholeName({ names, aliases, numbers }, term) {
  return [names, aliases, numbers].flatMap((termList) => lookUpTerm(termList, term))
}

function raiseQualities(qualities, targetIndexes, quality) {
  for (let position = 0; position < targetIndexes.length; position++) {
    const index = targetIndexes[position]
    if (qualities[index] < quality) qualities[index] = quality
  }
}

/** Rates each target against one query word, of which any of `spellings` may be meant. */
function rateWord({ targets, searchIndex }, spellings) {
  const { numbers, words, indexesByCategory } = searchIndex
  const qualities = new Uint8Array(targets.length)
  for (const spelling of spellings) {
    const numberQuality = /\d/.test(spelling) ? MATCH_QUALITY.prefix : MATCH_QUALITY.catalogPrefix
    raiseQualities(qualities, lookUpPrefix(numbers, spelling), numberQuality)
    raiseQualities(qualities, lookUpPrefix(words, spelling), MATCH_QUALITY.words)
  }
  for (const number of spellings.flatMap(listImpliedNumbers)) {
    raiseQualities(qualities, lookUpPrefix(numbers, number), MATCH_QUALITY.catalogPrefix)
    raiseQualities(qualities, lookUpTerm(numbers, number), MATCH_QUALITY.words)
  }
  const categories = new Set(spellings.flatMap(lookUpCategories).map(({ category }) => category))
  for (const category of categories) {
    raiseQualities(qualities, indexesByCategory[category] ?? [], MATCH_QUALITY.category)
  }
  return qualities
}

/** Rates each target by the query word that it matches worst, so word order does not matter. */
function rateAllWords(collection, spellingsByWord) {
  const [qualities, ...others] = spellingsByWord.map((spellings) => rateWord(collection, spellings))
  const count = qualities.length
  for (const wordQualities of others) {
    for (let index = 0; index < count; index++) {
      if (wordQualities[index] < qualities[index]) qualities[index] = wordQualities[index]
    }
  }
  return qualities
}

/** Returns the MATCH_QUALITY of each target in `collection` for the query `words`. */
export function rateMatches(collection, words) {
  const { names, aliases, numbers } = collection.searchIndex
  const qualities = rateAllWords(
    collection,
    words.map((word) => [word])
  )
  const term = words.join('')
  raiseQualities(qualities, lookUpPrefix(aliases, term), MATCH_QUALITY.words)
  raiseQualities(qualities, lookUpPrefix(names, term), MATCH_QUALITY.prefix)
  for (const alias of listImpliedStarAliases(words)) {
    raiseQualities(qualities, lookUpTerm(aliases, alias), MATCH_QUALITY.prefix)
  }
  raiseQualities(qualities, lookUpWholeName(collection.searchIndex, term), MATCH_QUALITY.exact)
  for (const number of listImpliedNumbers(term)) {
    raiseQualities(qualities, lookUpTerm(numbers, number), MATCH_QUALITY.exact)
  }
  return qualities
}

/** Like `rateMatches`, but allows a small typing error in each word. */
export function rateMisspelledMatches(collection, words) {
  return rateAllWords(
    collection,
    words.map((word) => listLikelySpellings(word, collection.searchIndex))
  )
}

/**
 * Rates the targets that one word names in full, for a list such as `m81/82` or a name with a
 * surplus word. A bare number is ignored, because `abell 39` is not M39.
 */
export function rateSingleWordMatches({ targets, searchIndex }, words) {
  const qualities = new Uint8Array(targets.length)
  for (const word of repeatCatalogPrefixes(words)) {
    raiseQualities(qualities, lookUpWholeName(searchIndex, word), MATCH_QUALITY.exact)
  }
  return qualities
}
