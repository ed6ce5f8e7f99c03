import { createNavigatorFactory, DarkTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { useAppStore } from '../hooks/useAppStore'
import AlignScreen from '../screens/AlignScreen'
import BestTonightScreen from '../screens/BestTonightScreen'
import CatalogScreen from '../screens/CatalogScreen'
import ConnectionsScreen from '../screens/ConnectionsScreen'
import FirstRunScreen from '../screens/FirstRunScreen'
import GuideScreen from '../screens/GuideScreen'
import LocationFormScreen from '../screens/LocationFormScreen'
import LogScreen from '../screens/LogScreen'
import ObservationFormScreen from '../screens/ObservationFormScreen'
import PaywallScreen from '../screens/PaywallScreen'
import SettingsScreen from '../screens/SettingsScreen'
import TargetDetailScreen from '../screens/TargetDetailScreen'
import TelescopeFormScreen from '../screens/TelescopeFormScreen'
import TelescopesScreen from '../screens/TelescopesScreen'
import UserObjectFormScreen from '../screens/UserObjectFormScreen'
import { useTheme } from '../theme/useTheme'
import FolderTabsNavigator from './FolderTabsNavigator'
import RailNavigator from './RailNavigator'

const RootStack = createNativeStackNavigator()
const SetupStack = createNativeStackNavigator()
const Rail = createNavigatorFactory(RailNavigator)()
const Tabs = createNavigatorFactory(FolderTabsNavigator)()

const STACK_OPTIONS = { headerShown: false, animation: 'fade', autoHideHomeIndicator: true }

function SetupTabRoutes() {
  const { t } = useTranslation()

  return (
    <Tabs.Navigator backBehavior='none'>
      <Tabs.Screen
        name='Telescopes'
        component={TelescopesScreen}
        options={{ title: t('navigation.telescopes') }}
      />
      <Tabs.Screen
        name='Connections'
        component={ConnectionsScreen}
        options={{ title: t('navigation.connections') }}
      />
      <Tabs.Screen
        name='Settings'
        component={SettingsScreen}
        options={{ title: t('navigation.settings') }}
      />
    </Tabs.Navigator>
  )
}

function SetupRoutes() {
  return (
    <SetupStack.Navigator screenOptions={STACK_OPTIONS}>
      <SetupStack.Screen name='SetupTabs' component={SetupTabRoutes} />
      <SetupStack.Screen name='Align' component={AlignScreen} />
    </SetupStack.Navigator>
  )
}

function MainRoutes() {
  const { t } = useTranslation()
  const hasTelescope = useAppStore('telescopes', ({ telescopes }) => telescopes.length > 0)

  return (
    <Rail.Navigator backBehavior='history' initialRouteName={hasTelescope ? 'Guide' : 'Setup'}>
      <Rail.Screen
        name='Guide'
        component={GuideScreen}
        options={{ title: t('navigation.guide'), icon: 'locate-outline' }}
      />
      <Rail.Screen
        name='Catalog'
        component={CatalogScreen}
        options={{ title: t('navigation.catalog'), icon: 'planet-outline' }}
      />
      <Rail.Screen
        name='Tonight'
        component={BestTonightScreen}
        options={{ title: t('navigation.tonight'), icon: 'moon-outline' }}
      />
      <Rail.Screen
        name='Log'
        component={LogScreen}
        options={{ title: t('navigation.log'), icon: 'book-outline' }}
      />
      <Rail.Screen
        name='Setup'
        component={SetupRoutes}
        options={{ title: t('navigation.setup'), icon: 'telescope-outline' }}
      />
    </Rail.Navigator>
  )
}

/** Every route of the app. `useOpenScreen` knows how they nest. */
export default function RootNavigator({ onReady }) {
  const { colors } = useTheme()
  const isFirstRun = useAppStore('settings', (settings) => !settings.hasCompletedFirstRun)
  const navigationTheme = useMemo(
    () => ({
      ...DarkTheme,
      colors: { ...DarkTheme.colors, background: colors.page, card: colors.page },
    }),
    [colors]
  )

  return (
    <NavigationContainer
      theme={navigationTheme}
      onReady={onReady}
      onStateChange={Keyboard.dismiss}
      documentTitle={{ enabled: false }}
    >
      <RootStack.Navigator screenOptions={STACK_OPTIONS}>
        {isFirstRun && <RootStack.Screen name='FirstRun' component={FirstRunScreen} />}
        <RootStack.Screen name='Main' component={MainRoutes} />
        <RootStack.Screen name='TelescopeForm' component={TelescopeFormScreen} />
        <RootStack.Screen name='LocationForm' component={LocationFormScreen} />
        <RootStack.Screen name='Paywall' component={PaywallScreen} />
        <RootStack.Screen name='TargetDetail' component={TargetDetailScreen} />
        <RootStack.Screen name='UserObjectForm' component={UserObjectFormScreen} />
        <RootStack.Screen name='ObservationForm' component={ObservationFormScreen} />
      </RootStack.Navigator>
    </NavigationContainer>
  )
}
