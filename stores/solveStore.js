import { createStore } from 'zustand/vanilla'

/** The solve loop's live state. Only `runtime.solveLoop` writes it. */
export function createSolveStore() {
  return createStore(() => ({
    // Whether anything holds the solve loop, and whether a frame is in the solver.
    isRunning: false,
    isSolving: false,
    // The newest attempt, solved or not. Both are null while the loop is stopped.
    frame: null,
    result: null,
    // The last accepted solves, oldest first.
    history: [],
  }))
}
