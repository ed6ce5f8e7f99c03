import { Asset } from 'expo-asset'
import memoizeOne from 'memoize-one'

/** Fetches the star index from the dev server, because expo-file-system throws in a browser. */
export const servedStarIndex = {
  loadBytes: memoizeOne(async () => {
    const response = await fetch(Asset.fromModule(require('../../assets/data/starIndex.bin')).uri)
    if (!response.ok) throw new Error(`Star index request failed with status ${response.status}`)
    return response.arrayBuffer()
  }),
}
