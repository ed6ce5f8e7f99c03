import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../Button'
import SystemPromptButton from '../SystemPromptButton'

const MAIN_BUTTON_PROPS = { variant: 'primary', isLarge: true, style: { flex: 1 } }

/** The one next step of First run. `onSkip` is given only while a location has to be typed. */
export default function FirstRunActions({ hasRequested, onRequest, onContinue, onSkip }) {
  const { t } = useTranslation()

  return (
    <View className='flex-row gap-2 p-3'>
      {onSkip && <Button label={t('firstRun.skip')} onPress={onSkip} />}
      {hasRequested ? (
        <Button
          label={t('firstRun.continue')}
          icon='arrow-forward'
          onPress={onContinue}
          {...MAIN_BUTTON_PROPS}
        />
      ) : (
        <SystemPromptButton
          label={t('firstRun.allow')}
          onPress={onRequest}
          {...MAIN_BUTTON_PROPS}
        />
      )}
    </View>
  )
}
