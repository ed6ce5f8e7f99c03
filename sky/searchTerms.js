import { GREEK_LETTER_NAMES, splitIntoWords } from '../utils/searchText'
import { getConstellation } from './constellations'

const CATALOG_ABBREVIATIONS = new Map([
  ['messier', 'm'],
  ['caldwell', 'c'],
  ['n', 'ngc'],
  ['i', 'ic'],
  ['barnard', 'b'],
  ['collinder', 'cr'],
  ['melotte', 'mel'],
])
const CATALOG_PREFIXES = [...CATALOG_ABBREVIATIONS, 'ugc', 'pgc', 'hip', 'hd'].flat()
const CATALOG_NUMBER_PATTERN = new RegExp(String.raw`\b(${CATALOG_PREFIXES.join('|')}) (\d+)`, 'g')
const GREEK_ABBREVIATIONS = new Map([
  ...GREEK_LETTER_NAMES.map((name) => [name.slice(0, 3), name]),
  ['alf', 'alpha'],
  ['tet', 'theta'],
  ['ksi', 'xi'],
])
const GROUPED_NUMBER_PATTERN = /\b((?:ngc|ic) ?\d)[,.](\d{3})\b/gi
const STOP_WORDS = ['the', 'in', 'of', 'object', 'number', 'no']
const SUPERSCRIPT_DIGITS = /[¹²³⁴-⁹]/

function joinCatalogNumber(_match, prefix, number) {
  return (CATALOG_ABBREVIATIONS.get(prefix) ?? prefix) + number
}

/** Splits a query or a name into words. A catalog number is one word: `NGC 0224` is `ngc224`. */
export function splitIntoSearchWords(text) {
  const ungroupedText = text.replace(GROUPED_NUMBER_PATTERN, '$1$2')
  // The last word may be unfinished: "the" can still become "theta".
  const words = splitIntoWords(ungroupedText).filter(
    (word, index, { length }) => index === length - 1 || !STOP_WORDS.includes(word)
  )
  if (words.length <= 1) return words
  words[0] = GREEK_ABBREVIATIONS.get(words[0]) ?? words[0]
  return words.join(' ').replace(CATALOG_NUMBER_PATTERN, joinCatalogNumber).split(' ')
}

/** Gives a bare number the catalog of the one before it: `m81 82` is `m81 m82`. */
export function repeatCatalogPrefixes(words) {
  let prefix = ''
  return words.map((word) => {
    if (/^\d/.test(word)) return prefix + word
    if (word !== 'and') prefix = /^[a-z]+(?=\d)/.exec(word)?.[0] ?? ''
    return word
  })
}

/** α¹ Cen is also typed as α Cen, and either of them with Centauri or Centaurus. */
function listStarAliases(letter, constellation) {
  return [letter, letter.replace(SUPERSCRIPT_DIGITS, '')].flatMap((start) =>
    Object.values(constellation).map((end) => splitIntoWords(`${start} ${end}`).join(''))
  )
}

/**
 * Returns the terms under which a target is found: catalog `numbers` (`ngc224`), its displayed
 * name in `names` and its others in `aliases`, both without spaces, and the `words` of them all.
 */
export function listSearchTerms(target) {
  const terms = { numbers: [], names: [], aliases: [], words: [] }

  for (const label of new Set([target.name, ...target.otherNames, ...target.designations])) {
    const words = splitIntoSearchWords(label)
    const isDesignation = target.designations.includes(label)
    const [letter, abbreviation] = label.split(' ')
    const constellation = isDesignation && getConstellation(abbreviation)

    if (constellation) {
      terms.aliases.push(...listStarAliases(letter, constellation))
      terms.words.push(splitIntoWords(letter)[0])
    } else if (isDesignation) {
      terms.numbers.push(words.join(''))
      if (/^M\d/.test(label)) terms.words.push('messier')
      if (/^C\d/.test(label)) terms.words.push('caldwell')
    } else {
      terms[label === target.name ? 'names' : 'aliases'].push(words.join(''))
      terms.words.push(...words, ...splitIntoWords(label))
    }
  }
  return terms
}
