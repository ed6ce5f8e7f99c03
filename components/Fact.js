import { View } from 'react-native'
import AppText from './AppText'

/** A small label above a bold value, with an optional `note` below it. */
export default function Fact({ label, value, note, className = '' }) {
  return (
    <View accessible className={className}>
      <AppText variant='detail' color='muted'>
        {label}
      </AppText>
      <AppText variant='heading'>{value}</AppText>
      {note && (
        <AppText variant='caption' color='muted'>
          {note}
        </AppText>
      )}
    </View>
  )
}
