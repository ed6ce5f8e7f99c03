import { useEffect, useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { sharedStyles } from '../theme/sharedStyles'
import { useViewport } from '../theme/useViewport'
import { MaxFontScaleContext } from './AppText'

const EDGE_MARGIN = 12
const SIDE_PANEL_WIDTH = 236
// The status keeps this much room and grows over the sky, so its changes never move the crosshair.
const STATUS_HEIGHT = 62
// Nothing here scrolls, so larger text would crowd out the sky and the figures.
const MAX_FONT_SCALE = 1.2

/**
 * The layout of Guide and Align: plates floating over a full-bleed `background`. The `panel` is on
 * the right in landscape and at the bottom in portrait. `children` fill the area that no plate
 * covers, which `onLayoutChange` reports as `{ pageWidth, pageHeight, clearArea }`.
 */
export default function SkyPage({
  background,
  header,
  status,
  statusHeight = STATUS_HEIGHT,
  panel,
  onLayoutChange,
  children,
}) {
  const { isLandscape, width } = useViewport()
  const insets = useSafeAreaInsets()
  const [page, setPage] = useState(null)
  const [clear, setClear] = useState(null)

  useEffect(() => {
    // A hidden tab reports an empty layout.
    if (!page?.width || !clear?.width || !clear.height) return
    const clearArea = {
      left: clear.x,
      top: clear.y,
      right: clear.x + clear.width,
      bottom: clear.y + clear.height,
    }
    onLayoutChange({ pageWidth: page.width, pageHeight: page.height, clearArea })
  }, [page, clear, onLayoutChange])

  const top = insets.top + EDGE_MARGIN
  const right = insets.right + EDGE_MARGIN
  const bottom = insets.bottom + EDGE_MARGIN
  const panelWidth = Math.max(SIDE_PANEL_WIDTH, width / 4)
  const pageStyle = {
    paddingTop: top,
    paddingRight: isLandscape ? right + panelWidth + EDGE_MARGIN : right,
    paddingBottom: bottom,
    paddingLeft: insets.left + EDGE_MARGIN,
  }
  const panelStyle = isLandscape && { position: 'absolute', top, right, bottom, width: panelWidth }

  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <View
        className='flex-1 gap-2 bg-page'
        style={pageStyle}
        onLayout={({ nativeEvent }) => setPage(nativeEvent.layout)}
      >
        {background}
        <View className='gap-2'>{header}</View>
        <View
          className='flex-1'
          style={sharedStyles.touchThrough}
          onLayout={({ nativeEvent }) => setClear(nativeEvent.layout)}
        >
          {children}
        </View>
        {status && (
          <View style={[sharedStyles.touchThrough, { height: statusHeight }]}>
            <View className='absolute inset-x-0 bottom-0'>{status}</View>
          </View>
        )}
        <View className='gap-2' style={panelStyle}>
          {panel}
        </View>
      </View>
    </MaxFontScaleContext>
  )
}
