import { createSimulator } from '../../dev/simulator/createSimulator'
import { camera } from '../../services/camera'
import { clock } from '../../services/clock'
import { phone } from './fakes/phone'
import { advanceUntilSettled } from './support/advanceUntilSettled'
import { SETTINGS, setUpCamera, startAndCapture } from './support/cameraFixture'

const simulator = createSimulator({ clock, phone: { width: 128, height: 96 } })
const ADAPTERS = [
  { name: 'simulated manual', adapter: simulator.services.camera.manual, isManual: true },
  { name: 'simulated auto', adapter: simulator.services.camera.auto, isManual: false },
  { name: 'real manual', adapter: camera.manual, isManual: true },
  { name: 'real auto', adapter: camera.auto, isManual: false },
]

function setInterrupted(isCameraInterrupted) {
  phone.isCameraInterrupted = isCameraInterrupted
  simulator.setConditions({ isCameraInterrupted })
}

setUpCamera()

afterEach(async () => {
  setInterrupted(false)
  await simulator.services.camera.manual.stop()
  await simulator.services.camera.auto.stop()
})

describe.each(ADAPTERS)('the $name adapter', ({ adapter, isManual }) => {
  test('delivers greyscale pixels with no padding', async () => {
    const { pixels, width, height } = await startAndCapture(adapter)
    expect(pixels).toBeInstanceOf(Uint8Array)
    expect(pixels).toHaveLength(width * height)
  })

  test('reports the capabilities of the camera that its frames come from', async () => {
    const { cameraId } = await startAndCapture(adapter)
    expect(await adapter.getCapabilities()).toMatchObject({ cameraId, hasManualControl: isManual })
  })

  test('stamps a frame with a span between the start and its delivery', async () => {
    const startedMs = clock.getMonotonicMs()
    const { startMonotonicMs, exposureMs } = await startAndCapture(adapter)
    expect(startMonotonicMs).toBeGreaterThanOrEqual(startedMs)
    expect(startMonotonicMs + exposureMs).toBeLessThanOrEqual(clock.getMonotonicMs())
  })

  test('delivers a new exposure in a new buffer each time', async () => {
    const first = await startAndCapture(adapter)
    const second = await advanceUntilSettled(adapter.captureFrame)
    expect(second.startMonotonicMs - first.startMonotonicMs).toBeGreaterThanOrEqual(
      first.exposureMs
    )
    expect(second.pixels.buffer).not.toBe(first.pixels.buffer)
  })

  test('abandons the exposure in progress when it is started again', async () => {
    await startAndCapture(adapter)
    const abandonedCapture = adapter.captureFrame()
    await jest.advanceTimersByTimeAsync(400)

    const restartedMs = clock.getMonotonicMs()
    const { startMonotonicMs } = await startAndCapture(adapter)
    await abandonedCapture
    expect(startMonotonicMs).toBeGreaterThanOrEqual(restartedMs)
  })

  test('rejects a capture before the start', async () => {
    await expect(adapter.captureFrame()).rejects.toThrow()
  })

  test('rejects a pending capture when it is stopped', async () => {
    await startAndCapture(adapter)
    const captureThenStop = () => Promise.all([adapter.captureFrame(), adapter.stop()])
    await expect(advanceUntilSettled(captureThenStop)).rejects.toThrow(/stopped/)
  })

  test('keeps its pixel geometry after a stop', async () => {
    const { cameraId, width, height } = await startAndCapture(adapter)
    await advanceUntilSettled(adapter.stop)
    expect(await startAndCapture(adapter)).toMatchObject({ cameraId, width, height })
  })

  test('fails during an interruption and works after it', async () => {
    setInterrupted(true)
    await expect(startAndCapture(adapter)).rejects.toThrow()

    await advanceUntilSettled(adapter.stop)
    setInterrupted(false)
    expect(await startAndCapture(adapter)).toHaveProperty('pixels')
  })
})

describe.each(ADAPTERS.filter(({ isManual }) => isManual))('the $name adapter', ({ adapter }) => {
  test('applies new settings without changing its pixel geometry', async () => {
    const { cameraId, width, height } = await startAndCapture(adapter)
    const frame = await startAndCapture(adapter, { ...SETTINGS, exposureMs: 250, iso: 400 })
    expect(frame).toMatchObject({ exposureMs: 250, iso: 400, cameraId, width, height })
  })

  test('marks an interruption with its error code', async () => {
    setInterrupted(true)
    await expect(startAndCapture(adapter)).rejects.toHaveProperty('code', 'ERR_CAMERA_INTERRUPTED')
  })
})
