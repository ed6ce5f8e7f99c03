import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import AppText from './AppText'
import Button from './Button'
import Plate from './Plate'

/** The row of plates at the top of Guide and Align: Back, a title, and one more button. */
export default function SkyHeader({ title, subtitle, onBack, action }) {
  const { t } = useTranslation()

  return (
    <View className='flex-row gap-2'>
      <Button label={t('general.back')} icon='chevron-back' isIconOnly isLarge onPress={onBack} />
      <Plate className='min-w-36 shrink justify-center px-3 py-1'>
        <AppText role='heading' variant='heading' numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant='detail' color='muted' numberOfLines={1}>
          {subtitle}
        </AppText>
      </Plate>
      <Button {...action} isIconOnly isLarge style={{ marginLeft: 'auto' }} />
    </View>
  )
}
