import { splitIntoWords } from '../utils/searchText'
import { CONSTELLATIONS } from './constellations'

const TYPE_DESCRIPTIONS = {
  galaxy: 'galaxy galaxies',
  nebula: 'nebulae nebulas',
  openCluster: 'open star clusters',
  globularCluster: 'globulars star clusters',
  planetaryNebula: 'planetary planetaries nebulae nebulas',
  star: 'stars',
  doubleStar: 'doubles stars binary',
  planet: 'planets',
  moon: 'luna',
  comet: 'comets',
}
// Star patterns that are better known than the constellation that they lie in.
const ASTERISM_NAMES = {
  Cru: 'southern cross',
  Cyg: 'northern cross',
  Sgr: 'teapot',
  UMa: 'big dipper plough',
  UMi: 'little dipper',
}

// A category is a value of a target's `type` or `constellation`.
const CATEGORY_WORDS = [
  ...Object.entries(TYPE_DESCRIPTIONS),
  ...CONSTELLATIONS.map((constellation) => [
    constellation.name,
    [...Object.values(constellation), ASTERISM_NAMES[constellation.abbreviation]].join(' '),
  ]),
].flatMap(([category, text]) => splitIntoWords(text).map((word) => ({ word, category })))

/** Returns `{ word, category }` for each type or constellation word that begins with `prefix`. */
export function lookUpCategories(prefix) {
  return CATEGORY_WORDS.filter(({ word }) => word.startsWith(prefix))
}
