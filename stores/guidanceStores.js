import { z } from 'zod'
import { createStore } from 'zustand/vanilla'
import { GUIDE_STATES } from '../guidance/guideState'
import { loadRecordStore } from './recordStore'

const sessionSchema = z.object({
  id: z.string(),
  targetId: z.string(),
  telescopeId: z.string().nullable(),
  state: z.enum(GUIDE_STATES),
  startedAt: z.number(),
  centeredAt: z.number().nullable(),
})

/** The guide session, or null. It is persisted, so that the target survives a restart. */
export function loadGuideStore(repository) {
  const schema = z.object({ session: sessionSchema.nullable().default(null) })
  return loadRecordStore(repository, 'guide', schema)
}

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

export function createAlignStore() {
  return createStore(() => ({
    selectedTargetId: null,
    // A nearby star that could be mistaken for the selected one.
    rivalTargetId: null,
    isWaitingForSolve: false,
    undoableAlignmentId: null,
  }))
}
