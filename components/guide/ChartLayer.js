import { View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useTheme } from '../../theme/useTheme'
import ChartLayerSVG from '../svg/ChartLayerSVG'

const IDENTITY_TRANSFORM = { x: 0, y: 0, rotationRad: 0, scale: 1 }

/** Moves one drawing of the sky by transform. Its parent's top left corner is the crosshair. */
export default function ChartLayer({ layer, motion }) {
  const { colors } = useTheme()
  // The worklet captures only the id, so the path data is not copied to the UI thread.
  const { id, bounds } = layer

  const motionStyle = useAnimatedStyle(() => {
    const { x, y, rotationRad, scale } = motion.get().layerTransforms[id] ?? IDENTITY_TRANSFORM
    return {
      transform: [{ translateX: x }, { translateY: y }, { rotate: `${rotationRad}rad` }, { scale }],
    }
  })

  return (
    <Animated.View testID='chart-layer' style={[{ position: 'absolute' }, motionStyle]}>
      <View style={{ position: 'absolute', left: bounds.left, top: bounds.top }}>
        <ChartLayerSVG layer={layer} colors={colors} />
      </View>
    </Animated.View>
  )
}
