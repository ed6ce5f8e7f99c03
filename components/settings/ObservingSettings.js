import { useTranslation } from 'react-i18next'
import AppText from '../AppText'
import ExposurePresetControl from '../ExposurePresetControl'
import LabelledRow from '../LabelledRow'
import Stepper from '../Stepper'
import SettingsSection from './SettingsSection'

// From a small refractor in a city to a large Dobsonian at a dark site.
const MAGNITUDE_LIMITS = { min: 4, max: 16, step: 0.5 }

export default function ObservingSettings({ settings, hasManualExposure, onChange }) {
  const { t } = useTranslation()
  const { magLimit, exposurePreset } = settings

  return (
    <SettingsSection title={t('settings.observing')}>
      <LabelledRow label={t('settings.magnitudeLimit')} hint={t('settings.magnitudeLimitHint')}>
        <Stepper
          label={t('settings.magnitudeLimit')}
          value={magLimit}
          valueText={magLimit.toFixed(1)}
          onChange={(value) => onChange({ magLimit: value })}
          {...MAGNITUDE_LIMITS}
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
