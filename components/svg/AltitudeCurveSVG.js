import { StyleSheet } from 'react-native'
import Svg, { Circle, Line, Path, Rect, Text } from 'react-native-svg'
import { MIN_GOOD_ALTITUDE_DEG } from '../../sky/bestTonight'

// Slightly past the zenith, so that the marker of an overhead target is not cut off.
const TOP_ALTITUDE_DEG = 97
const LABEL_MARGIN = 8
const LABEL_CENTER_FRACTION = 0.05
// The sky's brightness in each band of `night.bands`.
const BAND_OPACITIES = { day: 0.62, civil: 0.46, nautical: 0.32, astronomical: 0.18, night: 0 }

/** A target's altitude across tonight's twilight and darkness, with a marker at the present. */
export default function AltitudeCurveSVG({ visibility, hasThreshold, width, height, colors }) {
  const { night, curve, position, timeMs } = visibility
  const getX = (ms) => ((ms - night.startMs) / (night.endMs - night.startMs)) * width
  const getY = (altitudeDeg) => height * (1 - altitudeDeg / TOP_ALTITUDE_DEG)

  const points = curve.map((point) => `${getX(point.timeMs)} ${getY(point.altitudeDeg)}`)
  const line = `M${points.join('L')}`
  const thresholdY = getY(MIN_GOOD_ALTITUDE_DEG)
  const nowX = getX(timeMs)
  // The threshold's label goes at the end where the curve is farther from it.
  const getLabelGap = ({ altitudeDeg }) => Math.abs(getY(altitudeDeg) - thresholdY + LABEL_MARGIN)
  const labelIndex = Math.floor(curve.length * LABEL_CENTER_FRACTION)
  const isLabelLeft =
    getLabelGap(curve[labelIndex]) > getLabelGap(curve[curve.length - 1 - labelIndex])

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      {/* Sky brightness */}
      {night.bands.map((band) => (
        <Rect
          key={band.startMs}
          x={getX(band.startMs)}
          width={getX(band.endMs) - getX(band.startMs)}
          height={height}
          fill={colors.faint}
          fillOpacity={BAND_OPACITIES[band.kind]}
        />
      ))}

      {/* Threshold */}
      {hasThreshold && (
        <>
          <Line
            x2={width}
            y1={thresholdY}
            y2={thresholdY}
            stroke={colors.faint}
            strokeDasharray={[3, 4]}
          />
          <Text
            x={isLabelLeft ? LABEL_MARGIN : width - LABEL_MARGIN}
            y={thresholdY - LABEL_MARGIN / 2}
            textAnchor={isLabelLeft ? 'start' : 'end'}
            fontSize={12}
            fill={colors.muted}
          >
            {`${MIN_GOOD_ALTITUDE_DEG}°`}
          </Text>
        </>
      )}

      {/* Altitude. The bottom edge is the horizon. */}
      <Path d={`${line}V${height}H0z`} fill={colors.accent} fillOpacity={0.18} />
      <Path d={line} fill='none' stroke={colors.accent} strokeWidth={2} strokeLinejoin='round' />

      {/* The present */}
      <Line x1={nowX} x2={nowX} y2={height} stroke={colors.foreground} strokeOpacity={0.5} />
      {position.altitudeDeg >= 0 && (
        <Circle
          cx={nowX}
          cy={getY(position.altitudeDeg)}
          r={6}
          fill={colors.foreground}
          stroke={colors.frame}
          strokeWidth={2}
        />
      )}
    </Svg>
  )
}
