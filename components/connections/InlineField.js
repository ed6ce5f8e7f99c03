import { View } from 'react-native'
import AppText from '../AppText'

/** A short label to the left of its control, which keeps a server's panel low. */
export default function InlineField({ label, children }) {
  return (
    <View className='flex-row gap-2'>
      <View className='h-12 min-w-14 justify-center'>
        <AppText variant='label' color='muted'>
          {label}
        </AppText>
      </View>
      <View className='flex-1'>{children}</View>
    </View>
  )
}
