import { eachHourOfInterval } from 'date-fns'
import { useId } from 'react'
import Svg, { Circle, ClipPath, Defs, G, Line, Path, Rect, Text } from 'react-native-svg'
import { formatTime } from '../../utils/formatTime'

const LABEL_FONT_SIZE = 12
const AXIS_HEIGHT = 18
const MIN_LABEL_SPACING_PX = 52
const HOUR_STEPS = [1, 2, 3, 4, 6, 12]
// Slightly past the zenith, so that the marker of an overhead target is not cut off.
const TOP_ALTITUDE_DEG = 97
const GOOD_ALTITUDE_DEG = 25
// The sky's brightness in each band of `night.bands`.
const BAND_OPACITIES = { day: 0.8, civil: 0.56, nautical: 0.38, astronomical: 0.2, night: 0 }

function listHourTicks({ startMs, endMs }, width) {
  const hours = eachHourOfInterval({ start: startMs, end: endMs })
  const pxPerHour = width / hours.length
  const step = HOUR_STEPS.find((hourCount) => hourCount * pxPerHour >= MIN_LABEL_SPACING_PX)
  return hours.filter((hour) => hour.getHours() % step === 0).map((hour) => hour.getTime())
}

/** A target's altitude across tonight's twilight and darkness, with a marker at `timeMs`. */
export default function AltitudeCurveSVG({ visibility, width, height, colors }) {
  const clipId = useId()
  const { night, curve, position, timeMs } = visibility
  const horizonY = height - AXIS_HEIGHT
  const getX = (ms) => ((ms - night.startMs) / (night.endMs - night.startMs)) * width
  const getY = (altitudeDeg) => horizonY * (1 - altitudeDeg / TOP_ALTITUDE_DEG)

  const line = `M${curve.map((point) => `${getX(point.timeMs)} ${getY(point.altitudeDeg)}`).join('L')}`
  const ticks = listHourTicks(night, width).filter(
    (tickMs) => Math.min(getX(tickMs), width - getX(tickMs)) > MIN_LABEL_SPACING_PX / 3
  )
  const goodY = getY(GOOD_ALTITUDE_DEG)
  const nowX = getX(timeMs)
  const isNowInSpan = nowX >= 0 && nowX <= width
  const labelProps = { fontSize: LABEL_FONT_SIZE, fill: colors.muted }

  return (
    <Svg width={width} height={height}>
      <Defs>
        <ClipPath id={clipId}>
          <Rect width={width} height={horizonY} rx={10} />
        </ClipPath>
      </Defs>

      <G clipPath={`url(#${clipId})`}>
        {/* Sky brightness */}
        <Rect width={width} height={horizonY} fill={colors.frame} />
        {night.bands.map((band) => (
          <Rect
            key={band.startMs}
            x={getX(band.startMs)}
            width={getX(band.endMs) - getX(band.startMs)}
            height={horizonY}
            fill={colors.faint}
            fillOpacity={BAND_OPACITIES[band.kind]}
          />
        ))}

        {/* Altitude */}
        <Line x2={width} y1={goodY} y2={goodY} stroke={colors.faint} strokeDasharray={[3, 4]} />
        <Path d={`${line}V${horizonY}H0z`} fill={colors.accent} fillOpacity={0.18} />
        <Path d={line} fill='none' stroke={colors.accent} strokeWidth={2} strokeLinejoin='round' />
      </G>
      <Rect
        x={0.5}
        y={0.5}
        width={width - 1}
        height={horizonY - 1}
        rx={10}
        fill='none'
        stroke={colors.hairline}
      />

      {/* Now */}
      {isNowInSpan && (
        <G>
          <Line x1={nowX} x2={nowX} y2={horizonY} stroke={colors.foreground} strokeOpacity={0.5} />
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
        </G>
      )}

      {/* Axes */}
      <Text x={width - 6} y={goodY - 4} textAnchor='end' {...labelProps}>
        {`${GOOD_ALTITUDE_DEG}°`}
      </Text>
      {ticks.map((tickMs) => (
        <Text key={tickMs} x={getX(tickMs)} y={height - 3} textAnchor='middle' {...labelProps}>
          {formatTime(tickMs)}
        </Text>
      ))}
    </Svg>
  )
}
