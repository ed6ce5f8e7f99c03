import { getSeparationDeg } from '../../sky/vectors'
import { MS_PER_HOUR } from '../../utils/units'
import {
  STAR_IDS,
  startAlignedNight,
  startGuidedNight,
  startUnalignedNight,
} from '../support/guidedNight'
import { DOBSONIAN } from '../support/simulatedNight'

async function startOnAldebaran(options) {
  const night = await startUnalignedNight(options)
  await night.moveTo(STAR_IDS.aldebaran, { durationMs: 0 })
  return night
}

function tapAligned(night, targetId = STAR_IDS.aldebaran) {
  return night.advanceUntilSettled(night.runtime.aligner.alignOnTarget(targetId))
}

describe('the chosen star', () => {
  const getSelectedId = ({ runtime }) => runtime.stores.align.getState().selectedTargetId

  test('stays put while the user centers it, although a brighter one comes nearer the axis', async () => {
    // The camera looks 5° below the tube, so it is on Castor first and near Pollux afterwards.
    const night = await startUnalignedNight({ phone: { offAxisBearingDeg: 180 } })
    const { altitudeDeg, azimuthDeg } = night.simulator.getObjectAltAz(STAR_IDS.castor)
    await night.moveTo({ altitudeDeg: altitudeDeg + 5, azimuthDeg }, { durationMs: 0 })
    const endAlignment = night.runtime.aligner.beginAlignment()
    expect(getSelectedId(night)).toBe(STAR_IDS.castor)

    await night.moveTo(STAR_IDS.castor)
    expect(getSelectedId(night)).toBe(STAR_IDS.castor)

    endAlignment()
    night.runtime.aligner.beginAlignment()
    expect(getSelectedId(night)).toBe(STAR_IDS.pollux)
  })

  test('follows the tube to another part of the sky', async () => {
    const night = await startOnAldebaran()
    night.runtime.aligner.beginAlignment()
    await night.moveTo(STAR_IDS.betelgeuse)
    expect(getSelectedId(night)).toBe(STAR_IDS.betelgeuse)
  })

  test('is the one that the user tapped, until it leaves the picture', async () => {
    const night = await startOnAldebaran()
    night.runtime.aligner.beginAlignment()
    night.runtime.aligner.selectTarget(STAR_IDS.betelgeuse)
    await night.pushTube({ rightDeg: 8 })
    await night.waitForSolve()
    expect(getSelectedId(night)).toBe(STAR_IDS.betelgeuse)
    await night.moveTo(STAR_IDS.hamal)
    expect(getSelectedId(night)).toBe(STAR_IDS.hamal)
  })

  test('is the one on the known axis of the tube, and its brighter neighbor is named', async () => {
    const night = await startAlignedNight({
      starId: STAR_IDS.castor,
      phone: { offAxisBearingDeg: 180 },
    })
    night.runtime.aligner.beginAlignment()
    expect(night.runtime.stores.align.getState()).toMatchObject({
      selectedTargetId: STAR_IDS.castor,
      neighborTargetId: STAR_IDS.pollux,
    })
  })
})

describe('"Aligned"', () => {
  test('saves the east and north angles of the star from the solved center, and the roll', async () => {
    // On the meridian, a camera 5° above the tube has the star due south of its center.
    const night = await startAlignedNight({
      mount: 'eq',
      phone: { offAxisBearingDeg: 0, rollDeg: 90 },
    })
    expect(night.getAlignments()).toMatchObject([
      {
        offsetRaDeg: expect.closeTo(0, 1),
        offsetDecDeg: expect.closeTo(-5, 1),
        rollDeg: expect.closeTo(night.runtime.stores.solve.getState().result.rollDeg, 1),
      },
    ])
  })

  test('uses the moment when the tube came to rest, although the star has drifted 5′ since', async () => {
    const night = await startOnAldebaran()
    await night.clock.advance(20_000)
    await tapAligned(night)
    expect(night.getPointingErrorArcmin()).toBeLessThan(2)
  })

  test('leaves out a shift of the tube by the tap itself', async () => {
    const night = await startOnAldebaran()
    night.simulator.tube.startShake(0.3)
    await night.pushTube({ upDeg: 0.2, durationMs: 100 })
    await tapAligned(night)
    expect(night.getPointingErrorArcmin()).toBeLessThan(3)
  })

  test.each([
    ['noFreshSolve', ({ simulator }) => simulator.setConditions({ isLensCapped: true })],
    ['tubeMoved', ({ simulator }) => simulator.tube.push({ upDeg: 3, durationMs: 500 })],
    ['cancelled', ({ releaseLoop }) => releaseLoop()],
  ])(
    'saves nothing when the wait for a still solve ends in %s',
    async (expectedRefusal, disturb) => {
      const night = await startOnAldebaran()
      night.simulator.tube.startShake(0.3)
      await night.clock.advance(60)
      const refusal = tapAligned(night)
      disturb(night)
      expect(await refusal).toBe(expectedRefusal)
      expect(night.getAlignments()).toEqual([])
    }
  )

  test('refuses a star that is not in the picture', async () => {
    expect(await tapAligned(await startOnAldebaran(), STAR_IDS.arcturus)).toBe('implausible')
  })
})

