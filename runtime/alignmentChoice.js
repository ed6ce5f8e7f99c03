import { vec3 } from 'gl-matrix'
import { OPTICAL_AXIS } from '../guidance/alignmentOffset'
import { findRival, proposeCandidate } from '../guidance/alignmentProposal'
import { getTargetRefusal } from '../guidance/targetSafety'
import { getGroundTurn } from '../guidance/turns'
import { convertJ2000ToHorizontal } from '../sky/observerFrame'
import { getSunVector } from '../sky/sun'
import { getTargetMagnitude } from '../sky/targetPosition'
import { convertVectorToAltAz } from '../sky/vectors'
import { createSolveGeometry } from './solveGeometry'

// Centering a star in the eyepiece and tapping the phone both move the tube less than this.
const MIN_REPROPOSAL_TURN_DEG = 1.5
const UNKNOWN_ALT_AZ = { altitudeDeg: null, azimuthDeg: null }

/** Which star to align on: the candidates in view, the proposal and the user's own choice. */
export function createAlignmentChoice({ stores, observer, targets, tracking, pointing }) {
  const candidatesBySolve = new WeakMap()
  let isChosenByUser = false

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
    const rival = candidate && findRival(candidate, getCandidates())
    stores.align.setState({
      selectedTargetId: candidate?.target.id ?? null,
      rivalTargetId: rival?.target.id ?? null,
    })
  }

  function updateProposal(solve, previousSolve) {
    const { selectedTargetId, isWaitingForSolve } = stores.align.getState()
    if (isWaitingForSolve) return
    const current = findCandidate(selectedTargetId)
    const turnDeg = previousSolve ? vec3.length(getGroundTurn(previousSolve, solve)) : Infinity
    if (current && (isChosenByUser || turnDeg < MIN_REPROPOSAL_TURN_DEG)) return

    const tubeAxis = pointing.getTubeAxis(solve)
    const isAxisKnown = tubeAxis !== null && pointing.getAlignmentWarning() === null
    const axis = tubeAxis ?? OPTICAL_AXIS
    isChosenByUser = false
    publishChoice(proposeCandidate(getCandidates(), { axis, isAxisKnown, current }))
  }

  /** Keeps the proposal up to date until the returned function is called. */
  function beginProposals() {
    let previousSolve = null
    function handleSolve(solve) {
      if (!solve) return
      updateProposal(solve, previousSolve)
      previousSolve = solve
    }

    publishChoice(null)
    handleSolve(tracking.getLatestSolve())
    return tracking.subscribe(handleSolve)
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
