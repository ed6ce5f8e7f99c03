import { vec3 } from 'gl-matrix'
import { advanceView } from '../../chart/chartView'
import { convertHorizontalToJ2000 } from '../../sky/observerFrame'
import { getSeparationDeg } from '../../sky/vectors'
import { createObservation } from '../support/createObservation'
import {
  STAR_IDS,
  startAlignedNight,
  startCenteredNight,
  startGuidedNight,
  startUnalignedNight,
} from '../support/guidedNight'

const DISPLAY_FRAME_MS = 16

/** The cues from Aldebaran to Betelgeuse, within 0.05°, by the simulator's own geometry. */
function getExpectedCues({ simulator }) {
  const tube = simulator.getTruePointing()
  const target = simulator.getObjectAltAz(STAR_IDS.betelgeuse)
  return [
    { direction: 'down', angleDeg: expect.closeTo(tube.altitudeDeg - target.altitudeDeg, 1) },
    { direction: 'left', angleDeg: expect.closeTo(tube.azimuthDeg - target.azimuthDeg, 1) },
  ]
}

/** Returns the chart's `{ center, up }` on each display frame of the next `durationMs`. */
async function recordChartViews(night, durationMs) {
  const views = []
  while (views.length * DISPLAY_FRAME_MS < durationMs) {
    const { pointing, upVector, observerFrame } = night.getReadout()
    const pole = convertHorizontalToJ2000(upVector, observerFrame)
    const inputs = { center: pointing.vector, pole, zoomLevel: 1, elapsedMs: DISPLAY_FRAME_MS }
    views.push(advanceView(views.at(-1), inputs))
    await night.clock.advance(DISPLAY_FRAME_MS)
  }
  return views
}

function getLargestStepDeg(views, vectorName) {
  const vectors = views.map((view) => view[vectorName])
  return Math.max(...vectors.slice(1).map((next, index) => getSeparationDeg(vectors[index], next)))
}

test('the same field through a mirror cradle solves, and gives the same push directions', async () => {
  const night = await startGuidedNight({ phone: { mirrored: true } })
  expect(night.runtime.stores.solve.getState().result).toMatchObject({
    solved: true,
    mirrored: true,
  })
  expect(night.getReadout().cues).toMatchObject(getExpectedCues(night))
})

test.each([0, 37, 90, 180])('a phone rolled %d° gives the same two numbers', async (rollDeg) => {
  const night = await startGuidedNight({ phone: { rollDeg } })
  expect(night.getReadout().cues).toMatchObject(getExpectedCues(night))
})

describe('with the pole between the image center and the axis of the tube', () => {
  let night

  beforeAll(async () => {
    // The camera looks 5° north of the tube, which points 2.5° from the pole.
    night = await startGuidedNight({ mount: 'eq', phone: { offAxisDeg: 5, offAxisBearingDeg: 0 } })
    await night.moveTo({ altitudeDeg: 47.5, azimuthDeg: 0 })
  })

  test('the chart is oriented at the axis of the tube', async () => {
    const [{ center, up }] = await recordChartViews(night, DISPLAY_FRAME_MS)
    const sky = night.simulator.getSky()
    const tubeNorth = vec3.transformQuat([], [0, 0, 1], night.simulator.tube.getAttitude())
    const { raDeg, vector } = night.simulator.getTruePointing()
    const imageRaDeg = night.runtime.stores.solve.getState().result.raDeg

    expect(Math.abs(Math.abs(imageRaDeg - raDeg) - 180)).toBeLessThan(10)
    expect(getSeparationDeg(center, vector)).toBeLessThan(0.1)
    expect(getSeparationDeg(up, sky.convertToJ2000(tubeNorth))).toBeLessThan(2)
  })

  test('the chart moves smoothly', async () => {
    night.simulator.tube.push({ rightDeg: 10, upDeg: 1, durationMs: 2000 })
    const views = await recordChartViews(night, 4000)
    // The push itself makes 0.009° and 0.08° in each display frame.
    expect(getLargestStepDeg(views, 'center')).toBeLessThan(0.03)
    expect(getLargestStepDeg(views, 'up')).toBeLessThan(0.2)
  })
})

