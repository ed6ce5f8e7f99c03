import * as ScreenOrientation from 'expo-screen-orientation'
import { Accelerometer } from 'expo-sensors'
import { Platform } from 'react-native'

const ROTATION_DEG_BY_EXIF_ORIENTATION = { 3: 180, 6: 90, 8: 270 }
const GRAVITY_INTERVAL_MS = 200
// Android ignores a reading whose part in the screen's plane is below this share of the rest.
const MIN_TILT_RATIO = 0.5
// Android turns the photo when gravity is within 45° of an axis; this allows 10° more.
const MIN_AXIS_COSINE = Math.cos((55 * Math.PI) / 180)

const { LANDSCAPE_LEFT, PORTRAIT_DOWN } = ScreenOrientation.Orientation

/**
 * Works out how far a decoded photo has been turned from sensor order. The iOS decoder applies
 * the EXIF orientation. The Android decoder does not, but some Android cameras turn the pixels
 * themselves and leave no tag: then the shape tells the axis, and gravity tells which way.
 */
export function createRotationTracker() {
  // The upward unit vector in the screen's plane, when the phone was last tilted enough to tell.
  let up = { x: 0, y: 0 }
  let subscription = null

  if (Platform.OS === 'android') {
    Accelerometer.setUpdateInterval(GRAVITY_INTERVAL_MS)
    subscription = Accelerometer.addListener(({ x, y, z }) => {
      const tilt = Math.hypot(x, y)
      if (tilt > MIN_TILT_RATIO * Math.abs(z)) up = { x: x / tilt, y: y / tilt }
    })
  }

  async function isUpsideDown(isPortrait) {
    const axisCosine = isPortrait ? up.y : up.x
    if (Math.abs(axisCosine) >= MIN_AXIS_COSINE) return axisCosine < 0
    // Until the camera has had a usable reading, it follows the screen.
    const screenOrientation = await ScreenOrientation.getOrientationAsync()
    return screenOrientation === (isPortrait ? PORTRAIT_DOWN : LANDSCAPE_LEFT)
  }

  return {
    /** Resolves to the clockwise rotation of a photo that decoded to `width` × `height`. */
    async getRotationDeg(exif, { width, height }) {
      const taggedRotationDeg = ROTATION_DEG_BY_EXIF_ORIENTATION[exif.Orientation] ?? 0
      if (Platform.OS === 'ios') return taggedRotationDeg
      if (taggedRotationDeg !== 0) return 0
      const isPortrait = height > width
      return (isPortrait ? 90 : 0) + ((await isUpsideDown(isPortrait)) ? 180 : 0)
    },

    stop: () => subscription?.remove(),
  }
}
