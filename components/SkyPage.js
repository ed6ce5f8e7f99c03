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
  const [pageLayout, setPageLayout] = useState(null)
  const [clearLayout, setClearLayout] = useState(null)

  useEffect(() => {
    // A hidden tab reports an empty layout.
    if (!pageLayout?.width || !clearLayout?.width || !clearLayout.height) return
    const clearArea = {
      left: clearLayout.x,
      top: clearLayout.y,
      right: clearLayout.x + clearLayout.width,
      bottom: clearLayout.y + clearLayout.height,
    }
    onLayoutChange({ pageWidth: pageLayout.width, pageHeight: pageLayout.height, clearArea })
  }, [pageLayout, clearLayout, onLayoutChange])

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
        onLayout={({ nativeEvent }) => setPageLayout(nativeEvent.layout)}
      >
        {background}
        <View className='gap-2'>{header}</View>
        <View
          className='flex-1'
          style={sharedStyles.touchThrough}
          onLayout={({ nativeEvent }) => setClearLayout(nativeEvent.layout)}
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
