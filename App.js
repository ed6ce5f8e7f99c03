import './localization/i18n'
import './theme/global.css'
import Ionicons from '@expo/vector-icons/Ionicons'
import { PortalHost } from '@rn-primitives/portal'
import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { useEffect, useState } from 'react'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import ThemeProvider from './components/ThemeProvider'
import ViewportProvider from './components/ViewportProvider'
import { useIsNight } from './hooks/useIsNight'
import { RuntimeContext } from './hooks/useRuntime'
import RootNavigator from './navigation/RootNavigator'
import { BRAND_FONT_FAMILY } from './theme/sizes'

// The black splash stays up until night mode is known.
SplashScreen.preventAutoHideAsync()

const FONTS = { ...Ionicons.font, [BRAND_FONT_FAMILY]: require('./assets/fonts/Baumans.ttf') }

function ThemedApp() {
  const isNight = useIsNight()

  return (
    <ThemeProvider isNight={isNight}>
      <SafeAreaProvider>
        <ViewportProvider>
          <RootNavigator onReady={SplashScreen.hide} />
          <PortalHost />
        </ViewportProvider>
      </SafeAreaProvider>
    </ThemeProvider>
  )
}

/** The entry point supplies `loadRuntime`, which builds the runtime from that entry's services. */
export default function App({ loadRuntime }) {
  const [areFontsLoaded] = useFonts(FONTS)
  const [runtime, setRuntime] = useState(null)

  useEffect(() => {
    loadRuntime().then(setRuntime)
  }, [loadRuntime])

  if (!runtime || !areFontsLoaded) return null
  return (
    <RuntimeContext value={runtime}>
      <ThemedApp />
    </RuntimeContext>
  )
}
