import { Asset } from 'expo-asset'
import { File } from 'expo-file-system'

export const starIndex = {
  async loadBytes() {
    // In a release build this uses no network: Android copies the file out of the app's resources.
    const [asset] = await Asset.loadAsync(require('../assets/data/starIndex.bin'))
    return new File(asset.localUri).arrayBuffer()
  },
}
