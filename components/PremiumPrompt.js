import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import AppText from './AppText'
import Button from './Button'
import Icon from './Icon'
import Panel from './Panel'

/** A panel that says what a locked `feature` does and leads to the Paywall. */
export default function PremiumPrompt({ feature, onOpenPaywall }) {
  const { t } = useTranslation()

  return (
    <Panel className='gap-3'>
      <View className='flex-row items-center gap-3'>
        <View className='h-12 w-12 items-center justify-center rounded-full bg-accentTint'>
          <Icon name='lock-closed-outline' size={24} color='accent' />
        </View>
        <View className='flex-1'>
          <AppText variant='heading'>{t(`premium.features.${feature}.locked`)}</AppText>
          <AppText variant='detail' color='muted'>
            {t(`premium.features.${feature}.description`)}
          </AppText>
        </View>
      </View>
      <Button
        label={t('premium.seePremium')}
        icon='sparkles-outline'
        variant='primary'
        onPress={onOpenPaywall}
      />
    </Panel>
  )
}
