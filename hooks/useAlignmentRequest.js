import { useEffect, useState } from 'react'
import { useAppStore } from './useAppStore'
import { useRuntime } from './useRuntime'

// Long enough to look through the eyepiece again and still find Undo.
const OUTCOME_DURATION_MS = 20_000

/**
 * Aligns on an object that the user has centered. `outcome` is null, 'aligned' or a refusal, and
 * `alignOnTarget` resolves to whether the alignment was saved.
 */
export function useAlignmentRequest() {
  const { aligner, services } = useRuntime()
  const isAligning = useAppStore('align', (align) => align.isWaitingForSolve)
  const [outcome, setOutcome] = useState(null)

  useEffect(() => {
    if (!outcome) return undefined
    const timerId = services.clock.setTimeout(() => setOutcome(null), OUTCOME_DURATION_MS)
    return () => services.clock.clearTimeout(timerId)
  }, [outcome, services])

  async function alignOnTarget(targetId) {
    setOutcome(null)
    const refusal = await aligner.alignOnTarget(targetId)
    if (refusal !== 'cancelled') setOutcome(refusal ?? 'aligned')
    return refusal === null
  }

  function undoAlignment() {
    aligner.undoAlignment()
    setOutcome(null)
  }

  return { outcome, isAligning, alignOnTarget, undoAlignment }
}
