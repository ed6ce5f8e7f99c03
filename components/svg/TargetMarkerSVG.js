import Svg, { Path } from 'react-native-svg'

const DIAMOND = 'M0 -12L12 0L0 12L-12 0Z'
const POINTER = 'M0 -14L12 12L0 6L-12 12Z'

/** A diamond around the target, or with `isPointer` an upward arrowhead toward it. */
export default function TargetMarkerSVG({ size, color, isPointer = false }) {
  return (
    <Svg width={size} height={size} viewBox='-16 -16 32 32'>
      <Path
        d={isPointer ? POINTER : DIAMOND}
        fill={isPointer ? color : 'none'}
        stroke={color}
        strokeWidth={2.5}
        strokeLinejoin='round'
      />
    </Svg>
  )
}
