import { render } from '@testing-library/react-native'
import AutoCameraHost from '../../../components/camera/AutoCameraHost'
import { createSimulator } from '../../../dev/simulator/createSimulator'
import { camera, cameraViewController } from '../../../services/camera'
import { clock } from '../../../services/clock'
import { advanceUntilSettled } from './advanceUntilSettled'

export const CAPELLA = { raDeg: 79.172, decDeg: 45.998 }
export const SETTINGS = { exposureMs: 1000, iso: 1600, focusPosition: 0.96 }

/** Mounts the camera host for each test of the file, and stops the real adapters afterwards. */
export function setUpCamera() {
  beforeEach(() => {
    render(<AutoCameraHost controller={cameraViewController} />)
  })
  afterEach(async () => {
    await advanceUntilSettled(camera.manual.stop)
    await advanceUntilSettled(camera.auto.stop)
  })
}

export async function startAndCapture(adapter, settings = SETTINGS) {
  await advanceUntilSettled(() => adapter.start(settings))
  return advanceUntilSettled(adapter.captureFrame)
}

export async function renderCapella() {
  const simulator = createSimulator({ clock, phone: { offAxisDeg: 0 } })
  simulator.pointAt(CAPELLA)
  return startAndCapture(simulator.services.camera.manual)
}
