import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useTheme } from '../theme/useTheme'
import { encodeBackgroundUri, sampleBackground } from '../utils/previewBackground'
import { traceHighlights } from '../utils/previewHighlights'

const DAY_TINT = { red: 240, green: 244, blue: 255 }
const NIGHT_TINT = { red: 255, green: 0, blue: 0 }

// Dot diameters are in points, so that the faintest star is visible at any preview size.
const HIGHLIGHT_LAYERS = [
  { name: 'faint', opacity: 0.4, diameter: 1.4 },
  { name: 'medium', opacity: 0.7, diameter: 1.7 },
  { name: 'bright', opacity: 1, diameter: 2.2 },
]

/** Keeps the last decoded picture beneath the new one, because images decode asynchronously. */
function Background({ background, frameKey, tint, width, height }) {
  const [loaded, setLoaded] = useState(null)
  const current = useMemo(
    () => ({ key: frameKey, source: { uri: encodeBackgroundUri(background, tint) } }),
    [background, frameKey, tint]
  )
  const pictures = loaded && loaded.key !== current.key ? [loaded, current] : [current]

  return pictures.map((picture) => (
    <Image
      key={picture.key}
      source={picture.source}
      resizeMode='stretch'
      fadeDuration={0}
      onLoad={() => setLoaded((previous) => (previous?.key > picture.key ? previous : picture))}
      style={{ position: 'absolute', width, height }}
    />
  ))
}

function FramePicture({ frame, width, height }) {
  const { isNight, colors } = useTheme()
  const background = useMemo(() => sampleBackground(frame), [frame])
  const highlights = useMemo(() => traceHighlights(frame, background), [frame, background])
  const pixelsPerPoint = frame.width / width

  return (
    <>
      {/* The key discards the day picture at once when night mode starts. */}
      <Background
        key={isNight ? 'night' : 'day'}
        background={background}
        frameKey={frame.startMonotonicMs}
        tint={isNight ? NIGHT_TINT : DAY_TINT}
        width={width}
        height={height}
      />
      <View className='absolute inset-0'>
        <Svg
          width={width}
          height={height}
          viewBox={`-0.5 -0.5 ${frame.width} ${frame.height}`}
          preserveAspectRatio='none'
        >
          {HIGHLIGHT_LAYERS.map(({ name, opacity, diameter }) => (
            <Path
              key={name}
              d={highlights[name]}
              fill='none'
              stroke={colors.foreground}
              strokeOpacity={opacity}
              strokeWidth={diameter * Math.max(1, pixelsPerPoint)}
              strokeLinecap='round'
            />
          ))}
        </Svg>
      </View>
    </>
  )
}

/**
 * Draws a camera frame in sensor order, stretched to `width` × `height` points: a small smooth
 * picture of the sky with its stars traced on top. Black while `frame` is null, and red at night.
 */
export default function FramePreview({ frame, width, height }) {
  const { t } = useTranslation()

  return (
    <View
      role='img'
      aria-label={t('camera.picture')}
      className='bg-frame'
      style={{ width, height }}
    >
      {frame && width > 0 && <FramePicture frame={frame} width={width} height={height} />}
    </View>
  )
}
