const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

/** Builds the Metro config for one of the two Expo project roots: the repository root or dev/. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot)
  config.watchFolders = [__dirname]
  config.resolver.assetExts.push('bin')

  return withNativeWind(config, {
    input: path.join(__dirname, 'theme/global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    // NativeWind's native default is 14, which would shrink 48-point touch targets to 42.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  })
}
