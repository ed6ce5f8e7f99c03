import { binFrame, halveImage } from './binning'
import { findPeaks } from './findPeaks'
import { hasStarTrails } from './hasStarTrails'
import { selectPeaksInRegion } from './selections'
import { selectStars } from './selectStars'

// A larger binned image is scanned only for faint stars.
const MAX_COARSE_CELL_COUNT = 260000
// Smaller images would only find clouds: their cells are wider than a defocused star.
const MIN_CELL_COUNT = 4000
const CLEAR_THRESHOLD_SIGMAS = 4
const FAINT_THRESHOLD_SIGMAS = 3

/** Bins the frame and finds its peaks at every coarse scale. The rest is done on demand. */
export function* createDetector(frame) {
  let fineImage = null
  let coarseImage = yield* binFrame(frame, 4)
  while (coarseImage.cells.length > MAX_COARSE_CELL_COUNT) {
    fineImage = coarseImage
    coarseImage = yield* halveImage(fineImage)
  }
  const coarsePeaks = yield* findPeaksAtAllScales(coarseImage, CLEAR_THRESHOLD_SIGMAS)
  const detectionsBySelection = new Map()

  function* listPeaks({ hasFaintPeaks, region }) {
    if (region) return selectPeaksInRegion(coarsePeaks, region, frame)
    if (!hasFaintPeaks) return coarsePeaks
    fineImage ??= yield* binFrame(frame, 2)
    return yield* findPeaksAtAllScales(fineImage, FAINT_THRESHOLD_SIGMAS)
  }

  function* detectStars(selection) {
    if (!detectionsBySelection.has(selection)) {
      const peaks = yield* listPeaks(selection)
      detectionsBySelection.set(selection, yield* selectStars(frame, peaks, selection.rankPeaks))
    }
    return detectionsBySelection.get(selection)
  }

  return { detectStars, detectTrails: () => hasStarTrails(coarseImage) }
}

function* findPeaksAtAllScales(image, thresholdSigmas) {
  const peaks = yield* findPeaks(image, thresholdSigmas)
  if (image.cells.length / 4 < MIN_CELL_COUNT) return peaks
  return peaks.concat(yield* findPeaksAtAllScales(yield* halveImage(image), thresholdSigmas))
}
