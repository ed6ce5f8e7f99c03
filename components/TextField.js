import { TextInput, View } from 'react-native'
import { useTheme } from '../theme/useTheme'
import AppText from './AppText'
import Icon from './Icon'

/**
 * A labelled input with its hint or error. `keypad` is `text`, `number` (unsigned) or
 * `coordinate` (signs and separators too). With `isLabelHidden`, the label is only announced.
 */
export default function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon,
  unit,
  keypad = 'text',
  ...inputProps
}) {
  const { colors } = useTheme()

  return (
    <View className='gap-1'>
      {!isLabelHidden && <AppText variant='label'>{label}</AppText>}
      <View
        className={`flex-row items-center gap-2 rounded-xl border bg-dialog px-3 ${error ? 'border-danger' : 'border-faint'}`}
      >
        {icon && <Icon name={icon} color='muted' />}
        <TextInput
          aria-label={label}
          inputMode={keypad === 'number' ? 'decimal' : 'text'}
          placeholderTextColor={colors.muted}
          className='min-h-12 min-w-0 flex-1 text-base text-foreground'
          {...inputProps}
        />
        {unit && <AppText color='muted'>{unit}</AppText>}
      </View>
      {(error || hint) && (
        <AppText
          role={error ? 'alert' : undefined}
          variant='detail'
          color={error ? 'danger' : 'muted'}
        >
          {error || hint}
        </AppText>
      )}
    </View>
  )
}
