import { FlashList } from '@shopify/flash-list'
import { Keyboard } from 'react-native'
import { useTheme } from '../theme/useTheme'

const CONTENT_STYLE = { paddingHorizontal: 12, paddingBottom: 4 }
// By default FlashList holds the first visible row in place, which hides rows inserted above it.
const NO_SCROLL_ANCHORING = { disabled: true }

/** A scrolling list of any length, which recycles its rows. It takes FlashList's props. */
export default function VirtualList(listProps) {
  const { isNight } = useTheme()

  return (
    <FlashList
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps='handled'
      onScrollBeginDrag={Keyboard.dismiss}
      showsVerticalScrollIndicator={!isNight}
      overScrollMode='never'
      {...listProps}
    />
  )
}
