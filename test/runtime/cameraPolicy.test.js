import { loadStores } from '../../stores/loadStores'
import { startNight } from '../support/simulatedNight'

const CAPELLA = 'HIP24608'
const IDLE_DURATION_MS = 64_000

async function runFocusSweep({ runtime, advanceUntil }) {
  runtime.frameSource.startFocusSweep()
  const getStatus = () => runtime.stores.camera.getState().focusSweep.status
  await advanceUntil(() => getStatus() !== 'running', 30_000)
  return getStatus()
}

async function countFrames({ simulator, clock }, durationMs) {
  const { frameCount } = simulator.getOutputs()
  await clock.advance(durationMs)
  return simulator.getOutputs().frameCount - frameCount
}

function setPreset({ runtime }, exposurePreset) {
  runtime.stores.settings.getState().updateFields({ exposurePreset })
}

jest.setTimeout(60_000)

describe('the focus sweep', () => {
  test('finds infinity, uses it and stores it for the camera', async () => {
    const night = await startNight({ phone: { infinityFocusPosition: 0.78 } })
    const start = jest.spyOn(night.services.camera.manual, 'start')
    expect(await runFocusSweep(night)).toBe('done')

    const [{ focusPosition }] = start.mock.lastCall
    expect(Math.abs(focusPosition - 0.78)).toBeLessThan(0.02)
    const { cameraFocus } = await loadStores(night.services)
    expect(cameraFocus.getState().positionsByCameraId).toEqual({ simulated: focusPosition })
  })

  test('stores nothing when there are no stars', async () => {
    const night = await startNight({ isLensCapped: true })
    expect(await runFocusSweep(night)).toBe('noStars')
    expect(night.runtime.stores.cameraFocus.getState().positionsByCameraId).toEqual({})
  })
})

test('following the advice cures a washed-out picture', async () => {
  const night = await startNight({ skyGlow: 16 })
  await night.clock.advance(1500)
  const { exposureAdvice } = night.runtime.stores.camera.getState()
  expect(exposureAdvice.problem).toBe('tooBright')

  setPreset(night, exposureAdvice.suggestedPreset)
  await night.waitForSolve()
  expect(night.runtime.stores.camera.getState().exposureAdvice).toBeNull()
})

test('a change of preset on a phone that stacks frames keeps the alignment', async () => {
  const night = await startNight({ phone: { maxExposureMs: 250 } })
  await night.alignOn(CAPELLA)
  setPreset(night, 'city')
  await night.waitForSolve()
  expect(night.getPointingErrorArcmin()).toBeLessThan(3)
})

test('a change to a path with other pixel geometry warns about the alignment', async () => {
  const night = await startNight()
  const { auto } = night.services.camera
  const { captureFrame } = auto
  auto.captureFrame = async () => ({ ...(await captureFrame()), cameraId: 'auto' })
  await night.alignOn(CAPELLA)
  setPreset(night, 'auto')
  await night.waitForSolve()
  expect(night.runtime.guide.getReadout().alignmentWarning).toBe('otherCamera')
})

describe('a tube that has long been still', () => {
  test('gets a third of the frames, without going Lost', async () => {
    const night = await startNight()
    await night.alignOn(CAPELLA)
    night.runtime.guide.startGuiding('M37')
    const states = new Set()
    night.runtime.stores.guide.subscribe(({ session }) => states.add(session.state))
    await night.clock.advance(IDLE_DURATION_MS)

    expect(await countFrames(night, 12_000)).toBe(4)
    expect(night.getState()).toBe('guiding')
    expect(states).not.toContain('lost')
  })

  test.each([true, false])(
    'returns to full rate on a push (gyroscope: %s)',
    async (hasGyroscope) => {
      const night = await startNight({ phone: { hasGyroscope, width: 640, height: 480 } })
      await night.clock.advance(IDLE_DURATION_MS)
      expect(await countFrames(night, 3000)).toBe(1)

      night.simulator.tube.push({ rightDeg: 2, upDeg: 0, durationMs: 500 })
      await night.clock.advance(4000)
      expect(await countFrames(night, 3000)).toBe(3)
    }
  )
})
