import { NativeModules } from 'react-native'

// Fakes for the rest of the native side, which only the whole app needs. jest-expo supplies the
// Expo modules that are not named here.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
)
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))
jest.mock('expo-crypto', () => require('node:crypto'))
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(async () => {}),
}))
jest.mock('expo-location', () => require('./expoLocation'))
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isInternetReachable: true }),
}))
jest.mock('../../../modules/network-interfaces', () => ({
  listInterfaces: async () => [{ name: 'wlan0', address: '192.168.1.20', prefixLength: 24 }],
}))
jest.mock('../../../modules/store-billing', () => require('./storeBilling'))

// Metro turns an asset into its number in the asset registry, and compiles the style sheet.
jest.mock('../../../assets/data/starIndex.bin', () => 1)
jest.mock('../../../theme/global.css', () => ({}))

const eventMethods = { addListener() {}, removeListeners() {} }
NativeModules.TcpSockets = eventMethods
NativeModules.NotifeeApiModule = {
  ...eventMethods,
  ANDROID_API_LEVEL: 35,
  getNotificationSettings: async () => ({ authorizationStatus: 1, android: {} }),
  createChannel: async () => {},
  displayNotification: jest.fn(async () => {}),
  stopForegroundService: async () => {},
}
