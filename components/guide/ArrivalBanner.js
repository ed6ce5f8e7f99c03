import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import AppText from '../AppText'

/** Replaces the status plate once the target is in the eyepiece. */
export default function ArrivalBanner({ detail }) {
  const { t } = useTranslation()

  return (
    <View
      testID='status'
      className='flex-row flex-wrap items-center justify-center gap-x-4 rounded-2xl border-2 border-accent bg-plate px-3 py-1.5'
    >
      <AppText role='heading' aria-live='assertive' variant='brand' color='accent'>
        {t('guide.states.centered')}
      </AppText>
      <View className='items-center'>
        <AppText variant='heading'>{t('guide.lookThroughEyepiece')}</AppText>
        <AppText variant='detail' color='muted' className='min-w-56 text-center'>
          {detail}
        </AppText>
      </View>
    </View>
  )
}
