import { AppState } from 'react-native'

// iOS reports `inactive` under a permission prompt, when the app is still visible.
function isForeground() {
  return AppState.currentState !== 'background'
}

export const lifecycle = {
  isForeground,

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', () => listener(isForeground()))
    return () => subscription.remove()
  },
}
