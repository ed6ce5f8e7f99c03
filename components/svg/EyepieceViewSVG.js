import { useId } from 'react'
import Svg, { Circle, Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg'
import { clampToRange } from '../../utils/numbers'
import MoonPhaseShape from './MoonPhaseShape'

const FIELD_STROKE_WIDTH = 1.5
// A target smaller than this is drawn as a dot inside a marker ring.
const MIN_OUTLINE_RADIUS_PX = 3
const MARKER_RADIUS_PX = 7
// These brighten toward a core; the other extended types are lit evenly.
const CONDENSED_TYPES = ['galaxy', 'globularCluster']

function getStarRadiusPx(magnitude, size) {
  return clampToRange((9.5 - magnitude) * 0.32, 0.6, 2.6) * Math.sqrt(size / 100)
}

function TargetOutline({ target, majorRadius, minorRadius, colors }) {
  const gradientId = useId()
  const isCondensed = CONDENSED_TYPES.includes(target.type)

  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={colors.accent} stopOpacity={isCondensed ? 0.95 : 0.3} />
          <Stop offset={0.35} stopColor={colors.accent} stopOpacity={isCondensed ? 0.4 : 0.25} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0.1} />
        </RadialGradient>
      </Defs>
      {/* The position angle runs from north through east, which is counterclockwise here. */}
      <Ellipse
        rx={minorRadius}
        ry={majorRadius}
        transform={`rotate(${-(target.positionAngleDeg ?? 90)})`}
        fill={`url(#${gradientId})`}
        stroke={colors.accent}
        strokeOpacity={0.7}
        strokeDasharray={target.type === 'openCluster' ? [2, 3] : undefined}
      />
    </>
  )
}

/** The target to scale against the eyepiece's field circle, among its real stars, north up. */
export default function EyepieceViewSVG({ target, view, size, colors }) {
  const { fovArcmin, spanArcmin, sizeArcmin, minorSizeArcmin, stars, moonPhase } = view
  const pxPerArcmin = (size - 2 * FIELD_STROKE_WIDTH) / spanArcmin
  const fieldRadius = (fovArcmin / 2) * pxPerArcmin
  const majorRadius = ((sizeArcmin ?? 0) / 2) * pxPerArcmin
  const minorRadius = minorSizeArcmin ? (minorSizeArcmin / 2) * pxPerArcmin : majorRadius
  const isPoint = majorRadius < MIN_OUTLINE_RADIUS_PX

  return (
    <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
      <Circle r={fieldRadius} fill={colors.frame} />

      {/* Target */}
      {moonPhase && <MoonPhaseShape phase={moonPhase} radius={majorRadius} colors={colors} />}
      {!moonPhase && !isPoint && (
        <TargetOutline
          target={target}
          majorRadius={majorRadius}
          minorRadius={minorRadius}
          colors={colors}
        />
      )}
      {isPoint && (
        <>
          <Circle r={MARKER_RADIUS_PX} fill={colors.accentTint} stroke={colors.accent} />
          <Circle r={2} fill={colors.foreground} />
        </>
      )}

      {/* Stars, with east to the left as on the sky */}
      {stars.map(({ eastArcmin, northArcmin, magnitude }, index) => (
        <Circle
          key={index}
          cx={-eastArcmin * pxPerArcmin}
          cy={-northArcmin * pxPerArcmin}
          r={getStarRadiusPx(magnitude, size)}
          fill={colors.foreground}
        />
      ))}

      <Circle
        r={fieldRadius}
        fill='none'
        stroke={colors.foreground}
        strokeWidth={FIELD_STROKE_WIDTH}
      />
    </Svg>
  )
}
