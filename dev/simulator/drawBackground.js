import { createRandom } from './random'

const MAX_LEVEL = 255
const PIXELS_PER_WORD = 4
// The light is computed on a grid of this spacing and interpolated between its nodes.
const CELL_SIZE_PX = 32
const WORDS_PER_CELL = CELL_SIZE_PX / PIXELS_PER_WORD
const WORDS_PER_LEVEL = 4096
// Noise at ISO 1600, in pixel values.
const READ_NOISE = 1.2
const SHOT_VARIANCE_PER_LEVEL = 0.22
const MAX_CACHED_TABLE_COUNT = 4
const GOLDEN_RATIO = 1.618034

const noiseTablesByGain = new Map()

/** Builds a run of noisy pixels for every level. Copying from it is far faster than drawing noise. */
function createNoiseTable(gain) {
  const { drawNormal } = createRandom(1)
  const deviations = Float32Array.from({ length: WORDS_PER_LEVEL * PIXELS_PER_WORD }, drawNormal)
  const table = new Uint8ClampedArray((MAX_LEVEL + 1) * deviations.length)
  for (let level = 0; level <= MAX_LEVEL; level++) {
    const variance = (READ_NOISE * gain) ** 2 + SHOT_VARIANCE_PER_LEVEL * gain * level
    // A saturated area has no noise.
    const sigma = level === MAX_LEVEL ? 0 : Math.sqrt(variance)
    const offset = level * deviations.length
    for (let index = 0; index < deviations.length; index++) {
      table[offset + index] = level + sigma * deviations[index]
    }
  }
  return new Int32Array(table.buffer)
}

function getNoiseTable(gain) {
  if (!noiseTablesByGain.has(gain)) {
    if (noiseTablesByGain.size === MAX_CACHED_TABLE_COUNT) noiseTablesByGain.clear()
    noiseTablesByGain.set(gain, createNoiseTable(gain))
  }
  return noiseTablesByGain.get(gain)
}

function sampleGrid(width, height, getLevel) {
  const countNodes = (sizePx) => Math.ceil(sizePx / CELL_SIZE_PX) + 1
  return Array.from({ length: countNodes(height) }, (_row, row) =>
    new Float64Array(countNodes(width)).map((_level, column) =>
      getLevel(column * CELL_SIZE_PX, row * CELL_SIZE_PX)
    )
  )
}

/** Fills `image` with `getLevel(x, y)` plus sensor noise. Its width must be a multiple of 4. */
export function drawBackground({ pixels, width, height }, { getLevel, gain, random }) {
  const noiseTable = getNoiseTable(gain)
  const grid = sampleGrid(width, height, getLevel)
  const words = new Int32Array(pixels.buffer)
  const wordsPerRow = width / PIXELS_PER_WORD

  for (let y = 0; y < height; y++) {
    const above = grid[Math.floor(y / CELL_SIZE_PX)]
    const below = grid[Math.floor(y / CELL_SIZE_PX) + 1]
    const fraction = (y % CELL_SIZE_PX) / CELL_SIZE_PX
    const rowOffset = y * wordsPerRow
    const noiseOffset = Math.floor(random.drawUniform() * (WORDS_PER_LEVEL - wordsPerRow))
    // Without dither, whole levels would show as contour rings in a stretched preview.
    const dither = (y * GOLDEN_RATIO) % 1

    for (let cell = 0, word = 0; word < wordsPerRow; cell++) {
      let level = above[cell] + (below[cell] - above[cell]) * fraction
      const endLevel = above[cell + 1] + (below[cell + 1] - above[cell + 1]) * fraction
      const levelStep = (endLevel - level) / WORDS_PER_CELL
      const endWord = Math.min(word + WORDS_PER_CELL, wordsPerRow)
      for (; word < endWord; word++, level += levelStep) {
        const tableRow = level < MAX_LEVEL ? (level + dither) | 0 : MAX_LEVEL
        words[rowOffset + word] = noiseTable[tableRow * WORDS_PER_LEVEL + noiseOffset + word]
      }
    }
  }
}
