import { convertHorizontalToJ2000 } from '../sky/observerFrame'
import { getSeparationDeg } from '../sky/vectors'
import { ARCMIN_PER_DEGREE } from '../utils/units'
import { createBoxAround, expandBox, getBoxCenter } from './boxes'
import { buildChartLayer, getCornerDistance } from './chartLayer'
import { createProjection, getLayerTransform, getMaxDisplacement } from './chartProjection'
import { advanceView, getZoomLevels, selectZoomLevel } from './chartView'
import { createTargetLabel, getMarkerBoxes, placeTargetMarker } from './targetMarker'

const ORIGIN = { x: 0, y: 0 }
// A layer is redrawn once it has moved this far, and labels keep this far from what they must avoid.
const MAX_DRIFT = 16
// During a fast push the layer is redrawn at most this often, and its margin covers the gap.
const MIN_REDRAW_INTERVAL_MS = 250
const LAYER_MARGIN = 64
// The horizon and the Moon move among the stars even while a tracking mount holds the view still.
const MAX_LAYER_AGE_MS = 10_000
const MIN_CROSSHAIR_RADIUS = 22
// Smaller movements are not drawn, so that a resting chart spares the battery.
const MIN_VISIBLE_SHIFT = 0.25

/** Converts page coordinates to boxes measured from the crosshair, the clear area's center. */
function getChartGeometry({ pageWidth, pageHeight, clearArea }) {
  const { x, y } = getBoxCenter(clearArea)
  const clearBox = createBoxAround(
    ORIGIN,
    clearArea.right - clearArea.left,
    clearArea.bottom - clearArea.top
  )
  const pageBox = { left: -x, top: -y, right: pageWidth - x, bottom: pageHeight - y }
  return {
    clearBox,
    clearRadius: Math.min(clearBox.right, clearBox.bottom),
    bounds: expandBox(pageBox, LAYER_MARGIN),
  }
}

/**
 * Returns `getChartFrame(readout, monotonicMs)` for one screen layout and eyepiece. Call it on
 * every display frame. It gives null, or a `scene` that changes a few times a second at most and
 * the `motion` that moves its layer, marker and crosshair by transform in between.
 */
export function createChartAnimator({ sources, layout, eyepieceFovArcmin }) {
  const { clearBox, clearRadius, bounds } = getChartGeometry(layout)
  const eyepieceFovDeg = eyepieceFovArcmin / ARCMIN_PER_DEGREE
  const zoomLevels = getZoomLevels(eyepieceFovDeg, clearRadius)
  let zoomLevel = null
  let view = null
  let viewMs = 0
  let layer = null
  let previousLayer = null
  let scene = null
  let motion = null
  let motionView = null

  function updateView({ pointing, upVector, observerFrame }, targetVector, monotonicMs) {
    const separationDeg = getSeparationDeg(pointing.vector, targetVector)
    zoomLevel = selectZoomLevel({
      zoomLevels,
      previousLevel: zoomLevel,
      separationDeg,
      clearRadius,
    })
    view = advanceView(view, {
      center: pointing.vector,
      pole: convertHorizontalToJ2000(upVector, observerFrame),
      zoomLevel,
      elapsedMs: monotonicMs - viewMs,
    })
    viewMs = monotonicMs
  }

  function getShiftSince(earlierView) {
    return getMaxDisplacement(getLayerTransform(earlierView, view), getCornerDistance(clearBox))
  }

  function isLayerStale(targetId) {
    if (layer?.targetId !== targetId) return true
    const hasDrifted = getShiftSince(layer.view) > MAX_DRIFT
    return viewMs - layer.drawnMs >= (hasDrifted ? MIN_REDRAW_INTERVAL_MS : MAX_LAYER_AGE_MS)
  }

  function isMotionStale(marker) {
    if (!motion?.layerTransforms[layer.id]) return true
    const markerShift = Math.hypot(marker.x - motion.marker.x, marker.y - motion.marker.y)
    return Math.max(markerShift, getShiftSince(motionView)) >= MIN_VISIBLE_SHIFT
  }

  function updateMotion(marker) {
    // The previous layer stays on screen, and must keep moving, until React has drawn the new one.
    const layerTransforms = Object.fromEntries(
      [layer, previousLayer ?? layer].map(({ id, view: layerView }) => [
        id,
        getLayerTransform(layerView, view),
      ])
    )
    motion = { layerTransforms, marker, eyepieceRadius: (eyepieceFovDeg / 2) * view.pointsPerDeg }
    motionView = view
  }

  function redrawLayer({ target, observerFrame }, markerBoxes) {
    const eyepieceDiameter = eyepieceFovDeg * zoomLevel
    const crosshairBox = createBoxAround(
      ORIGIN,
      Math.max(eyepieceDiameter, 2 * MIN_CROSSHAIR_RADIUS)
    )
    const drawing = buildChartLayer(sources, {
      view,
      bounds,
      observerFrame,
      targetId: target.id,
      labelBounds: expandBox(clearBox, -MAX_DRIFT),
      reservedBoxes: [crosshairBox, ...markerBoxes].map((box) => expandBox(box, MAX_DRIFT)),
    })
    previousLayer = layer
    layer = { ...drawing, targetId: target.id, drawnMs: viewMs, id: `${target.id}@${viewMs}` }
  }

  return function getChartFrame(readout, monotonicMs) {
    const { pointing, target, targetHorizontalVector, observerFrame } = readout
    if (!pointing || !targetHorizontalVector || readout.warning) return null
    const targetVector = convertHorizontalToJ2000(targetHorizontalVector, observerFrame)
    updateView(readout, targetVector, monotonicMs)
    const targetLabel = createTargetLabel(target)
    const targetPoint = createProjection(view).projectVector(targetVector)
    const marker = placeTargetMarker(targetPoint, clearBox, targetLabel)
    if (isLayerStale(target.id)) redrawLayer(readout, getMarkerBoxes(marker, targetLabel))
    if (isMotionStale(marker)) updateMotion(marker)

    const settledEyepieceRadius = (eyepieceFovDeg / 2) * zoomLevel
    if (scene?.layer !== layer || scene.settledEyepieceRadius !== settledEyepieceRadius) {
      scene = { origin: getBoxCenter(layout.clearArea), layer, targetLabel, settledEyepieceRadius }
    }
    return { scene, motion }
  }
}
