import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useCueSizes } from './useCueSizes'
import { useTheme } from '../../theme/useTheme'
import AppText from '../AppText'
import Plate from '../Plate'
import CueArrowSVG from '../svg/CueArrowSVG'

/** Which way to push about one axis, below its CueFigure. With no `direction`, it is not known. */
export default function CuePlate({ axis, direction, arrow, isEstimated, children }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { arrowSize } = useCueSizes()

  return (
    <Plate accessible testID={`cue-${axis}`} className='flex-1 items-center justify-center p-2'>
      {children}
      <View className='flex-row items-center gap-3' style={{ minHeight: arrowSize + 4 }}>
        {direction && (
          <CueArrowSVG
            direction={arrow}
            isEstimated={isEstimated}
            size={arrowSize}
            color={colors.accent}
          />
        )}
        <View>
          {direction && <AppText variant='heading'>{t(`guide.directions.${direction}`)}</AppText>}
          <AppText variant='caption' color='muted'>
            {t(`guide.axes.${axis}`)}
          </AppText>
        </View>
      </View>
    </Plate>
  )
}
