import { Images } from 'react-native-nitro-image'
import { sleep } from '../../utils/sleep'

const MAX_SHORT_SIDE = 960
// Converting this many rows takes about one display frame on a phone.
const ROWS_PER_SLICE = 160

/** Returns the output size, and the index steps that walk a turned picture in sensor order. */
function getSensorLayout(width, height, rotationDeg) {
  switch (rotationDeg) {
    case 90:
      return { width: height, height: width, firstIndex: width - 1, xStep: width, yStep: -1 }
    case 180:
      return { width, height, firstIndex: width * height - 1, xStep: -1, yStep: -width }
    case 270:
      return {
        width: height,
        height: width,
        firstIndex: width * (height - 1),
        xStep: -width,
        yStep: 1,
      }
    default:
      return { width, height, firstIndex: 0, xStep: 1, yStep: width }
  }
}

function convertRow(colors, colorShift, firstIndex, step, row) {
  const { length } = row
  for (let x = 0, index = firstIndex; x < length; x++, index += step) {
    // Green is the middle byte in every channel order, and counts twice, as on the sensor.
    const color = colors[index] >> colorShift
    row[x] = ((color & 0xff) + ((color >> 7) & 0x1fe) + ((color >> 16) & 0xff)) >> 2
  }
}

async function convertToGreyscale(rawImage, rotationDeg, clock) {
  const layout = getSensorLayout(rawImage.width, rawImage.height, rotationDeg)
  const { width, height, firstIndex, xStep, yStep } = layout
  const colors = new Int32Array(rawImage.buffer)
  const colorShift = /^[AX]/.test(rawImage.pixelFormat) ? 8 : 0
  const pixels = new Uint8Array(width * height)

  for (let y = 0; y < height; y++) {
    if (y > 0 && y % ROWS_PER_SLICE === 0) await sleep(0, clock)
    const row = pixels.subarray(y * width, (y + 1) * width)
    convertRow(colors, colorShift, firstIndex + y * yStep, xStep, row)
  }
  return { pixels, width, height }
}

/**
 * Turns an expo-camera `photo` into greyscale `{ pixels, width, height }` in sensor order.
 * Decoding and resizing are native, and run off the JavaScript thread.
 */
export async function decodePhoto({ uri, exif }, rotationTracker, clock) {
  const image = await Images.loadFromFileAsync(uri)
  let reducedImage = null
  try {
    const { width, height } = image
    const rotationDeg = await rotationTracker.getRotationDeg(exif, { width, height })
    const scale = Math.min(1, MAX_SHORT_SIDE / Math.min(width, height))
    reducedImage = await image.resizeAsync(Math.round(width * scale), Math.round(height * scale))
    return await convertToGreyscale(await reducedImage.toRawPixelDataAsync(), rotationDeg, clock)
  } finally {
    reducedImage?.dispose()
    image.dispose()
  }
}
