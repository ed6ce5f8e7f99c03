import { useEffect, useRef } from 'react'
import { FlatList, Keyboard } from 'react-native'
import { useTheme } from '../theme/useTheme'

const CONTENT_STYLE = { paddingHorizontal: 12, paddingBottom: 4 }
// In screen heights. The default of 21 would redraw hundreds of rows for each keystroke.
const WINDOW_SIZE = 5
// Small batches each fit in a display frame.
const ROWS_PER_BATCH = 4

/** Keyed by index, rows are updated in place when the data changes, instead of being remounted. */
function getRowKey(_item, index) {
  return String(index)
}

/** A long list. It takes FlatList's props, and scrolls to the top when `resetKey` changes. */
export default function VirtualList({ resetKey, ...listProps }) {
  const { isNight } = useTheme()
  const listRef = useRef(null)

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false })
  }, [resetKey])

  // Not FlashList 2, which mounts thousands of rows while its screen is hidden.
  return (
    <FlatList
      ref={listRef}
      keyExtractor={getRowKey}
      contentContainerStyle={CONTENT_STYLE}
      windowSize={WINDOW_SIZE}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      updateCellsBatchingPeriod={0}
      keyboardShouldPersistTaps='handled'
      onScrollBeginDrag={Keyboard.dismiss}
      showsVerticalScrollIndicator={!isNight}
      overScrollMode='never'
      {...listProps}
    />
  )
}
