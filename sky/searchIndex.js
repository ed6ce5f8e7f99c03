import { listSearchTerms } from './searchTerms'

function createTermList(termSets) {
  const entries = termSets.flatMap((terms, targetIndex) =>
    Array.from(terms, (term) => ({ term, targetIndex }))
  )
  // Code-unit order, which is what the binary search compares by.
  entries.sort((first, second) =>
    first.term < second.term ? -1 : Number(first.term > second.term)
  )
  return {
    terms: entries.map(({ term }) => term),
    targetIndexes: entries.map(({ targetIndex }) => targetIndex),
  }
}

/**
 * Returns one sorted term list, `{ terms, targetIndexes }`, for each kind of search term.
 * The catalog's index is built ahead of time, so the first keystroke costs no more than the rest.
 */
export function createSearchIndex(targets) {
  const searchTerms = targets.map(listSearchTerms)
  return {
    numbers: createTermList(searchTerms.map(({ numbers }) => numbers)),
    names: createTermList(searchTerms.map(({ names }) => names)),
    words: createTermList(searchTerms.map(({ words }) => words)),
  }
}

function findLowerBound(terms, term) {
  let lower = 0
  let upper = terms.length
  while (lower < upper) {
    const middle = (lower + upper) >> 1
    if (terms[middle] < term) lower = middle + 1
    else upper = middle
  }
  return lower
}

/** Returns the `[start, end)` range of the sorted `terms` that begin with `prefix`. */
export function findPrefixRange(terms, prefix) {
  return [findLowerBound(terms, prefix), findLowerBound(terms, `${prefix}\uffff`)]
}

/** Returns the indexes of the targets that have a term beginning with `prefix`. */
export function lookUpPrefix({ terms, targetIndexes }, prefix) {
  return targetIndexes.slice(...findPrefixRange(terms, prefix))
}

/** Returns the indexes of the targets that have exactly `term`. */
export function lookUpTerm({ terms, targetIndexes }, term) {
  return targetIndexes.slice(findLowerBound(terms, term), findLowerBound(terms, `${term} `))
}
