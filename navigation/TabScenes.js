import { useState } from 'react'
import { View } from 'react-native'
import { SafeAreaInsetsContext } from 'react-native-safe-area-context'

/**
 * Shows the focused route of a tab router. A route mounts on its first visit and then keeps its
 * state. `insets` are the safe-area insets that the tab bar has not already covered.
 */
export default function TabScenes({ state, descriptors, insets }) {
  const focusedKey = state.routes[state.index].key
  const [visitedKeys, setVisitedKeys] = useState([focusedKey])
  if (!visitedKeys.includes(focusedKey)) setVisitedKeys([...visitedKeys, focusedKey])

  return (
    <SafeAreaInsetsContext value={insets}>
      {state.routes
        .filter(({ key }) => visitedKeys.includes(key))
        .map(({ key }) => (
          <View key={key} style={{ flex: 1, display: key === focusedKey ? 'flex' : 'none' }}>
            {descriptors[key].render()}
          </View>
        ))}
    </SafeAreaInsetsContext>
  )
}
