import { getTargetVector } from '../../sky/targetPosition'
import {
  createDirection,
  getAngleDeg,
  getLatitudeDeg,
  getLongitudeDeg,
} from '../simulator/geometry'

const DEEP_SKY_TYPES = ['galaxy', 'nebula', 'openCluster', 'globularCluster', 'planetaryNebula']
// No object is drawn when its center is further than this outside the field.
const MAX_OBJECT_RADIUS_DEG = 2

function listUserTargets({ stores, targets, observer }) {
  const frame = observer.getObserverFrame()
  if (!frame) return []
  return stores.userObjects.getState().userObjects.map(({ id }) => {
    const target = targets.findTarget(id)
    const vector = getTargetVector(target, frame)
    return { ...target, raDeg: getLongitudeDeg(vector), decDeg: getLatitudeDeg(vector) }
  })
}

/**
 * Lists the deep-sky and user objects around a J2000 `center`. They come from the app's catalog,
 * because only the eyepiece shows them; the camera sees none.
 */
export function listDeepSkyObjects(runtime, center, radiusDeg) {
  const searchRadiusDeg = radiusDeg + MAX_OBJECT_RADIUS_DEG
  const centerDecDeg = getLatitudeDeg(center)
  const isNear = ({ raDeg, decDeg }) =>
    Math.abs(decDeg - centerDecDeg) < searchRadiusDeg &&
    getAngleDeg(center, createDirection(raDeg, decDeg)) < searchRadiusDeg

  return [
    ...runtime.targets
      .getCatalog()
      .filter((target) => isNear(target) && DEEP_SKY_TYPES.includes(target.type)),
    ...listUserTargets(runtime).filter(isNear),
  ]
}
