import './localization/i18n'
import './theme/global.css'
import Ionicons from '@expo/vector-icons/Ionicons'
import { PortalHost } from '@rn-primitives/portal'
import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { useCallback, useEffect, useState } from 'react'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import KeyboardProvider from './components/KeyboardProvider'
import StorageNotice from './components/StorageNotice'
import StrictLayout from './components/StrictLayout'
import SystemBars from './components/SystemBars'
import ThemeProvider from './components/ThemeProvider'
import ViewportProvider from './components/ViewportProvider'
import { useIsNight } from './hooks/useIsNight'
import { RuntimeContext } from './hooks/useRuntime'
import { useScreenDimming } from './hooks/useScreenDimming'
import { useStorageProblem } from './hooks/useStorageProblem'
import RootNavigator from './navigation/RootNavigator'
import LoadFailureScreen from './screens/LoadFailureScreen'
import { BRAND_FONT_FAMILY } from './theme/sizes'

// The black splash stays up until night mode is known.
SplashScreen.preventAutoHideAsync()

const FONTS = { ...Ionicons.font, [BRAND_FONT_FAMILY]: require('./assets/fonts/Baumans.ttf') }

function AppShell({ isNight, children }) {
  return (
    <ThemeProvider isNight={isNight}>
      <SafeAreaProvider>
        <ViewportProvider>
          <StrictLayout>
            <KeyboardProvider>
              {children}
              <PortalHost />
            </KeyboardProvider>
            <SystemBars />
          </StrictLayout>
        </ViewportProvider>
      </SafeAreaProvider>
    </ThemeProvider>
  )
}

function LoadedApp() {
  const isNight = useIsNight()
  const storageProblem = useStorageProblem()
  useScreenDimming(isNight)

  return (
    <AppShell isNight={isNight}>
      <StorageNotice {...storageProblem}>
        <RootNavigator onReady={SplashScreen.hide} />
      </StorageNotice>
    </AppShell>
  )
}

/**
 * The entry point supplies `loadRuntime`, which builds the runtime from that entry's services,
 * and `cameraHost`, the element that its camera needs behind every screen, if any.
 */
export default function App({ loadRuntime, cameraHost }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS)
  const [runtime, setRuntime] = useState(null)
  const [loadError, setLoadError] = useState(null)

  const startLoading = useCallback(() => {
    loadRuntime().then(setRuntime, (error) => {
      setLoadError(error)
      SplashScreen.hide()
    })
  }, [loadRuntime])

  useEffect(startLoading, [startLoading])

  if (!areFontsLoaded && !fontError) return null
  if (runtime) {
    return (
      <RuntimeContext value={runtime}>
        {cameraHost}
        <LoadedApp />
      </RuntimeContext>
    )
  }
  if (!loadError) return null
  // As an unhandled rejection, this would leave a release build on its splash with no report.
  if (loadError.name !== 'StorageReadError') throw loadError
  // Settings are unreadable, and red is the safe guess.
  return (
    <AppShell isNight>
      <LoadFailureScreen onRetry={startLoading} />
    </AppShell>
  )
}
