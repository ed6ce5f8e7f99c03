import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { useTheme } from '../theme/useTheme'
import AppText from './AppText'
import Icon from './Icon'
import Touchable from './Touchable'

const FADE = { duration: 200 }
const HIGHLIGHT_SHAPE = { position: 'absolute', width: 44, height: 40, borderRadius: 12 }
const EDGE_BAR_SHAPE = {
  position: 'absolute',
  left: 2,
  top: 8,
  width: 3,
  height: 24,
  borderRadius: 2,
}

/** One labelled destination of the side rail or bottom bar. */
export default function RailTab({ label, icon, isSelected, hasEdgeBar, onPress }) {
  const { colors } = useTheme()
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isSelected ? 1 : 0, FADE) }))
  const color = isSelected ? 'foreground' : 'muted'

  return (
    <Touchable
      role='tab'
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={{ flex: 1, maxHeight: 104 }}
      className='justify-center'
    >
      <View className='items-center'>
        <Animated.View
          style={[HIGHLIGHT_SHAPE, { backgroundColor: colors.highlight }, fadeStyle]}
        />
        {hasEdgeBar && (
          <Animated.View
            style={[EDGE_BAR_SHAPE, { backgroundColor: colors.foreground }, fadeStyle]}
          />
        )}
        <View className='h-10 justify-center'>
          <Icon name={icon} size={26} color={color} />
        </View>
        <AppText
          variant='caption'
          color={color}
          maxFontSizeMultiplier={1.3}
          className={isSelected ? 'font-bold' : 'font-normal'}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  )
}
