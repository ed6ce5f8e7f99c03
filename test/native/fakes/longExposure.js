import { phone } from './phone'

const OPEN_DURATION_MS = 200
export const DELIVERY_DELAY_MS = 120
const ROW_PADDING = 24
const RANGES = { fovDeg: 70, minExposureMs: 0.1, maxExposureMs: 1000, minIso: 50, maxIso: 6400 }

let isOpen = false
let settings = null
let pendingCapture = null
let buffer = new Uint8Array(0)

function createError(code) {
  return Object.assign(new Error(code), { code })
}

function assertAvailable() {
  if (phone.isCameraInterrupted) throw createError('ERR_CAMERA_INTERRUPTED')
  if (!isOpen) throw createError('ERR_CAMERA_FAILED')
}

function rejectPendingCapture() {
  clearTimeout(pendingCapture?.timerId)
  pendingCapture?.reject(createError('ERR_CAMERA_FAILED'))
}

/** Fills the one reused buffer. As on Android, the last row has no padding. */
function readSensor() {
  const { pixels, width, height } = phone.sensorImage
  const rowStride = width + ROW_PADDING
  const byteCount = rowStride * height - ROW_PADDING
  if (buffer.length !== byteCount) buffer = new Uint8Array(byteCount).fill(255)
  for (let y = 0; y < height; y++) {
    buffer.set(pixels.subarray(y * width, (y + 1) * width), y * rowStride)
  }
  return { buffer: buffer.buffer, rowStride, width, height }
}

/** Stands in for the native side of modules/long-exposure, as its index.js documents it. */
export default {
  async getCapabilities() {
    const { width, height } = phone.sensorImage
    const formats = [{ width, height, ...RANGES }]
    return { cameraId: '0', hasManualControl: true, hasManualFocus: true, formats }
  },

  async open() {
    isOpen = true
    phone.cameraHolders.add('long-exposure')
    await new Promise((resolve) => setTimeout(resolve, OPEN_DURATION_MS))
    assertAvailable()
  },

  async configure(exposureMs, iso) {
    assertAvailable()
    settings = { exposureMs, iso, firstStartTimeMs: Date.now() }
  },

  async captureFrame() {
    assertAvailable()
    rejectPendingCapture()
    const { exposureMs, iso, firstStartTimeMs } = settings
    const elapsedMs = Math.max(0, Date.now() - firstStartTimeMs - DELIVERY_DELAY_MS)
    const startTimeMs = firstStartTimeMs + Math.floor(elapsedMs / exposureMs) * exposureMs
    await new Promise((resolve, reject) => {
      const delayMs = startTimeMs + exposureMs + DELIVERY_DELAY_MS - Date.now()
      pendingCapture = { reject, timerId: setTimeout(resolve, delayMs) }
    })
    return { ...readSensor(), startTimeMs, exposureMs, iso }
  },

  async close() {
    isOpen = false
    phone.cameraHolders.delete('long-exposure')
    rejectPendingCapture()
  },
}
