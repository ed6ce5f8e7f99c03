import Svg, { Circle, G, Path } from 'react-native-svg'
import SkyLabel from './SkyLabel'

const RETICLE_TICKS = 'M9 0H29M-9 0H-29M0 9V29M0 -9V-29'

/** Rings on matched stars, a reticle on the chosen star, and names. See `buildAlignOverlay`. */
export default function AlignOverlaySVG({ overlay, width, height, colors }) {
  return (
    <Svg width={width} height={height} fill='none'>
      <Path d={overlay.matchPath} stroke={colors.accent} strokeOpacity={0.5} />
      {overlay.stars.map(({ id, x, y, isSelected }) =>
        isSelected ? (
          <G key={id} transform={`translate(${x} ${y})`} stroke={colors.accent} strokeWidth={3}>
            <Circle r={17} />
            <Path d={RETICLE_TICKS} strokeLinecap='round' />
          </G>
        ) : (
          <Circle key={id} cx={x} cy={y} r={9} stroke={colors.accent} strokeWidth={1.5} />
        )
      )}
      {overlay.labels.map((label) => (
        <SkyLabel
          key={label.id}
          label={label}
          color={label.isSelected ? colors.accent : colors.foreground}
          haloColor={colors.frame}
          fontWeight={label.isSelected ? 'bold' : 'normal'}
        />
      ))}
    </Svg>
  )
}
