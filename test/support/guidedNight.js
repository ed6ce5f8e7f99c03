import { getLatitudeDeg, getLongitudeDeg } from '../../dev/simulator/geometry'
import { getGuideDisplay } from '../../guidance/guideDisplay'
import { createPositionTargetId } from '../../sky/positionTarget'
import { getSignedAngleDeg } from './getSignedAngleDeg'
import { startNight } from './simulatedNight'

export const STAR_IDS = {
  aldebaran: 'HIP21421',
  arcturus: 'HIP69673',
  betelgeuse: 'HIP27989',
  canopus: 'HIP30438',
  castor: 'HIP36850',
  hamal: 'HIP9884',
  pollux: 'HIP37826',
  sirius: 'HIP32349',
}
// A quarter of the usual pixels, which renders and solves faster.
const SMALL_FRAME = { width: 640, height: 480 }

/** `startNight` with small frames, and with ways to set a target and to read Guide. */
export async function startUnalignedNight({ phone, ...options } = {}) {
  const night = await startNight({ ...options, phone: { ...SMALL_FRAME, ...phone } })
  const { runtime, simulator } = night

  /** Guides to the sky position now at `{ altitudeDeg, azimuthDeg }`, and returns its RA and Dec. */
  function guideToAltAz(altAz) {
    const sky = simulator.getSky()
    const vector = sky.convertToJ2000(sky.getDirection(altAz))
    const position = { raDeg: getLongitudeDeg(vector), decDeg: getLatitudeDeg(vector) }
    runtime.guide.startGuiding(createPositionTargetId(position))
    return position
  }

  async function pushTube({ durationMs = 1000, ...turnsDeg }) {
    simulator.tube.push({ ...turnsDeg, durationMs })
    // The gyroscope reports the end of the push with its next sample.
    await night.clock.advance(durationMs + simulator.getConditions().gyroscope.intervalMs)
  }

  /** Pushes by `fraction` of each number on Guide. */
  function followCues(fraction = 1) {
    const [upDeg, rightDeg] = runtime.guide.getReadout().cues.map(getSignedAngleDeg)
    return pushTube({ upDeg: fraction * upDeg, rightDeg: fraction * rightDeg })
  }

  return {
    ...night,
    followCues,
    guideToAltAz,
    pushTube,
    getReadout: runtime.guide.getReadout,
    getDisplay: () => getGuideDisplay(runtime.guide.getReadout(), 'decimal'),
    getAlignments: () => runtime.stores.telescopes.getState().alignments,
  }
}

export async function startAlignedNight({ starId = STAR_IDS.aldebaran, ...options } = {}) {
  const night = await startUnalignedNight(options)
  await night.alignOn(starId)
  return night
}

/** Aligned on Aldebaran, where the tube still points, and guiding to Betelgeuse, 21° away. */
export async function startGuidedNight(options) {
  const night = await startAlignedNight(options)
  night.runtime.guide.startGuiding(STAR_IDS.betelgeuse)
  return night
}

/** Aligned on Aldebaran, and Centered on it. */
export async function startCenteredNight(options) {
  const night = await startAlignedNight(options)
  night.runtime.guide.startGuiding(STAR_IDS.aldebaran)
  await night.advanceUntil(() => night.getState() === 'centered')
  return night
}
