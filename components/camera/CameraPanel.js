import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useViewport } from '../../theme/useViewport'
import { formatExposure } from '../../utils/formatExposure'
import AppText from '../AppText'
import Button from '../Button'
import ExposurePresetControl from './ExposurePresetControl'
import FocusButton from './FocusButton'
import Plate from '../Plate'
import ScrollArea from '../ScrollArea'
import { useAndroidBackButton } from '../useAndroidBackButton'

function getMessageKey({ hasManualControl, focusSweep, preset }) {
  if (!hasManualControl) return 'camera.noManualControl'
  return focusSweep ? `camera.focusStatus.${focusSweep.status}` : `camera.presetHints.${preset}`
}

/**
 * Exposure presets and focus, on a plate beside the live picture so that each change can be seen.
 * `controls` come from `useCameraControls`.
 */
export default function CameraPanel({ controls, onClose }) {
  const { t } = useTranslation()
  const { isLandscape } = useViewport()
  const { preset, exposure, focusSweep, hasManualControl } = controls
  useAndroidBackButton(onClose)

  return (
    <Plate className='shrink grow gap-2 p-3'>
      <View className='flex-row items-center gap-2'>
        <View className='flex-1 pl-1'>
          <AppText role='heading' variant='heading'>
            {t('align.exposure')}
          </AppText>
          <AppText variant='detail' color={exposure ? 'accent' : 'muted'}>
            {exposure ? formatExposure(exposure) : t('camera.waiting')}
          </AppText>
        </View>
        <Button label={t('general.close')} icon='close' isIconOnly onPress={onClose} />
      </View>

      <ScrollArea className='gap-2'>
        {hasManualControl && (
          <ExposurePresetControl
            value={preset}
            columnCount={isLandscape ? 2 : 4}
            onChange={controls.onPresetChange}
          />
        )}
        {/* The minimum height keeps the tiles still when the message changes. */}
        <AppText
          aria-live='polite'
          variant='detail'
          color={focusSweep?.status === 'noStars' ? 'warning' : 'muted'}
          className='min-h-10 px-1'
        >
          {t(getMessageKey(controls))}
        </AppText>
      </ScrollArea>

      {hasManualControl && controls.hasManualFocus && (
        <FocusButton
          focusSweep={focusSweep}
          disabled={!controls.canFocus}
          onStart={controls.onStartFocus}
          onCancel={controls.onCancelFocus}
        />
      )}
    </Plate>
  )
}
