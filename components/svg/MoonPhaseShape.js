import { Circle, G, Path } from 'react-native-svg'

/**
 * The Moon's disk in its `phase`, centered on the origin of the enclosing Svg, north up.
 * The terminator is half an ellipse whose width follows the illuminated fraction.
 */
export default function MoonPhaseShape({ phase, radius, colors }) {
  const { illuminatedFraction, isWaxing } = phase
  const terminatorRadius = radius * Math.abs(2 * illuminatedFraction - 1)
  const limbSweep = isWaxing ? 1 : 0
  const terminatorSweep = illuminatedFraction > 0.5 ? limbSweep : 1 - limbSweep
  const limb = `A${radius} ${radius} 0 0 ${limbSweep} 0 ${radius}`
  const terminator = `A${terminatorRadius} ${radius} 0 0 ${terminatorSweep} 0 ${-radius}`

  return (
    <G>
      <Circle r={radius} fill={colors.faint} fillOpacity={0.6} />
      <Path d={`M0 ${-radius}${limb}${terminator}z`} fill={colors.muted} />
    </G>
  )
}
