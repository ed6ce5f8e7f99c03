import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { getCenteredStyle } from '../../theme/sharedStyles'
import { useTheme } from '../../theme/useTheme'
import AppText from '../AppText'
import TargetMarkerSVG from '../svg/TargetMarkerSVG'

const MARKER_SIZE = 32
const DOT_SIZE = 4
const DOT_FRACTIONS = [0, 0.2, 0.4, 0.6, 0.8, 1]
// The trail keeps this far from the eyepiece circle and from the marker.
const TRAIL_GAP = 24
const MIN_TRAIL_LENGTH = 30

function TrailDot({ fraction, motion, color }) {
  const positionStyle = useAnimatedStyle(() => {
    const { marker, eyepieceRadius } = motion.get()
    const start = eyepieceRadius + TRAIL_GAP
    const length = Math.hypot(marker.x, marker.y) - TRAIL_GAP - start
    return {
      opacity: length < MIN_TRAIL_LENGTH ? 0 : 1,
      transform: [
        { rotate: `${marker.bearingRad}rad` },
        { translateY: -(start + fraction * length) },
      ],
    }
  })
  const dotStyle = { borderRadius: DOT_SIZE / 2, backgroundColor: color }

  return <Animated.View style={[getCenteredStyle(DOT_SIZE), dotStyle, positionStyle]} />
}

/** The dotted trail to the target, its marker or off-chart pointer, and its name. */
export default function ChartTarget({ label, isLabelShown, motion }) {
  const { colors } = useTheme()

  const diamondStyle = useAnimatedStyle(() => {
    const { x, y, isOffChart } = motion.get().marker
    return { opacity: isOffChart ? 0 : 1, transform: [{ translateX: x }, { translateY: y }] }
  })
  const pointerStyle = useAnimatedStyle(() => {
    const { x, y, bearingRad, isOffChart } = motion.get().marker
    return {
      opacity: isOffChart ? 1 : 0,
      transform: [{ translateX: x }, { translateY: y }, { rotate: `${bearingRad}rad` }],
    }
  })
  const labelStyle = useAnimatedStyle(() => {
    const { labelX, labelY } = motion.get().marker
    return { transform: [{ translateX: labelX }, { translateY: labelY }] }
  })

  return (
    <>
      {DOT_FRACTIONS.map((fraction) => (
        <TrailDot key={fraction} fraction={fraction} motion={motion} color={colors.accent} />
      ))}
      <Animated.View style={[getCenteredStyle(MARKER_SIZE), diamondStyle]}>
        <TargetMarkerSVG size={MARKER_SIZE} color={colors.accent} />
      </Animated.View>
      <Animated.View style={[getCenteredStyle(MARKER_SIZE), pointerStyle]}>
        <TargetMarkerSVG size={MARKER_SIZE} color={colors.accent} isPointer />
      </Animated.View>
      <Animated.View style={[getCenteredStyle(label.width, label.height), labelStyle]}>
        {isLabelShown && (
          <AppText
            variant='label'
            color='accent'
            allowFontScaling={false}
            numberOfLines={1}
            className='self-center rounded bg-page'
            style={{ fontSize: label.fontSize }}
          >
            {label.text}
          </AppText>
        )}
      </Animated.View>
    </>
  )
}
