import Svg, { Path } from 'react-native-svg'

const ROTATIONS_DEG = { up: 0, right: 90, down: 180, left: 270 }
const ARROW = 'M0 -21L18 -1H7V21H-7V-1H-18Z'

/** The way to push: solid on a solved position, hollow on an estimated one. */
export default function CueArrowSVG({ direction, isEstimated, size, color }) {
  return (
    <Svg width={size} height={size} viewBox='-24 -24 48 48'>
      <Path
        d={ARROW}
        transform={`rotate(${ROTATIONS_DEG[direction]})`}
        fill={isEstimated ? 'none' : color}
        stroke={color}
        strokeWidth={3}
        strokeLinejoin='round'
      />
    </Svg>
  )
}
