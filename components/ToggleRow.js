import { View } from 'react-native'
import AppText from './AppText'
import Icon from './Icon'
import Touchable from './Touchable'

/** A labelled switch. The whole row is the touch target, and a tick marks "on" without color. */
export default function ToggleRow({ label, hint, value, onChange, disabled = false }) {
  const trackClasses = value
    ? 'items-end border-primaryBorder bg-primary'
    : 'items-start border-controlBorder bg-control'

  return (
    <Touchable
      role='switch'
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className='flex-row items-center gap-4'
    >
      <View className='flex-1'>
        <AppText variant='heading' color={disabled ? 'muted' : 'foreground'}>
          {label}
        </AppText>
        {hint && (
          <AppText variant='detail' color='muted'>
            {hint}
          </AppText>
        )}
      </View>
      <View className={`h-9 w-16 justify-center rounded-full border px-1 ${trackClasses}`}>
        <View
          className={`h-7 w-7 items-center justify-center rounded-full border-2 ${value ? 'border-foreground bg-foreground' : 'border-muted bg-transparent'}`}
        >
          {value && <Icon name='checkmark' size={18} color='frame' />}
        </View>
      </View>
    </Touchable>
  )
}
