import { useTranslation } from 'react-i18next'
import IconRow from '../IconRow'
import Notice from '../Notice'
import Panel from '../Panel'
import SystemPromptButton from '../SystemPromptButton'
import ToggleRow from '../ToggleRow'

const PERMISSION_ERRORS = ['notificationsNeeded', 'notificationsDenied']

/** The "Keep solving in background" switch, or why the app must stay open on this phone. */
export default function BackgroundPanel({
  isSupported,
  isOn,
  error,
  onChange,
  onAllowNotifications,
}) {
  const { t } = useTranslation()

  if (!isSupported) {
    return (
      <Panel>
        <IconRow
          icon='phone-portrait-outline'
          tone='neutral'
          title={t('connections.background.keepOpenTitle')}
          detail={t('connections.background.keepOpen')}
        />
      </Panel>
    )
  }

  return (
    <Panel isSelected={isOn} className='gap-3'>
      <ToggleRow
        label={t('connections.background.label')}
        hint={isOn ? t('connections.background.onHint') : t('connections.background.offHint')}
        value={isOn}
        onChange={onChange}
      />
      {error && <Notice message={t(`connections.background.errors.${error}`)} />}
      {PERMISSION_ERRORS.includes(error) && (
        <SystemPromptButton
          label={t(`connections.background.actions.${error}`)}
          icon='notifications-outline'
          variant='primary'
          onPress={onAllowNotifications}
        />
      )}
    </Panel>
  )
}
