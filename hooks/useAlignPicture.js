import { useState } from 'react'
import { buildAlignOverlay } from '../chart/alignOverlay'
import { getPictureLayout, getPictureQuarterTurns, isZenithBelow } from '../chart/pictureLayout'
import { useViewport } from '../theme/useViewport'
import { useRuntime } from './useRuntime'

/** Returns AlignPicture's `{ frame, layout, picture, overlay }`, or null with no frame or layout. */
export function useAlignPicture({ frame, result, layout, candidates, star }) {
  const { observer } = useRuntime()
  const { isLandscape } = useViewport()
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
  return { frame, layout, picture, overlay }
}
