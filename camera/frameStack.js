import { clampToRange } from '../utils/numbers'
import { getPixelWords } from '../utils/pixelWords'

// A sum whose sky is brighter than this is scaled down, to leave headroom for stars.
const MAX_SKY_LEVEL = 64
// A prime, so that the samples do not line up in columns.
const SKY_SAMPLE_STRIDE = 251
const EVEN_BYTES_MASK = 0x00ff00ff

function measureMeanSum(sums) {
  let total = 0
  let sampleCount = 0
  for (let index = 0; index < sums.length; index += SKY_SAMPLE_STRIDE) {
    total += sums[index] & 0xffff
    sampleCount += 1
  }
  return total / sampleCount
}

/** Maps each possible sum of `frameCount` pixels to an 8-bit level. */
function createLevelTable(frameCount, meanSum) {
  const scale = clampToRange(MAX_SKY_LEVEL / meanSum, 1 / frameCount, 1)
  return Uint8ClampedArray.from({ length: 255 * frameCount + 1 }, (_, sum) => sum * scale)
}

/**
 * Adds short frames into one. Each `addFrame` does its own share of the work, so that no single
 * call blocks the thread for long. Sums are kept as two 16-bit lanes per word.
 */
export function createFrameStack(firstFrame) {
  const wordCount = Math.ceil(firstFrame.pixels.length / 4)
  const evenSums = new Int32Array(wordCount)
  const oddSums = new Int32Array(wordCount)
  let frameCount = 0
  let endMonotonicMs = 0

  function addFrame(frame) {
    const words = getPixelWords(frame.pixels)
    for (let index = 0; index < wordCount; index++) {
      const word = words[index]
      evenSums[index] += word & EVEN_BYTES_MASK
      oddSums[index] += (word >> 8) & EVEN_BYTES_MASK
    }
    frameCount += 1
    endMonotonicMs = frame.startMonotonicMs + frame.exposureMs
  }

  function buildFrame() {
    const levels = createLevelTable(frameCount, measureMeanSum(evenSums))
    const words = new Int32Array(wordCount)
    for (let index = 0; index < wordCount; index++) {
      const even = evenSums[index]
      const odd = oddSums[index]
      words[index] =
        levels[even & 0xffff] |
        (levels[odd & 0xffff] << 8) |
        (levels[even >> 16] << 16) |
        (levels[odd >> 16] << 24)
    }
    return {
      ...firstFrame,
      pixels: new Uint8Array(words.buffer, 0, firstFrame.pixels.length),
      exposureMs: endMonotonicMs - firstFrame.startMonotonicMs,
    }
  }

  addFrame(firstFrame)
  return { addFrame, buildFrame }
}
