import { readFileSync } from 'node:fs'
import path from 'node:path'
import { parseStarIndex } from '../../solver/starIndex'

export const STAR_INDEX_PATH = path.join(__dirname, '../../assets/data/starIndex.bin')

/** Reads the bundled star index in Node, as an ArrayBuffer. */
export function readStarIndexBytes() {
  const { buffer, byteOffset, byteLength } = readFileSync(STAR_INDEX_PATH)
  return buffer.slice(byteOffset, byteOffset + byteLength)
}

export function readStarIndex() {
  return parseStarIndex(readStarIndexBytes())
}
