import { getCompassPoint } from './compass'

/** Formats where to look for an alignment star: "Orion · 41° up in the southeast". */
export function formatStarLocation(t, { target, altitudeDeg, azimuthDeg }) {
  const region = target.constellation ?? t('align.planet')
  if (altitudeDeg === null) return region
  const direction = t('align.direction', {
    altitudeDeg: Math.round(altitudeDeg),
    compassPoint: t(`guide.compassPoints.${getCompassPoint(azimuthDeg)}`),
  })
  return `${region} · ${direction}`
}
