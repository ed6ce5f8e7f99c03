import { useId } from 'react'
import Svg, { Circle, Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg'
import { clampToRange } from '../../utils/numbers'
import MoonPhaseShape from './MoonPhaseShape'
import PlanetShape from './PlanetShape'

const FIELD_STROKE_WIDTH = 1.5
const ENLARGED_FIELD_FRACTION = 0.36
const MARKER_RADIUS_PX = 7
// Opacities at GLOW_OFFSETS from the center: a bright core, a shell or an even haze.
const GLOW_OFFSETS = [0, 0.35, 0.75, 1]
const CORE_GLOW = [0.95, 0.4, 0.2, 0.1]
const SHELL_GLOW = [0.25, 0.3, 0.8, 0.2]
const EVEN_GLOW = [0.3, 0.25, 0.16, 0.1]
const GLOWS = { galaxy: CORE_GLOW, globularCluster: CORE_GLOW, planetaryNebula: SHELL_GLOW }

function getStarRadiusPx(magnitude, size) {
  return clampToRange((9.5 - magnitude) * 0.32, 0.6, 2.6) * Math.sqrt(size / 100)
}

function TargetOutline({ target, majorRadius, minorRadius, colors }) {
  const gradientId = useId()
  const opacities = GLOWS[target.type] ?? EVEN_GLOW

  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          {GLOW_OFFSETS.map((offset, index) => (
            <Stop
              key={offset}
              offset={offset}
              stopColor={colors.accent}
              stopOpacity={opacities[index]}
            />
          ))}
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

function StarPair({ target, radius, colors }) {
  const primaryRadius = radius / 3
  const magnitudeGap = target.companionMagnitude - target.magnitude
  const companionRadius = primaryRadius * clampToRange(1 - magnitudeGap / 6, 0.3, 1)

  return (
    <>
      <Circle cx={-radius} r={primaryRadius} fill={colors.foreground} />
      <Circle cx={radius} r={companionRadius} fill={colors.foreground} />
    </>
  )
}

function TargetShape({ target, view, radius, colors }) {
  const { sizeArcmin, minorSizeArcmin, moonPhase, planetAspect } = view

  if (moonPhase) return <MoonPhaseShape phase={moonPhase} radius={radius} colors={colors} />
  if (planetAspect) {
    return <PlanetShape id={target.id} aspect={planetAspect} radius={radius} colors={colors} />
  }
  if (target.type === 'doubleStar')
    return <StarPair target={target} radius={radius} colors={colors} />
  if (sizeArcmin) {
    const minorRadius = (radius * (minorSizeArcmin || sizeArcmin)) / sizeArcmin
    return (
      <TargetOutline
        target={target}
        majorRadius={radius}
        minorRadius={minorRadius}
        colors={colors}
      />
    )
  }
  return (
    <>
      <Circle r={MARKER_RADIUS_PX} fill={colors.accentTint} stroke={colors.accent} />
      <Circle r={2} fill={colors.foreground} />
    </>
  )
}

/**
 * The target against the eyepiece's field circle, north up: to scale among its real stars, or alone
 * when `view.isEnlarged`.
 */
export default function EyepieceViewSVG({ target, view, size, colors }) {
  const { fovArcmin, spanArcmin, fieldFraction, isEnlarged } = view
  const pxPerArcmin = (size - 2 * FIELD_STROKE_WIDTH) / spanArcmin
  const fieldRadius = (fovArcmin / 2) * pxPerArcmin
  const radius = fieldRadius * (isEnlarged ? ENLARGED_FIELD_FRACTION : fieldFraction)
  const stars = isEnlarged ? [] : view.stars

  return (
    <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
      <Circle r={fieldRadius} fill={colors.frame} />
      <TargetShape target={target} view={view} radius={radius} colors={colors} />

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
