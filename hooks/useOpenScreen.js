import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'

// The navigators above each nested screen, outermost first. Other screens are in the root stack.
const PARENT_ROUTES = {
  Guide: ['Main'],
  Catalog: ['Main'],
  Tonight: ['Main'],
  Log: ['Main'],
  Align: ['Main', 'Setup'],
  Telescopes: ['Main', 'Setup', 'SetupTabs'],
  Connections: ['Main', 'Setup', 'SetupTabs'],
  Settings: ['Main', 'Setup', 'SetupTabs'],
}

/** Returns `openScreen(name, params)`, which reaches any screen from any other. */
export function useOpenScreen() {
  const navigation = useNavigation()

  return useCallback(
    (name, params) => {
      const [rootName, ...nestedNames] = [...(PARENT_ROUTES[name] ?? []), name]
      const rootParams = nestedNames.reduceRight(
        (innerParams, screen) => ({ screen, params: innerParams, initial: false, pop: true }),
        params
      )
      navigation.navigate(rootName, rootParams, { pop: true })
    },
    [navigation]
  )
}
