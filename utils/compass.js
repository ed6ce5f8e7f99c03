export const COMPASS_POINTS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
]

/** Returns the compass point nearest an azimuth in [0, 360). */
export function getCompassPoint(azimuthDeg) {
  return COMPASS_POINTS[Math.round(azimuthDeg / 45) % COMPASS_POINTS.length]
}
