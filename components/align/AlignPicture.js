import { View } from 'react-native'
import { useTheme } from '../../theme/useTheme'
import FramePreview from '../camera/FramePreview'
import AlignOverlaySVG from '../svg/AlignOverlaySVG'
import Touchable from '../Touchable'

const TOUCH_SIZE = 56

/** The full-bleed camera picture with its identified stars, each of which can be tapped. */
export default function AlignPicture({ preview, layout, picture, overlay, onSelectStar }) {
  const { colors } = useTheme()
  const { left, top, width, height, rotationDeg } = picture

  return (
    <View className='absolute inset-0 overflow-hidden bg-frame'>
      <View
        style={{ position: 'absolute', left, top, transform: [{ rotate: `${rotationDeg}deg` }] }}
      >
        <FramePreview preview={preview} width={width} height={height} />
      </View>
      <View className='absolute inset-0' aria-hidden>
        <AlignOverlaySVG
          overlay={overlay}
          width={layout.pageWidth}
          height={layout.pageHeight}
          colors={colors}
        />
      </View>
      {overlay.stars.map(({ id, x, y, text, isSelected }) => (
        <Touchable
          key={id}
          role='radio'
          aria-label={text}
          aria-checked={isSelected}
          onPress={() => onSelectStar(id)}
          style={{
            position: 'absolute',
            left: x - TOUCH_SIZE / 2,
            top: y - TOUCH_SIZE / 2,
            width: TOUCH_SIZE,
            height: TOUCH_SIZE,
          }}
        />
      ))}
    </View>
  )
}
