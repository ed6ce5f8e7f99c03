// The long side of a camera frame.
const MAX_SIDE_PX = 1280

/** Decodes an image file into a greyscale `{ pixels, width, height }` of at most a frame's size. */
export async function decodePhoto(file) {
  const bitmap = await createImageBitmap(file)
  const scale = Math.min(1, MAX_SIDE_PX / Math.max(bitmap.width, bitmap.height))
  const width = Math.round(bitmap.width * scale)
  const height = Math.round(bitmap.height * scale)

  const context = new OffscreenCanvas(width, height).getContext('2d')
  context.imageSmoothingQuality = 'high'
  context.filter = 'grayscale(1)'
  context.drawImage(bitmap, 0, 0, width, height)
  const { data } = context.getImageData(0, 0, width, height)
  return {
    pixels: new Uint8Array(width * height).map((_, index) => data[index * 4]),
    width,
    height,
  }
}
