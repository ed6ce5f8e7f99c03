import { dayPalette } from '../../../theme/palettes'
import { getCloudOpacity } from '../../simulator/lighting'
import { drawSkyColor, getDaylight } from './drawSkyColor'
import { fillCircle, strokeCircle } from './shapes'
import { createViewProjection } from './viewProjection'

export const FINDER_FOV_DEG = 66
const NIGHT_LIMITING_MAGNITUDE = 5
const DAY_LIMITING_MAGNITUDE = -4
const NAMED_MAGNITUDE = 2.1
const LABEL_MARGIN_PX = 24
const RETICLE_RADIUS_PX = 7

/** Returns the finder's `view`, and the `sources` that the naked eye sees in it, with their pixels. */
export function getFinderScene(simulator, size) {
  const view = createViewProjection(simulator, { ...size, fovDeg: FINDER_FOV_DEG })
  const sky = simulator.getSky()
  const { cloudCover } = simulator.getConditions()
  const daylight = getDaylight(sky)
  const limitingMagnitude =
    NIGHT_LIMITING_MAGNITUDE + daylight * (DAY_LIMITING_MAGNITUDE - NIGHT_LIMITING_MAGNITUDE)
  const sources = sky
    .listSources(simulator.tube.getDirection(), view.radiusDeg)
    .filter(({ magnitude }) => magnitude < limitingMagnitude)
    .filter(({ direction }) => getCloudOpacity(direction, cloudCover) < 0.5)
    .map((source) => ({ ...source, ...view.projectDirection(source.direction) }))
  const namedSources = sources
    .filter(({ name, magnitude }) => name && magnitude < NAMED_MAGNITUDE)
    .filter(({ x, y }) => Math.min(x, y, size.width - x) >= LABEL_MARGIN_PX)
  return { view, sources, namedSources, daylight, cloudCover }
}

function drawNames(context, namedSources, center) {
  // A name goes on the side of its star that faces away from the reticle.
  const labels = namedSources.map(({ name, x, y }) => ({
    name,
    x,
    y: y > center.y + RETICLE_RADIUS_PX ? y + 18 : y - 11,
  }))
  context.font = '12px Helvetica, Arial, sans-serif'
  context.fillStyle = dayPalette.muted
  context.textAlign = 'center'
  labels.forEach(({ name, x, y }, index) => {
    const isCovered = labels
      .slice(0, index)
      .some((brighter) => Math.abs(brighter.x - x) < 56 && Math.abs(brighter.y - y) < 12)
    if (!isCovered) context.fillText(name, x, y)
  })
}

/** Draws the naked-eye sky around the tube's axis, with a reflex finder's ring. */
export function drawFinder(context, size, simulator) {
  const scene = getFinderScene(simulator, size)
  drawSkyColor(context, scene.view, scene)
  for (const source of scene.sources) {
    context.globalAlpha = Math.min(1, 1.7 - source.magnitude / 4)
    fillCircle(context, source, Math.min(6, 2.8 - source.magnitude * 0.45), dayPalette.foreground)
  }
  context.globalAlpha = 1
  const center = scene.view.projectDirection(simulator.tube.getDirection())
  context.lineWidth = 1.5
  strokeCircle(context, center, RETICLE_RADIUS_PX, dayPalette.accent)
  drawNames(context, scene.namedSources, center)
}
