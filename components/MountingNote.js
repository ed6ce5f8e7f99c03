import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useTheme } from '../theme/useTheme'
import AppText from './AppText'
import Icon from './Icon'
import PhoneMountSVG from './svg/PhoneMountSVG'

const TIPS = ['holder', 'direction', 'mirror']

/** How to put the phone on the telescope. */
export default function MountingNote() {
  const { t } = useTranslation()
  const { colors } = useTheme()

  return (
    <View className='gap-2'>
      <PhoneMountSVG height={130} colors={colors} />
      {TIPS.map((tip) => (
        <View key={tip} className='flex-row gap-2'>
          <Icon name='checkmark' color='accent' />
          <AppText variant='detail' color='muted' className='flex-1'>
            {t(`align.mounting.${tip}`)}
          </AppText>
        </View>
      ))}
    </View>
  )
}
