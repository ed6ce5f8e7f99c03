import { createBoxAround } from './boxes'
import { buildHorizon } from './chartHorizon'
import { createProjection } from './chartProjection'
import { buildConstellationPath, buildStarPaths, listNamedStars } from './chartStars'
import { placeLabels } from './labels'
import { createCirclePath } from './svgPaths'

const LABEL_FONT_SIZE = 13
const LABEL_GAP = 3
const STAR_RADIUS = 4
const MAX_LABEL_COUNT = 9

/** Returns the distance from the crosshair to the farthest corner of `box`. */
export function getCornerDistance({ left, top, right, bottom }) {
  return Math.hypot(Math.max(-left, right), Math.max(-top, bottom))
}

function joinCircles(objects) {
  return objects.map((object) => createCirclePath(object, object.radius)).join('')
}

function labelSymbols(symbols, { labelBounds, reservedBoxes }) {
  const anchors = symbols.map(({ x, y, text, radius = STAR_RADIUS }) => ({
    x,
    y,
    text,
    radius: radius + LABEL_GAP,
    fontSize: LABEL_FONT_SIZE,
  }))
  const symbolBoxes = symbols.map((symbol) => createBoxAround(symbol, STAR_RADIUS))
  return placeLabels(anchors, {
    bounds: labelBounds,
    reservedBoxes: [...reservedBoxes, ...symbolBoxes],
    maxCount: MAX_LABEL_COUNT,
  })
}

/**
 * Draws the sky inside `bounds` as a few SVG paths and labels, in points from the crosshair.
 * `sources` is `{ chartData, findObjects, getCompassLabel }`.
 */
export function buildChartLayer(
  sources,
  { view, bounds, observerFrame, targetId, ...labelLimits }
) {
  const { projectVector, convertDistanceToDeg } = createProjection(view)
  const radiusDeg = convertDistanceToDeg(getCornerDistance(bounds))
  const region = { view, bounds, radiusDeg, projectVector }
  const { bodies, deepSkyObjects } = sources.findObjects(observerFrame, region)
  const horizon = buildHorizon(observerFrame, region)
  const compassSymbols = (horizon?.compassPoints ?? []).map((point) => ({
    ...point,
    text: sources.getCompassLabel(point.compassPoint),
  }))
  const symbols = [
    ...bodies,
    ...compassSymbols,
    ...listNamedStars(sources.chartData, region),
    ...deepSkyObjects,
  ].filter(({ id }) => id !== targetId)

  return {
    view,
    bounds,
    starPaths: buildStarPaths(sources.chartData, region),
    constellationPath: buildConstellationPath(sources.chartData, region),
    bodyPath: joinCircles(bodies),
    deepSkyPath: joinCircles(deepSkyObjects.filter(({ id }) => id !== targetId)),
    horizon,
    labels: labelSymbols(symbols, labelLimits),
  }
}
