import Svg, { Circle, Path, Text } from 'react-native-svg'

const MIN_GAP_RADIUS = 7
const TICK_LENGTH = 14
const HALO_GAP = 16
// Beside a smaller circle the caption would crowd the target.
const MIN_CAPTION_RADIUS = 60
const CAPTION_WIDTH = 60

/** Returns the width and height of the crosshair around a circle of `radius`. */
export function getCrosshairSize(radius) {
  return 2 * (radius + CAPTION_WIDTH)
}

/**
 * The eyepiece field as a circle with four ticks and an open middle. `appearance` is 'solved',
 * 'estimated' (dashed) or 'centered' (heavy, inside a second ring), so none depends on color.
 */
export default function CrosshairSVG({ radius, appearance, caption, color }) {
  const size = getCrosshairSize(radius)
  const isCentered = appearance === 'centered'
  const inner = Math.max(radius * (isCentered ? 0.62 : 0.85), MIN_GAP_RADIUS)
  const outer = Math.max(radius, MIN_GAP_RADIUS) + (isCentered ? TICK_LENGTH - 5 : TICK_LENGTH)
  const ticks = `M${inner} 0H${outer}M${-inner} 0H${-outer}M0 ${inner}V${outer}M0 ${-inner}V${-outer}`
  const captionOffset = (radius + HALO_GAP + 12) * Math.SQRT1_2
  const strokeProps = {
    stroke: color,
    strokeWidth: isCentered ? 5 : 2,
    strokeLinecap: 'round',
    strokeDasharray: appearance === 'estimated' ? '1 5' : undefined,
  }

  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}
      fill='none'
    >
      <Circle r={radius} {...strokeProps} />
      <Path d={ticks} {...strokeProps} />
      {isCentered && <Circle r={radius + HALO_GAP} stroke={color} strokeWidth={1.5} />}
      {radius >= MIN_CAPTION_RADIUS && (
        <Text x={captionOffset} y={captionOffset} fontSize={13} fill={color}>
          {caption}
        </Text>
      )}
    </Svg>
  )
}
