import { vec3 } from 'gl-matrix'
import { RADIANS_PER_DEGREE } from '../sky/angles'
import { getTargetVector } from '../sky/targetPosition'
import { isPlanetOrMoon, isStar } from '../sky/targetTypes'
import { ARCMIN_PER_DEGREE } from '../utils/units'
import { containsPoint } from './boxes'

const SHOWPIECE_INTEREST = 4
const FAINTEST_OBJECT_MAGNITUDE = 10.5
// Wider than this, only showpieces are drawn.
const MIN_ALL_OBJECTS_POINTS_PER_DEG = 25
// The Moon, the fastest body, moves 5″ in this time.
const BODY_POSITION_LIFETIME_MS = 10_000
const MOON_DIAMETER_ARCMIN = 31
const MIN_OBJECT_RADIUS = 4

/** Returns the shortest name that observers know a target by: "M42", "Vega", "Jupiter". */
export function getShortName(target) {
  return isStar(target) ? target.name : (target.designations[0] ?? target.name)
}

function isChartedDeepSky(target) {
  if (isStar(target) || isPlanetOrMoon(target)) return false
  const isBright = target.magnitude !== null && target.magnitude <= FAINTEST_OBJECT_MAGNITUDE
  return isBright || target.interest >= SHOWPIECE_INTEREST
}

function locateTargets(targets, observerFrame) {
  return targets.map((target) => ({ target, vector: getTargetVector(target, observerFrame) }))
}

function projectTargets(locatedTargets, { view, bounds, radiusDeg, projectVector }) {
  const minCosine = Math.cos(radiusDeg * RADIANS_PER_DEGREE)
  return locatedTargets
    .filter(({ vector }) => vec3.dot(vector, view.center) >= minCosine)
    .map(({ target, vector }) => {
      const sizeArcmin = target.type === 'moon' ? MOON_DIAMETER_ARCMIN : (target.sizeArcmin ?? 0)
      const diameter = (sizeArcmin / ARCMIN_PER_DEGREE) * view.pointsPerDeg
      const radius = Math.max(Math.round(diameter / 2), MIN_OBJECT_RADIUS)
      return { ...projectVector(vector), radius, id: target.id, text: getShortName(target) }
    })
    .filter((point) => containsPoint(bounds, point))
}

/**
 * Returns `findObjects(observerFrame, region)`, which gives the `bodies` and `deepSkyObjects` of
 * `targets` inside a chart region, each as `{ id, text, x, y, radius }`.
 */
export function createObjectFinder(targets) {
  const bodyTargets = targets.filter(isPlanetOrMoon)
  const deepSkyTargets = targets
    .filter(isChartedDeepSky)
    .sort((first, second) => second.interest - first.interest)
  let deepSky = null
  let bodies = []
  let bodiesTimeMs = -Infinity

  return function findObjects(observerFrame, region) {
    deepSky ??= locateTargets(deepSkyTargets, observerFrame)
    if (Math.abs(observerFrame.timeMs - bodiesTimeMs) > BODY_POSITION_LIFETIME_MS) {
      bodies = locateTargets(bodyTargets, observerFrame)
      bodiesTimeMs = observerFrame.timeMs
    }
    const visibleDeepSky =
      region.view.pointsPerDeg >= MIN_ALL_OBJECTS_POINTS_PER_DEG
        ? deepSky
        : deepSky.filter(({ target }) => target.interest >= SHOWPIECE_INTEREST)

    return {
      bodies: projectTargets(bodies, region),
      deepSkyObjects: projectTargets(visibleDeepSky, region),
    }
  }
}
