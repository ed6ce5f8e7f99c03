import { useTranslation } from 'react-i18next'
import Button from '../Button'
import SystemPromptButton from '../SystemPromptButton'

/** The one action that leads to a GPS fix from the current permission. */
export default function GpsButton({ gps }) {
  const { t } = useTranslation()

  if (gps.permission === 'denied') {
    return (
      <SystemPromptButton
        label={t('settings.openSystemSettings')}
        icon='settings-outline'
        onPress={gps.openSystemSettings}
      />
    )
  }
  if (gps.permission === 'undetermined') {
    return (
      <SystemPromptButton
        label={t('settings.allowLocation')}
        icon='navigate-outline'
        onPress={gps.requestFix}
      />
    )
  }
  return (
    <Button
      label={t('settings.updateFix')}
      icon='navigate-outline'
      isBusy={gps.status === 'locating'}
      onPress={gps.requestFix}
    />
  )
}
