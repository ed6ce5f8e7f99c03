import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { joinDetails } from '../../sky/targetSummary'
import { useTheme } from '../../theme/useTheme'
import { formatTime } from '../../utils/formatTime'
import AppText from '../AppText'
import TargetGlyphSVG from '../svg/TargetGlyphSVG'
import Touchable from '../Touchable'

/** One log entry. `target` is null once an own target has been deleted. */
function ObservationTile({ observation, target, onPress }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { id, targetName, telescopeName, observedAt, seeing, notes } = observation
  const designation = target?.designations[0]

  return (
    <Touchable
      testID='observation-tile'
      onPress={() => onPress(id)}
      style={{ flex: 1 }}
      className='gap-1.5 rounded-2xl border border-hairline bg-surface px-3 py-2.5'
    >
      <View className='flex-row items-center gap-2.5'>
        <TargetGlyphSVG type={target?.type ?? 'custom'} size={28} color={colors.muted} />
        <View className='flex-1'>
          <AppText variant='heading' numberOfLines={1}>
            {targetName}
          </AppText>
          <AppText variant='detail' color='muted' numberOfLines={1}>
            {joinDetails([
              designation !== targetName && designation,
              telescopeName ?? t('log.noTelescope'),
            ])}
          </AppText>
        </View>
        <View className='items-end'>
          <AppText variant='heading'>{formatTime(observedAt)}</AppText>
          <AppText variant='detail' color='muted'>
            {t('log.seeingOutOfFive', { seeing })}
          </AppText>
        </View>
      </View>
      {notes !== '' && (
        <AppText variant='detail' numberOfLines={4}>
          {notes}
        </AppText>
      )}
    </Touchable>
  )
}

export default memo(ObservationTile)
