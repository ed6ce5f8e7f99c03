import { createStore } from 'zustand/vanilla'

/** The live state of an alignment. Only `runtime.aligner` writes it. */
export function createAlignStore() {
  return createStore(() => ({
    selectedTargetId: null,
    // A nearby star that could be mistaken for the selected one.
    neighborTargetId: null,
    isWaitingForSolve: false,
    undoableAlignmentId: null,
  }))
}
