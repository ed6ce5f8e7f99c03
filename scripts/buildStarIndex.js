// Rebuilds assets/data/starIndex.bin. The same source data always gives the same bytes.
import { writeFileSync } from 'node:fs'
import { serializeStarIndex } from '../solver/starIndex'
import { createSections } from './starIndex/createSections'
import { loadStars } from './starIndex/loadStars'
import { selectPatterns } from './starIndex/selectPatterns'
import { STAR_INDEX_PATH } from './starIndex/starIndexFile'

const stars = loadStars()
const patterns = selectPatterns(stars)
const bytes = new Uint8Array(serializeStarIndex(createSections(stars, patterns)))
writeFileSync(STAR_INDEX_PATH, bytes)
console.log(`${stars.length} stars, ${patterns.length} patterns, ${bytes.length} bytes`)
