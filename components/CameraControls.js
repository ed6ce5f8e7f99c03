import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { formatExposure } from '../utils/formatExposure'
import AppText from './AppText'
import CameraNotice from './CameraNotice'
import ExposurePresetControl from './ExposurePresetControl'
import FocusSweepControl from './FocusSweepControl'
import Icon from './Icon'

/** Exposure presets, the focus sweep and advice. Props: `useCameraControls`. */
export default function CameraControls(controls) {
  const { t } = useTranslation()
  const { preset, exposure, hasManualControl, canFocus } = controls

  return (
    <View className='gap-3'>
      {hasManualControl && (
        <ExposurePresetControl value={preset} onChange={controls.onPresetChange} />
      )}
      <View className='flex-row items-center gap-3'>
        <Icon name='aperture-outline' size={26} />
        <View className='flex-1'>
          <AppText variant='heading'>
            {exposure ? formatExposure(exposure) : t('camera.waiting')}
          </AppText>
          <AppText variant='detail' color='muted'>
            {hasManualControl ? t(`camera.presetHints.${preset}`) : t('camera.noManualControl')}
          </AppText>
        </View>
      </View>
      {canFocus && (
        <FocusSweepControl
          focusSweep={controls.focusSweep}
          onStart={controls.onStartFocus}
          onCancel={controls.onCancelFocus}
        />
      )}
      <CameraNotice {...controls} />
    </View>
  )
}
