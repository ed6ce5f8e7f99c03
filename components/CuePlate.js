import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useTheme } from '../theme/useTheme'
import { useViewport } from '../theme/useViewport'
import AppText from './AppText'
import Plate from './Plate'
import CueArrowSVG from './svg/CueArrowSVG'

const MIN_LARGE_VIEWPORT_HEIGHT = 750
const SIZES = {
  compact: { arrowSize: 36, figureStyle: { fontSize: 42, lineHeight: 48 } },
  large: { arrowSize: 48, figureStyle: { fontSize: 54, lineHeight: 60 } },
}

/** How far to push about one axis. With no `direction`, the distance is not known. */
export default function CuePlate({ axis, direction, arrow, angleText, isEstimated }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { height } = useViewport()
  const { arrowSize, figureStyle } =
    SIZES[height >= MIN_LARGE_VIEWPORT_HEIGHT ? 'large' : 'compact']
  const axisName = t(`guide.axes.${axis}`)
  const directionName = direction && t(`guide.directions.${direction}`)

  return (
    <Plate
      accessible
      testID={`cue-${axis}`}
      aria-label={
        direction
          ? `${directionName} ${angleText}, ${axisName}`
          : t('guide.unknownCue', { axisName })
      }
      className='flex-1 items-center justify-center px-2 py-2'
    >
      <AppText
        variant='readout'
        color={direction ? 'foreground' : 'muted'}
        numberOfLines={1}
        adjustsFontSizeToFit
        allowFontScaling={false}
        style={figureStyle}
      >
        {direction ? angleText : '–'}
      </AppText>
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
          {direction && (
            <AppText variant='heading' maxFontSizeMultiplier={1.2}>
              {directionName}
            </AppText>
          )}
          <AppText variant='caption' color='muted' maxFontSizeMultiplier={1.2}>
            {axisName}
          </AppText>
        </View>
      </View>
    </Plate>
  )
}
