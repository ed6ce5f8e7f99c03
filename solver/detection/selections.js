import { rankByContrast, rankByFlux } from './rankings'

// A selection says which of a frame's peaks become detections, and in what order. None suits
// every scene, so a search tries several.

export const PRIMARY_SELECTION = {
  rankPeaks: rankByContrast,
  hasFaintPeaks: false,
  region: null,
}

export const FAINT_SELECTION = { ...PRIMARY_SELECTION, hasFaintPeaks: true }

export const CROWDED_SKY_SELECTION = { ...PRIMARY_SELECTION, rankPeaks: rankByFlux }

// Lamps and lit leaves can outrank every star, but they lie to one side of the frame. A region is
// the part beyond a straight line, in coordinates that run from -1 to 1 across the frame.
// prettier-ignore
const SIDES = [[0, -1], [1, 0], [-1, 0], [0, 1]]
// prettier-ignore
const CORNERS = [[-1, -1], [1, -1], [-1, 1], [1, 1]]

/** Three quarters, halves and thirds of the frame. The largest come first, as they fit best. */
export const REGION_SELECTIONS = [
  ...createRegionSelections(PRIMARY_SELECTION, SIDES, -0.5),
  ...createRegionSelections(PRIMARY_SELECTION, SIDES, 0),
  ...createRegionSelections(CROWDED_SKY_SELECTION, SIDES, 0),
  ...createRegionSelections(PRIMARY_SELECTION, CORNERS, 0.1),
  ...createRegionSelections(PRIMARY_SELECTION, SIDES, 0.35),
]

export function selectPeaksInRegion(peaks, { normalX, normalY, offset }, { width, height }) {
  return peaks.filter(
    ({ x, y }) => normalX * ((2 * x) / width - 1) + normalY * ((2 * y) / height - 1) > offset
  )
}

export function selectPeaksNear(peaks, pixel, distancePx) {
  return peaks.filter(
    ({ x, y }) =>
      Math.abs(x - pixel.x) < distancePx && Math.hypot(x - pixel.x, y - pixel.y) < distancePx
  )
}

function createRegionSelections(selection, normals, offset) {
  return normals.map(([normalX, normalY]) => ({
    ...selection,
    region: { normalX, normalY, offset },
  }))
}
