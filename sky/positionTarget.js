import { formatDeclination, formatRightAscension } from '../utils/formatAngles'
import { wrapDegrees360 } from './angles'
import { createTarget } from './targetTypes'

const POSITION_ID_PATTERN = /^position:(\d+\.\d+),(-?\d+\.\d+)$/
// Five decimals of a degree are 0.04″.
const POSITION_ID_DECIMALS = 5

/** Returns a target id that encodes bare J2000 coordinates, so it needs no stored record. */
export function createPositionTargetId({ raDeg, decDeg }) {
  const coordinates = [wrapDegrees360(raDeg), decDeg]
  return `position:${coordinates.map((value) => value.toFixed(POSITION_ID_DECIMALS)).join(',')}`
}

/** Rebuilds the target of `createPositionTargetId`. Returns null for any other id. */
export function parsePositionTargetId(id) {
  const match = POSITION_ID_PATTERN.exec(id)
  if (!match) return null
  const raDeg = Number(match[1])
  const decDeg = Number(match[2])
  const name = `${formatRightAscension(raDeg)} ${formatDeclination(decDeg)}`
  return createTarget({ id, name, type: 'custom', raDeg, decDeg })
}
