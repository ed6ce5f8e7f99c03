import { STAR_IDS, startAlignedNight, startUnalignedNight } from '../support/guidedNight'

const JUNE_NIGHT = '2027-06-05T23:00:00Z'
const M57 = { raDeg: 283.396, decDeg: 33.029 }

test('a phone 5° off an alt-az tube, aligned on Arcturus, leads to within 0.1° of M57', async () => {
  const night = await startAlignedNight({
    time: JUNE_NIGHT,
    starId: STAR_IDS.arcturus,
    phone: { offAxisDeg: 5 },
  })
  night.runtime.guide.startGuiding('M57')
  await night.followCues()
  expect(night.simulator.getSeparationDeg(M57)).toBeLessThan(0.1)
})

test.each(['east', 'west'])(
  'aligned east of the pier, the cues close the distance to within 0.1° on its %s side',
  async (pierSide) => {
    const night = await startAlignedNight({ mount: 'eq', starId: STAR_IDS.hamal })
    await night.moveTo(STAR_IDS.aldebaran, { durationMs: 2000, pierSide })
    night.runtime.guide.startGuiding(STAR_IDS.pollux)
    const getDistanceDeg = () => night.simulator.getSeparationDeg(STAR_IDS.pollux)
    const startDistanceDeg = getDistanceDeg()

    await night.followCues(0.5)
    await night.waitForSolve()
    expect(getDistanceDeg() / startDistanceDeg).toBeCloseTo(0.5, 1)
    await night.followCues()
    expect(getDistanceDeg()).toBeLessThan(0.1)
    expect(night.simulator.tube.getPierSide()).toBe(pierSide)
  }
)

test.each([
  ['Jupiter', 'Jupiter'],
  ['Sirius', STAR_IDS.sirius],
])('a saturated %s is offered as the alignment star, and spoils no solve', async (_, targetId) => {
  const night = await startUnalignedNight({ time: '2027-01-07T23:30:00Z' })
  const { aligner, stores } = night.runtime
  await night.moveTo(targetId, { durationMs: 0 })
  aligner.beginAlignment()
  expect(stores.align.getState().selectedTargetId).toBe(targetId)

  const { x, y } = aligner.getCandidates().find(({ target }) => target.id === targetId)
  const { pixels, width } = stores.solve.getState().frame
  expect(pixels[Math.round(y) * width + Math.round(x)]).toBe(255)

  await night.alignOn(targetId)
  await night.moveTo(STAR_IDS.aldebaran)
  expect(night.getPointingErrorArcmin()).toBeLessThan(3)
})

describe.each([
  ['with', true],
  ['without', false],
])('a tap that shakes the tube by 0.3°, %s a gyroscope', (_, hasGyroscope) => {
  let night

  beforeAll(async () => {
    night = await startUnalignedNight({ phone: { hasGyroscope } })
    await night.moveTo(STAR_IDS.aldebaran, { durationMs: 0 })
    night.runtime.aligner.beginAlignment()
    night.simulator.tube.startShake(0.3)
    // The tap registers at the peak of the first swing.
    await night.clock.advance(60)
    await night.advanceUntilSettled(night.runtime.aligner.alignOnTarget(STAR_IDS.aldebaran))
  })

  test('is not saved in the alignment', () => {
    expect(night.getPointingErrorArcmin()).toBeLessThan(2)
  })

  test('does not change the chosen star', () => {
    expect(night.runtime.stores.align.getState().selectedTargetId).toBe(STAR_IDS.aldebaran)
  })
})
