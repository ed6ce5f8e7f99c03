import { randomUUID } from 'node:crypto'
import { File, Paths } from 'expo-file-system'
import { useEffect, useImperativeHandle } from 'react'
import { Platform, View } from 'react-native'
import sharp from 'sharp'
import { phone } from './phone'

const OPEN_DURATION_MS = 300
const CAPTURE_DURATION_MS = 500
const EXIF_ORIENTATIONS = { 0: 1, 90: 6, 180: 3, 270: 8 }
const EXIF_TAGS = Platform.select({
  android: { ExposureTime: 0.125, ISOSpeedRatings: 3200, FocalLengthIn35mmFilm: 26 },
  ios: { ExposureTime: 0.125, ISOSpeedRatings: [3200], FocalLenIn35mmFilm: 26 },
})

/** iOS crops to the view's shape, whose sides it swaps while the screen is upright. */
function getIosCrop({ width, height }, viewSize) {
  const viewRatio = viewSize.width / viewSize.height
  const ratio = phone.uprightRotationDeg === 90 ? 1 / viewRatio : viewRatio
  const cropWidth = Math.min(width, Math.round(height * ratio))
  const cropHeight = Math.min(height, Math.round(width / ratio))
  return {
    left: Math.floor((width - cropWidth) / 2),
    top: Math.floor((height - cropHeight) / 2),
    width: cropWidth,
    height: cropHeight,
  }
}

async function savePhoto(viewSize) {
  const { pixels, width, height } = phone.sensorImage
  const orientation = phone.turnsPixels ? 1 : EXIF_ORIENTATIONS[phone.uprightRotationDeg]
  const image = sharp(pixels, { raw: { width, height, channels: 1 } })
  if (Platform.OS === 'ios') image.extract(getIosCrop(phone.sensorImage, viewSize))
  if (phone.turnsPixels) image.rotate(phone.uprightRotationDeg)
  const jpeg = await image.withMetadata({ orientation }).jpeg({ quality: 95 }).toBuffer()

  const file = new File(Paths.cache, 'Camera', `${randomUUID()}.jpg`)
  file.create({ intermediates: true })
  file.write(new Uint8Array(jpeg))
  return { uri: file.uri, exif: { ...EXIF_TAGS, Orientation: orientation } }
}

/** Stands in for expo-camera's view, with the cropping and turning of its native source. */
export function CameraView({ ref, onCameraReady, onMountError, animateShutter = true, style }) {
  useEffect(() => {
    phone.cameraHolders.add('expo-camera')
    const timerId = setTimeout(() => {
      if (phone.isCameraInterrupted) onMountError({ message: 'Camera could not be started' })
      else onCameraReady()
    }, OPEN_DURATION_MS)
    return () => {
      clearTimeout(timerId)
      phone.cameraHolders.delete('expo-camera')
    }
  }, [onCameraReady, onMountError])

  useImperativeHandle(
    ref,
    () => ({
      async takePictureAsync({ shutterSound = true }) {
        phone.photoRequests.push({ animateShutter, shutterSound })
        await new Promise((resolve) => setTimeout(resolve, CAPTURE_DURATION_MS))
        return savePhoto(style)
      },
    }),
    [animateShutter, style]
  )

  return <View testID='camera-view' style={style} />
}

async function getPermission() {
  return { status: phone.cameraPermission }
}

export const Camera = {
  getCameraPermissionsAsync: getPermission,
  requestCameraPermissionsAsync: getPermission,
}
