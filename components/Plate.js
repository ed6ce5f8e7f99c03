import { View } from 'react-native'

/** A dark translucent surface that floats over the camera picture or the sky chart. */
export default function Plate({ className = '', ...viewProps }) {
  return (
    <View className={`rounded-2xl border border-hairline bg-plate ${className}`} {...viewProps} />
  )
}
