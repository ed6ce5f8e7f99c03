import { Platform } from 'react-native'
import { shallow } from 'zustand/shallow'
import { createAdapter } from './createAdapter'
import { selectFormat } from './selectFormat'

// Apple's lens range runs past infinity; Android's nominally ends there.
const NOMINAL_INFINITY_POSITION = Platform.OS === 'ios' ? 0.8 : 1
// Some Android sensors stamp frames on a clock of their own. An age beyond this shows that.
const MAX_DELIVERY_DELAY_MS = 5000

/** Copies the pixels out of the module's reusable buffer, without the padding after each row. */
function copyPixels({ buffer, rowStride, width, height }) {
  const source = new Uint8Array(buffer)
  const pixels = new Uint8Array(width * height)
  for (let y = 0; y < height; y++) {
    pixels.set(source.subarray(y * rowStride, y * rowStride + width), y * width)
  }
  return pixels
}

function getStartMonotonicMs({ startTimeMs, exposureMs }, clock) {
  const deliveryDelayMs = clock.getTimeMs() - startTimeMs - exposureMs
  const isPlausible = deliveryDelayMs >= 0 && deliveryDelayMs <= MAX_DELIVERY_DELAY_MS
  return clock.getMonotonicMs() - exposureMs - (isPlausible ? deliveryDelayMs : 0)
}

async function describeCamera(nativeModule) {
  const { cameraId, formats, ...controls } = await nativeModule.getCapabilities()
  const format = selectFormat(formats)
  return {
    cameraId: `manual/${cameraId}/${format.width}x${format.height}`,
    controls,
    format,
    formatIndex: formats.indexOf(format),
  }
}

function openStream(nativeModule, clock) {
  let isClosed = false
  let appliedSettings = null

  async function openCamera() {
    const camera = await describeCamera(nativeModule)
    if (isClosed) throw new Error('The stream was closed before it opened')
    await nativeModule.open(camera.formatIndex)
    return camera
  }
  const opened = openCamera()

  return {
    async applySettings(settings) {
      await opened
      // Reconfiguring stalls the sensor for longer than its next exposure takes to begin.
      if (isClosed || shallow(settings, appliedSettings)) return
      await nativeModule.configure(settings.exposureMs, settings.iso, settings.focusPosition)
      appliedSettings = settings
    },

    async captureFrame() {
      const { cameraId, format } = await opened
      const nativeFrame = await nativeModule.captureFrame()
      const { width, height, exposureMs, iso } = nativeFrame
      return {
        pixels: copyPixels(nativeFrame),
        width,
        height,
        cameraId,
        startMonotonicMs: getStartMonotonicMs(nativeFrame, clock),
        exposureMs,
        iso,
        // iOS reports an unknown field of view as 0.
        fovDeg: format.fovDeg || null,
      }
    },

    close() {
      isClosed = true
      return nativeModule.close()
    },
  }
}

/** The camera adapter with fixed exposure, gain and focus, over modules/long-exposure. */
export function createManualAdapter(nativeModule, clock) {
  return {
    ...createAdapter(() => openStream(nativeModule, clock), clock),

    async getCapabilities() {
      const { cameraId, controls, format } = await describeCamera(nativeModule)
      return {
        cameraId,
        ...controls,
        exposureRangeMs: { min: format.minExposureMs, max: format.maxExposureMs },
        isoRange: { min: format.minIso, max: format.maxIso },
        nominalInfinityPosition: NOMINAL_INFINITY_POSITION,
      }
    },
  }
}
