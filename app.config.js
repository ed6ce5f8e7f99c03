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
  ios: {
    bundleIdentifier: 'app.skytiller',
    supportsTablet: true,
    requireFullScreen: true,
  },
  android: {
    package: 'app.skytiller',
  },
  plugins: [],
})
