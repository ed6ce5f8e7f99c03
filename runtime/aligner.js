import { convertAxisToOffset } from '../guidance/alignmentOffset'
import { getStillLimitDeg } from '../guidance/stillness'
import { getSeparationDeg } from '../sky/vectors'
import { createAlignmentChoice } from './alignmentChoice'
import { createCenteringSolveFinder } from './centeringSolve'
import { createSolveGeometry } from './solveGeometry'

const MAX_SYNC_CORRECTION_DEG = 10

/** Measures where the tube's axis lies in the camera, from a star that the user has centered. */
export function createAligner({ services, stores, observer, targets, tracking, pointing }) {
  const { clock } = services
  const choice = createAlignmentChoice({ stores, observer, targets, tracking, pointing })
  const finder = createCenteringSolveFinder({ clock, tracking })
  let replacedAlignment = null

  function saveAlignment({ rollDeg, cameraId, mirrored }, { cameraVector, pixel }) {
    const {
      activeTelescopeId: telescopeId,
      alignments,
      addAlignment,
    } = stores.telescopes.getState()
    if (!telescopeId) return 'noTelescope'
    replacedAlignment = alignments.findLast((alignment) => alignment.telescopeId === telescopeId)
    const offset = convertAxisToOffset(cameraVector, rollDeg)
    const { id } = addAlignment({ telescopeId, ...offset, axisPixel: pixel, cameraId, mirrored })
    stores.align.setState({ undoableAlignmentId: id })
    return null
  }

  /**
   * Call at the user's tap. Resolves to null, or to the refusal 'noFreshSolve', 'tubeMoved',
   * 'implausible' (not in the picture), 'noTelescope' or 'cancelled'.
   */
  async function alignOnTarget(targetId) {
    const request = finder.requestSolve()
    stores.align.setState({ isWaitingForSolve: finder.isWaiting() })
    const { solve, refusal } = await request
    stores.align.setState({ isWaitingForSolve: finder.isWaiting() })
    if (refusal) return refusal

    const target = targets.findTarget(targetId)
    const { projectVector, getVector } = createSolveGeometry(solve, observer)
    const axis = target && projectVector(getVector(target))
    return axis?.pixel ? saveAlignment(solve, axis) : 'implausible'
  }

  /** Returns the newest solve advanced to the present, or null if it may not describe the tube. */
  function getCurrentSolve() {
    const solve = tracking.getLatestSolve()
    if (!solve || solve.isMoving) return null
    const { attitude, isFresh } = tracking.getEstimate()
    const excursionDeg = tracking.getExcursionDeg(solve.monotonicMs, clock.getMonotonicMs()) ?? 0
    const isCurrent = isFresh && excursionDeg <= getStillLimitDeg(solve)
    return isCurrent ? { ...solve, attitude, timeMs: observer.getTimeMs() } : null
  }

  /** Returns null, or the refusal 'noFreshSolve', 'implausible' or 'noTelescope'. */
  function syncToVector(vector) {
    const solve = getCurrentSolve()
    if (!solve) return 'noFreshSolve'
    const axis = createSolveGeometry(solve, observer).projectVector(vector)
    const previousAxis = pointing.getTubeAxis(solve)
    const isPlausible = previousAxis
      ? getSeparationDeg(axis.cameraVector, previousAxis) <= MAX_SYNC_CORRECTION_DEG
      : axis.pixel !== null
    return isPlausible ? saveAlignment(solve, axis) : 'implausible'
  }

  /** Restores the alignment that the last one replaced. */
  function undoAlignment() {
    const { undoableAlignmentId } = stores.align.getState()
    if (!undoableAlignmentId) return
    if (replacedAlignment) stores.telescopes.getState().saveAlignment(replacedAlignment)
    else stores.telescopes.getState().deleteAlignment(undoableAlignmentId)
  }

  /** Call while Align is open. The returned function also cancels a waiting alignment. */
  function beginAlignment() {
    const endProposals = choice.beginProposals()
    return function endAlignment() {
      endProposals()
      finder.cancelRequest()
    }
  }

  stores.solve.subscribe(({ isRunning }) => {
    if (!isRunning) finder.cancelRequest()
  })
  stores.telescopes.subscribe(({ alignments }) => {
    const { undoableAlignmentId } = stores.align.getState()
    const isUndoable = alignments.some(({ id }) => id === undoableAlignmentId)
    if (!isUndoable) stores.align.setState({ undoableAlignmentId: null })
  })

  return {
    getCandidates: choice.getCandidates,
    selectTarget: choice.selectTarget,
    beginAlignment,
    alignOnTarget,
    syncToVector,
    undoAlignment,
  }
}
