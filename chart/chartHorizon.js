import { convertHorizontalToJ2000, convertJ2000ToHorizontal } from '../sky/observerFrame'
import { convertAltAzToVector, convertVectorToAltAz } from '../sky/vectors'
import { COMPASS_POINTS } from '../utils/compass'
import { createLinePath } from './svgPaths'

const SEGMENT_COUNT = 36
const MAX_GROUND_DEPTH_DEG = 75

/** Returns the horizon line, the ground below it and the compass points, or null if out of view. */
export function buildHorizon(observerFrame, { view, radiusDeg, projectVector }) {
  const center = convertVectorToAltAz(convertJ2000ToHorizontal(view.center, observerFrame))
  if (center.altitudeDeg > radiusDeg) return null

  function projectAltAz(altitudeDeg, azimuthDeg) {
    const horizontalVector = convertAltAzToVector({ altitudeDeg, azimuthDeg })
    return projectVector(convertHorizontalToJ2000(horizontalVector, observerFrame))
  }

  // The span stops short of the azimuth behind the observer, where the projection diverges.
  const halfSpanDeg = Math.min(1.5 * radiusDeg, 150)
  const azimuthsDeg = Array.from(
    { length: SEGMENT_COUNT + 1 },
    (_, index) => center.azimuthDeg + halfSpanDeg * ((2 * index) / SEGMENT_COUNT - 1)
  )
  const depthDeg = Math.min(2 * radiusDeg, MAX_GROUND_DEPTH_DEG)
  const horizonPoints = azimuthsDeg.map((azimuthDeg) => projectAltAz(0, azimuthDeg))
  const lowerPoints = azimuthsDeg.map((azimuthDeg) => projectAltAz(-depthDeg, azimuthDeg))

  return {
    linePath: createLinePath(horizonPoints),
    groundPath: `${createLinePath([...horizonPoints, ...lowerPoints.reverse()])}Z`,
    compassPoints: COMPASS_POINTS.map((compassPoint, index) => ({
      ...projectAltAz(0, (360 * index) / COMPASS_POINTS.length),
      compassPoint,
    })),
  }
}
