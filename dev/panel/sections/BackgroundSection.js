import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { formatBackgroundStatus } from '../../../utils/formatBackgroundStatus'
import PanelButton from '../controls/PanelButton'
import SwitchRow from '../controls/SwitchRow'
import ValueRow from '../controls/ValueRow'

export default function BackgroundSection({ services: { background } }) {
  const { t } = useTranslation()
  const { isSupported, hasPermission, status } = useStore(background.stateStore)
  const notification = status && formatBackgroundStatus(t, status)

  return (
    <>
      <SwitchRow
        label='Foreground service (Android)'
        value={isSupported}
        onChange={(value) => background.stateStore.setState({ isSupported: value })}
      />
      <SwitchRow
        label='Notifications allowed'
        value={hasPermission}
        onChange={(value) => background.stateStore.setState({ hasPermission: value })}
      />
      <ValueRow
        label='Notification'
        value={notification ? `${notification.title} · ${notification.body}` : 'None'}
      />
      {notification && <PanelButton label='Stop' icon='stop' onPress={background.pressStop} />}
    </>
  )
}
