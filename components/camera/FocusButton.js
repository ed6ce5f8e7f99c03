import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../Button'

/** Starts the focus sweep. While it runs, shows its progress beside a button that cancels it. */
export default function FocusButton({ focusSweep, disabled, onStart, onCancel }) {
  const { t } = useTranslation()

  if (focusSweep?.status !== 'running') {
    return (
      <Button label={t('camera.focus')} icon='scan-outline' disabled={disabled} onPress={onStart} />
    )
  }

  const percent = Math.round(focusSweep.progress * 100)
  return (
    <View className='flex-row items-center gap-3 pl-1'>
      <View
        accessible
        role='progressbar'
        aria-label={t('camera.focus')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className='h-2 flex-1 overflow-hidden rounded-full bg-highlight'
      >
        <View className='h-full rounded-full bg-accent' style={{ width: `${percent}%` }} />
      </View>
      <Button label={t('general.cancel')} onPress={onCancel} />
    </View>
  )
}
