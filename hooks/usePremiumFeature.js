import { useAppStore } from './useAppStore'
import { useRuntime } from './useRuntime'

/** Returns whether the premium `feature` is unlocked, and renders again when that changes. */
export function usePremiumFeature(feature) {
  const { premium } = useRuntime()
  return useAppStore('entitlement', () => premium.canUse(feature))
}
