// Rebuilds assets/data/starIndex.bin. With --check it writes nothing, and fails unless the rebuilt
// index equals that file byte for byte.
import { readFileSync, writeFileSync } from 'node:fs'
import { parseArgs } from 'node:util'
import { serializeStarIndex } from '../solver/starIndex'
import { createSections } from './starIndex/createSections'
import { loadStars } from './starIndex/loadStars'
import { selectPatterns } from './starIndex/selectPatterns'
import { STAR_INDEX_PATH } from './starIndex/starIndexFile'

const { values } = parseArgs({ options: { check: { type: 'boolean', default: false } } })
const stars = loadStars()
const patterns = selectPatterns(stars)
const bytes = new Uint8Array(serializeStarIndex(createSections(stars, patterns)))
console.log(`${stars.length} stars, ${patterns.length} patterns, ${bytes.length} bytes`)

if (!values.check) {
  writeFileSync(STAR_INDEX_PATH, bytes)
} else if (!readFileSync(STAR_INDEX_PATH).equals(bytes)) {
  console.error(`${STAR_INDEX_PATH} differs from the rebuilt index. Run npm run build:star-index.`)
  process.exitCode = 1
}
