import { AppState } from 'react-native'

// iOS reports `inactive` under a permission prompt, when the app is still visible.
function isForeground() {
  return AppState.currentState !== 'background'
}

export const lifecycle = {
  isForeground,

  /** Calls `listener(isForeground)` only when that value changes. */
  subscribe(listener) {
    let wasForeground = isForeground()
    const subscription = AppState.addEventListener('change', () => {
      if (isForeground() === wasForeground) return
      wasForeground = isForeground()
      listener(isForeground())
    })
    return () => subscription.remove()
  },
}
