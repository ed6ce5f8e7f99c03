import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { getCenteredStyle } from '../../theme/sharedStyles'
import { useTheme } from '../../theme/useTheme'
import CrosshairSVG, { getCrosshairSize } from '../svg/CrosshairSVG'

/** The crosshair, drawn at its settled `radius` and scaled while the chart zooms toward it. */
export default function ChartCrosshair({ radius, appearance, caption, motion }) {
  const { colors } = useTheme()
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ scale: motion.get().eyepieceRadius / radius }],
  }))

  return (
    <Animated.View
      testID={`crosshair-${appearance}`}
      style={[getCenteredStyle(getCrosshairSize(radius)), zoomStyle]}
    >
      <CrosshairSVG
        radius={radius}
        appearance={appearance}
        caption={caption}
        color={appearance === 'centered' ? colors.accent : colors.foreground}
      />
    </Animated.View>
  )
}
