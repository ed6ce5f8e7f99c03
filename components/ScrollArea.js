import { ScrollView } from 'react-native'
import { useTheme } from '../theme/useTheme'
import { FieldScrollingContext, useFieldScrolling } from './useFieldScrolling'

/**
 * A vertical scroll view that keeps its focused TextField visible. `className` styles its content.
 * The scrollbar cannot be made red.
 */
export default function ScrollArea({ className = 'gap-3 p-3', ...scrollViewProps }) {
  const { isNight } = useTheme()
  const fieldScrolling = useFieldScrolling()

  return (
    <FieldScrollingContext value={fieldScrolling.keepInView}>
      <ScrollView
        contentContainerClassName={className}
        keyboardShouldPersistTaps='handled'
        showsVerticalScrollIndicator={!isNight}
        overScrollMode='never'
        {...fieldScrolling.scrollViewProps}
        {...scrollViewProps}
      />
    </FieldScrollingContext>
  )
}
