import { Pressable } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'

const PRESSED_SCALE = 0.95
const PRESS_SPRING = { duration: 120, dampingRatio: 0.8 }

/**
 * The base of every control: at least 48 points square, and it scales down while pressed.
 * `className` styles the control; `style` places it in its parent, for example `{ flex: 1 }`.
 */
export default function Touchable({ className = '', style, role = 'button', ...pressableProps }) {
  const scale = useSharedValue(1)
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))

  return (
    <Animated.View style={[style, scaleStyle]}>
      <Pressable
        role={role}
        className={`min-h-12 min-w-12 grow ${className}`}
        onPressIn={() => scale.set(withSpring(PRESSED_SCALE, PRESS_SPRING))}
        onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
        {...pressableProps}
      />
    </Animated.View>
  )
}
