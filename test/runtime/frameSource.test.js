import { startFrameSource } from '../support/frameSourceFixture'

const SIMULATED_AUTO_EXPOSURE_MS = 333

const rejectCall = () => Promise.reject(new Error('Camera fault'))
const ignoreCall = () => new Promise(() => {})

describe('exposure', () => {
  test('delivers one frame a second at the preset', async () => {
    const { collectFrames } = await startFrameSource()
    const frames = await collectFrames(3000)
    expect(frames).toMatchObject(Array(3).fill({ exposureMs: 1000, iso: 1600 }))
  })

  test('applies a new preset to the very next frame', async () => {
    const { collectFrames, setPreset } = await startFrameSource()
    await collectFrames(1500)
    setPreset('darkSite')
    expect(await collectFrames(1000)).toMatchObject([{ iso: 3200 }])
  })

  test('stacks short frames where the phone caps exposure', async () => {
    const { collectFrames, getState } = await startFrameSource({ phone: { maxExposureMs: 250 } })
    expect(await collectFrames(1050)).toMatchObject([{ exposureMs: 1000 }])
    expect(getState().exposure).toEqual({ exposureMs: 250, iso: 6400, stackCount: 4 })
  })

  test('begins a new exposure when the tube stops', async () => {
    const { collectFrames, frameSource } = await startFrameSource()
    frameSource.reportMotion(true)
    await collectFrames(1400)
    frameSource.reportMotion(false)
    expect(await collectFrames(1000)).toMatchObject([{ startMonotonicMs: 1400 }])
  })

  test.each([
    ['single frames', {}],
    ['stacks', { phone: { maxExposureMs: 250 } }],
  ])('keeps delivering %s while wind stops and starts the tube', async (_name, conditions) => {
    const { collectFrames, frameSource } = await startFrameSource(conditions)
    const frames = []
    for (let step = 0; step < 30; step++) {
      frameSource.reportMotion(step % 2 === 0)
      frames.push(...(await collectFrames(200)))
    }
    expect(frames.length).toBeGreaterThanOrEqual(2)
  })
})

describe('choice of adapter', () => {
  test('releases the manual adapter before it starts the auto one', async () => {
    const { camera, clock, setPreset } = await startFrameSource()
    const startAuto = jest.spyOn(camera.auto, 'start')
    camera.manual.stop = () => new Promise((resolve) => clock.setTimeout(resolve, 500))
    setPreset('auto')
    await clock.advance(499)
    expect(startAuto).not.toHaveBeenCalled()
    await clock.advance(1)
    expect(startAuto).toHaveBeenCalledTimes(1)
  })

  test.each([
    ['a phone without manual control', { phone: { hasManualControl: false } }],
    ['a build without the native module', { manualOverrides: null }],
    [
      'a module that cannot describe the camera',
      { manualOverrides: { getCapabilities: rejectCall } },
    ],
  ])('%s runs on the auto adapter', async (_description, options) => {
    const { collectFrames, getState } = await startFrameSource(options)
    expect(await collectFrames(1000)).toMatchObject([{ exposureMs: SIMULATED_AUTO_EXPOSURE_MS }])
    expect(getState()).toMatchObject({ hasManualControl: false, canRunInBackground: false })
  })

  test.each([
    ['an error from start', { start: rejectCall }],
    ['silence from start', { start: ignoreCall }],
    ['an error from captureFrame', { captureFrame: rejectCall }],
    ['silence from captureFrame', { captureFrame: ignoreCall }],
  ])('%s falls back within 10 s, and says so', async (_description, manualOverrides) => {
    const { collectFrames, getState } = await startFrameSource({ manualOverrides })
    const [frame] = await collectFrames(9999)
    expect(frame.exposureMs).toBe(SIMULATED_AUTO_EXPOSURE_MS)
    expect(getState()).toMatchObject({ hasFallenBack: true, canRunInBackground: false })
  })

  test('one error from a working adapter only reopens it', async () => {
    const { camera, collectFrames, getState } = await startFrameSource()
    await collectFrames(1500)
    jest.spyOn(camera.manual, 'captureFrame').mockImplementationOnce(rejectCall)
    expect(await collectFrames(2000)).toHaveLength(2)
    expect(getState()).toMatchObject({ activeAdapter: 'manual', hasFallenBack: false })
  })

  test('the user can retry the manual adapter after a fallback', async () => {
    const { camera, collectFrames, frameSource, getState } = await startFrameSource({
      isForeground: false,
    })
    jest.spyOn(camera.manual, 'start').mockImplementationOnce(rejectCall)
    frameSource.setBackgroundAllowed(true)
    await collectFrames(1000)
    expect(getState().hasFallenBack).toBe(true)

    frameSource.retryManualAdapter()
    expect(await collectFrames(1000)).toMatchObject([{ exposureMs: 1000 }])
    expect(getState().hasFallenBack).toBe(false)
  })
})

describe('lifetime', () => {
  test('stop releases the camera and delivers nothing more', async () => {
    const { camera, collectFrames, frameSource } = await startFrameSource()
    await collectFrames(1500)
    frameSource.stop()
    expect(await collectFrames(20_000)).toEqual([])
    await expect(camera.manual.captureFrame()).rejects.toThrow('not started')
  })

  test.each(['suburb', 'auto'])('the %s preset resumes after a phone call', async (preset) => {
    const { collectFrames, getState, setConditions, setPreset } = await startFrameSource()
    setPreset(preset)
    const [{ exposureMs }] = await collectFrames(1500)
    setConditions({ isCameraInterrupted: true })
    await collectFrames(30_000)
    expect(getState().isInterrupted).toBe(true)

    setConditions({ isCameraInterrupted: false })
    expect(await collectFrames(2000)).toMatchObject([{ exposureMs }])
    expect(getState()).toMatchObject({ isInterrupted: false, hasFallenBack: false })
  })

  test('a revoked permission is published and stops the camera', async () => {
    const { collectFrames, getState, setConditions } = await startFrameSource()
    await collectFrames(1500)
    setConditions({ cameraPermission: 'denied' })
    await collectFrames(100)
    expect(getState()).toMatchObject({ permission: 'denied', activeAdapter: null })
  })

  test('a permission granted in the system settings counts on return', async () => {
    const { collectFrames, setConditions } = await startFrameSource({ cameraPermission: 'denied' })
    setConditions({ isForeground: false, cameraPermission: 'granted' })
    setConditions({ isForeground: true })
    expect(await collectFrames(1000)).toHaveLength(1)
  })

  test('pauses in the background and resumes on return', async () => {
    const { collectFrames, setConditions } = await startFrameSource()
    setConditions({ isForeground: false })
    expect(await collectFrames(20_000)).toEqual([])
    setConditions({ isForeground: true })
    expect(await collectFrames(1000)).toHaveLength(1)
  })

  test.each([
    ['suburb', 3],
    ['auto', 0],
  ])('with background use allowed, the %s preset gives %i frames', async (preset, frameCount) => {
    const { collectFrames, frameSource, setConditions, setPreset } = await startFrameSource()
    setPreset(preset)
    frameSource.setBackgroundAllowed(true)
    setConditions({ isForeground: false })
    expect(await collectFrames(3000)).toHaveLength(frameCount)
  })
})
