import { dayPalette } from '../../../theme/palettes'
import { createRandom } from '../../simulator/random'
import { fillCircle, fillGlow } from './shapes'

const APPEARANCES = {
  openCluster: { starCount: 45, opacity: 0.1 },
  globularCluster: { starCount: 70, opacity: 0.8 },
}
const DIFFUSE_APPEARANCE = { starCount: 0, opacity: 0.75 }
const MIN_RADIUS_PX = 5

/** Draws an impression of the object at its true size. */
export function drawDeepSkyObject(context, center, object, pixelsPerDeg) {
  const { starCount, opacity } = APPEARANCES[object.type] ?? DIFFUSE_APPEARANCE
  const radiusPx = Math.max(MIN_RADIUS_PX, ((object.sizeArcmin ?? 0) / 120) * pixelsPerDeg)
  const axisRatio = object.minorSizeArcmin ? object.minorSizeArcmin / object.sizeArcmin : 1
  fillGlow(context, center, { radiusPx, opacity, axisRatio })

  const { drawNormal, drawUniform } = createRandom(Math.round(object.raDeg * 1000))
  for (let index = 0; index < starCount; index++) {
    const x = center.x + (drawNormal() * radiusPx) / 2.5
    const y = center.y + (drawNormal() * radiusPx) / 2.5
    fillCircle(context, { x, y }, 0.35 + 0.7 * drawUniform() ** 3, dayPalette.foreground)
  }
}
