import { vec3 } from 'gl-matrix'
import { getLatitudeDeg, clampToRange } from '../../simulator/geometry'
import { getCloudOpacity } from '../../simulator/lighting'

const NIGHT_COLORS = {
  zenith: [8, 10, 20],
  horizon: [30, 34, 52],
  cloud: [58, 58, 66],
  ground: [5, 10, 7],
}
const DAY_COLORS = {
  zenith: [60, 110, 190],
  horizon: [150, 185, 225],
  cloud: [190, 194, 202],
  ground: [44, 74, 44],
}
const DARK_SUN_ALTITUDE_DEG = -14
const CELL_SIZE_PX = 10
const HORIZON_FADE_RADIANS = 0.04

/** Returns 0 at night, rising through twilight to 1 by day. */
export function getDaylight(sky) {
  return (
    clampToRange(1 - getLatitudeDeg(sky.getDirection('Sun')) / DARK_SUN_ALTITUDE_DEG, 0, 1) ** 2
  )
}

/** Fills the view with sky, cloud and ground, computed coarsely and scaled up smoothly. */
export function drawSkyColor(context, view, { daylight, cloudCover }) {
  const [zenith, horizon, cloud, ground] = Object.keys(NIGHT_COLORS).map((part) =>
    vec3.lerp([], NIGHT_COLORS[part], DAY_COLORS[part], daylight)
  )
  const columnCount = Math.ceil(view.width / CELL_SIZE_PX)
  const rowCount = Math.ceil(view.height / CELL_SIZE_PX)
  const image = new ImageData(columnCount, rowCount)

  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      const direction = view.getDirection((column + 0.5) * CELL_SIZE_PX, (row + 0.5) * CELL_SIZE_PX)
      const color = vec3.lerp([], zenith, horizon, (1 - Math.abs(direction[2])) ** 2)
      vec3.lerp(color, color, cloud, getCloudOpacity(direction, cloudCover))
      vec3.lerp(color, color, ground, clampToRange(-direction[2] / HORIZON_FADE_RADIANS, 0, 1))
      image.data.set([...color, 255], (row * columnCount + column) * 4)
    }
  }

  const tile = new OffscreenCanvas(columnCount, rowCount)
  tile.getContext('2d').putImageData(image, 0, 0)
  context.drawImage(tile, 0, 0, columnCount * CELL_SIZE_PX, rowCount * CELL_SIZE_PX)
}
