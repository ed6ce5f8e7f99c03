import { dayPalette } from '../../../theme/palettes'
import { getCloudOpacity } from '../../simulator/lighting'
import { listDeepSkyObjects } from '../deepSkyObjects'
import { drawDeepSkyObject } from './drawDeepSkyObject'
import { drawSkyColor, getDaylight } from './drawSkyColor'
import { listFaintStars } from './faintStars'
import { fillCircle, fillGlow } from './shapes'
import { createViewProjection } from './viewProjection'

const MOON_RADIUS_DEG = 0.26
const MOON_COLOR = '#e4e4dc'

function drawSource(context, center, { name, magnitude }, pixelsPerDeg) {
  const isMoon = name === 'Moon'
  const radiusPx = isMoon ? MOON_RADIUS_DEG * pixelsPerDeg : Math.max(1, 3.4 - magnitude * 0.35)
  fillGlow(context, center, { radiusPx: radiusPx * 4, opacity: 0.6 })
  fillCircle(context, center, radiusPx, isMoon ? MOON_COLOR : dayPalette.foreground)
}

/** Draws what the tube truly shows. */
export function drawEyepiece(context, size, { simulator, runtime, fovDeg }) {
  const view = createViewProjection(simulator, { ...size, fovDeg })
  const sky = simulator.getSky()
  const axis = simulator.tube.getDirection()
  const { cloudCover } = simulator.getConditions()
  const daylight = getDaylight(sky)
  drawSkyColor(context, view, { daylight, cloudCover })
  if (axis[2] < 0) return

  const cloudTransmission = 1 - getCloudOpacity(axis, cloudCover)
  const j2000Axis = sky.convertToJ2000(axis)
  context.globalAlpha = cloudTransmission * (1 - daylight)
  for (const { vector, radiusPx } of listFaintStars(j2000Axis, view.radiusDeg)) {
    fillCircle(
      context,
      view.projectDirection(sky.convertFromJ2000(vector)),
      radiusPx,
      dayPalette.muted
    )
  }
  for (const object of listDeepSkyObjects(runtime, j2000Axis, view.radiusDeg)) {
    const center = view.projectDirection(sky.getDirection(object))
    drawDeepSkyObject(context, center, object, view.pixelsPerDeg)
  }
  context.globalAlpha = cloudTransmission
  for (const source of sky.listSources(axis, view.radiusDeg)) {
    drawSource(context, view.projectDirection(source.direction), source, view.pixelsPerDeg)
  }
}
