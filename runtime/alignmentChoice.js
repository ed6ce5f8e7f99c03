import { OPTICAL_AXIS } from '../guidance/alignmentOffset'
import {
  findConfusableNeighbor,
  isBeingFollowed,
  proposeCandidate,
} from '../guidance/alignmentProposal'
import { getTargetRefusal } from '../guidance/targetSafety'
import { convertJ2000ToHorizontal } from '../sky/observerFrame'
import { getSunVector } from '../sky/sun'
import { getTargetMagnitude } from '../sky/targetPosition'
import { convertVectorToAltAz, getSeparationDeg } from '../sky/vectors'
import { createSolveGeometry } from './solveGeometry'

const UNKNOWN_ALT_AZ = { altitudeDeg: null, azimuthDeg: null }

/** Which star to align on: the candidates in view, the proposal and the user's own choice. */
export function createAlignmentChoice({ stores, observer, targets, tracking, pointing }) {
  const candidatesBySolve = new WeakMap()
  let isChosenByUser = false
  let closestDistanceDeg = Infinity

  function listCandidates(solve) {
    const { frame, projectVector, getVector } = createSolveGeometry(solve, observer)
    const sunVector = frame && getSunVector(frame)

    return targets.getAlignmentTargets().flatMap((target) => {
      const vector = getVector(target)
      const { cameraVector, pixel } = projectVector(vector)
      if (!pixel || (frame && getTargetRefusal(vector, sunVector, frame))) return []
      return {
        target,
        ...pixel,
        ...(frame ? convertVectorToAltAz(convertJ2000ToHorizontal(vector, frame)) : UNKNOWN_ALT_AZ),
        magnitude: getTargetMagnitude(target, solve.timeMs),
        cameraVector,
      }
    })
  }

  /** Returns the alignment stars and planets in the newest solved frame, brightest first. */
  function getCandidates() {
    const solve = tracking.getLatestSolve()
    if (!solve) return []
    if (!candidatesBySolve.has(solve)) {
      const compareByMagnitude = (first, second) => first.magnitude - second.magnitude
      candidatesBySolve.set(solve, listCandidates(solve).sort(compareByMagnitude))
    }
    return candidatesBySolve.get(solve)
  }

  function findCandidate(targetId) {
    return getCandidates().find(({ target }) => target.id === targetId)
  }

  function publishChoice(candidate) {
    const neighbor = candidate && findConfusableNeighbor(candidate, getCandidates())
    stores.align.setState({
      selectedTargetId: candidate?.target.id ?? null,
      neighborTargetId: neighbor?.target.id ?? null,
    })
  }

  function updateProposal(solve) {
    const { selectedTargetId, isWaitingForSolve } = stores.align.getState()
    if (!solve || isWaitingForSolve) return
    const tubeAxis = pointing.getTubeAxis(solve)
    const axis = tubeAxis ?? OPTICAL_AXIS
    const getDistanceDeg = ({ cameraVector }) => getSeparationDeg(cameraVector, axis)

    let candidate = findCandidate(selectedTargetId)
    const isKept =
      candidate &&
      (isChosenByUser || isBeingFollowed(getDistanceDeg(candidate), closestDistanceDeg))
    if (!isKept) {
      const isAxisKnown = tubeAxis !== null && pointing.getAlignmentWarning() === null
      candidate = proposeCandidate(getCandidates(), { axis, isAxisKnown })
      isChosenByUser = false
      closestDistanceDeg = Infinity
      publishChoice(candidate)
    }
    if (candidate) closestDistanceDeg = Math.min(closestDistanceDeg, getDistanceDeg(candidate))
  }

  /** Keeps the proposal up to date until the returned function is called. */
  function beginProposals() {
    publishChoice(null)
    updateProposal(tracking.getLatestSolve())
    return tracking.subscribe(updateProposal)
  }

  /** The user's choice stands until that star leaves the picture. */
  function selectTarget(targetId) {
    const candidate = findCandidate(targetId)
    if (!candidate) return
    isChosenByUser = true
    publishChoice(candidate)
  }

  return { getCandidates, beginProposals, selectTarget }
}
