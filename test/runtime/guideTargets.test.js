import { STAR_IDS, startCenteredNight, startGuidedNight } from '../support/guidedNight'

test.each([
  ['an unknown target', 'M999', 'unknownTarget'],
  ['a target below the horizon', STAR_IDS.canopus, 'belowHorizon'],
])('%s is refused, and the current target stays', async (_, targetId, expectedRefusal) => {
  const night = await startGuidedNight()
  expect(night.runtime.guide.startGuiding(targetId)).toBe(expectedRefusal)
  expect(night.getReadout().target.id).toBe(STAR_IDS.betelgeuse)
})

test('without a location, targets are refused and Centered ends', async () => {
  const night = await startCenteredNight()
  night.runtime.stores.settings.getState().updateFields({ latitude: null, longitude: null })
  expect(night.runtime.guide.startGuiding('M42')).toBe('noLocation')
  expect(night.getReadout()).toMatchObject({ state: 'guiding', cues: null })
})

test('a target that sets replaces the arrows with "Below horizon"', async () => {
  const night = await startGuidedNight()
  night.guideToAltAz({ altitudeDeg: 0.005, azimuthDeg: 270 })
  expect(night.getDisplay().cues).toHaveLength(2)
  await night.clock.advance(4000)
  expect(night.getDisplay()).toMatchObject({ message: 'targetBelowHorizon', cues: null })
})

test('deleting the user object that is the target ends the session', async () => {
  const { runtime, getState } = await startGuidedNight()
  const { addUserObject, deleteUserObject } = runtime.stores.userObjects.getState()
  const { id } = addUserObject({ name: 'Nova', kind: 'custom', raDeg: 80, decDeg: 20 })
  expect(runtime.guide.startGuiding(id)).toBeNull()
  deleteUserObject(id)
  expect(getState()).toBeUndefined()
})

// Stars do not solve in daylight, so these move the clock to noon just after a solve.
describe('once the Sun is up', () => {
  // The Sun is 6° from Aldebaran, 24° from Betelgeuse and 35° from Hamal.
  const LATE_MAY_NOON_MS = Date.UTC(2027, 4, 31, 11, 30)

  test('a tube within 30° of it replaces the arrows and the marker with a warning', async () => {
    const night = await startGuidedNight()
    night.runtime.guide.startGuiding(STAR_IDS.pollux)
    night.clock.setTimeMs(LATE_MAY_NOON_MS)
    expect(night.getReadout()).toMatchObject({
      warning: 'tubeNearSun',
      cues: null,
      targetHorizontalVector: null,
    })
  })

  test('the warning follows the estimate as the tube is pushed toward it', async () => {
    const night = await startGuidedNight({ starId: STAR_IDS.hamal })
    const sunwardDirection = night.simulator.getSky().getDirection(STAR_IDS.aldebaran)
    night.runtime.guide.startGuiding(STAR_IDS.pollux)
    night.clock.setTimeMs(LATE_MAY_NOON_MS)
    expect(night.getReadout().warning).toBeNull()

    night.simulator.tube.turnToDirection(sunwardDirection, { durationMs: 1000 })
    await night.clock.advance(500)
    expect(night.getReadout().warning).toBe('tubeNearSun')
  })

  test('a target near it that a restart brings back is not guided to', async () => {
    const night = await startGuidedNight()
    night.clock.setTimeMs(LATE_MAY_NOON_MS)
    await night.clock.advance(0)
    const { runtime } = await night.restartApp()
    expect(runtime.guide.getReadout()).toMatchObject({
      warning: 'targetNearSun',
      targetHorizontalVector: null,
    })
  })

  test('Centered ends on a target near it', async () => {
    const night = await startCenteredNight()
    night.clock.setTimeMs(LATE_MAY_NOON_MS)
    await night.clock.advance(100)
    expect(night.getState()).toBe('guiding')
  })
})
