import { File } from 'expo-file-system'
import { Platform } from 'react-native'
import sharp from 'sharp'

async function createImage(pipeline) {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true })
  const { width, height, channels } = info
  return {
    width,
    height,
    resizeAsync: (newWidth, newHeight) =>
      createImage(sharp(data, { raw: { width, height, channels } }).resize(newWidth, newHeight)),
    async toRawPixelDataAsync() {
      return { buffer: new Uint8Array(data).buffer, width, height, pixelFormat: 'RGBA' }
    },
    dispose() {},
  }
}

/** Stands in for react-native-nitro-image. UIImage obeys EXIF orientation; BitmapFactory does not. */
export const Images = {
  async loadFromFileAsync(uri) {
    const pipeline = sharp(await new File(uri).bytes(), { autoOrient: Platform.OS === 'ios' })
    return createImage(pipeline.toColourspace('srgb').ensureAlpha())
  },
}
