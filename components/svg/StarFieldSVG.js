import { StyleSheet } from 'react-native'
import Svg, { Circle } from 'react-native-svg'

const FIELD_SIZE = 900
const STAR_COUNT = 260

// Deterministic, so that the picture is the same at every launch.
function getPseudorandomFraction(seed) {
  return Math.abs(Math.sin(seed) * 10000) % 1
}

const STARS = Array.from({ length: STAR_COUNT }, (_value, index) => {
  const brightness = getPseudorandomFraction(3 * index + 3) ** 4
  return {
    cx: getPseudorandomFraction(3 * index + 1) * FIELD_SIZE,
    cy: getPseudorandomFraction(3 * index + 2) * FIELD_SIZE,
    r: 1.2 + 1.6 * brightness,
    fillOpacity: 0.3 + 0.4 * brightness,
  }
})

/** A decorative star field that fills its parent. */
export default function StarFieldSVG({ color }) {
  return (
    <Svg
      width='100%'
      height='100%'
      viewBox={`0 0 ${FIELD_SIZE} ${FIELD_SIZE}`}
      preserveAspectRatio='xMidYMid slice'
      style={StyleSheet.absoluteFill}
      aria-hidden
    >
      {STARS.map((star, index) => (
        <Circle key={index} fill={color} {...star} />
      ))}
    </Svg>
  )
}
