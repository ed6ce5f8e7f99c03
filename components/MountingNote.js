import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useTheme } from '../theme/useTheme'
import { useViewport } from '../theme/useViewport'
import AppText from './AppText'
import Icon from './Icon'
import PhoneMountSVG from './svg/PhoneMountSVG'

const TIPS = ['holder', 'direction', 'mirror']
const PICTURE_HEIGHT_RATIO = 0.26
const MAX_PICTURE_HEIGHT = 150

/** How to put the phone on the telescope. */
export default function MountingNote() {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { height } = useViewport()

  return (
    <View className='gap-2'>
      <PhoneMountSVG
        height={Math.min(height * PICTURE_HEIGHT_RATIO, MAX_PICTURE_HEIGHT)}
        colors={colors}
      />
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
