import { useMemo } from 'react'
import { findFieldStars } from '../sky/fieldStars'
import { getMoonPhase } from '../sky/moon'
import { getPlanetAspect } from '../sky/planets'
import { getEyepieceFit } from '../sky/targetAppearance'
import { clampToRange } from '../utils/numbers'
import { useActiveTelescope } from './useActiveTelescope'
import { useRuntime } from './useRuntime'

// The drawing widens for a large target, but only until the field circle is a third of it.
const MAX_SPAN_IN_FIELDS = 3
// Drawn to scale, a target below this fraction of the field would be a featureless dot.
const MIN_FIELD_FRACTION_TO_SCALE = 0.07

/**
 * Returns `target` as the active telescope's eyepiece frames it: the result of `getEyepieceFit`
 * plus `{ fovArcmin, spanArcmin, isEnlarged, stars, moonPhase, planetAspect }`. Returns null with
 * no active telescope.
 */
export function useEyepieceView(target, timeMs) {
  const { getChartData } = useRuntime().targets
  const fovArcmin = useActiveTelescope()?.eyepieceFovArcmin
  const fit = fovArcmin ? getEyepieceFit(target, fovArcmin, timeMs) : null
  const spanArcmin =
    fit && clampToRange(fit.sizeArcmin ?? 0, fovArcmin, MAX_SPAN_IN_FIELDS * fovArcmin)

  const stars = useMemo(() => {
    const isFixed = target.raDeg !== null
    return spanArcmin && isFixed ? findFieldStars(getChartData(), target, spanArcmin / 2) : []
  }, [getChartData, target, spanArcmin])

  if (!fit) return null
  return {
    ...fit,
    fovArcmin,
    spanArcmin,
    isEnlarged: fit.fit === 'fits' && fit.fieldFraction < MIN_FIELD_FRACTION_TO_SCALE,
    stars,
    moonPhase: target.type === 'moon' ? getMoonPhase(timeMs) : null,
    planetAspect: target.type === 'planet' ? getPlanetAspect(target, timeMs) : null,
  }
}
