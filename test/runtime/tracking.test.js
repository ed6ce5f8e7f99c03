import { getSeparationDeg } from '../../sky/vectors'
import { STAR_IDS, startAlignedNight, startGuidedNight } from '../support/guidedNight'

const DISPLAY_FRAME_MS = 16

/** Passes every later gyroscope sample through `distortRates`. */
async function distortGyroscope(night, distortRates) {
  const { motion } = night.services
  night.services.motion = {
    subscribe: (listener) =>
      motion.subscribe((sample) => listener({ ...sample, ...distortRates(sample) })),
  }
  night.releaseLoop()
  night.runtime.solveLoop.acquire()
  await night.waitForSolve()
}

async function pushAboutTwoAxes(night) {
  for (const turn of [{ upDeg: -20 }, { rightDeg: 30 }]) {
    await night.pushTube(turn)
    await night.waitForSolve()
  }
}

/** Returns the pointing error at the end of a push of about 20°, before any solve can correct it. */
async function measureEstimateErrorArcmin(night) {
  night.simulator.tube.push({ rightDeg: -25, upDeg: 12, durationMs: 1000 })
  await night.clock.advance(1050)
  return night.getPointingErrorArcmin()
}

describe('between solves', () => {
  test('the numbers follow a push within one gyroscope sample', async () => {
    const night = await startGuidedNight()
    const startDeg = night.getReadout().cues[0].angleDeg
    await night.pushTube({ upDeg: -1, durationMs: 100 })
    expect(startDeg - night.getReadout().cues[0].angleDeg).toBeCloseTo(1, 1)
  })

  test('the position shows as estimated and moving, then as solved and steady', async () => {
    const night = await startGuidedNight()
    await night.pushTube({ upDeg: -5 })
    expect(night.getDisplay()).toMatchObject({
      crosshairAppearance: 'estimated',
      status: { isSteady: false },
    })
    await night.waitForSolve()
    expect(night.getDisplay()).toMatchObject({
      crosshairAppearance: 'solved',
      status: { isSteady: true },
    })
  })

  test('the chart eases into the correction by the next solve', async () => {
    const night = await startGuidedNight({ gyroscope: { scaleError: 0.03 } })
    const correctionDeg = (await measureEstimateErrorArcmin(night)) / 60
    let largestStepDeg = 0
    for (let elapsedMs = 0; elapsedMs < 2500; elapsedMs += DISPLAY_FRAME_MS) {
      const { vector } = night.getReadout().pointing
      await night.clock.advance(DISPLAY_FRAME_MS)
      const stepDeg = getSeparationDeg(vector, night.getReadout().pointing.vector)
      largestStepDeg = Math.max(largestStepDeg, stepDeg)
    }
    expect(night.getPointingErrorArcmin()).toBeLessThan(3)
    expect(largestStepDeg).toBeLessThan(correctionDeg / 8)
  })

  test('a bias of 1°/s is learned, so that 10 s of cloud cost under 10′', async () => {
    const night = await startAlignedNight({ gyroscope: { biasDegPerS: 1 } })
    await night.clock.advance(5000)
    night.simulator.setConditions({ cloudCover: 1 })
    await night.clock.advance(10_000)
    expect(night.getPointingErrorArcmin()).toBeLessThan(10)
  })

  test('the position is forgotten while the app is in the background', async () => {
    const night = await startGuidedNight()
    night.simulator.setConditions({ isForeground: false })
    expect(night.getReadout()).toMatchObject({ state: 'searching', pointing: null })
  })
})

