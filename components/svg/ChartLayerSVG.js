import Svg, { Path } from 'react-native-svg'
import SkyLabel from './SkyLabel'

/** One drawing of the sky from `buildChartLayer`: a few paths and labels, whatever the star count. */
export default function ChartLayerSVG({ layer, colors }) {
  const { left, top, right, bottom } = layer.bounds
  const width = right - left
  const height = bottom - top

  return (
    <Svg width={width} height={height} viewBox={`${left} ${top} ${width} ${height}`} fill='none'>
      <Path d={layer.constellationPath} stroke={colors.faint} />
      {layer.starPaths.map(({ diameter, path }) => (
        <Path
          key={diameter}
          d={path}
          stroke={diameter < 2 ? colors.muted : colors.foreground}
          strokeWidth={diameter}
          strokeLinecap='round'
        />
      ))}
      <Path d={layer.deepSkyPath} stroke={colors.muted} strokeOpacity={0.6} strokeDasharray='2 3' />
      <Path d={layer.bodyPath} stroke={colors.warning} strokeWidth={2} fill={colors.warningTint} />
      {layer.horizon && (
        <>
          <Path d={layer.horizon.groundPath} fill={colors.surface} fillOpacity={0.85} />
          <Path d={layer.horizon.linePath} stroke={colors.muted} strokeWidth={1.5} />
        </>
      )}
      {layer.labels.map((label) => (
        <SkyLabel
          key={`${label.x},${label.y}`}
          label={label}
          color={colors.muted}
          haloColor={colors.page}
        />
      ))}
    </Svg>
  )
}
