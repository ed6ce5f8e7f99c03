import { vec3 } from 'gl-matrix'
import { convertOffsetToAxis } from '../guidance/alignmentOffset'
import { selectAlignment } from '../guidance/selectAlignment'
import { removeRefraction } from '../sky/refraction'
import { convertPixelToCameraVector } from '../solver/lens'

function isSameCamera(alignment, solve) {
  return alignment.cameraId === solve.cameraId && alignment.mirrored === solve.mirrored
}

/** Where the tube points: the camera's tracked attitude, carried onto the alignment's axis. */
export function createPointing({ services, stores, observer, tracking }) {
  function getAlignmentSelection() {
    const { alignments, activeTelescopeId } = stores.telescopes.getState()
    return selectAlignment(alignments, activeTelescopeId, services.clock.getTimeMs())
  }

  /** Returns null, 'otherCamera', 'otherTelescope' or 'old'. */
  function getAlignmentWarning() {
    const selection = getAlignmentSelection()
    const solve = tracking.getLatestSolve()
    if (!selection) return null
    const { alignment, staleReason } = selection
    const isOtherCamera = solve && alignment.cameraId && !isSameCamera(alignment, solve)
    return isOtherCamera ? 'otherCamera' : staleReason
  }

  /** Returns the tube's axis as a camera vector of `solve`, or null with no alignment. */
  function getTubeAxis(solve) {
    const alignment = getAlignmentSelection()?.alignment
    if (!alignment) return null
    const { axisPixel } = alignment
    return axisPixel && isSameCamera(alignment, solve)
      ? convertPixelToCameraVector(solve.lens, axisPixel.x, axisPixel.y)
      : convertOffsetToAxis(alignment)
  }

  /** Returns null without a solve or an alignment. `horizontalVector` is null with no location. */
  function getPointing(frame = observer.getObserverFrame()) {
    const solve = tracking.getLatestSolve()
    const axis = solve && getTubeAxis(solve)
    if (!axis) return null

    const { attitude, isEstimated, isFresh, solveAgeMs, unmappedTurnDeg } = tracking.getEstimate()
    const motionFlags = tracking.getMotionFlags()
    const apparentVector = vec3.transformQuat([], axis, attitude)
    return {
      vector: frame ? removeRefraction(apparentVector, frame.zenith) : apparentVector,
      horizontalVector: frame && vec3.transformQuat([], apparentVector, frame.j2000ToHorizontal),
      isEstimated,
      isFresh,
      hasUntrackedMotion: unmappedTurnDeg > 0,
      solveAgeMs,
      confidence: solve.confidence,
      isSteady: motionFlags && !motionFlags.isMoving,
    }
  }

  return { getPointing, getTubeAxis, getAlignmentWarning }
}
