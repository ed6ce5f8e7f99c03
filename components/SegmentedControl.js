import { View } from 'react-native'
import AppText from './AppText'
import Touchable from './Touchable'

/** One choice among a few `options` of `{ value, label }`. The segments wrap when space is short. */
export default function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role='radiogroup' aria-label={label} className='flex-row flex-wrap gap-1.5'>
      {options.map((option) => {
        const isSelected = option.value === value
        const fillClasses = isSelected
          ? 'border-primaryBorder bg-primary'
          : 'border-controlBorder bg-control'
        return (
          <Touchable
            key={option.value}
            role='radio'
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={{ flexGrow: 1 }}
            className={`items-center justify-center rounded-xl border-2 px-2 ${fillClasses}`}
          >
            <AppText variant='label'>{option.label}</AppText>
          </Touchable>
        )
      })}
    </View>
  )
}
