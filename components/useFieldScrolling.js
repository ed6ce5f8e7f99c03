import { createContext, useCallback, useRef } from 'react'
import { clampToRange } from '../utils/numbers'

const FIELD_MARGIN = 8

/** Holds `keepInView(view)` of the nearest ScrollArea, which returns the function that ends it. */
export const FieldScrollingContext = createContext(null)

/** Scrolls a ScrollView so that its focused field stays visible when a keyboard shrinks it. */
export function useFieldScrolling() {
  const scrollViewRef = useRef(null)
  const fieldRef = useRef(null)
  const windowRef = useRef({ offset: 0, height: 0 })

  const scrollToField = useCallback(() => {
    const scrollView = scrollViewRef.current
    fieldRef.current?.measureLayout(scrollView.getInnerViewRef(), (_left, top, _width, height) => {
      const { offset, height: windowHeight } = windowRef.current
      const maxOffset = top - FIELD_MARGIN
      const minOffset = top + height + FIELD_MARGIN - windowHeight
      const nextOffset = Math.max(0, clampToRange(offset, minOffset, maxOffset))
      if (nextOffset !== offset) scrollView.scrollTo({ y: nextOffset, animated: false })
    })
  }, [])

  const keepInView = useCallback(
    (view) => {
      fieldRef.current = view
      scrollToField()
      return () => {
        if (fieldRef.current === view) fieldRef.current = null
      }
    },
    [scrollToField]
  )

  return {
    keepInView,
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onScroll({ nativeEvent }) {
        windowRef.current.offset = nativeEvent.contentOffset.y
      },
      onLayout({ nativeEvent }) {
        windowRef.current.height = nativeEvent.layout.height
        scrollToField()
      },
    },
  }
}
