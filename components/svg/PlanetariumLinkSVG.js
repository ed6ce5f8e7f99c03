import Svg, { Circle, G, Path, Rect } from 'react-native-svg'
import { useTheme } from '../../theme/useTheme'

// Cassiopeia on the laptop's screen, then some field stars, as [x, y, radius].
const STARS = [
  [206, 54, 1.8],
  [220, 70, 2.2],
  [238, 65, 2.4],
  [249, 82, 2.4],
  [266, 62, 2.2],
  [208, 98, 1],
  [232, 102, 1.2],
  [246, 48, 1],
  [296, 52, 1.2],
]

/** A telescope sending its position to a planetarium on a laptop. It fills its parent's width. */
export default function PlanetariumLinkSVG({ height }) {
  const { colors } = useTheme()

  return (
    <Svg width='100%' height={height} viewBox='0 0 330 130' aria-hidden>
      <G fill='none' strokeWidth={2} strokeLinecap='round' strokeLinejoin='round'>
        {/* Dobsonian with the phone on its tube */}
        <G transform='rotate(38 52 80)'>
          <Rect
            x={37}
            y={4}
            width={30}
            height={104}
            rx={4}
            fill={colors.surface}
            stroke={colors.muted}
          />
          <Path d='M37 14h30M37 24h-8v8h8' stroke={colors.muted} />
          <Rect
            x={45}
            y={28}
            width={14}
            height={26}
            rx={3}
            fill={colors.frame}
            stroke={colors.accent}
          />
        </G>
        <Path d='M28 124l11-46h26l11 46M20 124h64' fill={colors.control} stroke={colors.muted} />
        <Circle cx={52} cy={80} r={9} fill={colors.surface} stroke={colors.muted} />

        {/* Wi-Fi */}
        <Path
          d='M127 64a14 14 0 0 1 0 20M138 54a28 28 0 0 1 0 40M149 44a42 42 0 0 1 0 60'
          stroke={colors.accent}
          strokeWidth={3}
        />

        {/* Laptop with the telescope's crosshair */}
        <Rect
          x={192}
          y={36}
          width={118}
          height={80}
          rx={6}
          fill={colors.frame}
          stroke={colors.muted}
        />
        <Rect
          x={180}
          y={116}
          width={142}
          height={8}
          rx={4}
          fill={colors.control}
          stroke={colors.muted}
        />
        <Path d='M206 54l14 16l18-5l11 17l17-20' stroke={colors.faint} strokeWidth={1} />
        {STARS.map(([x, y, radius]) => (
          <Circle key={x} cx={x} cy={y} r={radius} fill={colors.foreground} />
        ))}
        <Circle cx={284} cy={92} r={9} stroke={colors.accent} />
        <Path d='M284 77v10M284 97v10M269 92h10M289 92h10' stroke={colors.accent} />
      </G>
    </Svg>
  )
}
