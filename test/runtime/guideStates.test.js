import {
  STAR_IDS,
  startAlignedNight,
  startCenteredNight,
  startGuidedNight,
  startUnalignedNight,
} from '../support/guidedNight'

// The eyepiece field is 30′, so Centered begins at 15′ and ends beyond 16.5′.

function recordStates({ runtime, getState }) {
  const states = [getState()]
  runtime.stores.guide.subscribe(() => states.at(-1) === getState() || states.push(getState()))
  return states
}

/** Caps the lens just after a solve, so that the time since the last solve is known. */
async function stopSolves(night) {
  await night.waitForSolve()
  night.simulator.setConditions({ isLensCapped: true })
}

/** Aldebaran is on the meridian, where its drift does not change a vertical distance. */
async function holdAboveAldebaran(night, distanceArcmin) {
  const { altitudeDeg, azimuthDeg } = night.simulator.getObjectAltAz(STAR_IDS.aldebaran)
  await night.moveTo(
    { altitudeDeg: altitudeDeg + distanceArcmin / 60, azimuthDeg },
    { durationMs: 0 }
  )
}

function setEyepieceField({ runtime }, eyepieceFovArcmin) {
  const { activeTelescopeId, updateTelescope } = runtime.stores.telescopes.getState()
  updateTelescope(activeTelescopeId, { eyepieceFovArcmin })
}

test('a session runs through Searching, Solving, Guiding and Centered', async () => {
  const night = await startGuidedNight()
  night.releaseLoop()
  const states = recordStates(night)
  night.runtime.solveLoop.acquire()
  await night.moveTo(STAR_IDS.betelgeuse)
  expect(states).toEqual(['searching', 'solving', 'guiding', 'centered'])
})

test('a restart resumes a Centered session at Searching, with no position', async () => {
  const { getState, runtime } = await (await startCenteredNight()).restartApp()
  expect(getState()).toBe('searching')
  expect(runtime.guide.getReadout()).toMatchObject({ pointing: null, cues: null })
})

describe('Centered', () => {
  test('signals once, and records its time, however many solves follow', async () => {
    const night = await startCenteredNight()
    const arrivalTimeMs = night.clock.getTimeMs()
    await night.clock.advance(3000)
    expect(night.getHapticCount()).toBe(1)
    expect(night.runtime.stores.guide.getState().session).toMatchObject({
      state: 'centered',
      centeredAt: expect.closeTo(arrivalTimeMs, -2),
    })
  })

  test('begins at half the field and ends beyond 0.55 of it, with one haptic per entry', async () => {
    const night = await startCenteredNight()
    setEyepieceField(night, 180)
    const steps = []
    for (const distanceArcmin of [96, 87, 102, 93, 87]) {
      await holdAboveAldebaran(night, distanceArcmin)
      steps.push([night.getState(), night.getHapticCount()])
    }
    expect(steps).toEqual([
      ['centered', 1],
      ['centered', 1],
      ['guiding', 1],
      ['guiding', 1],
      ['centered', 2],
    ])
  })

  test('keeps the numbers running as the target drifts', async () => {
    const night = await startCenteredNight()
    const startDeg = night.getReadout().separationDeg
    await night.clock.advance(8000)
    // 15″ a second at declination 16.5°.
    expect(60 * (night.getReadout().separationDeg - startDeg)).toBeCloseTo(1.9, 0)
  })

  test('ends on the estimate, before any solve', async () => {
    const night = await startCenteredNight()
    await night.pushTube({ upDeg: 0.5, durationMs: 100 })
    expect(night.getState()).toBe('guiding')
  })

  test('is never entered on an estimate', async () => {
    const night = await startAlignedNight()
    await holdAboveAldebaran(night, 120)
    night.runtime.guide.startGuiding(STAR_IDS.aldebaran)
    night.simulator.setConditions({ isLensCapped: true })
    await night.pushTube({ upDeg: -2 })
    await night.clock.advance(3000)

    expect(night.getDisplay().status).toMatchObject({
      state: 'guiding',
      isAtTargetByEstimate: true,
    })
    expect(night.getHapticCount()).toBe(0)
  })

  test.each([
    ['known', false],
    ['unknown', true],
  ])(
    'is not entered once the tube has left the field, with %s gyroscope axes',
    async (_, mirrored) => {
      const night = await startAlignedNight({ phone: { mirrored } })
      const { solve } = night.runtime.stores
      night.runtime.guide.startGuiding(STAR_IDS.aldebaran)
      await night.advanceUntil(() => solve.getState().isSolving)
      await night.pushTube({ upDeg: 1, durationMs: 100 })
      await night.advanceUntil(() => !solve.getState().isSolving)

      expect(solve.getState().result.solved).toBe(true)
      expect(night.getHapticCount()).toBe(0)
    }
  )

  test('is not entered by a sweep across the target', async () => {
    const night = await startAlignedNight()
    await holdAboveAldebaran(night, 120)
    night.runtime.guide.startGuiding(STAR_IDS.aldebaran)
    await night.pushTube({ upDeg: -4, durationMs: 4000 })
    await night.waitForSolve()
    expect(night.getHapticCount()).toBe(0)
  })

  test('is entered while the tube still creeps toward the middle', async () => {
    const night = await startAlignedNight()
    await holdAboveAldebaran(night, 24)
    night.runtime.guide.startGuiding(STAR_IDS.aldebaran)
    await night.pushTube({ upDeg: -0.4, durationMs: 4000 })
    expect(night.getState()).toBe('centered')
  })

  test('waits for the next solve when the tube moved unevenly during the exposure', async () => {
    const night = await startAlignedNight()
    await holdAboveAldebaran(night, 12)
    night.runtime.guide.startGuiding(STAR_IDS.aldebaran)
    await night.pushTube({ upDeg: -0.3, durationMs: 600 })
    await night.clock.advance(500)
    expect(night.getReadout().pointing.solveAgeMs).toBeLessThan(200)
    expect(night.getState()).toBe('guiding')
    await night.clock.advance(1000)
    expect(night.getState()).toBe('centered')
  })

  test('is never entered without an alignment', async () => {
    const night = await startUnalignedNight({ phone: { offAxisDeg: 0 } })
    night.runtime.guide.startGuiding(STAR_IDS.aldebaran)
    await night.moveTo(STAR_IDS.aldebaran)
    expect(night.getReadout()).toMatchObject({ state: 'guiding', cues: null })
  })

  test('ends when a narrower eyepiece leaves the target outside', async () => {
    const night = await startCenteredNight()
    await holdAboveAldebaran(night, 10)
    setEyepieceField(night, 10)
    expect(night.getState()).toBe('guiding')
  })
})

