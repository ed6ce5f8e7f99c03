import { resetPhone } from '../fakes/phone'

jest.mock('../../../modules/long-exposure', () => require('../fakes/longExposure'))
jest.mock('expo-camera', () => require('../fakes/expoCamera'))
jest.mock('expo-screen-orientation', () => require('../fakes/expoScreenOrientation'))
jest.mock('expo-sensors', () => require('../fakes/expoSensors'))
jest.mock('react-native-nitro-image', () => require('../fakes/nitroImage'))

// The first run has to transform React Native and every library.
jest.setTimeout(240_000)
jest.useFakeTimers()

beforeEach(() => {
  // Set here because importing Testing Library puts the fake clock back to the real time.
  jest.setSystemTime(new Date('2027-01-07T21:00:00Z'))
  resetPhone()
})
