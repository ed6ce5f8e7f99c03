import { clampToRange } from '../utils/numbers'
import { getPixelWords } from '../utils/pixelWords'
import { sleep } from '../utils/sleep'

// A sum whose sky is brighter than this is scaled down, to leave headroom for stars.
const MAX_SKY_LEVEL = 64
// A prime, so that the samples do not line up in columns.
const SKY_SAMPLE_STRIDE = 251
const EVEN_BYTES_MASK = 0x00ff00ff
// The pass over the pixels is split, so that Guide keeps drawing meanwhile.
const SLICE_COUNT = 12

function measureMeanLevel({ pixels }) {
  let total = 0
  for (let index = 0; index < pixels.length; index += SKY_SAMPLE_STRIDE) total += pixels[index]
  return total / Math.ceil(pixels.length / SKY_SAMPLE_STRIDE)
}

/** Maps each possible sum of `frameCount` pixels to an 8-bit level. */
function createLevelTable(frameCount, meanSum) {
  const scale = clampToRange(MAX_SKY_LEVEL / meanSum, 1 / frameCount, 1)
  return Uint8ClampedArray.from({ length: 255 * frameCount + 1 }, (_, sum) => sum * scale)
}

/** Sums four pixels at a time, as two 16-bit lanes in each of two words. */
function sumWords({ frameWords, levels, outputWords }, startIndex, endIndex) {
  const frameCount = frameWords.length
  for (let index = startIndex; index < endIndex; index++) {
    let evenSums = 0
    let oddSums = 0
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      const word = frameWords[frameIndex][index]
      evenSums += word & EVEN_BYTES_MASK
      oddSums += (word >> 8) & EVEN_BYTES_MASK
    }
    outputWords[index] =
      levels[evenSums & 0xffff] |
      (levels[oddSums & 0xffff] << 8) |
      (levels[evenSums >> 16] << 16) |
      (levels[oddSums >> 16] << 24)
  }
}

/** Adds consecutive short `frames` into one. Each pixel is read once, which matters on Hermes. */
export async function stackFrames(frames, clock) {
  const firstFrame = frames[0]
  const lastFrame = frames[frames.length - 1]
  const frameWords = frames.map(({ pixels }) => getPixelWords(pixels))
  const levels = createLevelTable(frames.length, frames.length * measureMeanLevel(firstFrame))
  const outputWords = new Int32Array(frameWords[0].length)
  const sliceLength = Math.ceil(outputWords.length / SLICE_COUNT)

  for (let startIndex = 0; startIndex < outputWords.length; startIndex += sliceLength) {
    const endIndex = Math.min(startIndex + sliceLength, outputWords.length)
    sumWords({ frameWords, levels, outputWords }, startIndex, endIndex)
    await sleep(0, clock)
  }
  return {
    ...firstFrame,
    pixels: new Uint8Array(outputWords.buffer, 0, firstFrame.pixels.length),
    exposureMs: lastFrame.startMonotonicMs + lastFrame.exposureMs - firstFrame.startMonotonicMs,
  }
}