describe('Lost', () => {
  test.each([
    ['Guiding', startGuidedNight],
    ['Centered', startCenteredNight],
  ])('follows %s 10 s after the last solve', async (_, startNight) => {
    const night = await startNight()
    await stopSolves(night)
    await night.clock.advance(9900)
    expect(night.getState()).not.toBe('lost')
    await night.clock.advance(100)
    expect(night.getState()).toBe('lost')
  })

  test('comes with the reason when no frame has ever solved', async () => {
    const night = await startUnalignedNight({ isLensCapped: true })
    night.runtime.guide.startGuiding('M42')
    await night.clock.advance(10_000)
    expect(night.getDisplay().status).toMatchObject({ state: 'lost', failureReason: 'noStars' })
  })

  test('gives way to Guiding on one good solve, which can then enter Centered', async () => {
    const night = await startCenteredNight()
    night.simulator.setConditions({ isLensCapped: true })
    await night.advanceUntil(() => night.getState() === 'lost')
    const states = recordStates(night)
    night.simulator.setConditions({ isLensCapped: false })
    await night.advanceUntil(() => night.runtime.stores.solve.getState().result.solved)
    expect(states).toEqual(['lost', 'guiding', 'centered'])
  })

  test('keeps the arrows live on the estimate until 60 s after the last solve', async () => {
    const night = await startGuidedNight({ gyroscope: { intervalMs: 50 } })
    await stopSolves(night)
    await night.clock.advance(58_500)
    const startDeg = night.getReadout().cues[0].angleDeg
    await night.pushTube({ upDeg: -5 })
    expect(night.getReadout()).toMatchObject({ state: 'lost', pointing: { isEstimated: true } })
    expect(startDeg - night.getReadout().cues[0].angleDeg).toBeCloseTo(5, 0)

    await night.clock.advance(500)
    expect(night.getReadout()).toMatchObject({ cues: null, pointing: { isEstimated: false } })
  })

  test('shows no arrows without a gyroscope', async () => {
    const night = await startGuidedNight({ phone: { hasGyroscope: false } })
    await stopSolves(night)
    await night.clock.advance(10_000)
    expect(night.getReadout()).toMatchObject({ state: 'lost', cues: null })
  })
})
