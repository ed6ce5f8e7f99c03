import { quat, vec3 } from 'gl-matrix'
import { composeRotations, RADIANS_PER_DEG } from '../../simulator/geometry'
import { createLens, getHolderAttitude } from '../../simulator/phone'

/** A view along the tube, with the zenith up on an alt-az mount and north up on an equatorial. */
export function createViewProjection(tube, { width, height, fovDeg }) {
  const lens = createLens({ width, height, fovDeg, distortion: 0, mirrored: false })
  const rollDeg = tube.getPierSide() === 'west' ? 180 : 0
  const attitude = composeRotations(
    tube.getAttitude(),
    getHolderAttitude({ offAxisDeg: 0, offAxisBearingDeg: 0, rollDeg })
  )
  const horizontalToView = quat.conjugate([], attitude)

  return {
    width,
    height,
    radiusDeg: lens.fieldRadiusDeg,
    pixelsPerDeg: lens.focalLengthPx * RADIANS_PER_DEG,
    getDirection: (x, y) => vec3.transformQuat([], lens.getApproximateVector(x, y), attitude),
    projectDirection: (direction) =>
      lens.projectVector(vec3.transformQuat([], direction, horizontalToView)),
  }
}
