import { getPixelWords } from './pixelWords'

// A tile is this many background cells wide and high, and has one threshold.
const TILE_CELL_COUNT = 8
// In mean deviations of the tile's cells. Each cell averages four pixels, so this is about 4.4
// standard deviations of pixel noise.
const THRESHOLD_DEVIATIONS = 11
const MIN_CONTRAST = 6
// A pixel joins the next brighter layer at each of these multiples of the threshold's contrast.
const MEDIUM_CONTRAST_RATIO = 1.5
const BRIGHT_CONTRAST_RATIO = 3
// These bound the work on frames of lit scenery, which the background shows well enough.
const MAX_TILE_WORD_COUNT = 200
const MAX_DOT_COUNT = 4000

function measureTile({ pixels, width }, { left, top, right, bottom }) {
  const cellCount = (right - left) * (bottom - top)
  let sum = 0
  for (let y = top; y < bottom; y++) {
    for (let index = y * width + left; index < y * width + right; index++) sum += pixels[index]
  }
  const level = sum / cellCount
  let excessSum = 0
  for (let y = top; y < bottom; y++) {
    for (let index = y * width + left; index < y * width + right; index++) {
      if (pixels[index] > level) excessSum += pixels[index] - level
    }
  }
  const meanDeviation = (2 * excessSum) / cellCount
  return { level, contrast: Math.max(MIN_CONTRAST, THRESHOLD_DEVIATIONS * meanDeviation) }
}

/**
 * Returns the indices of the words in and beside `bounds` that may hold a pixel above `threshold`.
 * A star covers at least two rows, so alternate rows are scanned and a hit adds its neighbors.
 */
function findBrightWords(words, width, { left, top, right, bottom }, threshold) {
  const highBits = 0x80808080 | 0
  // Adding the bias sets a byte's high bit when it exceeds the threshold, unless it overflows.
  const bias = Math.imul(127 - threshold, 0x01010101)
  const overflowBits = threshold < 128 ? highBits : 0
  const wordsPerRow = Math.round(width / 4)
  const indices = new Set()
  for (let y = top; y < bottom; y += 2) {
    const endIndex = (y * width + right) >> 2
    for (let index = (y * width + left) >> 2; index < endIndex; index++) {
      const word = words[index]
      if (((word + bias) & highBits) | (word & overflowBits)) {
        indices.add(index - wordsPerRow)
        indices.add(index)
        indices.add(index + wordsPerRow)
        if (indices.size > MAX_TILE_WORD_COUNT) return []
      }
    }
  }
  return indices
}

function listTiles({ width, height }) {
  const tiles = []
  for (let top = 0; top < height; top += TILE_CELL_COUNT) {
    for (let left = 0; left < width; left += TILE_CELL_COUNT) {
      const right = Math.min(left + TILE_CELL_COUNT, width)
      tiles.push({ left, top, right, bottom: Math.min(top + TILE_CELL_COUNT, height) })
    }
  }
  return tiles
}

function scaleBounds({ left, top, right, bottom }, scaleX, scaleY) {
  return {
    left: Math.round(left * scaleX),
    top: Math.round(top * scaleY),
    right: Math.round(right * scaleX),
    bottom: Math.round(bottom * scaleY),
  }
}

/**
 * Traces the pixels that stand out from their surroundings, at the frame's full resolution, so
 * that no star is lost when the picture is reduced. Returns SVG path data in frame pixels for
 * three layers, `{ faint, medium, bright }`, with one dot per pixel.
 */
export function traceHighlights({ pixels, width, height }, background) {
  const words = getPixelWords(pixels)
  const paths = { faint: '', medium: '', bright: '' }
  let dotCount = 0

  function addDot(index, contrastRatio) {
    const dot = `M${index % width} ${Math.floor(index / width)}h.1`
    if (contrastRatio >= BRIGHT_CONTRAST_RATIO) paths.bright += dot
    else if (contrastRatio >= MEDIUM_CONTRAST_RATIO) paths.medium += dot
    else paths.faint += dot
    dotCount += 1
  }

  for (const tile of listTiles(background)) {
    const { level, contrast } = measureTile(background, tile)
    const threshold = Math.floor(level + contrast)
    if (threshold >= 255 || dotCount > MAX_DOT_COUNT) continue

    const bounds = scaleBounds(tile, width / background.width, height / background.height)
    for (const wordIndex of findBrightWords(words, width, bounds, threshold)) {
      for (let index = wordIndex * 4; index < wordIndex * 4 + 4; index++) {
        if (pixels[index] > threshold) addDot(index, (pixels[index] - level) / contrast)
      }
    }
  }
  return paths
}
