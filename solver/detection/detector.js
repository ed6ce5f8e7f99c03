import { getHalfDiagonalPx } from '../lens'
import { binFrame, halveImage } from './binning'
import { findPeaks } from './findPeaks'
import { hasStarTrails } from './hasStarTrails'
import { rankByContrast } from './rankings'
import { selectPeaksInRegion, selectPeaksNear } from './selections'
import { selectStars } from './selectStars'

// A larger binned image is scanned only for faint stars.
const MAX_COARSE_CELL_COUNT = 260000
// Smaller images would only find clouds: their cells are wider than a defocused star.
const MIN_CELL_COUNT = 4000
const CLEAR_THRESHOLD_SIGMAS = 4
const FAINT_THRESHOLD_SIGMAS = 3
// How far a star may lie from its predicted pixel, in half diagonals.
const PREDICTION_ERROR = 0.005

/**
 * Bins the frame and finds its peaks at every coarse scale. The rest is done on demand.
 * `cellBuffers` is a Map in which the binned images' memory is kept from frame to frame.
 */
export function* createDetector(frame, cellBuffers) {
  const images = [yield* binFrame(frame, 4, cellBuffers)]
  while (images[0].cells.length / 4 >= MIN_CELL_COUNT) {
    images.unshift(yield* halveImage(images[0], cellBuffers))
  }
  const coarseImages = images.filter(({ cells }) => cells.length <= MAX_COARSE_CELL_COUNT)
  return {
    frame,
    cellBuffers,
    // Smallest first.
    coarseImages,
    fineImage: images[coarseImages.length] ?? null,
    clearPeaks: yield* findAllPeaks(coarseImages, CLEAR_THRESHOLD_SIGMAS),
    faintPeaks: null,
    detectionsBySelection: new Map(),
  }
}

export function* detectStars(detector, selection) {
  const { frame, clearPeaks, detectionsBySelection } = detector
  if (!detectionsBySelection.has(selection)) {
    const { hasFaintPeaks, region, rankPeaks } = selection
    const framePeaks = hasFaintPeaks ? yield* findFaintPeaks(detector) : clearPeaks
    const peaks = region ? selectPeaksInRegion(framePeaks, region, frame) : framePeaks
    detectionsBySelection.set(selection, yield* selectStars(frame, peaks, rankPeaks))
  }
  return detectionsBySelection.get(selection)
}

export function* detectStarsAt(detector, pixels) {
  const distancePx = PREDICTION_ERROR * getHalfDiagonalPx(detector.frame)
  const framePeaks = yield* findFaintPeaks(detector)
  const peaks = []
  for (const pixel of pixels) {
    yield
    peaks.push(...selectPeaksNear(framePeaks, pixel, distancePx))
  }
  return yield* selectStars(detector.frame, peaks, rankByContrast)
}

export function detectTrails({ coarseImages }) {
  return hasStarTrails(coarseImages[coarseImages.length - 1])
}

function* findFaintPeaks(detector) {
  const { frame, cellBuffers, coarseImages } = detector
  detector.fineImage ??= yield* binFrame(frame, 2, cellBuffers)
  const images = [...coarseImages, detector.fineImage]
  detector.faintPeaks ??= yield* findAllPeaks(images, FAINT_THRESHOLD_SIGMAS)
  return detector.faintPeaks
}

function* findAllPeaks(images, thresholdSigmas) {
  let peaks = []
  for (const image of images) peaks = peaks.concat(yield* findPeaks(image, thresholdSigmas))
  return peaks
}
