import { vec3 } from 'gl-matrix'
import { DEGREES_PER_RADIAN } from '../sky/angles'

// Keeps the point opposite the center finite.
const MIN_DENOMINATOR = 1e-9

/**
 * A stereographic projection of a view `{ center, up, pointsPerDeg }`, in points from the
 * crosshair with y down. It keeps angles, so a small move of the view is close to a 2D transform.
 */
export function createProjection({ center, up, pointsPerDeg }) {
  const right = vec3.cross([], center, up)
  const diameter = 2 * pointsPerDeg * DEGREES_PER_RADIAN

  return {
    projectVector(vector) {
      const scale = diameter / Math.max(1 + vec3.dot(vector, center), MIN_DENOMINATOR)
      return { x: scale * vec3.dot(vector, right), y: -scale * vec3.dot(vector, up) }
    },
    convertDistanceToDeg: (distance) => 2 * Math.atan(distance / diameter) * DEGREES_PER_RADIAN,
  }
}

/**
 * Returns the `{ x, y, rotationRad, scale }` that moves a layer drawn for `layerView` to `view`.
 * Scale and clockwise rotation are about the crosshair, and the translation follows them.
 */
export function getLayerTransform(layerView, view) {
  const { projectVector } = createProjection(view)
  const onePointRad = 1 / (layerView.pointsPerDeg * DEGREES_PER_RADIAN)
  const origin = projectVector(layerView.center)
  const onePointUp = projectVector(
    vec3.scaleAndAdd([], layerView.center, layerView.up, onePointRad)
  )
  const deltaX = onePointUp.x - origin.x
  const deltaY = onePointUp.y - origin.y

  return { ...origin, rotationRad: Math.atan2(deltaX, -deltaY), scale: Math.hypot(deltaX, deltaY) }
}

/** Returns the farthest that `transform` moves any point within `radius` of the crosshair. */
export function getMaxDisplacement({ x, y, rotationRad, scale }, radius) {
  const deformation = Math.hypot(scale * Math.cos(rotationRad) - 1, scale * Math.sin(rotationRad))
  return Math.hypot(x, y) + deformation * radius
}
