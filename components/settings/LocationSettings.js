import { useTranslation } from 'react-i18next'
import { formatTime } from '../../utils/formatTime'
import Button from '../Button'
import GpsButton from './GpsButton'
import LocationSummary from './LocationSummary'
import SettingChoice from './SettingChoice'
import SettingsSection from './SettingsSection'

export default function LocationSettings({
  settings,
  site,
  timeMs,
  gps,
  onChange,
  onTypeLocation,
}) {
  const { t } = useTranslation()
  const { locationSource, timeSource } = settings

  // The source becomes `manual` only when the form is saved.
  function handleSourceChange(source) {
    if (source === 'manual') onTypeLocation()
    else onChange({ locationSource: source })
  }

  return (
    <SettingsSection title={t('settings.locationAndTime')}>
      <LocationSummary site={site} settings={settings} gpsStatus={gps.status} />
      <SettingChoice
        name='locationSource'
        values={['gps', 'manual']}
        value={locationSource}
        onChange={handleSourceChange}
      >
        {locationSource === 'gps' ? (
          <GpsButton gps={gps} />
        ) : (
          <Button
            label={t('settings.editLocation')}
            icon='create-outline'
            onPress={onTypeLocation}
          />
        )}
      </SettingChoice>
      <SettingChoice
        name='timeSource'
        values={['device', 'gps']}
        value={timeSource}
        hint={t('settings.currentTime', {
          time: formatTime(timeMs),
          date: formatTime(timeMs, 'weekdayDate'),
        })}
        onChange={(source) => onChange({ timeSource: source })}
      >
        {timeSource === 'gps' && locationSource === 'manual' && <GpsButton gps={gps} />}
      </SettingChoice>
    </SettingsSection>
  )
}
