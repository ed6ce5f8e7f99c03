import { getPixelWords } from '../../utils/pixelWords'

// A binned image is `{cells, width, height, binSize}`. At every bin size, a cell holds the mean of
// its pixels times CELL_SCALE.
export const CELL_SCALE = 16

// About half a millisecond on Hermes.
const READS_PER_STEP = 12000

/** Bins the frame by 2 or by 4, reading four pixels at a time. */
export function* binFrame(frame, binSize, cellBuffers) {
  const words = getPixelWords(trimRowsToWords(frame))
  const wordsPerRow = frame.width >> 2
  const width = (wordsPerRow * 4) / binSize
  const image = createImage(width, Math.floor(frame.height / binSize), binSize, cellBuffers)
  const binRows = binSize === 4 ? binWordRowsBy4 : binWordRowsBy2
  yield* processRows(image, wordsPerRow * binSize, (startRow, endRow) =>
    binRows(words, wordsPerRow, image.cells, startRow, endRow)
  )
  return image
}

/** Bins a binned image by a further 2. */
export function* halveImage(source, cellBuffers) {
  const image = createImage(source.width >> 1, source.height >> 1, source.binSize * 2, cellBuffers)
  yield* processRows(image, source.width * 2, (startRow, endRow) =>
    halveRows(source, image, startRow, endRow)
  )
  return image
}

/** Calls `processBand(startRow, endRow)` over the image's rows, and yields between bands. */
export function* processRows({ height }, readsPerRow, processBand) {
  const bandHeight = Math.ceil(READS_PER_STEP / readsPerRow)
  for (let row = 0; row < height; row += bandHeight) {
    processBand(row, Math.min(row + bandHeight, height))
    yield
  }
}

function createImage(width, height, binSize, cellBuffers) {
  if (cellBuffers.get(binSize)?.length !== width * height) {
    cellBuffers.set(binSize, new Uint16Array(width * height))
  }
  return { cells: cellBuffers.get(binSize), width, height, binSize }
}

// Each row must start on a whole word, so other frames are copied without their last columns.
function trimRowsToWords({ pixels, width, height }) {
  if (width % 4 === 0) return pixels
  const rowLength = width - (width % 4)
  const trimmed = new Uint8Array(rowLength * height)
  for (let row = 0; row < height; row++) {
    trimmed.set(pixels.subarray(row * width, row * width + rowLength), row * rowLength)
  }
  return trimmed
}

// Masking alternate bytes leaves two 16-bit lanes, so one addition sums two pairs of pixels.
function binWordRowsBy4(words, wordsPerRow, cells, startRow, endRow) {
  const mask = 0x00ff00ff
  const twoRows = 2 * wordsPerRow
  const threeRows = 3 * wordsPerRow
  let cellIndex = startRow * wordsPerRow
  for (let row = startRow; row < endRow; row++) {
    const endIndex = (4 * row + 1) * wordsPerRow
    for (let index = endIndex - wordsPerRow; index < endIndex; index++) {
      // One word from each of the cell's four rows.
      const a = words[index]
      const b = words[index + wordsPerRow]
      const c = words[index + twoRows]
      const d = words[index + threeRows]
      const evenLanes = (a & mask) + (b & mask) + (c & mask) + (d & mask)
      const oddLanes = ((a >> 8) & mask) + ((b >> 8) & mask) + ((c >> 8) & mask) + ((d >> 8) & mask)
      const lanes = evenLanes + oddLanes
      // The store keeps the low 16 bits.
      cells[cellIndex++] = lanes + (lanes >> 16)
    }
  }
}

function binWordRowsBy2(words, wordsPerRow, cells, startRow, endRow) {
  const mask = 0x00ff00ff
  const cellPairs = new Int32Array(cells.buffer)
  let pairIndex = startRow * wordsPerRow
  for (let row = startRow; row < endRow; row++) {
    const endIndex = (2 * row + 1) * wordsPerRow
    for (let index = endIndex - wordsPerRow; index < endIndex; index++) {
      const a = words[index]
      const b = words[index + wordsPerRow]
      const lanes = (a & mask) + (b & mask) + ((a >> 8) & mask) + ((b >> 8) & mask)
      cellPairs[pairIndex++] = lanes << 2
    }
  }
}

function halveRows({ cells: source, width: sourceWidth }, { cells, width }, startRow, endRow) {
  for (let row = startRow; row < endRow; row++) {
    const endIndex = (row + 1) * width
    let top = 2 * row * sourceWidth
    for (let index = row * width; index < endIndex; index++, top += 2) {
      const bottom = top + sourceWidth
      cells[index] = (source[top] + source[top + 1] + source[bottom] + source[bottom + 1] + 2) >> 2
    }
  }
}
