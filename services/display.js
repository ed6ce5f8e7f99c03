import * as Brightness from 'expo-brightness'
import {
  getOrientationAsync,
  lockAsync,
  Orientation,
  OrientationLock,
} from 'expo-screen-orientation'
import { Platform } from 'react-native'

// Low enough to keep dark adaptation, and still readable if night mode is turned on indoors.
// iOS takes a slider position. Android takes a linear level, where 0.08 is half of its slider.
const NIGHT_BRIGHTNESS = Platform.OS === 'ios' ? 0.08 : 0.01
const FULL_BRIGHTNESS = 1

const LOCKS_BY_NAME = {
  auto: OrientationLock.DEFAULT,
  portrait: OrientationLock.PORTRAIT_UP,
  landscape: OrientationLock.LANDSCAPE,
}
const LOCKS_BY_ORIENTATION = {
  [Orientation.UNKNOWN]: OrientationLock.DEFAULT,
  [Orientation.PORTRAIT_UP]: OrientationLock.PORTRAIT_UP,
  [Orientation.PORTRAIT_DOWN]: OrientationLock.PORTRAIT_DOWN,
  [Orientation.LANDSCAPE_LEFT]: OrientationLock.LANDSCAPE_LEFT,
  [Orientation.LANDSCAPE_RIGHT]: OrientationLock.LANDSCAPE_RIGHT,
}

let undimmedBrightness = null
let lastChange = Promise.resolve()

// Changes run in call order. One that the system refuses, as Android does without an activity,
// leaves the screen as it was.
function enqueueChange(applyChange) {
  lastChange = lastChange.then(applyChange).catch(() => {})
}

async function dimScreen() {
  // With adaptive brightness, Android's read depends on a system setting that may not exist.
  undimmedBrightness ??= await Brightness.getBrightnessAsync().catch(() => FULL_BRIGHTNESS)
  await Brightness.setBrightnessAsync(Math.min(undimmedBrightness, NIGHT_BRIGHTNESS))
}

// Android overrides the brightness of the app's window. iOS changes that of the whole device.
async function restoreBrightness() {
  if (undimmedBrightness === null) return
  if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync()
  else await Brightness.setBrightnessAsync(undimmedBrightness)
  undimmedBrightness = null
}

async function applyOrientationLock(name) {
  const isCurrent = name === 'current'
  await lockAsync(
    isCurrent ? LOCKS_BY_ORIENTATION[await getOrientationAsync()] : LOCKS_BY_NAME[name]
  )
}

export const display = {
  setDimmed: (isDimmed) => enqueueChange(isDimmed ? dimScreen : restoreBrightness),
  setOrientationLock: (name) => enqueueChange(() => applyOrientationLock(name)),
}
