import { quat, vec2, vec3 } from 'gl-matrix'
import {
  composeRotations,
  createRotation,
  getLatitudeDeg,
  getLongitudeDeg,
  getShortestTurnDeg,
  clampToRange,
} from './geometry'

const Y_AXIS = [0, 1, 0]
const Z_AXIS = [0, 0, 1]
// Longer than any exposure, which is rendered from the motion that it spans.
const HISTORY_MS = 30_000
const SHAKE_PERIOD_MS = 250
const SHAKE_DECAY_MS = 300

/** Turns the mount's axes (z along its main axis) into horizontal axes. */
function getBaseAttitude({ mount, site }) {
  if (mount === 'altaz') return [0, 0, 0, 1]
  return composeRotations(createRotation(Y_AXIS, 90 - site.latitude), createRotation(Z_AXIS, 180))
}

/**
 * A hand-pushed tube that does not track. Its two axis angles are azimuth and altitude, or hour
 * angle and declination; a declination axis beyond ±90° is the west side of the pier.
 * "Right" and "up" increase azimuth and altitude, or move west and north.
 */
export function createTube({ clock, getConditions }) {
  let moves = [{ startMs: -HISTORY_MS, durationMs: 0, startAngles: [180, 45], rates: [0, 0] }]
  let shake = { startMs: 0, amplitudeDeg: 0 }

  function getAxisAngles(monotonicMs = clock.getMonotonicMs()) {
    const move = moves.findLast(({ startMs }) => startMs <= monotonicMs) ?? moves[0]
    const elapsedMs = clampToRange(monotonicMs - move.startMs, 0, move.durationMs)
    const [mainDeg, crossDeg] = vec2.scaleAndAdd([], move.startAngles, move.rates, elapsedMs / 1000)
    return [mainDeg, getConditions().mount === 'altaz' ? clampToRange(crossDeg, -90, 90) : crossDeg]
  }

  function getShakeDeg(monotonicMs) {
    const elapsedMs = Math.max(0, monotonicMs - shake.startMs)
    const envelopeDeg = shake.amplitudeDeg * Math.exp(-elapsedMs / SHAKE_DECAY_MS)
    return envelopeDeg * Math.sin((2 * Math.PI * elapsedMs) / SHAKE_PERIOD_MS)
  }

  /** Turns the tube's axes (x forward, y left, z up) into horizontal axes. */
  function getAttitude(monotonicMs = clock.getMonotonicMs()) {
    const [mainDeg, crossDeg] = getAxisAngles(monotonicMs)
    return composeRotations(
      getBaseAttitude(getConditions()),
      createRotation(Z_AXIS, -mainDeg),
      createRotation(Y_AXIS, -crossDeg - getShakeDeg(monotonicMs))
    )
  }

  function getPierSide() {
    return Math.abs(getShortestTurnDeg(getAxisAngles()[1])) > 90 ? 'west' : 'east'
  }

  function convertToAxes(right, up) {
    return [right, getPierSide() === 'west' ? -up : up]
  }

  /** Replaces the move in progress. `rates` are in degrees per second. */
  function startMove(startAngles, rates, durationMs) {
    const startMs = clock.getMonotonicMs()
    const oldestIndex = moves.findLastIndex((move) => move.startMs < startMs - HISTORY_MS)
    moves = [...moves.slice(Math.max(0, oldestIndex)), { startMs, durationMs, startAngles, rates }]
  }

  function setAxisAngles(axisAngles) {
    startMove(axisAngles, [0, 0], 0)
  }

  function turnAxes(turnsDeg, durationMs) {
    if (durationMs === 0) setAxisAngles(vec2.add([], getAxisAngles(), turnsDeg))
    else startMove(getAxisAngles(), vec2.scale([], turnsDeg, 1000 / durationMs), durationMs)
  }

  return {
    getAxisAngles,
    setAxisAngles,
    getAttitude,
    getPierSide,
    getDirection: () => vec3.transformQuat([], [1, 0, 0], getAttitude()),

    push({ rightDeg = 0, upDeg = 0, durationMs = 0 }) {
      turnAxes(convertToAxes(rightDeg, upDeg), durationMs)
    },

    /** Keeps the tube turning until the next command. `setRates({})` stops it. */
    setRates({ rightDegPerS = 0, upDegPerS = 0 }) {
      startMove(getAxisAngles(), convertToAxes(rightDegPerS, upDegPerS), Infinity)
    },

    turnToDirection(direction, { durationMs = 0, pierSide = getPierSide() } = {}) {
      const horizontalToBase = quat.conjugate([], getBaseAttitude(getConditions()))
      const baseDirection = vec3.transformQuat([], direction, horizontalToBase)
      const mainDeg = -getLongitudeDeg(baseDirection)
      const crossDeg = getLatitudeDeg(baseDirection)
      const isFlipped = getConditions().mount === 'eq' && pierSide === 'west'
      const endAngles = isFlipped ? [mainDeg + 180, 180 - crossDeg] : [mainDeg, crossDeg]
      turnAxes(vec2.subtract([], endAngles, getAxisAngles()).map(getShortestTurnDeg), durationMs)
    },

    /** Starts a vibration that dies away, as a tap on the phone does. */
    startShake(amplitudeDeg) {
      shake = { startMs: clock.getMonotonicMs(), amplitudeDeg }
    },
  }
}
