import { createChartAnimator } from '../../chart/chartAnimator'
import { createObjectFinder } from '../../chart/chartObjects'
import { getUpVector } from '../../guidance/cues'
import { createRuntime } from '../../runtime/createRuntime'
import { convertHorizontalToJ2000, createObserverFrame } from '../../sky/observerFrame'
import { convertAltAzToVector } from '../../sky/vectors'
import { createTestServices } from '../support/testServices'

const FRAME_INTERVAL_MS = 16
const LAYOUT = {
  pageWidth: 390,
  pageHeight: 776,
  clearArea: { left: 12, top: 80, right: 378, bottom: 460 },
}
/** `LAYOUT.clearArea`, measured from the crosshair. */
export const CLEAR_BOX = { left: -183, top: -190, right: 183, bottom: 190 }

const runtimePromise = createRuntime(createTestServices())

/**
 * Returns `drawFrames(tube, target, frameCount)`, which runs the chart over the bundled data for a
 * tube and a target, each `[altitudeDeg, azimuthDeg]`, and returns the last chart frame.
 */
export async function createChartFixture({ latitude = 45, mount = 'altaz' } = {}) {
  const { targets } = await runtimePromise
  const observerFrame = createObserverFrame({ latitude, longitude: 7 }, Date.UTC(2027, 0, 7, 21))
  const sources = {
    chartData: targets.getChartData(),
    findObjects: createObjectFinder(targets.getCatalog()),
    getCompassLabel: (compassPoint) => compassPoint,
  }
  const getChartFrame = createChartAnimator({ sources, layout: LAYOUT, eyepieceFovArcmin: 60 })
  let timestampMs = 0

  function convertToVector([altitudeDeg, azimuthDeg]) {
    return convertAltAzToVector({ altitudeDeg, azimuthDeg })
  }

  return function drawFrames(tube, target, frameCount = 1) {
    const readout = {
      observerFrame,
      target: targets.findTarget('M42'),
      pointing: { vector: convertHorizontalToJ2000(convertToVector(tube), observerFrame) },
      targetHorizontalVector: convertToVector(target),
      upVector: getUpVector({ mount }, latitude),
    }
    let chartFrame
    for (let index = 0; index < frameCount; index++) {
      timestampMs += FRAME_INTERVAL_MS
      chartFrame = getChartFrame(readout, timestampMs)
    }
    return chartFrame
  }
}