describe('"I have it centered"', () => {
  async function refineAfterKnock() {
    const night = await startGuidedNight()
    const [originalAlignment] = night.getAlignments()
    night.simulator.knockPhone(1)
    await night.moveTo(STAR_IDS.betelgeuse)
    const knockedErrorArcmin = night.getPointingErrorArcmin()
    await tapAligned(night, STAR_IDS.betelgeuse)
    return { ...night, originalAlignment, knockedErrorArcmin }
  }

  test('corrects a phone knocked by 1° for later targets too', async () => {
    const night = await refineAfterKnock()
    expect(night.knockedErrorArcmin).toBeCloseTo(60, -1)
    await night.moveTo(STAR_IDS.hamal)
    expect(night.getPointingErrorArcmin()).toBeLessThan(3)
  })

  test('leads to Centered on the next solve', async () => {
    const night = await refineAfterKnock()
    await night.waitForSolve()
    expect(night.getState()).toBe('centered')
  })

  test('is undone in storage too, and only once', async () => {
    const night = await refineAfterKnock()
    night.runtime.aligner.undoAlignment()
    night.runtime.aligner.undoAlignment()
    await night.clock.advance(0)
    const { runtime } = await night.restartApp()
    expect(runtime.stores.telescopes.getState().alignments).toEqual([night.originalAlignment])
  })
})

describe('a stale alignment warns but still guides', () => {
  test('after 12 hours', async () => {
    const night = await startGuidedNight()
    expect(night.getReadout().alignmentWarning).toBeNull()
    night.clock.setTimeMs(night.clock.getTimeMs() + 23 * MS_PER_HOUR)
    await night.moveTo(STAR_IDS.betelgeuse)
    expect(night.getReadout()).toMatchObject({ alignmentWarning: 'old', state: 'centered' })
  })

  test('on a telescope that has none of its own', async () => {
    const night = await startGuidedNight()
    night.runtime.stores.telescopes.getState().addTelescope({ ...DOBSONIAN, name: 'Second' })
    await night.moveTo(STAR_IDS.betelgeuse)
    expect(night.getReadout()).toMatchObject({
      alignmentWarning: 'otherTelescope',
      state: 'centered',
    })
  })
})

describe('the alignment does not shift', () => {
  const FAR_OFF_AXIS = { phone: { offAxisDeg: 10 } }

  function setPreset({ runtime }, exposurePreset) {
    runtime.stores.settings.getState().updateFields({ exposurePreset })
  }

  test('while other fields refine the lens model', async () => {
    const night = await startAlignedNight(FAR_OFF_AXIS)
    const getLens = () => night.runtime.stores.solve.getState().result.lens
    const firstLens = getLens()
    for (const id of [STAR_IDS.betelgeuse, STAR_IDS.pollux, STAR_IDS.hamal]) await night.moveTo(id)
    expect(getLens().focalLengthPx).not.toBe(firstLens.focalLengthPx)
    expect(night.getPointingErrorArcmin()).toBeLessThan(1.5)
  })

  test('off its pixel when the focal length is revised', async () => {
    const { runtime } = await startAlignedNight({ phone: { offAxisDeg: 10, distortion: 0 } })
    const { frame, result } = runtime.stores.solve.getState()
    const solve = { ...result, cameraId: frame.cameraId }
    const lens = { ...solve.lens, focalLengthPx: 1.01 * solve.lens.focalLengthPx }
    const [axis, refinedAxis] = [solve, { ...solve, lens }].map(runtime.pointing.getTubeAxis)
    // The same pixel is 1% nearer the optical axis, as is every star that the solver fits.
    expect(getSeparationDeg(axis, refinedAxis)).toBeCloseTo(0.097, 2)
  })

  test.each(['darkSite', 'city', 'auto'])('when the preset changes to %s', async (preset) => {
    const night = await startAlignedNight(FAR_OFF_AXIS)
    setPreset(night, preset)
    await night.moveTo(STAR_IDS.betelgeuse)
    expect(night.getPointingErrorArcmin()).toBeLessThan(3)
  })

  test('when the other camera path delivers a different size and crop', async () => {
    const night = await startAlignedNight(FAR_OFF_AXIS)
    const { auto } = night.services.camera
    const { captureFrame } = auto
    auto.captureFrame = async () => ({ ...(await captureFrame()), cameraId: 'auto' })
    night.simulator.setConditions({ phone: { width: 960, height: 540, fovDeg: 62 } })
    setPreset(night, 'auto')
    await night.moveTo(STAR_IDS.betelgeuse)

    expect(night.getPointingErrorArcmin()).toBeLessThan(3)
    expect(night.getReadout().alignmentWarning).toBe('otherCamera')
  })
})
