import { useState } from 'react'
import { View } from 'react-native'
import { useTheme } from '../theme/useTheme'
import AltitudeCurveSVG from './svg/AltitudeCurveSVG'

/** The altitude curve at the full width of its parent. `label` is only announced. */
export default function AltitudeChart({ label, visibility, height }) {
  const { colors } = useTheme()
  const [width, setWidth] = useState(0)

  return (
    <View
      accessible
      role='img'
      aria-label={label}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <AltitudeCurveSVG visibility={visibility} width={width} height={height} colors={colors} />
      )}
    </View>
  )
}
