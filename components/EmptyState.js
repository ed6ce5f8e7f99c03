import { View } from 'react-native'
import AppText from './AppText'
import Icon from './Icon'
import ScrollArea from './ScrollArea'

/** Fills an area that has nothing to show yet, and offers the next step as `children`. */
export default function EmptyState({ icon, title, message, children }) {
  return (
    <ScrollArea className='grow items-center justify-center gap-3 p-6'>
      <View className='h-16 w-16 items-center justify-center rounded-full bg-accentTint'>
        <Icon name={icon} size={32} color='accent' />
      </View>
      <AppText role='heading' variant='title' className='text-center'>
        {title}
      </AppText>
      <AppText color='muted' className='max-w-md text-center'>
        {message}
      </AppText>
      {children && <View className='mt-2 w-full max-w-xs gap-2'>{children}</View>}
    </ScrollArea>
  )
}