describe('the axes of the gyroscope', () => {
  test('are learned with their scale errors', async () => {
    // Unlearned, 3% of the test push would be 36′.
    const night = await startAlignedNight({ gyroscope: { scaleError: 0.03 } })
    await pushAboutTwoAxes(night)
    expect(await measureEstimateErrorArcmin(night)).toBeLessThan(10)
  })

  test('are not guessed behind a mirror, and Guide says to stop for new numbers', async () => {
    const night = await startGuidedNight({ phone: { mirrored: true } })
    const startDeg = night.getReadout().separationDeg
    await night.pushTube({ upDeg: -10 })
    expect(night.getReadout()).toMatchObject({
      separationDeg: expect.closeTo(startDeg, 1),
      hint: 'stopToUpdate',
    })
  })

  test('are learned behind a mirror from two pushes, and survive a restart', async () => {
    const night = await startAlignedNight({ phone: { mirrored: true } })
    await pushAboutTwoAxes(night)
    const restarted = await night.restartApp()
    await restarted.waitForSolve()
    expect(await measureEstimateErrorArcmin(restarted)).toBeLessThan(10)
  })

  test('are relearned on a phone whose image sensor is mounted upside down', async () => {
    const night = await startAlignedNight({ gyroscope: { biasDegPerS: 0 } })
    await distortGyroscope(night, ({ x, y }) => ({ x: -x, y: -y }))
    await pushAboutTwoAxes(night)
    expect(await measureEstimateErrorArcmin(night)).toBeLessThan(10)
  })
})

describe('Guide reaches Centered on solves alone', () => {
  async function expectArrivalWithoutEstimates(night) {
    await pushAboutTwoAxes(night)
    const startDeg = night.getReadout().separationDeg
    await night.pushTube({ rightDeg: -20 })
    expect(night.getReadout().separationDeg).toBeCloseTo(startDeg, 1)

    await night.moveTo(STAR_IDS.betelgeuse)
    await night.advanceUntil(() => night.getState() === 'centered', 3000)
    expect(night.getPointingErrorArcmin()).toBeLessThan(3)
  }

  test('when the gyroscope is missing', async () => {
    await expectArrivalWithoutEstimates(await startGuidedNight({ phone: { hasGyroscope: false } }))
  })

  test.each([
    ['reads half of each turn', ({ x, y, z }) => ({ x: x / 2, y: y / 2, z: z / 2 })],
    ['is stuck at zero', () => ({ x: 0, y: 0, z: 0 })],
    ['reports NaN', () => ({ x: NaN })],
  ])('when the gyroscope %s', async (_, distortRates) => {
    const night = await startGuidedNight()
    await distortGyroscope(night, distortRates)
    await expectArrivalWithoutEstimates(night)
  })

  test('when the gyroscope oscillates although the tube rests', async () => {
    const night = await startGuidedNight()
    night.simulator.pointAt(STAR_IDS.betelgeuse)
    await distortGyroscope(night, ({ monotonicMs }) => ({ x: 0.1 * Math.sin(monotonicMs / 130) }))
    await night.advanceUntil(() => night.getState() === 'centered')
    await night.clock.advance(2000)
    expect([night.getState(), night.getHapticCount()]).toEqual(['centered', 1])
  })
})

test('a gyroscope that agrees with the solves again is used again', async () => {
  const night = await startAlignedNight({ gyroscope: { scaleError: 0.5 } })
  await pushAboutTwoAxes(night)
  night.simulator.setConditions({ gyroscope: { scaleError: 0.01 } })
  await night.moveTo(STAR_IDS.aldebaran)
  await pushAboutTwoAxes(night)
  expect(await measureEstimateErrorArcmin(night)).toBeLessThan(10)
})

describe('in a wind that shakes the tube by 4′', () => {
  async function startWindyNight() {
    const night = await startGuidedNight()
    function shakeTube() {
      night.simulator.tube.startShake(4 / 60)
      night.clock.setTimeout(shakeTube, 250)
    }
    shakeTube()
    await night.clock.advance(4000)
    return night
  }

  test('the gyroscope still carries a push', async () => {
    // 1% of scale error is 13′ here.
    expect(await measureEstimateErrorArcmin(await startWindyNight())).toBeLessThan(20)
  })

  test('Guide reaches Centered and stays there', async () => {
    const night = await startWindyNight()
    await night.moveTo(STAR_IDS.betelgeuse)
    await night.clock.advance(2000)
    expect([night.getState(), night.getHapticCount()]).toEqual(['centered', 1])
  })

  test('an alignment is accurate to 2′', async () => {
    const night = await startWindyNight()
    await night.alignOn(STAR_IDS.betelgeuse)
    await night.waitForSolve()
    expect(60 * night.getReadout().separationDeg).toBeLessThan(2)
  })
})
