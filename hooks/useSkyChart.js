import { useCallback, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSharedValue } from 'react-native-reanimated'
import { createChartAnimator } from '../chart/chartAnimator'
import { createObjectFinder } from '../chart/chartObjects'
import { useAnimationFrames } from './useAnimationFrames'
import { useRuntime } from './useRuntime'

// On a phone `motion.set` is asynchronous, so the chart's first render can still read this value.
const INITIAL_MOTION = {
  layerTransforms: {},
  marker: { x: 0, y: 0, bearingRad: 0, isOffChart: false, labelX: 0, labelY: 0 },
  eyepieceRadius: 1,
}

/** Returns SkyChart's `scene` (null while there is nothing to chart) and `motion`. */
export function useSkyChart(layout, eyepieceFovArcmin) {
  const { t } = useTranslation()
  const { guide, targets } = useRuntime()
  const [scene, setScene] = useState(null)
  const motion = useSharedValue(INITIAL_MOTION)

  const sources = useMemo(
    () => ({
      chartData: targets.getChartData(),
      findObjects: createObjectFinder(targets.getCatalog()),
      getCompassLabel: (compassPoint) => t(`guide.compassPoints.${compassPoint}`).toUpperCase(),
    }),
    [t, targets]
  )
  const getChartFrame = useMemo(
    () => layout && createChartAnimator({ sources, layout, eyepieceFovArcmin }),
    [sources, layout, eyepieceFovArcmin]
  )

  useAnimationFrames(
    useCallback(
      (timestampMs) => {
        const chartFrame = getChartFrame?.(guide.getReadout(), timestampMs)
        if (chartFrame) motion.set(chartFrame.motion)
        setScene(chartFrame?.scene ?? null)
      },
      [getChartFrame, guide, motion]
    )
  )

  return { scene, motion }
}
