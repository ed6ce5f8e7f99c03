import { binFrame, halveImage } from './binning'
import { findPeaks } from './findPeaks'
import { hasStarTrails } from './hasStarTrails'
import { selectBrightestStars, selectClearestStars } from './selectStars'

// The first pass scans no binned image larger than this.
const MAX_COARSE_CELL_COUNT = 260000
// Smaller images would only find clouds: their cells are wider than a defocused star.
const MIN_CELL_COUNT = 4000

/**
 * Star detection in three passes. `detectClearStars` scans coarsely binned images, which is enough
 * for most frames, and must run first. `detectBrightestStars` ranks the same peaks another way.
 * `detectFaintStars` adds the next finer image.
 */
export function createDetector(frame) {
  let peaks = []
  let coarseImage = null
  let fineImage = null

  function* detectClearStars() {
    coarseImage = yield* binFrame(frame, 4)
    while (coarseImage.cells.length > MAX_COARSE_CELL_COUNT) {
      fineImage = coarseImage
      coarseImage = yield* halveImage(fineImage)
    }

    let image = coarseImage
    peaks = yield* findPeaks(image)
    while (image.cells.length / 4 >= MIN_CELL_COUNT) {
      image = yield* halveImage(image)
      peaks = peaks.concat(yield* findPeaks(image))
    }
    return yield* selectClearestStars(frame, peaks)
  }

  function* detectFaintStars() {
    const finePeaks = yield* findPeaks(fineImage ?? (yield* binFrame(frame, 2)))
    return yield* selectClearestStars(frame, peaks.concat(finePeaks))
  }

  return {
    detectClearStars,
    detectBrightestStars: () => selectBrightestStars(frame, peaks),
    detectFaintStars,
    detectTrails: () => hasStarTrails(coarseImage),
  }
}
