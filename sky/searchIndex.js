import { listSearchTerms } from './searchTerms'

// Code-unit order, which is what the binary search compares by.
function compareByTerm(first, second) {
  if (first.term === second.term) return 0
  return first.term < second.term ? -1 : 1
}

/**
 * Returns the sorted terms as one `text`, cut by `offsets`, with the target of each in
 * `targetIndexes`. Hermes loads that ten times faster than an array of strings.
 */
function createTermList(termsByTarget) {
  const entries = termsByTarget.flatMap((terms, targetIndex) =>
    Array.from(new Set(terms), (term) => ({ term, targetIndex }))
  )
  entries.sort(compareByTerm)
  const offsets = [0]
  entries.forEach(({ term }, position) => offsets.push(offsets[position] + term.length))
  return {
    text: entries.map(({ term }) => term).join(''),
    offsets,
    targetIndexes: entries.map(({ targetIndex }) => targetIndex),
  }
}

function groupByCategory(targets) {
  const indexesByCategory = {}
  targets.forEach(({ type, constellation }, index) => {
    for (const category of constellation ? [type, constellation] : [type]) {
      indexesByCategory[category] ??= []
      indexesByCategory[category].push(index)
    }
  })
  return indexesByCategory
}

/**
 * Returns a term list for each kind of search term, and the targets of each type and constellation.
 * The catalog's index is built ahead of time, so the first keystroke costs no more than the rest.
 */
export function createSearchIndex(targets) {
  const searchTerms = targets.map(listSearchTerms)
  return {
    numbers: createTermList(searchTerms.map(({ numbers }) => numbers)),
    names: createTermList(searchTerms.map(({ names }) => names)),
    aliases: createTermList(searchTerms.map(({ aliases }) => aliases)),
    words: createTermList(searchTerms.map(({ words }) => words)),
    indexesByCategory: groupByCategory(targets),
  }
}

function getTerm({ text, offsets }, position) {
  return text.slice(offsets[position], offsets[position + 1])
}

function findLowerBound(termList, term) {
  let lower = 0
  let upper = termList.targetIndexes.length
  while (lower < upper) {
    const middle = (lower + upper) >> 1
    if (getTerm(termList, middle) < term) lower = middle + 1
    else upper = middle
  }
  return lower
}

function findPrefixRange(termList, prefix) {
  return [findLowerBound(termList, prefix), findLowerBound(termList, `${prefix}\uffff`)]
}

/** Returns the position after the last entry of `term`. A space sorts before any other suffix. */
function findUpperBound(termList, term) {
  return findLowerBound(termList, `${term} `)
}

/** Returns the distinct terms that begin with `prefix`. */
export function listTermsWithPrefix(termList, prefix) {
  const [start, end] = findPrefixRange(termList, prefix)
  const terms = []
  for (let position = start; position < end; position++) {
    const term = getTerm(termList, position)
    if (term !== terms[terms.length - 1]) terms.push(term)
  }
  return terms
}

/** Returns the indexes of the targets that have a term beginning with `prefix`. */
export function lookUpPrefix(termList, prefix) {
  return termList.targetIndexes.slice(...findPrefixRange(termList, prefix))
}

/** Returns the indexes of the targets that have exactly `term`. */
export function lookUpTerm(termList, term) {
  return termList.targetIndexes.slice(
    findLowerBound(termList, term),
    findUpperBound(termList, term)
  )
}
