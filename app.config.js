const { version } = require('./package.json')

module.exports = () => ({
  name: 'Skytiller',
  slug: 'skytiller',
  scheme: 'skytiller',
  version,
  platforms: ['android', 'ios'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: '#000000',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: 'app.skytiller',
    supportsTablet: true,
    requireFullScreen: true,
  },
  android: {
    package: 'app.skytiller',
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: '#111114',
    },
  },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Skytiller uses your location to tell what is above your horizon and which way to push.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    // The app may open at night, so the splash is red on black and the system bars start hidden.
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 200, backgroundColor: '#000000' },
    ],
    ['expo-status-bar', { hidden: true, style: 'light' }],
    ['expo-navigation-bar', { hidden: true, style: 'light', enforceContrast: false }],
    ['react-native-edge-to-edge', { android: { enforceNavigationBarContrast: false } }],
  ],
})
