import { View } from 'react-native'
import AppText from '../AppText'
import BusyDots from '../BusyDots'
import Icon from '../Icon'
import IconRow from '../IconRow'
import Panel from '../Panel'

const SUCCESS = { icon: 'checkmark-circle', color: 'accent' }
const WARNING = { icon: 'warning-outline', color: 'warning' }
const STATUS_STYLES = {
  granted: SUCCESS,
  fixed: SUCCESS,
  denied: WARNING,
  noFix: WARNING,
  locating: { icon: null, color: 'foreground' },
}

/** Explains why the app needs a permission and, once `statusText` is given, how the request went. */
export default function PermissionPanel({ icon, title, reason, status, statusText, children }) {
  const statusStyle = STATUS_STYLES[status]

  return (
    <Panel className='gap-3'>
      <IconRow icon={icon} title={title} detail={reason}>
        {statusText && (
          <View role='status' className='mt-1 flex-row items-center gap-2'>
            {statusStyle.icon ? (
              <Icon name={statusStyle.icon} size={18} color={statusStyle.color} />
            ) : (
              <BusyDots />
            )}
            <AppText variant='label' color={statusStyle.color} className='flex-1'>
              {statusText}
            </AppText>
          </View>
        )}
      </IconRow>
      {children}
    </Panel>
  )
}
