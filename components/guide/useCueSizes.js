import { useViewport } from '../../theme/useViewport'

const MIN_TALL_VIEWPORT_HEIGHT = 750
const MIN_TABLET_VIEWPORT_WIDTH = 700
const COMPACT_SIZES = { arrowSize: 36, figureStyle: { fontSize: 42, lineHeight: 48 } }
const TALL_SIZES = { arrowSize: 48, figureStyle: { fontSize: 54, lineHeight: 60 } }
const TABLET_SIZES = { arrowSize: 72, figureStyle: { fontSize: 80, lineHeight: 92 } }

/** Returns the largest arrow and figure that Guide's two cue plates have room for. */
export function useCueSizes() {
  const { width, height } = useViewport()
  if (height < MIN_TALL_VIEWPORT_HEIGHT) return COMPACT_SIZES
  return width < MIN_TABLET_VIEWPORT_WIDTH ? TALL_SIZES : TABLET_SIZES
}
