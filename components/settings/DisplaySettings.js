import { useTranslation } from 'react-i18next'
import SettingChoice from './SettingChoice'
import SettingsSection from './SettingsSection'

export default function DisplaySettings({ settings, onChange }) {
  const { t } = useTranslation()

  function getChoiceProps(name) {
    return { name, value: settings[name], onChange: (value) => onChange({ [name]: value }) }
  }

  return (
    <SettingsSection title={t('settings.display')}>
      <SettingChoice
        values={['off', 'on', 'auto']}
        hint={t('settings.nightModeHint')}
        {...getChoiceProps('nightMode')}
      />
      <SettingChoice
        values={['auto', 'portrait', 'landscape']}
        hint={t('settings.orientationHint')}
        {...getChoiceProps('screenOrientation')}
      />
      <SettingChoice values={['decimal', 'sexagesimal']} {...getChoiceProps('angleUnit')} />
      <SettingChoice values={['meters', 'feet']} {...getChoiceProps('lengthUnit')} />
    </SettingsSection>
  )
}
