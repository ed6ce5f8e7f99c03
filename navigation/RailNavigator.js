import { TabRouter, useNavigationBuilder } from '@react-navigation/native'
import { useMemo } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import RailTab from '../components/RailTab'
import { useKeyboard } from '../theme/useKeyboard'
import { useViewport } from '../theme/useViewport'
import TabScenes from './TabScenes'

const RAIL_THICKNESS = 68

/** The main navigator: a rail on the left in landscape, a bar at the bottom in portrait. */
export default function RailNavigator(navigatorProps) {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(
    TabRouter,
    navigatorProps
  )
  const { isLandscape } = useViewport()
  const { isKeyboardOpen } = useKeyboard()
  const insets = useSafeAreaInsets()
  const sceneInsets = useMemo(
    () => (isLandscape ? { ...insets, left: 0 } : { ...insets, bottom: 0 }),
    [insets, isLandscape]
  )
  const railStyle = isLandscape
    ? { width: RAIL_THICKNESS + insets.left, paddingLeft: insets.left, paddingTop: insets.top }
    : { height: RAIL_THICKNESS + insets.bottom }

  function openRoute({ key, name }) {
    // On this event, a stack that is already showing returns to its first screen.
    navigation.emit({ type: 'tabPress', target: key })
    navigation.navigate(name)
  }

  return (
    <NavigationContent>
      <View className={`flex-1 ${isLandscape ? 'flex-row-reverse' : 'flex-col'}`}>
        <TabScenes state={state} descriptors={descriptors} insets={sceneInsets} />
        <View
          role='tablist'
          className={`justify-center border-hairline bg-frame ${isLandscape ? 'flex-col border-r' : 'flex-row border-t'}`}
          style={[
            railStyle,
            { paddingBottom: insets.bottom, display: isKeyboardOpen ? 'none' : 'flex' },
          ]}
        >
          {state.routes.map((route, index) => (
            <RailTab
              key={route.key}
              label={descriptors[route.key].options.title}
              icon={descriptors[route.key].options.icon}
              isSelected={index === state.index}
              hasEdgeBar={isLandscape}
              onPress={() => openRoute(route)}
            />
          ))}
        </View>
      </View>
    </NavigationContent>
  )
}
