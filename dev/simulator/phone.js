import { vec3 } from 'gl-matrix'
import { composeRotations, createDirection, createRotation, RADIANS_PER_DEG } from './geometry'

// Turns camera axes (x right, y down, z forward) into tube axes (x forward, y left, z up).
const ON_AXIS_ATTITUDE = [-0.5, 0.5, -0.5, 0.5]

/** Turns the axes of the un-mirrored picture into the tube's axes. */
export function getHolderAttitude({ offAxisDeg, offAxisBearingDeg, rollDeg }) {
  return composeRotations(
    ON_AXIS_ATTITUDE,
    createRotation(createDirection(offAxisBearingDeg, 0), offAxisDeg),
    createRotation([0, 0, 1], rollDeg)
  )
}

/** Converts from the un-mirrored picture's axes to device axes (x right, y top, z out of the screen). */
export function convertToDeviceAxes([x, y, z], { mirrored }) {
  // Behind a 45° mirror the phone lies flat, at a right angle to the direction of view.
  const [sensorX, sensorY, sensorZ] = mirrored ? [-x, -z, -y] : [x, y, z]
  // The sensor's long side runs down the phone, and the lens faces away from the screen.
  return [-sensorY, -sensorX, -sensorZ]
}

/** A pinhole lens with one term of radial distortion. Pixel centers are at whole coordinates. */
export function createLens({ width, height, fovDeg, distortion, mirrored }) {
  const focalLengthPx = width / 2 / Math.tan((fovDeg / 2) * RADIANS_PER_DEG)
  const centerX = (width - 1) / 2
  const centerY = (height - 1) / 2
  const xSign = mirrored ? -1 : 1
  const cornerTangent = Math.hypot(centerX, centerY) / focalLengthPx

  return {
    focalLengthPx,
    fieldRadiusDeg: Math.atan(cornerTangent * (1 + Math.abs(distortion))) / RADIANS_PER_DEG,

    /** Returns the pixel of a camera vector, or null when the lens cannot image it. */
    projectVector([x, y, z]) {
      const tangentSquared = (x * x + y * y) / (z * z)
      // Barrel distortion would fold directions far outside the field back into the picture.
      if (z <= 0 || 3 * distortion * tangentSquared < -1) return null
      const scale = (focalLengthPx * (1 + distortion * tangentSquared)) / z
      return { x: centerX + xSign * x * scale, y: centerY + y * scale }
    },

    /** Ignores distortion, which is close enough for the smooth background. */
    getApproximateVector(x, y) {
      return vec3.normalize([], [xSign * (x - centerX), y - centerY, focalLengthPx])
    },
  }
}
