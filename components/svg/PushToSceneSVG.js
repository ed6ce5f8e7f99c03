import { StyleSheet } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'

// Orion at 8 units a degree, as [x, y, radius].
const STARS = [
  [222, 41, 5],
  [262, 21, 2.5],
  [282, 49, 3.5],
  [250, 116, 3.2],
  [260, 110, 3.2],
  [269, 102, 3],
  [236, 177, 3.2],
  [303, 166, 5],
]
const FIGURE_PATH = 'M236 177L250 116L222 41L262 21L282 49L269 102L303 166M250 116L269 102'
const NEBULA_MARKER_PATH = 'M264 135l10 10l-10 10l-10 -10Z'
const PUSH_PATH = 'M182 212Q192 158 246 147'

/** A dotted path from the middle of its parent's lower edge to the Orion Nebula. */
export default function PushToSceneSVG({ colors }) {
  return (
    <Svg
      width='100%'
      height='100%'
      viewBox='0 0 360 220'
      preserveAspectRatio='xMidYMax meet'
      style={StyleSheet.absoluteFill}
      fill='none'
      aria-hidden
    >
      <Path d={FIGURE_PATH} stroke={colors.faint} strokeWidth={1.5} />
      {STARS.map(([x, y, radius]) => (
        <Circle key={x} cx={x} cy={y} r={radius} fill={colors.foreground} />
      ))}
      <Path
        d={PUSH_PATH}
        stroke={colors.accent}
        strokeWidth={3.5}
        strokeLinecap='round'
        strokeDasharray='1 9'
      />
      <Path d={NEBULA_MARKER_PATH} stroke={colors.accent} strokeWidth={3} strokeLinejoin='round' />
    </Svg>
  )
}
