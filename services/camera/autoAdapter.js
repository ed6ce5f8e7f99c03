import { Directory, File, Paths } from 'expo-file-system'
import { sleep } from '../../utils/sleep'
import { clampToRange } from '../../utils/numbers'
import { createAdapter } from './createAdapter'
import { decodePhoto } from './decodePhoto'
import { createRotationTracker } from './photoRotation'

// The picture's size and crop are fixed by AutoCameraHost, so one id covers every frame.
const CAMERA_ID = 'auto'
// skipProcessing keeps Android from decoding, turning and encoding each photo again.
const PICTURE_OPTIONS = { exif: true, quality: 0.95, shutterSound: false, skipProcessing: true }
// Faster photos would only heat the phone: the gyroscope carries the position between solves.
const MIN_PHOTO_INTERVAL_MS = 1000
// A photo has no usable timestamp. This is a typical delay from the request to the exposure.
const SHUTTER_LAG_MS = 200
const DEFAULT_EXPOSURE_MS = 100
// The short side of a 4:3 picture that has the diagonal of 35 mm film.
const EQUIVALENT_SHORT_SIDE_MM = 25.96

function estimateFovDeg(exif, { width, height }) {
  // Android and iOS name the tag differently, and write 0 when it is unknown.
  const focalLengthMm = exif.FocalLengthIn35mmFilm ?? exif.FocalLenIn35mmFilm
  if (!focalLengthMm) return null
  const widthMm = (EQUIVALENT_SHORT_SIDE_MM * width) / height
  return (2 * Math.atan(widthMm / 2 / focalLengthMm) * 180) / Math.PI
}

function describeExposure(exif, requestMonotonicMs, durationMs) {
  const exposureMs = exif.ExposureTime * 1000 || DEFAULT_EXPOSURE_MS
  const lagMs = clampToRange((durationMs - exposureMs) / 2, 0, SHUTTER_LAG_MS)
  return {
    startMonotonicMs: requestMonotonicMs + lagMs,
    exposureMs,
    // A list on iOS, a number on Android.
    iso: [exif.ISOSpeedRatings].flat()[0] ?? null,
  }
}

/** Removes photos that were still being written when the app last closed. */
function deleteLeftoverPhotos() {
  const directory = new Directory(Paths.cache, 'Camera')
  if (directory.exists) directory.delete()
}

function openStream(viewController, clock) {
  deleteLeftoverPhotos()
  const viewReady = viewController.mountView()
  const rotationTracker = createRotationTracker()
  let nextPhotoMonotonicMs = 0
  let isClosed = false

  async function captureFrame() {
    const view = await viewReady
    const delayMs = nextPhotoMonotonicMs - clock.getMonotonicMs()
    if (delayMs > 0) await sleep(delayMs, clock)
    if (isClosed) throw new Error('The stream is closed')

    const requestMonotonicMs = clock.getMonotonicMs()
    nextPhotoMonotonicMs = requestMonotonicMs + MIN_PHOTO_INTERVAL_MS
    const photo = await view.takePictureAsync(PICTURE_OPTIONS)
    const durationMs = clock.getMonotonicMs() - requestMonotonicMs
    try {
      const image = await decodePhoto(photo, rotationTracker, clock)
      return {
        ...image,
        ...describeExposure(photo.exif, requestMonotonicMs, durationMs),
        cameraId: CAMERA_ID,
        fovDeg: estimateFovDeg(photo.exif, image),
      }
    } finally {
      new File(photo.uri).delete()
    }
  }

  function close() {
    isClosed = true
    rotationTracker.stop()
    return viewController.unmountView()
  }

  return { applySettings: () => viewReady, captureFrame, close }
}

/** The camera adapter over expo-camera, which leaves exposure and focus to the phone. */
export function createAutoAdapter(viewController, clock) {
  return {
    ...createAdapter(() => openStream(viewController, clock), clock),

    async getCapabilities() {
      return { cameraId: CAMERA_ID, hasManualControl: false, hasManualFocus: false }
    },
  }
}
