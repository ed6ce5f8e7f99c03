import { NavigationBar } from 'expo-navigation-bar'
import { StatusBar } from 'expo-status-bar'
import { Platform, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTheme } from '../theme/useTheme'

/**
 * The only owner of the status and navigation bars. Their glyphs cannot be tinted, so night mode
 * hides both. Android can bring its transparent bars back, so dark red is painted behind them.
 */
export default function SystemBars() {
  const { isNight } = useTheme()
  const insets = useSafeAreaInsets()

  return (
    <>
      <StatusBar style='light' hidden={isNight} />
      <NavigationBar style='light' hidden={isNight} />
      {isNight && Platform.OS === 'android' && (
        <View
          className='absolute inset-0 border-surface'
          style={{
            pointerEvents: 'none',
            borderTopWidth: insets.top,
            borderRightWidth: insets.right,
            borderBottomWidth: insets.bottom,
            borderLeftWidth: insets.left,
          }}
        />
      )}
    </>
  )
}
