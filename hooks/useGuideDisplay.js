import { useCallback, useRef, useState } from 'react'
import { createStore, useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { getGuideDisplay } from '../guidance/guideDisplay'
import { useAnimationFrames } from './useAnimationFrames'
import { useAppStore } from './useAppStore'
import { useRuntime } from './useRuntime'

// Faster than anyone reads a figure, and it leaves most display frames to the chart and the solver.
const REFRESH_INTERVAL_MS = 45

/** Returns a store that holds the current `getGuideDisplay` while the screen is focused. */
export function useGuideDisplayStore() {
  const { guide } = useRuntime()
  const angleUnit = useAppStore('settings', (settings) => settings.angleUnit)
  const [store] = useState(() => createStore(() => getGuideDisplay(guide.getReadout(), angleUnit)))
  const refreshedMsRef = useRef(-Infinity)

  useAnimationFrames(
    useCallback(
      (timestampMs) => {
        if (timestampMs - refreshedMsRef.current < REFRESH_INTERVAL_MS) return
        refreshedMsRef.current = timestampMs
        store.setState(getGuideDisplay(guide.getReadout(), angleUnit))
      },
      [angleUnit, guide, store]
    )
  )

  return store
}

/** Subscribes to one part of that store, so that a changing figure re-renders only its own plate. */
export function useGuideDisplay(store, selector) {
  return useStore(store, useShallow(selector))
}
