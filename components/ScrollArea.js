import { ScrollView } from 'react-native'
import { useTheme } from '../theme/useTheme'

/** A vertical scroll view. `className` styles its content. The scrollbar cannot be made red. */
export default function ScrollArea({ className = 'gap-3 p-3', ...scrollViewProps }) {
  const { isNight } = useTheme()

  return (
    <ScrollView
      contentContainerClassName={className}
      keyboardShouldPersistTaps='handled'
      showsVerticalScrollIndicator={!isNight}
      overScrollMode='never'
      {...scrollViewProps}
    />
  )
}
