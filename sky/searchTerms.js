import { GREEK_LETTER_NAMES, splitIntoWords } from '../utils/searchText'
import { getConstellation } from './constellations'

const CATALOG_ABBREVIATIONS = new Map([
  ['messier', 'm'],
  ['caldwell', 'c'],
  ['barnard', 'b'],
  ['collinder', 'cr'],
  ['melotte', 'mel'],
  ['trumpler', 'tr'],
  ['struve', 'stf'],
])
const CATALOG_PREFIXES = [...CATALOG_ABBREVIATIONS].flat().join('|')
const CATALOG_NUMBER_PATTERN = new RegExp(
  String.raw`\b(${CATALOG_PREFIXES}|ngc|ic|ugc|pgc|hip|hd) (\d+)(?: ([a-z])$)?`,
  'g'
)
const GREEK_ABBREVIATIONS = new Map([
  ...GREEK_LETTER_NAMES.map((name) => [name.slice(0, 3), name]),
  ['alf', 'alpha'],
  ['tet', 'theta'],
  ['ksi', 'xi'],
])
const SUPERSCRIPT_DIGITS = /[¹²³⁴-⁹]/

/** Splits a query or a name into words, of which a catalog number is one: `NGC 0224` is `ngc224`. */
export function splitIntoSearchWords(text) {
  const words = splitIntoWords(text)
  if (words.length > 1 && words[0] === 'the') words.shift()
  if (words.length > 1) words[0] = GREEK_ABBREVIATIONS.get(words[0]) ?? words[0]
  return words
    .join(' ')
    .replace(
      CATALOG_NUMBER_PATTERN,
      (_, prefix, number, suffix = '') =>
        (CATALOG_ABBREVIATIONS.get(prefix) ?? prefix) + number + suffix
    )
    .split(' ')
    .filter((word) => word !== '')
}

/**
 * Returns the terms under which a target is found: catalog `numbers` (`ngc224`), whole `names`
 * without spaces (`andromedagalaxy`, `alphacentauri`) and the `words` of those names.
 */
export function listSearchTerms(target) {
  const terms = { numbers: new Set(), names: new Set(), words: new Set() }

  for (const label of [target.name, ...target.otherNames, ...target.designations]) {
    const words = splitIntoSearchWords(label)
    const [letter, abbreviation] = label.split(' ')
    const constellation = target.designations.includes(label) && getConstellation(abbreviation)

    if (constellation) {
      // α¹ Cen is also typed as α Cen, and either of them with Centauri.
      for (const start of [letter, letter.replace(SUPERSCRIPT_DIGITS, '')]) {
        for (const end of [abbreviation, constellation.genitive, constellation.name]) {
          terms.names.add(splitIntoWords(`${start} ${end}`).join(''))
        }
      }
      terms.words.add(words[0])
    } else if (words.length === 1 && /^[a-z]+\d/.test(words[0])) {
      terms.numbers.add(words[0])
      if (/^M\d/.test(label)) terms.words.add('messier')
      if (/^C\d/.test(label)) terms.words.add('caldwell')
    } else {
      terms.names.add(words.join(''))
      for (const word of splitIntoWords(label)) terms.words.add(word)
    }
  }
  return terms
}
