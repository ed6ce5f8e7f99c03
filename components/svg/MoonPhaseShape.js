import { Circle, Ellipse, G, Path } from 'react-native-svg'
import { getLitSidePath } from './getLitSidePath'

// The large maria as ellipses on a disk of radius 100.
const MARIA = [
  { cx: -62, cy: -8, rx: 24, ry: 42 },
  { cx: -26, cy: -50, rx: 28, ry: 23 },
  { cx: -30, cy: 32, rx: 20, ry: 16 },
  { cx: 24, cy: -44, rx: 17, ry: 17 },
  { cx: 46, cy: -14, rx: 21, ry: 19 },
  { cx: 70, cy: 16, rx: 12, ry: 18 },
  { cx: 79, cy: -30, rx: 9, ry: 13 },
]

/** The Moon's disk in its `phase`, centered on the origin of the enclosing Svg, north up. */
export default function MoonPhaseShape({ phase, radius, colors }) {
  const { illuminatedFraction, isWaxing } = phase
  const litSide = getLitSidePath({ illuminatedFraction, isLitFromWest: isWaxing })

  return (
    <G transform={`scale(${radius / 100})`}>
      <Circle r={100} fill={colors.faint} fillOpacity={0.55} />
      <Path d={litSide} fill={colors.foreground} fillOpacity={0.7} />
      <G fill={colors.frame} opacity={0.22}>
        {MARIA.map((mare) => (
          <Ellipse key={mare.cx} {...mare} />
        ))}
      </G>
    </G>
  )
}
