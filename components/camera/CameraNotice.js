import { useTranslation } from 'react-i18next'
import Notice from '../Notice'

/** The camera's most pressing problem and its remedy, or nothing. Props: `useCameraControls`. */
export default function CameraNotice({
  isInterrupted,
  hasFallenBack,
  exposureAdvice,
  canFocus,
  onPresetChange,
  onRetryManual,
}) {
  const { t } = useTranslation()

  if (isInterrupted) return <Notice message={t('camera.interrupted')} />
  if (hasFallenBack) {
    const action = { label: t('general.retry'), onPress: onRetryManual }
    return <Notice message={t('camera.fallenBack')} action={action} />
  }
  if (!exposureAdvice) return null

  const { problem, suggestedPreset } = exposureAdvice
  if (problem === 'outOfFocus') {
    return <Notice message={t(canFocus ? 'camera.blurred' : 'camera.blurredWithoutFocus')} />
  }
  if (!suggestedPreset) return <Notice message={t(`camera.adviceWithoutPreset.${problem}`)} />
  return (
    <Notice
      message={t(`camera.advice.${problem}`)}
      action={{
        label: t('camera.usePreset', { preset: t(`camera.presets.${suggestedPreset}`) }),
        onPress: () => onPresetChange(suggestedPreset),
      }}
    />
  )
}
