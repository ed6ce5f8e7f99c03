export const RADIANS_PER_DEGREE = Math.PI / 180
export const DEGREES_PER_RADIAN = 180 / Math.PI

/** Wraps an angle into [0, 360). */
export function wrapDegrees360(angleDeg) {
  return ((angleDeg % 360) + 360) % 360
}

/** Wraps an angle into [-180, 180). */
export function wrapDegrees180(angleDeg) {
  return wrapDegrees360(angleDeg + 180) - 180
}
