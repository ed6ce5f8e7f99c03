import { useState } from 'react'
import { View } from 'react-native'
import { useTheme } from '../theme/useTheme'
import MarkSVG from './svg/MarkSVG'
import PushToSceneSVG from './svg/PushToSceneSVG'
import StarFieldSVG from './svg/StarFieldSVG'

const MIN_SCENE_HEIGHT = 72

/** The mark on a star field that takes up spare height. Stars behind text would read as dots. */
export default function StarryMark({ size }) {
  const { colors } = useTheme()
  const [spareHeight, setSpareHeight] = useState(0)

  return (
    <View className='grow items-center justify-end self-stretch overflow-hidden'>
      <StarFieldSVG color={colors.foreground} />
      <View
        className='max-h-64 grow self-stretch'
        onLayout={({ nativeEvent }) => setSpareHeight(nativeEvent.layout.height)}
      >
        {spareHeight >= MIN_SCENE_HEIGHT && <PushToSceneSVG colors={colors} />}
      </View>
      <View className='rounded-full bg-page'>
        <MarkSVG size={size} colors={colors} />
      </View>
    </View>
  )
}
