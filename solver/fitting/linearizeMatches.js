import { mat3, quat, vec3 } from 'gl-matrix'
import { getHalfDiagonalPx, getUndistortionScale, getUndistortionSlope } from '../lens'

/**
 * For each match, returns its residual (undistorted detection minus projected star, in pixels) and
 * the gradients by which a parameter step reduces it.
 */
export function linearizeMatches({ lens, rotation }, matches) {
  const skyToOptical = mat3.fromQuat([], quat.conjugate([], rotation))
  const squaredHalfDiagonal = getHalfDiagonalPx(lens) ** 2
  const focal = lens.focalLengthPx
  const parity = lens.mirrored ? -1 : 1
  const star = [0, 0, 0]

  return matches.map(({ detection, vector }) => {
    vec3.transformMat3(star, vector, skyToOptical)
    const u = star[0] / star[2]
    const v = star[1] / star[2]
    const x = parity * (detection.x - lens.principalX)
    const y = detection.y - lens.principalY
    const radius2 = (x * x + y * y) / squaredHalfDiagonal
    const radius4 = radius2 * radius2
    const radius6 = radius4 * radius2
    const scale = getUndistortionScale(lens, radius2)
    const slope = (2 * getUndistortionSlope(lens, radius2)) / squaredHalfDiagonal
    const residualX = x * scale - focal * u
    const residualY = y * scale - focal * v

    // prettier-ignore
    return {
      residualX,
      residualY,
      squaredResidual: residualX * residualX + residualY * residualY,
      gradientX: [
        -focal * u * v, focal * (1 + u * u), -focal * v,
        u, parity * (scale + slope * x * x), slope * x * y,
        -x * radius2, -x * radius4, -x * radius6,
      ],
      gradientY: [
        -focal * (1 + v * v), focal * u * v, focal * u,
        v, parity * slope * x * y, scale + slope * y * y,
        -y * radius2, -y * radius4, -y * radius6,
      ],
    }
  })
}
