import { TabRouter, useNavigationBuilder } from '@react-navigation/native'
import { useMemo } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import FolderTabs from '../components/FolderTabs'
import TabScenes from './TabScenes'

/** Sibling screens under a strip of folder tabs. */
export default function FolderTabsNavigator(navigatorProps) {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(
    TabRouter,
    navigatorProps
  )
  const insets = useSafeAreaInsets()
  const sceneInsets = useMemo(() => ({ ...insets, top: 0 }), [insets])
  const tabs = state.routes.map(({ key, name }) => ({
    value: name,
    label: descriptors[key].options.title,
  }))

  return (
    <NavigationContent>
      <View className='bg-frame' style={{ paddingTop: insets.top, paddingRight: insets.right }}>
        <FolderTabs tabs={tabs} value={tabs[state.index].value} onChange={navigation.navigate} />
      </View>
      <TabScenes state={state} descriptors={descriptors} insets={sceneInsets} />
    </NavigationContent>
  )
}
