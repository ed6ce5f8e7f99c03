import fs from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import withBackgroundSolving from '../../plugins/withBackgroundSolving'

const OTHER_SERVICE = { $: { 'android:name': '.OtherService' } }

function createManifest() {
  const application = { $: { 'android:name': '.MainApplication' }, service: [OTHER_SERVICE] }
  return { manifest: { $: {}, application: [application] } }
}

/** Runs one of the plugin's Android mods, as prebuild does, and resolves to its result. */
async function runMod(modName, { modResults, modRequest = {} }) {
  const config = withBackgroundSolving({ _internal: { projectRoot: __dirname } })
  return (await config.mods.android[modName]({ ...config, modResults, modRequest })).modResults
}

test("replaces the type of notifee's service with camera, once however often it runs", async () => {
  const firstResult = await runMod('manifest', { modResults: createManifest() })
  const { manifest } = await runMod('manifest', { modResults: firstResult })

  expect(manifest.$['xmlns:tools']).toBe('http://schemas.android.com/tools')
  expect(manifest.application[0].service).toEqual([
    OTHER_SERVICE,
    {
      $: {
        'android:name': 'app.notifee.core.ForegroundService',
        'android:exported': 'false',
        'android:foregroundServiceType': 'camera',
        'tools:replace': 'android:foregroundServiceType',
      },
    },
  ])
})

test('requests the permissions of a camera service and its notification', async () => {
  const { manifest } = await runMod('manifest', { modResults: createManifest() })
  expect(manifest['uses-permission'].map(({ $ }) => $['android:name'])).toEqual([
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_CAMERA',
    'android.permission.POST_NOTIFICATIONS',
  ])
})

test("copies the notification's icon into the Android project", async () => {
  const platformProjectRoot = fs.mkdtempSync(path.join(tmpdir(), 'skytiller-plugin-'))
  await runMod('dangerous', { modRequest: { platformProjectRoot } })
  const iconNames = fs.readdirSync(
    path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi')
  )
  fs.rmSync(platformProjectRoot, { recursive: true })
  expect(iconNames).toEqual(['notification_icon.png'])
})
