import { vec3 } from 'gl-matrix'

// About 60° across a phone: enough to recognize the constellations.
const MIN_POINTS_PER_DEG = 5.5
// The zoom changes in steps, so that within a step the target visibly slides toward the crosshair.
const MAX_ZOOM_STEP = 1.9
// Fractions of the clear radius. The gap between the last two stops the zoom from oscillating.
const EYEPIECE_RADIUS_FRACTION = 0.72
const ZOOM_IN_FRACTION = 0.88
const ZOOM_OUT_FRACTION = 1.15

const ZOOM_TIME_CONSTANT_MS = 110
const ROTATION_TIME_CONSTANT_MS = 40
const MAX_ROTATION_TIME_CONSTANT_MS = 700

/** Returns the points per degree of each zoom level, from the eyepiece view to the widest. */
export function getZoomLevels(eyepieceFovDeg, clearRadius) {
  const closest = (EYEPIECE_RADIUS_FRACTION * clearRadius) / (eyepieceFovDeg / 2)
  const range = Math.max(closest / MIN_POINTS_PER_DEG, MAX_ZOOM_STEP)
  const stepCount = Math.ceil(Math.log(range) / Math.log(MAX_ZOOM_STEP))
  return Array.from({ length: stepCount + 1 }, (_, index) => closest / range ** (index / stepCount))
}

/** Returns the closest zoom level that keeps the target in the clear area, or else the widest. */
export function selectZoomLevel({ zoomLevels, previousLevel, separationDeg, clearRadius }) {
  const fittingLevel = zoomLevels.find((level) => {
    const fraction = level === previousLevel ? ZOOM_OUT_FRACTION : ZOOM_IN_FRACTION
    return separationDeg * level <= fraction * clearRadius
  })
  return fittingLevel ?? zoomLevels[zoomLevels.length - 1]
}

function getTangentComponent(vector, center) {
  return vec3.scaleAndAdd([], vector, center, -vec3.dot(vector, center))
}

function getEasingFraction(elapsedMs, timeConstantMs) {
  return 1 - Math.exp(-elapsedMs / timeConstantMs)
}

// Near the pole, pointing noise swings the direction to it widely, so the chart turns slower there.
function turnTowardPole({ previousUp, center, pole, elapsedMs }) {
  const up = vec3.normalize([], getTangentComponent(previousUp, center))
  const right = vec3.cross([], center, up)
  const poleRight = vec3.dot(pole, right)
  const poleUp = vec3.dot(pole, up)
  const timeConstantMs = Math.min(
    ROTATION_TIME_CONSTANT_MS / Math.hypot(poleRight, poleUp),
    MAX_ROTATION_TIME_CONSTANT_MS
  )
  const turnRad = Math.atan2(poleRight, poleUp) * getEasingFraction(elapsedMs, timeConstantMs)
  return vec3.scaleAndAdd([], vec3.scale([], up, Math.cos(turnRad)), right, Math.sin(turnRad))
}

/**
 * Returns the next view `{ center, up, pointsPerDeg }`. The center follows at once; the zoom eases
 * toward `zoomLevel`, and up toward `pole` (the zenith or the celestial pole).
 */
export function advanceView(previousView, { center, pole, zoomLevel, elapsedMs }) {
  if (!previousView) {
    const up = vec3.normalize([], getTangentComponent(pole, center))
    return { center, up, pointsPerDeg: zoomLevel }
  }
  const zoomFraction = getEasingFraction(elapsedMs, ZOOM_TIME_CONSTANT_MS)
  return {
    center,
    up: turnTowardPole({ previousUp: previousView.up, center, pole, elapsedMs }),
    pointsPerDeg:
      previousView.pointsPerDeg * (zoomLevel / previousView.pointsPerDeg) ** zoomFraction,
  }
}
