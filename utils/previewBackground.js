// The background holds only sky glow, cloud and scenery, so a small picture is enough.
const MAX_WIDTH = 128
// Darkens the sky, so that stars stand out, while a washed-out frame still looks bright.
const DISPLAY_GAMMA = 1.5
const DISPLAY_LEVELS = Array.from({ length: 256 }, (_, level) => (level / 255) ** DISPLAY_GAMMA)

const BMP_FILE_HEADER_SIZE = 14
const BMP_INFO_HEADER_SIZE = 40
const BMP_PALETTE_OFFSET = BMP_FILE_HEADER_SIZE + BMP_INFO_HEADER_SIZE
const BMP_PIXELS_OFFSET = BMP_PALETTE_OFFSET + 256 * 4

/** Reduces a frame to `{ pixels, width, height }`. The width is a multiple of 4, as BMP needs. */
export function sampleBackground({ pixels: framePixels, width: frameWidth, height: frameHeight }) {
  const width = Math.min(MAX_WIDTH, 4 * Math.ceil(frameWidth / 16))
  const height = Math.ceil((width * frameHeight) / frameWidth)
  const cellWidth = frameWidth / width
  const cellHeight = frameHeight / height
  const right = Math.floor(cellWidth / 2)
  const below = Math.floor(cellHeight / 2) * frameWidth
  const pixels = new Uint8Array(width * height)

  let outputIndex = 0
  for (let y = 0; y < height; y++) {
    const rowStart = Math.floor((y + 0.25) * cellHeight) * frameWidth + cellWidth / 4
    for (let x = 0; x < width; x++) {
      const index = (rowStart + x * cellWidth) | 0
      const upperSum = framePixels[index] + framePixels[index + right]
      const lowerSum = framePixels[index + below] + framePixels[index + below + right]
      pixels[outputIndex++] = (upperSum + lowerSum + 2) >> 2
    }
  }
  return { pixels, width, height }
}

/** Encodes a background as the data URI of an 8-bit BMP that runs from black to `tint`. */
export function encodeBackgroundUri({ pixels, width, height }, tint) {
  const bytes = new Uint8Array(BMP_PIXELS_OFFSET + pixels.length)
  const header = new DataView(bytes.buffer)
  header.setUint16(0, 0x424d) // "BM"
  header.setUint32(2, bytes.length, true)
  header.setUint32(10, BMP_PIXELS_OFFSET, true)
  header.setUint32(14, BMP_INFO_HEADER_SIZE, true)
  header.setInt32(18, width, true)
  header.setInt32(22, -height, true) // Negative: the top row comes first.
  header.setUint16(26, 1, true) // Planes.
  header.setUint16(28, 8, true) // Bits per pixel.

  DISPLAY_LEVELS.forEach((brightness, level) => {
    const offset = BMP_PALETTE_OFFSET + level * 4
    bytes[offset] = tint.blue * brightness
    bytes[offset + 1] = tint.green * brightness
    bytes[offset + 2] = tint.red * brightness
  })
  bytes.set(pixels, BMP_PIXELS_OFFSET)
  return `data:image/bmp;base64,${btoa(String.fromCharCode.apply(null, bytes))}`
}
