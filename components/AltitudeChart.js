import { eachHourOfInterval } from 'date-fns/eachHourOfInterval'
import { useState } from 'react'
import { View } from 'react-native'
import { useTheme } from '../theme/useTheme'
import { formatTime } from '../utils/formatTime'
import AppText from './AppText'
import AltitudeCurveSVG from './svg/AltitudeCurveSVG'

const AXIS_HEIGHT = 18
const HOUR_LABEL_WIDTH = 48
const HOUR_STEPS = [1, 2, 3, 4, 6, 12]

/** Returns the whole hours that have room for a label, with each label's left edge. */
function listHourLabels({ startMs, endMs }, width) {
  const hours = eachHourOfInterval({ start: startMs, end: endMs })
  const step = HOUR_STEPS.find((count) => (count * width) / hours.length >= HOUR_LABEL_WIDTH)

  return hours
    .filter((hour) => hour.getHours() % step === 0)
    .map((hour) => ({
      hourMs: hour.getTime(),
      left: (width * (hour - startMs)) / (endMs - startMs) - HOUR_LABEL_WIDTH / 2,
    }))
    .filter(({ left }) => left >= 0 && left + HOUR_LABEL_WIDTH <= width)
}

/**
 * The altitude curve above its hours, at the full width of its parent. `label` is only announced.
 * The optional `caption` names the curve. `neverVisibleText` shows if the target is down all night.
 */
export default function AltitudeChart({ label, caption, neverVisibleText, visibility, height }) {
  const { colors } = useTheme()
  const [width, setWidth] = useState(0)
  const { night, curve } = visibility
  const duskMs = night.civilDuskMs ?? night.startMs
  const dawnMs = night.civilDawnMs ?? night.endMs
  const isNeverVisible = curve.every(
    ({ timeMs, altitudeDeg }) => altitudeDeg < 0 || timeMs < duskMs || timeMs > dawnMs
  )

  return (
    <View
      accessible
      role='img'
      aria-label={isNeverVisible ? neverVisibleText : label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View
        className='items-center justify-center overflow-hidden rounded-xl border border-hairline bg-frame'
        style={{ height: height - AXIS_HEIGHT }}
      >
        <AltitudeCurveSVG
          visibility={visibility}
          hasThreshold={!isNeverVisible}
          width={width}
          height={height - AXIS_HEIGHT}
          colors={colors}
        />
        {caption && !isNeverVisible && (
          <AppText variant='caption' className='absolute left-2 top-1'>
            {caption}
          </AppText>
        )}
        {isNeverVisible && (
          <AppText variant='label' color='muted' className='bg-frame px-1'>
            {neverVisibleText}
          </AppText>
        )}
      </View>
      <View style={{ height: AXIS_HEIGHT }}>
        {listHourLabels(night, width).map(({ hourMs, left }) => (
          <AppText
            key={hourMs}
            variant='caption'
            color='muted'
            maxFontSizeMultiplier={1.2}
            className='absolute top-0.5 text-center'
            style={{ left, width: HOUR_LABEL_WIDTH }}
          >
            {formatTime(hourMs)}
          </AppText>
        ))}
      </View>
    </View>
  )
}
