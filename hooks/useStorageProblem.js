import { useState } from 'react'
import { useStore } from 'zustand'
import { useRuntime } from './useRuntime'

/** Returns the props of StorageNotice. `problem` is `failedWrite`, `newer`, `damaged` or none. */
export function useStorageProblem() {
  const { repository } = useRuntime().stores
  const { hasFailedWrite, newerCount, damagedCount } = useStore(repository.statusStore)
  const [dismissedProblems, setDismissedProblems] = useState([])

  const recordCounts = { newer: newerCount, damaged: damagedCount }
  const recordProblem = Object.keys(recordCounts).find(
    (name) => recordCounts[name] > 0 && !dismissedProblems.includes(name)
  )
  const problem = hasFailedWrite ? 'failedWrite' : recordProblem

  return {
    problem,
    recordCount: recordCounts[problem],
    onRetry: repository.flushWrites,
    onDismiss: () => setDismissedProblems([...dismissedProblems, problem]),
  }
}
