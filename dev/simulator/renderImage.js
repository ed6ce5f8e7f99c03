import { quat, vec3 } from 'gl-matrix'
import { drawBackground } from './drawBackground'
import { drawSpot, MIN_VISIBLE_LEVEL } from './drawSpot'
import { convertMagnitudeToFlux, createDiffuseLight, getTransmission } from './lighting'
import { createLens } from './phone'
import { sampleExposure } from './sampleExposure'

const REFERENCE_EXPOSURE_MS = 1000
const REFERENCE_ISO = 1600
// Summed pixel values of a magnitude 0 star in the reference exposure. It puts the detection
// limit near magnitude 5, as in photos from real phones.
const ZERO_MAGNITUDE_SIGNAL = 12_000
const BLACK_LEVEL = 4
const FOCUSED_SIGMA_PX = 1.1
const DEFOCUS_PX_PER_FOCUS_RANGE = 12

function getVignetting(cameraVector) {
  return cameraVector[2] * cameraVector[2]
}

function drawSources(image, { sources, poses, lens, sigmaPx }) {
  const spotAreaPx = 2 * Math.PI * sigmaPx * sigmaPx
  const cameraVector = []

  for (const { attitude, exposureFraction } of poses) {
    const horizontalToCamera = quat.conjugate([], attitude)
    for (const { direction, signal } of sources) {
      const peakLevel = (signal * exposureFraction) / spotAreaPx
      if (peakLevel <= MIN_VISIBLE_LEVEL) continue
      const pixel = lens.projectVector(
        vec3.transformQuat(cameraVector, direction, horizontalToCamera)
      )
      if (pixel) drawSpot(image, pixel, peakLevel * getVignetting(cameraVector), sigmaPx)
    }
  }
}

/**
 * Renders one exposure as `{ pixels, width, height }`.
 * `getAttitude(monotonicMs)` turns camera axes into horizontal axes.
 */
export function renderImage({ exposure, sky, conditions, getAttitude, random }) {
  const { phone, isLensCapped, cloudCover } = conditions
  const { width, height } = phone
  const image = { pixels: new Uint8ClampedArray(width * height), width, height }
  const lens = createLens(phone)
  const gain = exposure.iso / REFERENCE_ISO
  const sensitivity = isLensCapped ? 0 : (gain * exposure.exposureMs) / REFERENCE_EXPOSURE_MS
  const midAttitude = getAttitude(exposure.startMonotonicMs + exposure.exposureMs / 2)
  const opticalAxis = vec3.transformQuat([], [0, 0, 1], midAttitude)
  const getDiffuseLevel = createDiffuseLight(sky, opticalAxis, conditions)

  function getLevel(x, y) {
    const cameraVector = lens.getApproximateVector(x, y)
    const diffuseLevel = getDiffuseLevel(vec3.transformQuat([], cameraVector, midAttitude))
    return BLACK_LEVEL + sensitivity * getVignetting(cameraVector) * diffuseLevel
  }

  function getSignal({ direction, magnitude }) {
    const flux = convertMagnitudeToFlux(magnitude) * getTransmission(direction, cloudCover)
    return sensitivity * ZERO_MAGNITUDE_SIGNAL * flux
  }

  const focusError = exposure.focusPosition - phone.infinityFocusPosition
  drawBackground(image, { getLevel, gain, random })
  drawSources(image, {
    sources: sky
      .listSources(opticalAxis, lens.fieldRadiusDeg)
      .map((source) => ({ direction: source.direction, signal: getSignal(source) })),
    poses: sampleExposure(exposure, getAttitude, lens.focalLengthPx),
    lens,
    sigmaPx: Math.hypot(FOCUSED_SIGMA_PX, DEFOCUS_PX_PER_FOCUS_RANGE * focusError),
  })

  return { pixels: new Uint8Array(image.pixels.buffer), width, height }
}
