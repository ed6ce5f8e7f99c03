import { View } from 'react-native'
import AppText from './AppText'
import { getChoiceClasses } from './getChoiceClasses'
import Touchable from './Touchable'

/** One choice among a few `options` of `{ value, label }`. The segments wrap when space is short. */
export default function SegmentedControl({ label, options, value, onChange }) {
  const segmentStyle = options.length === 2 ? { flex: 1 } : { flexGrow: 1, flexShrink: 1 }

  return (
    <View role='radiogroup' aria-label={label} className='flex-row flex-wrap gap-1.5'>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.value}
            role='radio'
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={segmentStyle}
            className={`items-center justify-center px-2 ${getChoiceClasses(isSelected)}`}
          >
            <AppText variant='label' className='text-center'>
              {option.label}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}
