import { getSunVector } from '../sky/sun'
import { getTargetVector } from '../sky/targetPosition'

// Ephemerides are too slow for every display frame. The Moon, the fastest, moves 0.5″ a second.
const MAX_EPHEMERIS_AGE_MS = 1000
const NO_VECTORS = { targetVector: null, sunVector: null }

/** Returns a function that gives the session's `{ target, observerFrame, targetVector, sunVector }`. */
export function createGuideSkyReader({ stores, observer, targets }) {
  let cache = null

  function getVectors(target, frame) {
    const isCached =
      cache?.target === target &&
      cache.settings === stores.settings.getState() &&
      Math.abs(frame.timeMs - cache.timeMs) < MAX_EPHEMERIS_AGE_MS
    if (!isCached) {
      const vectors = {
        targetVector: target && getTargetVector(target, frame),
        sunVector: getSunVector(frame),
      }
      cache = { target, settings: stores.settings.getState(), timeMs: frame.timeMs, vectors }
    }
    return cache.vectors
  }

  return function readGuideSky() {
    const { session } = stores.guide.getState()
    const target = session && targets.findTarget(session.targetId)
    const observerFrame = observer.getObserverFrame()
    const vectors = observerFrame ? getVectors(target, observerFrame) : NO_VECTORS
    return { target, observerFrame, ...vectors }
  }
}
