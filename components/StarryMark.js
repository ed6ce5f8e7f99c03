import { View } from 'react-native'
import { useTheme } from '../theme/useTheme'
import MarkSVG from './svg/MarkSVG'
import StarFieldSVG from './svg/StarFieldSVG'

/** The mark on a star field that takes up spare height. Stars behind text would read as dots. */
export default function StarryMark({ size }) {
  const { colors } = useTheme()

  return (
    <View className='grow items-center justify-end self-stretch overflow-hidden'>
      <StarFieldSVG color={colors.foreground} />
      <View className='rounded-full bg-page'>
        <MarkSVG size={size} colors={colors} />
      </View>
    </View>
  )
}
