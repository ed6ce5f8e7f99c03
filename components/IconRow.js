import { View } from 'react-native'
import AppText from './AppText'
import Icon from './Icon'

/** A round icon beside a bold title and a detail line. `children` follow the detail line. */
export default function IconRow({ icon, title, detail, children }) {
  return (
    <View className='flex-row gap-3'>
      <View className='h-11 w-11 items-center justify-center rounded-full bg-accentTint'>
        <Icon name={icon} size={22} color='accent' />
      </View>
      <View className='flex-1 justify-center'>
        <AppText variant='heading'>{title}</AppText>
        <AppText variant='detail' color='muted'>
          {detail}
        </AppText>
        {children}
      </View>
    </View>
  )
}