describe('at altitude 89°, with the target 0.5° to the side', () => {
  let night, position

  beforeAll(async () => {
    night = await startAlignedNight()
    await night.moveTo({ altitudeDeg: 89, azimuthDeg: 180 })
    position = night.guideToAltAz({ altitudeDeg: 88.88, azimuthDeg: 206.6 })
  })

  test('Guide gives the true distance, and a hint to turn the base first', () => {
    const { cues, status } = night.getDisplay()
    expect(night.simulator.getSeparationDeg(position)).toBeCloseTo(0.5, 2)
    expect(Math.abs(parseFloat(cues[1].angleText) - 27)).toBeLessThan(3)
    expect(parseFloat(status.distanceText)).toBeCloseTo(0.5, 1)
    expect(status.hint).toBe('turnBaseFirst')
  })

  test('the chart is steady', async () => {
    const views = await recordChartViews(night, 3000)
    expect(getLargestStepDeg(views, 'center')).toBeLessThan(0.005)
    expect(getLargestStepDeg(views, 'up')).toBeLessThan(0.05)
  })
})

describe('at latitude −35°', () => {
  async function startSouthernNight(mount) {
    const night = await startAlignedNight({
      time: '2027-01-07T22:30:00Z',
      site: { latitude: -35 },
      starId: STAR_IDS.betelgeuse,
      mount,
    })
    await night.moveTo({ altitudeDeg: 40, azimuthDeg: 359.9 })
    return night
  }

  test('azimuth 359.9° to 0.1° reads 0.2° to the right', async () => {
    const night = await startSouthernNight('altaz')
    night.guideToAltAz({ altitudeDeg: 40, azimuthDeg: 0.1 })
    const expectedCue = { direction: 'right', angleDeg: expect.closeTo(0.2, 1) }
    expect(night.getReadout().cues[1]).toMatchObject(expectedCue)
  })

  test('an equatorial mount facing north is told south to go higher, and north to go lower', async () => {
    const night = await startSouthernNight('eq')
    const angleDeg = expect.closeTo(10, 1)
    night.guideToAltAz({ altitudeDeg: 50, azimuthDeg: 0 })
    expect(night.getReadout().cues[0]).toMatchObject({ direction: 'south', arrow: 'up', angleDeg })
    night.guideToAltAz({ altitudeDeg: 30, azimuthDeg: 0 })
    expect(night.getReadout().cues[0]).toMatchObject({
      direction: 'north',
      arrow: 'down',
      angleDeg,
    })
  })
})

test('a push to the Moon finishes on the gyroscope, marked as an estimate, and names the glare', async () => {
  const night = await startAlignedNight({ time: '2027-01-22T22:00:00Z' })
  await night.moveTo(STAR_IDS.betelgeuse)
  night.runtime.guide.startGuiding('Moon')
  await night.followCues()
  await night.advanceUntil(() => night.getState() === 'lost')

  expect(night.getDisplay()).toMatchObject({
    crosshairAppearance: 'estimated',
    status: { isAtTargetByEstimate: true, failureReason: 'glare' },
  })
  // The Moon and the eyepiece field are both 0.5° across.
  expect(night.simulator.getSeparationDeg('Moon')).toBeLessThan(0.5)
})

test('the screen stays awake through ten minutes without a touch', async () => {
  const night = await startCenteredNight({ gyroscope: { intervalMs: 200 } })
  // Cloud makes Guide Lost as well, and tiny frames keep the test fast.
  night.simulator.setConditions({ cloudCover: 1, phone: { width: 64, height: 48, fovDeg: 5 } })
  const awakeStates = new Set()
  night.simulator.outputStore.subscribe(({ isKeptAwake }) => awakeStates.add(isKeptAwake))
  await night.clock.advance(10 * 60_000)
  expect([...awakeStates]).toEqual([true])
}, 60_000)

// servedTelescope.test.js sends the same target over each network protocol.
test('Venus at noon on 2027-08-11, 1.2° from the Sun, is refused with the reason', async () => {
  const night = await startUnalignedNight({ time: '2027-08-11T11:30:00Z' })
  expect(night.runtime.guide.startGuiding('Venus')).toBe('nearSun')
  expect(night.getReadout().target).toBeNull()
})

test('the target, the alignment and a half-written note survive a power failure', async () => {
  const night = await startGuidedNight()
  const draft = { ...createObservation({ notes: 'Deep or' }), dateText: '', timeText: '' }
  night.runtime.stores.observationDrafts.getState().saveDraft(draft)
  await night.clock.advance(0)

  const restarted = await night.restartApp()
  expect(restarted.runtime.stores.observationDrafts.getState().drafts).toEqual([draft])
  await restarted.moveTo(STAR_IDS.betelgeuse)
  expect(restarted.getState()).toBe('centered')
  expect(restarted.getPointingErrorArcmin()).toBeLessThan(3)
})
