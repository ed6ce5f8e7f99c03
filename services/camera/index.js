import { Camera } from 'expo-camera'
import longExposureModule from '../../modules/long-exposure'
import { clock } from '../clock'
import { createAutoAdapter } from './autoAdapter'
import { createManualAdapter } from './manualAdapter'
import { createViewController } from './viewController'

/** Connects `camera.auto` to the AutoCameraHost that the entry point hands to App. */
export const cameraViewController = createViewController()

export const camera = {
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  manual: longExposureModule && createManualAdapter(longExposureModule, clock),
  auto: createAutoAdapter(cameraViewController, clock),
}
