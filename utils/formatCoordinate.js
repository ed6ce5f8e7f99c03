import { formatAngle } from './formatAngles'

/** Formats a `latitude` or a `longitude` with its compass letter, such as 2.35° W. */
export function formatCoordinate(t, name, angleDeg, angleUnit) {
  return t(`settings.coordinates.${name}.${angleDeg < 0 ? 'negative' : 'positive'}`, {
    angle: formatAngle(Math.abs(angleDeg), angleUnit, 2),
  })
}
