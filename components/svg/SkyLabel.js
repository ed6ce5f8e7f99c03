import { G, Text } from 'react-native-svg'

const HALO_WIDTH = 5

/** A label from `placeLabels`, on a halo that keeps stars and lines out of its letters. */
export default function SkyLabel({ label, color, haloColor, fontWeight }) {
  const { x, y, text, textAnchor, fontSize } = label
  const textProps = { x, y: y + fontSize / 3, textAnchor, fontSize, fontWeight }

  return (
    <G>
      <Text {...textProps} stroke={haloColor} strokeWidth={HALO_WIDTH} strokeLinejoin='round'>
        {text}
      </Text>
      <Text {...textProps} fill={color}>
        {text}
      </Text>
    </G>
  )
}
