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
