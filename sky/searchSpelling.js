import { lookUpCategories } from './searchCategories'
import { listTermsWithPrefix, lookUpTerm } from './searchIndex'

// Shorter words are within one or two edits of too many others.
const MIN_LENGTH_FOR_ONE_EDIT = 4
const MIN_LENGTH_FOR_TWO_EDITS = 7
const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz']

/** Whether `editCount` insertions, deletions, substitutions or swaps make `word` begin `term`. */
function isNearPrefix(word, term, editCount, wordIndex = 0, termIndex = 0) {
  while (wordIndex < word.length && word[wordIndex] === term[termIndex]) {
    wordIndex++
    termIndex++
  }
  if (wordIndex === word.length) return true
  if (editCount === 0) return false

  const isSwap = word[wordIndex] === term[termIndex + 1] && word[wordIndex + 1] === term[termIndex]
  return (
    isNearPrefix(word, term, editCount - 1, wordIndex + 1, termIndex + 1) ||
    isNearPrefix(word, term, editCount - 1, wordIndex + 1, termIndex) ||
    isNearPrefix(word, term, editCount - 1, wordIndex, termIndex + 1) ||
    (isSwap && isNearPrefix(word, term, editCount - 1, wordIndex + 2, termIndex + 2))
  )
}

/** Returns the known words that `word` becomes once its first letter is replaced or supplied. */
function listFirstLetterCorrections(word, searchIndex) {
  const candidates = ALPHABET.flatMap((letter) => [letter + word.slice(1), letter + word])
  return candidates.filter((candidate) => lookUpTerm(searchIndex.words, candidate).length > 0)
}

/**
 * Returns `word` and the known words nearest to it. An error in the first letter must be the only
 * one, because comparing with every known word would not fit in a display frame.
 */
export function listLikelySpellings(word, searchIndex) {
  if (word.length < MIN_LENGTH_FOR_ONE_EDIT || /\d/.test(word)) return [word]
  const knownWords = [
    ...listTermsWithPrefix(searchIndex.words, word[0]),
    ...lookUpCategories(word[0]).map((category) => category.word),
    ...listFirstLetterCorrections(word, searchIndex),
  ]

  const maxEditCount = word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2
  for (let editCount = 0; editCount <= maxEditCount; editCount++) {
    const spellings = knownWords.filter((knownWord) => isNearPrefix(word, knownWord, editCount))
    if (spellings.length > 0) return [word, ...spellings]
  }
  return [word]
}
