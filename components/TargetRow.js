import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { getTargetAltAz } from '../sky/targetPosition'
import { formatTargetSummary } from '../sky/targetSummary'
import { useTheme } from '../theme/useTheme'
import { formatAngle } from '../utils/formatAngles'
import AppText from './AppText'
import Icon from './Icon'
import TargetGlyphSVG from './svg/TargetGlyphSVG'
import Touchable from './Touchable'

function RowPosition({ altitudeDeg, azimuthDeg }) {
  const { t } = useTranslation()

  return (
    <View className='items-end'>
      <AppText variant='heading' color={altitudeDeg < 0 ? 'muted' : 'foreground'}>
        {t('catalog.altitude', { angle: formatAngle(altitudeDeg, 'decimal', 0) })}
      </AppText>
      <AppText variant='detail' color='muted'>
        {t('catalog.azimuth', { angle: formatAngle(Math.round(azimuthDeg) % 360, 'decimal', 0) })}
      </AppText>
    </View>
  )
}

/**
 * One target in a list, with its altitude and azimuth when there is an observer `frame`.
 * `moonSeparationDeg` is given only when a bright Moon is near.
 */
function TargetRow({ target, timeMs, frame, moonSeparationDeg, isFavorite, isSelected, onPress }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const position = frame && getTargetAltAz(target, frame)
  const fillClasses = isSelected ? 'border-accent bg-accentTint' : 'border-hairline bg-surface'

  return (
    <Touchable
      testID='target-row'
      onPress={() => onPress(target)}
      className={`mb-2 flex-row items-center gap-2.5 rounded-2xl border px-3 py-1.5 ${fillClasses}`}
    >
      <TargetGlyphSVG
        type={target.type}
        size={28}
        color={isSelected ? colors.accent : colors.muted}
      />
      <View className='flex-1'>
        <View className='flex-row items-center gap-1.5'>
          <AppText variant='heading' numberOfLines={1} className='shrink'>
            {target.name}
          </AppText>
          {isFavorite && <Icon name='heart' size={14} color='accent' />}
        </View>
        <AppText variant='detail' color='muted'>
          {formatTargetSummary(t, target, timeMs)}
        </AppText>
        {position?.altitudeDeg < 0 && (
          <AppText variant='label' color='warning'>
            {t('catalog.belowHorizon')}
          </AppText>
        )}
        {moonSeparationDeg !== undefined && (
          <AppText variant='label' color='warning'>
            {t('tonight.nearMoon', { angle: formatAngle(moonSeparationDeg, 'decimal', 0) })}
          </AppText>
        )}
      </View>
      {position && <RowPosition {...position} />}
    </Touchable>
  )
}

export default memo(TargetRow)
