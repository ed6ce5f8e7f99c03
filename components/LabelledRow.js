import { View } from 'react-native'
import { useViewport } from '../theme/useViewport'
import AppText from './AppText'

/** A label and hint with their control: side by side in landscape, stacked in portrait. */
export default function LabelledRow({ label, hint, children }) {
  const { isLandscape } = useViewport()

  return (
    <View className={isLandscape ? 'flex-row items-center gap-4' : 'gap-2'}>
      <View className={isLandscape ? 'w-2/5' : ''}>
        <AppText variant='heading'>{label}</AppText>
        {hint && (
          <AppText variant='detail' color='muted'>
            {hint}
          </AppText>
        )}
      </View>
      <View className={isLandscape ? 'flex-1 gap-2' : 'gap-2'}>{children}</View>
    </View>
  )
}
