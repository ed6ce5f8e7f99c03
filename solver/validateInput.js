import { getLensParameters, LENS_PARAMETER_COUNT } from './fitting/cameraParameters'

const MIN_SIDE_PX = 32
const MAX_MEGAPIXELS = 52

/** Throws a RangeError unless the solver accepts frames of this size. */
export function assertFrameSize({ width, height }) {
  if (![width, height].every((side) => Number.isInteger(side) && side >= MIN_SIDE_PX)) {
    throw new RangeError(
      `Frame is ${width}×${height} pixels; each side must be at least ${MIN_SIDE_PX}`
    )
  }
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new RangeError(
      `Frame is ${width}×${height} pixels; the limit is ${MAX_MEGAPIXELS} megapixels`
    )
  }
}

/** Throws a RangeError unless `frame` holds one byte for each pixel of an accepted size. */
export function assertFrame(frame) {
  assertFrameSize(frame)
  const { byteLength } = frame.pixels
  if (byteLength !== frame.width * frame.height) {
    throw new RangeError(
      `pixels.byteLength is ${byteLength}, expected ${frame.width}×${frame.height}`
    )
  }
}

/** Tells whether a stored lens is well formed, and belongs to frames of this size. */
export function isLensForFrame(lens, { width, height }) {
  if (lens?.width !== width || lens.height !== height) return false
  const { distortion, covariance, focalLengthPx, frameCount } = lens
  if (distortion?.length !== 3 || covariance?.length !== LENS_PARAMETER_COUNT ** 2) return false
  const values = getLensParameters(lens).concat(covariance)
  return focalLengthPx > 0 && frameCount > 0 && values.every(Number.isFinite)
}
