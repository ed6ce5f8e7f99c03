import { PREMIUM_FEATURES } from '../stores/entitlementStore'
import { useAppStore } from './useAppStore'
import { useRuntime } from './useRuntime'

/** Returns the premium features that this phone can use, with `firstFeature` at the front. */
export function useOfferedFeatures(firstFeature) {
  const { background } = useRuntime().services
  const hasManualControl = useAppStore('camera', (camera) => camera.hasManualControl)
  const canSolveInBackground = background.isSupported() && hasManualControl
  const features = PREMIUM_FEATURES.filter(
    (feature) => feature !== 'background' || canSolveInBackground
  )

  return features.includes(firstFeature) ? [...new Set([firstFeature, ...features])] : features
}
