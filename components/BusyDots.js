import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'
import { useTheme } from '../theme/useTheme'

const DOT_DELAYS_MS = [0, 150, 300, 450]
const DOT_SHAPE = { width: 7, height: 7, borderRadius: 4 }

function BouncingDot({ delayMs }) {
  const { colors } = useTheme()
  const offset = useSharedValue(3)
  const bounceStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))

  useEffect(() => {
    offset.set(withDelay(delayMs, withRepeat(withTiming(-3, { duration: 450 }), -1, true)))
  }, [delayMs, offset])

  return <Animated.View style={[DOT_SHAPE, { backgroundColor: colors.foreground }, bounceStyle]} />
}

/** Shows that something is in progress. */
export default function BusyDots() {
  const { t } = useTranslation()

  return (
    <View
      role='progressbar'
      aria-label={t('general.busy')}
      className='h-6 flex-row items-center gap-1.5'
    >
      {DOT_DELAYS_MS.map((delayMs) => (
        <BouncingDot key={delayMs} delayMs={delayMs} />
      ))}
    </View>
  )
}
