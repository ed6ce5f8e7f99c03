import { Platform } from 'react-native'
import { PREMIUM_FEATURES } from '../stores/entitlementStore'
import { useAppStore } from './useAppStore'

/** Returns the premium features that this phone can use, with `firstFeature` at the front. */
export function useOfferedFeatures(firstFeature) {
  const hasManualControl = useAppStore('camera', (camera) => camera.hasManualControl)
  const canSolveInBackground = Platform.OS === 'android' && hasManualControl
  const features = PREMIUM_FEATURES.filter(
    (feature) => feature !== 'background' || canSolveInBackground
  )

  return features.includes(firstFeature) ? [...new Set([firstFeature, ...features])] : features
}
