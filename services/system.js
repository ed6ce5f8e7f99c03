import * as Application from 'expo-application'
import { randomUUID } from 'expo-crypto'
import * as Linking from 'expo-linking'

export const system = {
  createUuid: () => randomUUID(),
  getAppVersion: () => Application.nativeApplicationVersion,
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
}
