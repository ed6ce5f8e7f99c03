import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

/** While the component is mounted, Android's back button calls `onPress` and does not navigate. */
export function useAndroidBackButton(onPress) {
  // The newest subscription runs first, so a render must not subscribe again.
  const handlePress = useEffectEvent(onPress)

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress()
      return true
    })
    return () => subscription.remove()
  }, [])
}
