const { AndroidConfig, withGradleProperties } = require('expo/config-plugins')

// AsyncStorage refuses every write past this size. Its default of 6 MB holds under 3000 long notes.
const MAX_DATABASE_SIZE_MB = 200

/** Expo config plugin: lets the log grow for years on Android. iOS has no such limit. */
module.exports = function withStorageLimit(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(MAX_DATABASE_SIZE_MB)
    )
    return gradleConfig
  })
}
