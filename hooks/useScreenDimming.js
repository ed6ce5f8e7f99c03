import { useEffect } from 'react'
import { AppState, Platform } from 'react-native'
import { useRuntime } from './useRuntime'

/** Dims the screen while `isDimmed` and the app is active, and restores it on leaving. */
export function useScreenDimming(isDimmed) {
  const { display } = useRuntime().services

  useEffect(() => {
    if (!isDimmed) return undefined
    // Not the lifecycle service: iOS accepts a brightness while `inactive`, but not in background.
    // Android dims only the app's own window, which then also dims a system prompt above it.
    const applyAppState = (state) =>
      display.setDimmed(state === 'active' || Platform.OS === 'android')

    applyAppState(AppState.currentState)
    const subscription = AppState.addEventListener('change', applyAppState)
    return () => {
      subscription.remove()
      display.setDimmed(false)
    }
  }, [display, isDimmed])
}
