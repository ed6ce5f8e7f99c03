import { Circle, Ellipse, G, Path } from 'react-native-svg'
import { RADIANS_PER_DEGREE } from '../../sky/angles'
import { getLitSidePath } from './getLitSidePath'

// Lengths are on a disk of radius 100.
const RING_RADIUS = 227
const RING_GAP_RATIO = 0.66
const MIN_RING_HALF_HEIGHT = 6
const MARKINGS = {
  Mars: 'M-70 20Q-40 -5 -10 15Q5 -45 25 5Q55 0 72 25Q10 62 -70 20z',
  Jupiter: 'M-91 -42H91L98 -20H-98zM-99 14H99L93 36H-93zM-69 -72A100 100 0 0 1 69 -72z',
  Saturn: 'M-87 -50H87L93 -36H-93z',
}

function getRingHalfPath(halfHeight, sweep) {
  const [gapWidth, gapHeight] = [RING_RADIUS * RING_GAP_RATIO, halfHeight * RING_GAP_RATIO]
  const outerEdge = `A${RING_RADIUS} ${halfHeight} 0 0 ${sweep} ${RING_RADIUS} 0`
  const innerEdge = `A${gapWidth} ${gapHeight} 0 0 ${1 - sweep} ${-gapWidth} 0`
  return `M${-RING_RADIUS} 0${outerEdge}H${gapWidth}${innerEdge}z`
}

function Globe({ id, aspect, colors }) {
  return (
    <>
      <Circle r={100} fill={colors.frame} />
      <Path d={getLitSidePath(aspect)} fill={colors.foreground} fillOpacity={0.85} />
      {id in MARKINGS && <Path d={MARKINGS[id]} fill={colors.frame} fillOpacity={0.35} />}
    </>
  )
}

/** The planet `id` in its `aspect` from `getPlanetAspect`, at the origin of the enclosing Svg. */
export default function PlanetShape({ id, aspect, radius, colors }) {
  const globe = <Globe id={id} aspect={aspect} colors={colors} />
  const { ringTiltDeg } = aspect
  if (ringTiltDeg === null) return <G transform={`scale(${radius / 100})`}>{globe}</G>

  const axisRatio = Math.abs(Math.sin(ringTiltDeg * RADIANS_PER_DEGREE))
  const halfHeight = Math.max(MIN_RING_HALF_HEIGHT, RING_RADIUS * axisRatio)
  return (
    <G transform={`scale(${(2 * radius) / RING_RADIUS})`}>
      <Path d={getRingHalfPath(halfHeight, 1)} fill={colors.foreground} />
      {globe}
      {/* The rings' shadow sets them off from the globe. */}
      <Ellipse cy={halfHeight / 2} rx={100} ry={9} fill={colors.frame} fillOpacity={0.7} />
      <Path d={getRingHalfPath(halfHeight, 0)} fill={colors.foreground} />
    </G>
  )
}
