import { FALLBACK_SITE } from '../protocols/device'
import {
  convertHorizontalToJ2000,
  convertJ2000ToHorizontal,
  createObserverFrame,
} from '../sky/observerFrame'
import { createPositionTargetId } from '../sky/positionTarget'
import { convertJ2000ToOfDate, convertOfDateToJ2000 } from '../sky/precession'
import { convertRaDecToVector, convertVectorToAltAz, convertVectorToRaDec } from '../sky/vectors'
import { selectActiveTelescope } from '../stores/telescopesStore'
import { createRequestPublisher } from './clientRequests'

// Covers low-precision LX200 coordinates, yet stays inside the narrowest eyepiece field.
const TARGET_MATCH_RADIUS_DEG = 2 / 60

/**
 * The one telescope that LX200, Alpaca and INDI expose. Coordinates are `{ raDeg, decDeg }` in an
 * `epoch` of `jnow` (the default) or `j2000`. `slewTo` and `syncTo` return null, or a key of
 * `REFUSAL_MESSAGES`.
 */
export function createServedTelescope(dependencies) {
  const { services, stores, observer, targets, pointing, guide, aligner } = dependencies
  const publishRequest = createRequestPublisher(dependencies)
  let slewTargetId = null
  let lastHorizontalVector = null

  function readPointing() {
    const current = pointing.getPointing()
    if (current) lastHorizontalVector = current.horizontalVector
    return current
  }

  // The tube's aligned axis in J2000, or null. While the camera is off, the tube is taken to rest.
  function getVector() {
    const current = readPointing()
    if (current) return current.vector
    return lastHorizontalVector && convertHorizontalToJ2000(lastHorizontalVector, getFrame())
  }

  // Served until there is a position, because clients disconnect on an empty one.
  function getVisiblePole() {
    return { raDeg: 0, decDeg: observer.getSite()?.latitude < 0 ? -90 : 90 }
  }

  function getFrame() {
    return observer.getObserverFrame() ?? createObserverFrame(FALLBACK_SITE, observer.getTimeMs())
  }

  function convertToJ2000(coordinates, epoch) {
    const vector = convertRaDecToVector(coordinates)
    return epoch === 'j2000' ? vector : convertOfDateToJ2000(vector, observer.getTimeMs())
  }

  function getPosition(epoch) {
    const vector = getVector()
    if (!vector) return getVisiblePole()
    return convertVectorToRaDec(
      epoch === 'j2000' ? vector : convertJ2000ToOfDate(vector, observer.getTimeMs())
    )
  }

  function getAltAz() {
    const vector = getVector() ?? convertToJ2000(getVisiblePole())
    return convertVectorToAltAz(convertJ2000ToHorizontal(vector, getFrame()))
  }

  function findNamedTarget(vector) {
    return targets.findTargetAt(vector, TARGET_MATCH_RADIUS_DEG, getFrame())
  }

  function endFinishedSlew({ session }) {
    if (session?.targetId !== slewTargetId || session.state === 'centered') slewTargetId = null
  }

  function slewTo(coordinates, epoch) {
    const vector = convertToJ2000(coordinates, epoch)
    const namedTarget = findNamedTarget(vector)
    const targetId = namedTarget?.id ?? createPositionTargetId(convertVectorToRaDec(vector))
    const refusal = guide.startGuiding(targetId)
    if (!refusal) slewTargetId = targetId
    publishRequest({ kind: 'slew', targetName: namedTarget?.name ?? null, refusal, targetId })
    return refusal
  }

  function syncTo(coordinates, epoch) {
    const vector = convertToJ2000(coordinates, epoch)
    const refusal = aligner.syncToVector(vector)
    const alignmentId = refusal ? null : stores.align.getState().undoableAlignmentId
    const targetName = findNamedTarget(vector)?.name ?? null
    publishRequest({ kind: 'sync', targetName, refusal, alignmentId })
    return refusal
  }

  stores.guide.subscribe(endFinishedSlew)
  // Keeps `lastHorizontalVector` current while no client is polling.
  stores.solve.subscribe(({ history }, previous) => {
    if (history !== previous.history) readPointing()
  })

  return {
    version: services.system.getAppVersion() ?? '0.0',
    getSite: observer.getSite,
    getTimeMs: observer.getTimeMs,
    getProfile: () => selectActiveTelescope(stores.telescopes.getState()),
    getPosition,
    getAltAz,
    getSiderealTimeDeg: () => getFrame().siderealTimeDeg,
    slewTo,
    syncTo,
    isSlewing: () => slewTargetId !== null,

    // The guide target stays, because Stellarium sends an abort before every slew and sync.
    abortSlew() {
      slewTargetId = null
    },

    getUniqueId() {
      const { uniqueId, updateFields } = stores.serverSettings.getState()
      if (!uniqueId) updateFields({ uniqueId: services.system.createUuid() })
      return stores.serverSettings.getState().uniqueId
    },
  }
}
