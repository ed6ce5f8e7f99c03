import { Platform } from 'react-native'
import { selectSubscriptionStatus } from '../stores/entitlementStore'
import { useAppStore } from './useAppStore'
import { useRuntime } from './useRuntime'

const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions'

/** The subscription as Settings shows it, and the choice of billing if the entry point gave two. */
export function useSubscription() {
  const { premium, services } = useRuntime()

  return {
    ...useAppStore('entitlement', selectSubscriptionStatus),
    isPremium: useAppStore('entitlement', (state) => state.isPremium),
    billingSources: Object.keys(services.billing),
    billingSource: useAppStore('settings', premium.getBillingSource),
    openStoreSubscriptions: () => services.system.openUrl(SUBSCRIPTIONS_URL),
    selectBillingSource: premium.selectBillingSource,
  }
}
