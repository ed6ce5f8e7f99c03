import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import ChartCrosshair from './ChartCrosshair'
import ChartLayer from './ChartLayer'
import ChartTarget from './ChartTarget'

/**
 * Guide's full-bleed chart. React renders it only when `scene` changes; the shared value `motion`
 * moves it in between. Both come from `useSkyChart`.
 */
export default function SkyChart({ scene, motion, appearance, eyepieceFovArcmin }) {
  const { t } = useTranslation()
  const { origin, layer, targetLabel, settledEyepieceRadius } = scene

  // The keys give each new drawing its own transform in the same commit.
  return (
    <View role='img' aria-label={t('guide.chart')} className='absolute inset-0 overflow-hidden'>
      <View testID='chart-origin' style={{ position: 'absolute', left: origin.x, top: origin.y }}>
        <ChartLayer key={layer.id} layer={layer} motion={motion} />
        <ChartTarget label={targetLabel} isLabelShown={appearance !== 'centered'} motion={motion} />
        <ChartCrosshair
          key={settledEyepieceRadius}
          radius={settledEyepieceRadius}
          appearance={appearance}
          caption={t('guide.eyepieceField', { fovArcmin: eyepieceFovArcmin })}
          motion={motion}
        />
      </View>
    </View>
  )
}
