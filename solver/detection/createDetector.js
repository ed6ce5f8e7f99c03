import { binFrame, halveImage } from './binning'
import { findPeaks } from './findPeaks'
import { selectStars } from './selectStars'

// The first pass scans no binned image larger than this.
const MAX_COARSE_CELL_COUNT = 260000
// Smaller images would only find clouds: their cells are wider than a defocused star.
const MIN_CELL_COUNT = 4000

/**
 * Star detection in two passes. `detectBrightStars` scans coarsely binned images, which is enough
 * for most frames. `detectFaintStars` then adds the next finer image.
 */
export function createDetector(frame) {
  const pixelCount = frame.width * frame.height
  let peaks = []
  let fineImage = null

  function* detectBrightStars() {
    let image = yield* binFrame(frame, 4)
    while (image.cells.length > MAX_COARSE_CELL_COUNT) {
      fineImage = image
      image = yield* halveImage(image)
    }
    peaks = yield* findPeaks(image)
    while (pixelCount / (2 * image.binSize) ** 2 >= MIN_CELL_COUNT) {
      image = yield* halveImage(image)
      peaks = peaks.concat(yield* findPeaks(image))
    }
    return yield* selectStars(frame, peaks)
  }

  function* detectFaintStars() {
    const finePeaks = yield* findPeaks(fineImage ?? (yield* binFrame(frame, 2)))
    return yield* selectStars(frame, peaks.concat(finePeaks))
  }

  return { detectBrightStars, detectFaintStars }
}
