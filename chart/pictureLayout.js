import { quat, vec3 } from 'gl-matrix'
import { clampToRange } from '../utils/numbers'
import { expandBox, getBoxCenter } from './boxes'

// Room for the chosen star's reticle inside the clear area.
const FOCUS_MARGIN = 44

function rotateByQuarterTurns({ x, y }, quarterTurns) {
  const angleRad = (quarterTurns * Math.PI) / 2
  return {
    x: x * Math.cos(angleRad) - y * Math.sin(angleRad),
    y: x * Math.sin(angleRad) + y * Math.cos(angleRad),
  }
}

/** Returns the clockwise quarter turns that lay a frame's long side along the screen's. */
export function getPictureQuarterTurns(frame, isLandscape) {
  const isFrameLandscape = frame.width > frame.height
  return isFrameLandscape === isLandscape ? 0 : 1
}

/** Tells whether a solved frame, shown at `quarterTurns`, has the zenith within 45° of down. */
export function isZenithBelow({ attitude, mirrored }, zenith, quarterTurns) {
  const [x, y] = vec3.transformQuat([], zenith, quat.conjugate([], attitude))
  const onScreen = rotateByQuarterTurns({ x: mirrored ? -x : x, y }, quarterTurns)
  return onScreen.y > Math.abs(onScreen.x)
}

/**
 * Scales a frame to cover the page and centers it on the clear area, moved if need be to bring
 * `focusPixel` into that area. Returns the unrotated picture's `left`, `top`, `width` and
 * `height`, its `rotationDeg`, and `convertPixelToPoint`.
 */
export function getPictureLayout({ frame, layout, quarterTurns, focusPixel }) {
  const turnedSize = rotateByQuarterTurns({ x: frame.width, y: frame.height }, quarterTurns)
  const scale = Math.max(
    layout.pageWidth / Math.abs(turnedSize.x),
    layout.pageHeight / Math.abs(turnedSize.y)
  )

  function convertPixelToOffset({ x, y }) {
    const offset = {
      x: (x - (frame.width - 1) / 2) * scale,
      y: (y - (frame.height - 1) / 2) * scale,
    }
    return rotateByQuarterTurns(offset, quarterTurns)
  }

  const center = getBoxCenter(layout.clearArea)
  // The pixel comes from the last solved frame, which can be larger than this one.
  if (focusPixel && focusPixel.x < frame.width && focusPixel.y < frame.height) {
    const { x, y } = convertPixelToOffset(focusPixel)
    const { left, top, right, bottom } = expandBox(layout.clearArea, -FOCUS_MARGIN)
    center.x = clampToRange(center.x + x, left, right) - x
    center.y = clampToRange(center.y + y, top, bottom) - y
  }

  return {
    left: center.x - (frame.width * scale) / 2,
    top: center.y - (frame.height * scale) / 2,
    width: frame.width * scale,
    height: frame.height * scale,
    rotationDeg: 90 * quarterTurns,
    convertPixelToPoint(pixel) {
      const offset = convertPixelToOffset(pixel)
      return { x: center.x + offset.x, y: center.y + offset.y }
    },
  }
}
