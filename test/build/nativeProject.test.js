import fs from 'node:fs'
import path from 'node:path'
import { createTemporaryDirectory, findFiles, runTool } from './expoTools'
import { ROOT_DIRECTORY } from '../support/rootDirectory'

const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'assets', 'modules', 'plugins']

// Every permission that the app may hold, with its purpose.
const ANDROID_PERMISSIONS = {
  ACCESS_COARSE_LOCATION: 'the observing site',
  ACCESS_FINE_LOCATION: 'the observing site and GPS time',
  ACCESS_NETWORK_STATE: 'the online check',
  ACCESS_WIFI_STATE: "the servers' address",
  CAMERA: 'plate solving',
  FOREGROUND_SERVICE: 'background solving',
  FOREGROUND_SERVICE_CAMERA: 'background solving',
  HIGH_SAMPLING_RATE_SENSORS: 'the gyroscope at display rate',
  INTERNET: 'the servers, comet lookup and diagnostics',
  POST_NOTIFICATIONS: 'the background solving notification',
  VIBRATE: 'the arrival haptic',
  'com.android.vending.BILLING': 'Premium',
}
const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
]

// Prebuild runs in a copy, so that it leaves a developer's own android/ and ios/ alone.
const projectDirectory = createTemporaryDirectory()
let manifest
let infoPlist

beforeAll(() => {
  for (const input of PREBUILD_INPUTS) {
    const [source, copy] = [ROOT_DIRECTORY, projectDirectory].map((root) => path.join(root, input))
    fs.cpSync(source, copy, { recursive: true })
  }
  fs.symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules')
  )
  runTool('expo', ['prebuild', '--no-install'], projectDirectory)
  manifest = readProjectFile('android/app/src/main/AndroidManifest.xml')
  infoPlist = readProjectFile('ios/Skytiller/Info.plist')
})

function readProjectFile(relativePath) {
  return fs.readFileSync(path.join(projectDirectory, relativePath), 'utf8')
}

/** Reads the source manifests of the linked libraries, which Gradle merges into the app's. */
function readLibraryManifests() {
  const [{ modules }, { dependencies }] = ['resolve', 'react-native-config'].map((command) =>
    JSON.parse(runTool('expo-modules-autolinking', [command, '--platform', 'android', '--json']))
  )
  return [
    ...modules.flatMap((module) => module.projects ?? []),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ]
    .flatMap(({ sourceDir }) => findFiles(sourceDir, path.join('main', 'AndroidManifest.xml')))
    .map((file) => fs.readFileSync(file, 'utf8'))
}

function listPermissions(xml) {
  return [...xml.matchAll(/<uses-permission\s[^>]*>/g)].map(([element]) => ({
    name: element.match(/android:name="(?:android\.permission\.)?([^"]+)"/)[1],
    isRemoved: element.includes('tools:node="remove"'),
  }))
}

function listUsageDescriptions() {
  const matches = infoPlist.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>([^<]*)</g)
  return [...matches].map(([, key, text]) => ({ key, text }))
}

test('the Android app and its libraries request exactly the expected permissions', () => {
  const permissions = [manifest, ...readLibraryManifests()].flatMap(listPermissions)
  const requestedNames = new Set(permissions.map(({ name }) => name))
  for (const { name, isRemoved } of permissions) {
    if (isRemoved) requestedNames.delete(name)
  }
  expect([...requestedNames].sort()).toEqual(Object.keys(ANDROID_PERMISSIONS).sort())
})

test("the notification's foreground service has the camera type", () => {
  const [service] = manifest.match(/<service [^>]*app\.notifee\.core\.ForegroundService[^>]*>/)
  expect(service).toContain('android:foregroundServiceType="camera"')
})

test("the notification's icon is an Android resource", () => {
  expect(findFiles(path.join(projectDirectory, 'android'), 'notification_icon.png')).toHaveLength(1)
})

test("Gradle is pointed at notifee's Android core", () => {
  const [, repositories] = readProjectFile('android/gradle.properties').match(
    /extraMavenRepos=(.+)/
  )
  const [{ url }] = JSON.parse(repositories)
  expect(findFiles(path.join(projectDirectory, 'android/app', url), '.aar')).toHaveLength(1)
})

test("Android's storage is not capped at AsyncStorage's default of 6 MB", () => {
  expect(readProjectFile('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=200$/m)
})

test('the iOS app requests exactly the expected permissions', () => {
  const keys = listUsageDescriptions().map(({ key }) => key)
  expect(keys.sort()).toEqual(IOS_USAGE_KEYS)
})

test("each iOS permission has our explanation in place of a library's default", () => {
  const defaults = listUsageDescriptions().filter(({ text }) => /PRODUCT_NAME|Expo/.test(text))
  expect(defaults).toEqual([])
})

test('the iOS app declares no background mode', () => {
  expect(infoPlist).not.toContain('UIBackgroundModes')
})
