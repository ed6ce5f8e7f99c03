import { lookUpCategories } from './searchCategories'
import { findPrefixRange } from './searchIndex'

// Shorter words are within one or two edits of too many others.
const MIN_LENGTH_FOR_ONE_EDIT = 4
const MIN_LENGTH_FOR_TWO_EDITS = 7

/** Counts the insertions, deletions, substitutions and swaps that make `word` a prefix of `term`. */
function countEditsToPrefix(word, term) {
  let olderRow = []
  let previousRow = []
  let row = []
  for (let column = 0; column <= term.length; column++) row.push(column)

  for (let index = 0; index < word.length; index++) {
    olderRow = previousRow
    previousRow = row
    row = [index + 1]
    for (let column = 0; column < term.length; column++) {
      const isSwap =
        index > 0 && word[index] === term[column - 1] && word[index - 1] === term[column]
      row.push(
        Math.min(
          row[column] + 1,
          previousRow[column + 1] + 1,
          previousRow[column] + (word[index] === term[column] ? 0 : 1),
          isSwap ? olderRow[column - 1] + 1 : Infinity
        )
      )
    }
  }
  return Math.min(...row)
}

/**
 * Returns `word` and the known words nearest to it. Only words with the same first letter are
 * compared: it is seldom the mistyped one, and comparing all would not fit in a display frame.
 */
export function listLikelySpellings(word, searchIndex) {
  if (word.length < MIN_LENGTH_FOR_ONE_EDIT || /\d/.test(word)) return [word]
  const { terms } = searchIndex.words
  const knownWords = new Set([
    ...terms.slice(...findPrefixRange(terms, word[0])),
    ...lookUpCategories(word[0]).map((category) => category.word),
  ])

  let maxEditCount = word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2
  let spellings = []
  for (const knownWord of knownWords) {
    if (knownWord.length < word.length - maxEditCount) continue
    const editCount = countEditsToPrefix(word, knownWord)
    if (editCount < maxEditCount) {
      maxEditCount = editCount
      spellings = []
    }
    if (editCount === maxEditCount) spellings.push(knownWord)
  }
  return [word, ...spellings]
}
