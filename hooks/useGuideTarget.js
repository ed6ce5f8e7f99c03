import { useAppStore } from './useAppStore'
import { useTarget } from './useTarget'

/** Returns the target of the guide session, or null. */
export function useGuideTarget() {
  return useTarget(useAppStore('guide', ({ session }) => session?.targetId))
}
