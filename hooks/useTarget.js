import { useAppStore } from './useAppStore'
import { useRuntime } from './useRuntime'

/** Returns the target with `targetId`, or null. It follows edits and deletion of own targets. */
export function useTarget(targetId) {
  const { findTarget } = useRuntime().targets
  return useAppStore('userObjects', () => (targetId ? findTarget(targetId) : null))
}
