import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useTheme } from '../../theme/useTheme'

// Dot diameters are in points, so that the faintest star is visible at any preview size.
const HIGHLIGHT_LAYERS = [
  { name: 'faint', opacity: 0.4, diameter: 1.4 },
  { name: 'medium', opacity: 0.7, diameter: 1.7 },
  { name: 'bright', opacity: 1, diameter: 2.2 },
]

/** Keeps the last decoded picture beneath the new one, because images decode asynchronously. */
function Background({ preview, width, height }) {
  const [loaded, setLoaded] = useState(null)
  const pictures = loaded && loaded.id !== preview.id ? [loaded, preview] : [preview]

  return pictures.map((picture) => (
    <Image
      key={picture.id}
      source={{ uri: picture.backgroundUri }}
      resizeMode='stretch'
      fadeDuration={0}
      onLoad={() => setLoaded((previous) => (previous?.id > picture.id ? previous : picture))}
      style={{ position: 'absolute', width, height }}
    />
  ))
}

function FramePicture({ preview, width, height }) {
  const { isNight, colors } = useTheme()
  const { frameWidth, frameHeight, highlights } = preview
  const pixelsPerPoint = frameWidth / width

  return (
    <>
      {/* The key discards the day picture at once when night mode starts. */}
      <Background key={isNight ? 'night' : 'day'} preview={preview} width={width} height={height} />
      <View className='absolute inset-0'>
        <Svg
          width={width}
          height={height}
          viewBox={`-0.5 -0.5 ${frameWidth} ${frameHeight}`}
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
 * Draws a `preview` from `createPreview` in sensor order, stretched to `width` × `height` points:
 * a small smooth picture of the sky with its stars traced on top.
 */
export default function FramePreview({ preview, width, height }) {
  const { t } = useTranslation()

  return (
    <View
      role='img'
      aria-label={t('camera.picture')}
      className='bg-frame'
      style={{ width, height }}
    >
      {width > 0 && <FramePicture preview={preview} width={width} height={height} />}
    </View>
  )
}
