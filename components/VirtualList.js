import { useFocusEffect } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { useCallback, useEffect, useRef, useState } from 'react'
import { Keyboard } from 'react-native'
import { useTheme } from '../theme/useTheme'

const CONTENT_STYLE = { paddingHorizontal: 12, paddingBottom: 4 }
// By default FlashList holds the first visible row in place, which hides rows inserted above it.
const NO_SCROLL_ANCHORING = { disabled: true }

function getTopRowIndex(list) {
  return list?.getAbsoluteLastScrollOffset() > 0 ? list.getFirstVisibleIndex() : 0
}

/**
 * A scrolling list of any length, which recycles its rows. It takes FlashList's props, and scrolls
 * to the top when `resetKey` changes.
 */
export default function VirtualList({ data, resetKey, ...listProps }) {
  const { isNight } = useTheme()
  const listRef = useRef(null)
  const [isFocused, setIsFocused] = useState(false)
  const [savedIndex, setSavedIndex] = useState(0)

  // On a hidden screen every row measures zero, and FlashList would mount thousands to fill its
  // window. So it is unmounted there, and comes back at the same row.
  useFocusEffect(
    useCallback(() => {
      setIsFocused(true)
      return () => {
        setSavedIndex(getTopRowIndex(listRef.current))
        setIsFocused(false)
      }
    }, [])
  )

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [resetKey])

  if (!isFocused) return null
  return (
    <FlashList
      ref={listRef}
      data={data}
      initialScrollIndex={savedIndex > 0 ? Math.min(savedIndex, data.length - 1) : undefined}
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
