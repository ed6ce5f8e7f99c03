import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import AppText from './AppText'
import Button from './Button'

/** Starts the focus sweep, and shows its progress and outcome. */
export default function FocusSweepControl({ focusSweep, onStart, onCancel }) {
  const { t } = useTranslation()
  const status = focusSweep?.status ?? 'idle'
  const isRunning = status === 'running'
  const percent = Math.round((focusSweep?.progress ?? 0) * 100)

  return (
    <View className='flex-row items-center gap-3'>
      <View className='flex-1 gap-2'>
        <AppText
          variant='detail'
          color={status === 'noStars' ? 'warning' : 'muted'}
          aria-live='polite'
        >
          {t(`camera.focusStatus.${status}`)}
        </AppText>
        {isRunning && (
          <View
            role='progressbar'
            aria-label={t('camera.focus')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            className='h-1.5 overflow-hidden rounded-full bg-highlight'
          >
            <View className='h-full bg-accent' style={{ width: `${percent}%` }} />
          </View>
        )}
      </View>
      <Button
        label={t(isRunning ? 'general.cancel' : 'camera.focus')}
        icon={isRunning ? 'close' : 'scan-outline'}
        onPress={isRunning ? onCancel : onStart}
      />
    </View>
  )
}
