const GREEK_LETTERS = 'αβγδεζηθικλμνξοπρστυφχψω'
export const GREEK_LETTER_NAMES = [
  ...'alpha beta gamma delta epsilon zeta eta theta iota kappa lambda mu'.split(' '),
  ...'nu xi omicron pi rho sigma tau upsilon phi chi psi omega'.split(' '),
]
const APOSTROPHES = /['’‘ʼʻ`´]/g
const COMBINING_MARKS = /[\u0300-\u036f]/g
// A run of digits, or of letters in any script: everything past Latin-1 but general punctuation.
const WORD_PATTERN = /\d+|[a-z\u00c0-\u1fff\u3040-\uffff]+/g

/**
 * Splits text into lowercase words and numbers for matching. Accents, apostrophes and leading
 * zeros are removed, and Greek letters are spelled out.
 */
export function splitIntoWords(text) {
  const words = text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(/[α-ρσ-ω]/g, (letter) => GREEK_LETTER_NAMES[GREEK_LETTERS.indexOf(letter)])
    .match(WORD_PATTERN)
  return (words ?? []).map((word) => word.replace(/^0+(?=\d)/, ''))
}
