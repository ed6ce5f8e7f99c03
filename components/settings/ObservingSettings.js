import { useTranslation } from 'react-i18next'
import AppText from '../AppText'
import ExposurePresetControl from '../camera/ExposurePresetControl'
import LabelledRow from '../LabelledRow'
import MagnitudeLimitButton from '../MagnitudeLimitButton'
import SettingsSection from './SettingsSection'

export default function ObservingSettings({ settings, hasManualExposure, onChange }) {
  const { t } = useTranslation()
  const { magLimit, exposurePreset } = settings

  return (
    <SettingsSection title={t('settings.observing')}>
      <LabelledRow label={t('settings.magnitudeLimit')} hint={t('settings.magnitudeLimitHint')}>
        <MagnitudeLimitButton
          magLimit={magLimit}
          onChange={(value) => onChange({ magLimit: value })}
        />
      </LabelledRow>
      <LabelledRow
        label={t('camera.preset')}
        hint={hasManualExposure && t(`camera.presetHints.${exposurePreset}`)}
      >
        {hasManualExposure ? (
          <ExposurePresetControl
            value={exposurePreset}
            onChange={(value) => onChange({ exposurePreset: value })}
          />
        ) : (
          <AppText color='muted'>{t('camera.noManualControl')}</AppText>
        )}
      </LabelledRow>
    </SettingsSection>
  )
}
