import { View } from 'react-native'
import AppText from './AppText'
import Plate from './Plate'

/** A state with its detail line and advice. The dot is solid when `isGood`, otherwise hollow. */
export default function StatusPlate({ title, detail, advice, isGood }) {
  const dotClasses = isGood ? 'border-accent bg-accent' : 'border-warning bg-transparent'

  return (
    <Plate testID='status' className='max-w-full self-start px-4 py-2'>
      <View className='flex-row items-center gap-2'>
        <View className={`h-3.5 w-3.5 rounded-full border-2 ${dotClasses}`} />
        <AppText role='heading' aria-live='polite' variant='heading' className='shrink'>
          {title}
        </AppText>
      </View>
      {advice && <AppText variant='detail'>{advice}</AppText>}
      {detail && (
        <AppText variant='detail' color='muted'>
          {detail}
        </AppText>
      )}
    </Plate>
  )
}
