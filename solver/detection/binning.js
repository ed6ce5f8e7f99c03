// A binned image is `{cells, width, height, binSize}`. At every bin size, a cell holds the mean of
// its pixels times CELL_SCALE.
export const CELL_SCALE = 16

// About half a millisecond on Hermes.
const READS_PER_STEP = 12000

/** Bins the frame by 2 or by 4, reading four pixels at a time. */
export function* binFrame(frame, binSize) {
  const source = getPixelWords(frame)
  const width = (source.wordsPerRow * 4) / binSize
  const image = createImage(width, Math.floor(frame.height / binSize), binSize)
  const binRows = binSize === 4 ? binWordRowsBy4 : binWordRowsBy2
  yield* processRows(image, source.wordsPerRow * binSize, (startRow, endRow) =>
    binRows(source.words, source.wordsPerRow, image.cells, startRow, endRow)
  )
  return image
}

/** Bins a binned image by a further 2. */
export function* halveImage(source) {
  const image = createImage(source.width >> 1, source.height >> 1, source.binSize * 2)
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

function createImage(width, height, binSize) {
  return { cells: new Uint16Array(width * height), width, height, binSize }
}

// A 32-bit view needs every row to start on a multiple of 4 bytes. Other frames are copied.
function getPixelWords({ pixels, width, height }) {
  const wordsPerRow = width >> 2
  if (width % 4 === 0 && pixels.byteOffset % 4 === 0) {
    const words = new Int32Array(pixels.buffer, pixels.byteOffset, wordsPerRow * height)
    return { words, wordsPerRow }
  }
  const rowLength = wordsPerRow * 4
  const aligned = new Uint8Array(rowLength * height)
  for (let row = 0; row < height; row++) {
    aligned.set(pixels.subarray(row * width, row * width + rowLength), row * rowLength)
  }
  return { words: new Int32Array(aligned.buffer), wordsPerRow }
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
