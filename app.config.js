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
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'Skytiller shares where your telescope points with planetarium apps on this network.',
    },
  },
  android: {
    package: 'app.skytiller',
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: '#111114',
    },
    // Without this, Android 12 and later deliver about five gyroscope samples a second.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    // Libraries and Expo's template declare these, but the app has no use for them.
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'android.permission.CHANGE_NETWORK_STATE',
      'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.RECORD_AUDIO',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_FULL_SCREEN_INTENT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: [
    './plugins/withBackgroundSolving',
    './plugins/withStorageLimit',
    // notifee ships its Android core in a local Maven repository, here relative to android/app.
    [
      'expo-build-properties',
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    [
      'expo-camera',
      {
        cameraPermission:
          'Skytiller recognizes the stars in the camera to work out where your telescope points. Pictures never leave the phone.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Skytiller uses your location to tell what is above your horizon and which way to push.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    [
      'expo-sensors',
      { motionPermission: 'Skytiller uses the gyroscope to follow the telescope as you push it.' },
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
