import * as Location from 'expo-location'

const FIX_OPTIONS = {
  // Lower accuracies use cell towers and Wi-Fi, which a dark site lacks.
  accuracy: Location.Accuracy.High,
  // Android's "improve accuracy" dialog is white and would open unannounced.
  mayShowUserSettingsDialog: false,
}

export const location = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,

  async getFix() {
    const { coords, timestamp } = await Location.getCurrentPositionAsync(FIX_OPTIONS)
    const { latitude, longitude, altitude } = coords
    return { latitude, longitude, elevationM: altitude ?? 0, timeMs: timestamp }
  },
}
