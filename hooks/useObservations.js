import { useEffect } from 'react'
import { useAppStore } from './useAppStore'

/** Returns the observations store's state, and reads the log from storage on first use. */
export function useObservations() {
  const state = useAppStore('observations', (observationsState) => observationsState)
  const { loadObservations } = state

  useEffect(() => {
    loadObservations()
  }, [loadObservations])

  return state
}

/** Returns the time of the newest entry in memory about `targetId`. It reads nothing from storage. */
export function useLastObservedAt(targetId) {
  return useAppStore(
    'observations',
    ({ observations }) =>
      observations.find((observation) => observation.targetId === targetId)?.observedAt
  )
}
