import { statSync } from 'node:fs'
import sharp from 'sharp'
import { getQuantile } from '../../solver/statistics'
import { assertFrameSize } from '../../solver/validateInput'

// A 16-bit file often uses a small part of its range. White is put this many times above the
// level that only the cores of bright stars exceed, so that faint stars survive in 8 bits.
const STAR_CORE_QUANTILE = 0.9999
const HEADROOM_FACTOR = 4

/** Decodes an image file into a greyscale frame. Pixels stay as stored: EXIF rotation is ignored. */
export async function readFrame(filePath) {
  assertNonEmptyFile(filePath)
  const image = sharp(filePath, { limitInputPixels: false, failOn: 'truncated' })
  // The header alone gives the size, so an oversized image is refused before it is decoded.
  const metadata = await image.metadata()
  assertFrameSize(metadata)
  return metadata.depth === 'ushort' ? convert16BitImageToFrame(image) : convertImageToFrame(image)
}

/** Runs a sharp pipeline to its end and returns 8-bit greyscale `{pixels, width, height}`. */
export async function convertImageToFrame(image) {
  const { data, width, height } = await decodeImage(image, 'b-w', 'uchar')
  return { pixels: new Uint8Array(data.buffer, data.byteOffset, data.length), width, height }
}

// sharp reports a directory or an empty file as an unsupported image format.
function assertNonEmptyFile(filePath) {
  const stats = statSync(filePath, { throwIfNoEntry: false })
  if (!stats) throw new Error(`No such file: ${filePath}`)
  if (stats.isDirectory()) throw new Error('Path is a directory; name the image files in it')
  if (stats.size === 0) throw new Error('File is empty')
}

async function convert16BitImageToFrame(image) {
  const { data, width, height } = await decodeImage(image, 'grey16', 'ushort')
  const levels = new Uint16Array(new Uint8Array(data).buffer)
  const maxLevel = levels.reduce((max, level) => Math.max(max, level))
  const whiteLevel = Math.min(maxLevel, HEADROOM_FACTOR * getQuantile(levels, STAR_CORE_QUANTILE))
  const scale = Math.min(1, 255 / whiteLevel)
  const clamped = new Uint8ClampedArray(levels.map((level) => Math.round(level * scale)))
  return { pixels: new Uint8Array(clamped.buffer), width, height }
}

// Transparent pixels become black.
async function decodeImage(image, colorSpace, depth) {
  const pipeline = image.flatten().toColourspace(colorSpace).raw({ depth })
  const { data, info } = await pipeline.toBuffer({ resolveWithObject: true })
  return { data, width: info.width, height: info.height }
}
