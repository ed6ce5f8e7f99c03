import { useMemo, useState } from 'react'
import { buildAlignOverlay } from '../chart/alignOverlay'
import { getPictureLayout, getPictureQuarterTurns, isZenithBelow } from '../chart/pictureLayout'
import { useTheme } from '../theme/useTheme'
import { useViewport } from '../theme/useViewport'
import { createPreview } from '../utils/preview'
import { useRuntime } from './useRuntime'

/** Returns AlignPicture's `{ preview, layout, picture, overlay }`; null with no frame or layout. */
export function useAlignPicture({ frame, result, layout, candidates, star }) {
  const { observer } = useRuntime()
  const { isLandscape } = useViewport()
  const { isNight } = useTheme()
  const preview = useMemo(() => frame && createPreview(frame, isNight), [frame, isNight])
  // Kept from the last solve, so that an unsolved frame does not flip the picture back.
  const [isInverted, setIsInverted] = useState(false)

  if (!frame || !layout) return null
  const quarterTurns = getPictureQuarterTurns(frame, isLandscape)
  const zenith = observer.getObserverFrame()?.zenith
  const shownTurns = quarterTurns + (isInverted ? 2 : 0)
  if (result.solved && zenith && isZenithBelow(result, zenith, shownTurns))
    setIsInverted(!isInverted)

  const picture = getPictureLayout({ frame, layout, quarterTurns: shownTurns, focusPixel: star })
  const overlay = buildAlignOverlay({
    picture,
    clearArea: layout.clearArea,
    matches: result.solved ? result.matches : [],
    candidates: result.solved ? candidates : [],
    selectedTargetId: star?.target.id,
  })
  return { preview, layout, picture, overlay }
}
