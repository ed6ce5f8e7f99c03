import { View } from 'react-native'
import AppText from './AppText'
import Button from './Button'
import Icon from './Icon'

const SEVERITIES = {
  info: { icon: 'information-circle-outline', color: 'foreground', classes: 'bg-surface' },
  warning: { icon: 'warning-outline', color: 'warning', classes: 'bg-warningTint' },
  error: { icon: 'alert-circle-outline', color: 'danger', classes: 'bg-surface' },
}

/** A message that blocks nothing. `action` holds the props of an optional Button. */
export default function Notice({ message, severity = 'warning', action }) {
  const { icon, color, classes } = SEVERITIES[severity]

  return (
    <View
      role='alert'
      className={`flex-row items-center gap-2 rounded-xl border border-hairline p-2 pl-3 ${classes}`}
    >
      <Icon name={icon} color={color} />
      <AppText variant='detail' color={color} className='flex-1'>
        {message}
      </AppText>
      {action && <Button {...action} />}
    </View>
  )
}
