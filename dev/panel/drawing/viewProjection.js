import { quat, vec3 } from 'gl-matrix'
import { composeRotations, RADIANS_PER_DEG } from '../../simulator/geometry'
import { createLens, getHolderAttitude } from '../../simulator/phone'
import { isSouthUp } from '../mountControl'

/** A view along the tube, with the zenith up on an alt-az mount and the pole up on an equatorial. */
export function createViewProjection(simulator, { width, height, fovDeg }) {
  const { tube } = simulator
  const lens = createLens({ width, height, fovDeg, distortion: 0, mirrored: false })
  const isFlipped = tube.getPierSide() === 'west'
  const rollDeg = isFlipped === isSouthUp(simulator.getConditions()) ? 0 : 180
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
