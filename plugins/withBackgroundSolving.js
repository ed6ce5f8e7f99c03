const fs = require('node:fs/promises')
const path = require('node:path')
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins')

const SERVICE_NAME = 'app.notifee.core.ForegroundService'
const ICON_SOURCE_PATH = path.join(__dirname, '../assets/images/notification-icon.png')
const ICON_RESOURCE_PATH = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png'
const PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_CAMERA',
  'android.permission.POST_NOTIFICATIONS',
]

// notifee declares its service as `shortService`, which Android 14 ends after about 3 minutes.
function withCameraServiceType(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults)
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest)
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE_NAME),
      {
        $: {
          'android:name': SERVICE_NAME,
          'android:exported': 'false',
          'android:foregroundServiceType': 'camera',
          'tools:replace': 'android:foregroundServiceType',
        },
      },
    ]
    return manifestConfig
  })
}

// Android draws only the alpha of a status bar icon, so the launcher icon would be a blank disk.
function withNotificationIcon(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest
      await fs.cp(ICON_SOURCE_PATH, path.join(platformProjectRoot, ICON_RESOURCE_PATH))
      return modConfig
    },
  ])
}

/** Expo config plugin: lets notifee's foreground service keep the camera open all night. */
module.exports = function withBackgroundSolving(config) {
  return withPlugins(config, [
    [AndroidConfig.Permissions.withPermissions, PERMISSIONS],
    withCameraServiceType,
    withNotificationIcon,
  ])
}
