import { clampToRange } from '../utils/numbers'
import { containsPoint, createBoxAround, expandBox } from './boxes'
import { getShortName } from './chartObjects'
import { estimateTextSize } from './labels'

const MARKER_SIZE = 36
const LABEL_FONT_SIZE = 15
const MAX_LABEL_LENGTH = 16

/** Returns the target's chart label as `{ text, fontSize, width, height }`. */
export function createTargetLabel(target) {
  const characters = [...getShortName(target)]
  const text =
    characters.length > MAX_LABEL_LENGTH
      ? `${characters.slice(0, MAX_LABEL_LENGTH - 1).join('')}…`
      : characters.join('')
  // Bold text is about a tenth wider.
  return { text, fontSize: LABEL_FONT_SIZE, ...estimateTextSize(text, 1.1 * LABEL_FONT_SIZE) }
}

/**
 * Places the marker of a target projected at `point`. A target outside `clearBox` is marked where
 * the line from the crosshair to it leaves the box.
 */
export function placeTargetMarker(point, clearBox, label) {
  const limit = expandBox(clearBox, -MARKER_SIZE / 2)
  const fraction = Math.min(1, limit.right / Math.abs(point.x), limit.bottom / Math.abs(point.y))
  const x = point.x * fraction
  const y = point.y * fraction

  // The label goes on the side away from the crosshair, or beside the marker at the box's edge.
  const outwardY = y + ((y < 0 ? -1 : 1) * (MARKER_SIZE + label.height)) / 2
  const maxLabelX = clearBox.right - label.width / 2
  const hasRoomOutward = Math.abs(outwardY) + label.height / 2 <= clearBox.bottom
  const besideOffset = ((x < 0 ? -1 : 1) * (MARKER_SIZE + label.width)) / 2
  const besideX = Math.abs(x + besideOffset) <= maxLabelX ? x + besideOffset : x - besideOffset

  return {
    x,
    y,
    bearingRad: Math.atan2(point.x, -point.y),
    isOffChart: !containsPoint(limit, point),
    labelX: hasRoomOutward ? clampToRange(x, -maxLabelX, maxLabelX) : besideX,
    labelY: hasRoomOutward ? outwardY : y,
  }
}

/** Returns the boxes that a placed marker and its label cover. */
export function getMarkerBoxes(marker, label) {
  return [
    createBoxAround(marker, MARKER_SIZE),
    createBoxAround({ x: marker.labelX, y: marker.labelY }, label.width, label.height),
  ]
}
