import memoizeOne from 'memoize-one'
import { getSunVector } from '../sky/sun'
import { getTargetVector } from '../sky/targetPosition'

// Ephemerides are too slow for every display frame. The Moon, the fastest, moves 0.5″ a second.
const EPHEMERIS_INTERVAL_MS = 1000

/** Returns a function that gives the session's `{ target, observerFrame, targetVector, sunVector }`. */
export function createGuideSkyReader({ stores, observer, targets }) {
  // The unused arguments are there to invalidate the memoized value.
  const findTarget = memoizeOne((targetId, _userObjects) => targets.findTarget(targetId))
  const getVectors = memoizeOne((target, _settings, _intervalIndex) => {
    const frame = observer.getObserverFrame()
    return {
      targetVector: frame && target && getTargetVector(target, frame),
      sunVector: frame && getSunVector(frame),
    }
  })

  return function readGuideSky() {
    const { session } = stores.guide.getState()
    const timeMs = observer.getTimeMs()
    const target = session && findTarget(session.targetId, stores.userObjects.getState())
    return {
      target,
      observerFrame: observer.getObserverFrame(timeMs),
      ...getVectors(target, stores.settings.getState(), Math.floor(timeMs / EPHEMERIS_INTERVAL_MS)),
    }
  }
}
