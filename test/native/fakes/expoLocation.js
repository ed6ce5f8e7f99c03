import { DEFAULT_CONDITIONS } from '../../../dev/simulator/conditions'

export const Accuracy = { High: 4 }

export async function getForegroundPermissionsAsync() {
  return { status: 'granted' }
}

export const requestForegroundPermissionsAsync = getForegroundPermissionsAsync

export async function getCurrentPositionAsync() {
  const { latitude, longitude } = DEFAULT_CONDITIONS.site
  return { coords: { latitude, longitude, altitude: null }, timestamp: Date.now() }
}
