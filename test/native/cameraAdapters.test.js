import { screen } from '@testing-library/react-native'
import { Directory, File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import { camera } from '../../services/camera'
import { clock } from '../../services/clock'
import longExposureModule, { DELIVERY_DELAY_MS } from './fakes/longExposure'
import { phone } from './fakes/phone'
import { advanceUntilSettled } from './support/advanceUntilSettled'
import { SETTINGS, setUpCamera, startAndCapture } from './support/cameraFixture'

const CAMERA_BEHAVIORS = Platform.select({
  ios: [{ turnsPixels: false }],
  android: [{ turnsPixels: false }, { turnsPixels: true }, { turnsPixels: true, isFlat: true }],
})
const POSTURES = CAMERA_BEHAVIORS.flatMap((behavior) =>
  [0, 90, 180, 270].map((uprightRotationDeg) => ({ ...behavior, uprightRotationDeg }))
)

/** A 64 × 48 image with one bright pixel, 10 right of and 5 above the center. */
function createMarkedImage() {
  const pixels = new Uint8Array(64 * 48).fill(20)
  pixels[19 * 64 + 42] = 255
  return { pixels, width: 64, height: 48 }
}

function findMarkOffset({ pixels, width, height }) {
  const index = pixels.indexOf(Math.max(...pixels))
  return { x: (index % width) - width / 2, y: Math.floor(index / width) - height / 2 }
}

function listPhotoFiles() {
  return new Directory(Paths.cache, 'Camera').list()
}

setUpCamera()
afterEach(() => jest.restoreAllMocks())

describe('the manual adapter', () => {
  test('removes the padding after each row', async () => {
    phone.sensorImage = createMarkedImage()
    const { pixels } = await startAndCapture(camera.manual)
    expect(pixels).toEqual(phone.sensorImage.pixels)
  })

  test('dates a frame by its exposure, not by its delivery', async () => {
    const { startMonotonicMs, exposureMs } = await startAndCapture(camera.manual)
    expect(clock.getMonotonicMs() - startMonotonicMs - exposureMs).toBe(DELIVERY_DELAY_MS)
  })

  test('dates a frame by its delivery when the sensor has a clock of its own', async () => {
    const { captureFrame } = longExposureModule
    jest
      .spyOn(longExposureModule, 'captureFrame')
      .mockImplementation(async () => ({ ...(await captureFrame()), startTimeMs: 0 }))
    const { startMonotonicMs, exposureMs } = await startAndCapture(camera.manual)
    expect(startMonotonicMs + exposureMs).toBe(clock.getMonotonicMs())
  })

  test('does not reconfigure the sensor for unchanged settings', async () => {
    const configure = jest.spyOn(longExposureModule, 'configure')
    await startAndCapture(camera.manual)
    await startAndCapture(camera.manual, { ...SETTINGS })
    expect(configure.mock.calls).toEqual([[1000, 1600, 0.96]])
  })
})

describe('the auto adapter', () => {
  test.each(POSTURES)('delivers sensor order for %j', async (posture) => {
    Object.assign(phone, posture, { sensorImage: createMarkedImage() })
    const frame = await startAndCapture(camera.auto)
    expect(frame).toMatchObject({ width: Platform.OS === 'ios' ? 48 : 64, height: 48 })
    expect(findMarkOffset(frame)).toEqual({ x: 10, y: -5 })
  })

  test('reads the exposure and the field of view from EXIF', async () => {
    const { exposureMs, iso, fovDeg } = await startAndCapture(camera.auto)
    expect({ exposureMs, iso }).toEqual({ exposureMs: 125, iso: 3200 })
    // A 26 mm lens covers 67.3° × 53.1°.
    expect(fovDeg).toBeCloseTo(Platform.OS === 'ios' ? 53.1 : 67.3, 0)
  })

  test('takes photos with no flash of the screen and no sound', async () => {
    await startAndCapture(camera.auto)
    expect(phone.photoRequests).toEqual([{ animateShutter: false, shutterSound: false }])
  })

  test('draws a cover after the camera view', async () => {
    await startAndCapture(camera.auto)
    const testIds = screen
      .getAllByTestId(/^camera-view/, { includeHiddenElements: true })
      .map((element) => element.props.testID)
    expect(testIds).toEqual(['camera-view', 'camera-view-cover'])
  })

  test('leaves no files, not even those of an earlier run', async () => {
    new File(Paths.cache, 'Camera', 'leftover.jpg').create({ intermediates: true })
    await startAndCapture(camera.auto)
    expect(listPhotoFiles()).toEqual([])
  })

  test('deletes a photo that cannot be decoded', async () => {
    jest.spyOn(File.prototype, 'bytes').mockResolvedValue(new Uint8Array(16))
    await expect(startAndCapture(camera.auto)).rejects.toThrow(/unsupported image format/)
    expect(listPhotoFiles()).toEqual([])
  })
})

describe.each(['manual', 'auto'])('stopping the %s adapter', (adapterName) => {
  const adapter = camera[adapterName]

  test('releases the camera', async () => {
    await startAndCapture(adapter)
    await advanceUntilSettled(adapter.stop)
    expect([...phone.cameraHolders]).toEqual([])
  })

  test('releases a camera that was still opening', async () => {
    await advanceUntilSettled(() => Promise.allSettled([adapter.start(SETTINGS), adapter.stop()]))
    await jest.advanceTimersByTimeAsync(1000)
    expect([...phone.cameraHolders]).toEqual([])
  })
})
