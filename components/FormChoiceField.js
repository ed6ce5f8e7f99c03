import { useController } from 'react-hook-form'
import { View } from 'react-native'
import AppText from './AppText'
import SegmentedControl from './SegmentedControl'

/** A labelled SegmentedControl bound to the field `name` of a react-hook-form `control`. */
export default function FormChoiceField({ control, name, label, hint, options }) {
  const { field } = useController({ control, name })

  return (
    <View className='gap-1'>
      <AppText variant='label'>{label}</AppText>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
      {hint && (
        <AppText variant='detail' color='muted'>
          {hint}
        </AppText>
      )}
    </View>
  )
}
