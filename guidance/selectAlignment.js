import { MS_PER_HOUR } from '../utils/units'

const MAX_FRESH_AGE_MS = 12 * MS_PER_HOUR

/**
 * Returns null, or `{ alignment, staleReason }` with the telescope's own alignment, or else the
 * newest of any telescope. `alignments` are oldest first.
 */
export function selectAlignment(alignments, telescopeId, timeMs) {
  if (alignments.length === 0) return null
  const alignment = alignments.findLast((candidate) => candidate.telescopeId === telescopeId)
  if (!alignment) return { alignment: alignments.at(-1), staleReason: 'otherTelescope' }

  // An alignment dated in the future has an unknown age: the clock was changed.
  const isOld = Math.abs(timeMs - alignment.createdAt) > MAX_FRESH_AGE_MS
  return { alignment, staleReason: isOld ? 'old' : null }
}
