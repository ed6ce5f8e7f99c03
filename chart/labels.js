import { containsBox, createBoxAround, getBoxCenter, intersectsBox } from './boxes'

// SVG text cannot be measured before it is drawn. These bound Roboto and San Francisco, in ems.
const NARROW_GLYPH_WIDTH = 0.56
const WIDE_GLYPH_WIDTH = 0.82
const LINE_HEIGHT = 1.3

export function estimateTextSize(text, fontSize) {
  const wideCount = text.match(/[A-Zmw]/g)?.length ?? 0
  const ems = wideCount * WIDE_GLYPH_WIDTH + (text.length - wideCount) * NARROW_GLYPH_WIDTH
  return { width: ems * fontSize, height: LINE_HEIGHT * fontSize }
}

function listCandidateBoxes({ x, y, radius, text, fontSize }) {
  const { width, height } = estimateTextSize(text, fontSize)
  return [
    { x: x + radius + width / 2, y },
    { x: x - radius - width / 2, y },
    { x, y: y + radius + height / 2 },
    { x, y: y - radius - height / 2 },
  ].map((center) => createBoxAround(center, width, height))
}

/**
 * Places a label beside each of `anchors` (`{ x, y, radius, text, fontSize }`, most important
 * first), inside `bounds` and clear of `reservedBoxes` and of earlier labels. An anchor with no
 * room gets no label. Returns the labelled anchors, with `x` and `y` at the center of the text.
 */
export function placeLabels(anchors, { bounds, reservedBoxes, maxCount = Infinity }) {
  const occupiedBoxes = [...reservedBoxes]
  const labels = []

  for (const anchor of anchors) {
    if (labels.length >= maxCount) break
    const box = listCandidateBoxes(anchor).find(
      (candidate) =>
        containsBox(bounds, candidate) &&
        !occupiedBoxes.some((occupied) => intersectsBox(occupied, candidate))
    )
    if (!box) continue
    occupiedBoxes.push(box)
    labels.push({ ...anchor, ...getBoxCenter(box) })
  }
  return labels
}
