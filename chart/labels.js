import { containsBox, createBoxAround, intersectsBox } from './boxes'

// SVG text cannot be measured before it is drawn. These bound Roboto and San Francisco, in ems.
const NARROW_GLYPH_WIDTH = 0.56
const WIDE_GLYPH_WIDTH = 0.82
const LINE_HEIGHT = 1.3
// From the anchor to the center of the text, in text widths.
const CENTER_OFFSETS = { start: 0.5, middle: 0, end: -0.5 }

export function estimateTextSize(text, fontSize) {
  const wideCount = text.match(/[A-Zmw]/g)?.length ?? 0
  const ems = wideCount * WIDE_GLYPH_WIDTH + (text.length - wideCount) * NARROW_GLYPH_WIDTH
  return { width: ems * fontSize, height: LINE_HEIGHT * fontSize }
}

// The text is anchored at its end nearest the symbol, so an error in its width leaves no gap there.
function listPlacements({ x, y, radius, text, fontSize }) {
  const { width, height } = estimateTextSize(text, fontSize)
  return [
    { x: x + radius, y, textAnchor: 'start' },
    { x: x - radius, y, textAnchor: 'end' },
    { x, y: y + radius + height / 2, textAnchor: 'middle' },
    { x, y: y - radius - height / 2, textAnchor: 'middle' },
  ].map((placement) => {
    const centerX = placement.x + CENTER_OFFSETS[placement.textAnchor] * width
    return { ...placement, box: createBoxAround({ x: centerX, y: placement.y }, width, height) }
  })
}

/**
 * Places a label beside each of `symbols` (`{ x, y, radius, text, fontSize }`, most important
 * first), inside `bounds` and clear of `reservedBoxes` and of earlier labels. A symbol with no
 * room gets no label. Returns the labelled symbols with the text's `x`, `y`, `textAnchor` and `box`.
 */
export function placeLabels(symbols, { bounds, reservedBoxes, maxCount }) {
  const occupiedBoxes = [...reservedBoxes]
  const labels = []

  for (const symbol of symbols) {
    if (labels.length >= maxCount) break
    const placement = listPlacements(symbol).find(
      ({ box }) =>
        containsBox(bounds, box) && !occupiedBoxes.some((occupied) => intersectsBox(occupied, box))
    )
    if (!placement) continue
    occupiedBoxes.push(placement.box)
    labels.push({ ...symbol, ...placement })
  }
  return labels
}
