import memoizeOne from 'memoize-one'
import { getUpVector } from '../guidance/cues'
import { getGuidance } from '../guidance/guideReadout'
import { createJumpSmoother } from '../guidance/jumpSmoother'
import { isInMoonGlare } from '../guidance/moonGlare'
import { getTargetRefusal } from '../guidance/targetSafety'
import { convertHorizontalToJ2000 } from '../sky/observerFrame'
import { getSunVector } from '../sky/sun'
import { getTargetVector } from '../sky/targetPosition'
import { selectActiveTelescope } from '../stores/telescopesStore'
import { createGuideSession } from './guideSession'
import { createGuideSkyReader } from './guideSky'

/** Guides to one target at a time. Screens and network clients all enter through it. */
export function createGuide({ services, stores, observer, targets, tracking, pointing }) {
  const readGuideSky = createGuideSkyReader({ stores, observer, targets })
  const session = createGuideSession({ services, stores, tracking, pointing, readGuideSky })
  const smoother = createJumpSmoother()

  /** Returns null, or the refusal 'noLocation', 'nearSun' or 'belowHorizon'. */
  function checkTarget(target) {
    const frame = observer.getObserverFrame()
    if (!frame) return 'noLocation'
    return getTargetRefusal(getTargetVector(target, frame), getSunVector(frame), frame)
  }

  /** Returns null, a refusal of `checkTarget` or 'unknownTarget'. A refusal changes nothing. */
  function startGuiding(targetId) {
    const target = targets.findTarget(targetId)
    const refusal = target ? checkTarget(target) : 'unknownTarget'
    if (!refusal) session.startSession(targetId)
    return refusal
  }

  /** The chart eases into each solve. The numbers do not, so they always agree with the state. */
  function smoothPointing(exactPointing, frame) {
    const horizontalVector = smoother.smoothVector(
      exactPointing.horizontalVector,
      tracking.getLatestSolve(),
      services.clock.getMonotonicMs()
    )
    const vector = convertHorizontalToJ2000(horizontalVector, frame)
    return { ...exactPointing, horizontalVector, vector }
  }

  const getFailureReason = memoizeOne((result) => {
    if (result?.reason !== 'skyTooBright') return result?.reason ?? null
    const frame = observer.getObserverFrame()
    const vector = frame && pointing.getPointing(frame)?.vector
    return vector && isInMoonGlare(vector, frame) ? 'glare' : result.reason
  })

  /** Returns everything that Guide displays. It is cheap enough for every display frame. */
  function getReadout() {
    const sky = readGuideSky()
    const { target, observerFrame } = sky
    const telescope = selectActiveTelescope(stores.telescopes.getState())
    const exactPointing = observerFrame && pointing.getPointing(observerFrame)

    return {
      state: stores.guide.getState().session?.state ?? null,
      target,
      observerFrame,
      pointing: exactPointing && smoothPointing(exactPointing, observerFrame),
      upVector: observerFrame && telescope && getUpVector(telescope, observerFrame.site.latitude),
      ...getGuidance({ ...sky, pointing: exactPointing, telescope }),
      alignmentWarning: pointing.getAlignmentWarning(),
      failureReason: getFailureReason(stores.solve.getState().result),
    }
  }

  return { checkTarget, startGuiding, stopGuiding: session.endSession, getReadout }
}
