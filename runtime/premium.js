import { PREMIUM_FEATURES } from '../stores/entitlementStore'
import { withTimeout } from '../utils/withTimeout'

const CHECK_TIMEOUT_MS = 5000

/**
 * The one gate for premium features, and the rules for asking the app store. The entitlement is
 * checked at launch and on each return to the foreground, so it never lapses at the eyepiece.
 */
export function createPremium({ services, stores }) {
  const { recordCheck, evaluateCache } = stores.entitlement.getState()
  // Closing the purchase sheet starts a check, whose older answer must not undo the purchase.
  let latestRequestId = 0

  function getBillingSource() {
    const sources = Object.keys(services.billing)
    const { billingSource } = stores.settings.getState()
    return sources.includes(billingSource) ? billingSource : sources[0]
  }

  // Offline, both app stores answer from their own caches, which miss renewals and refunds.
  async function getOnlineBilling() {
    if (!(await services.network.isOnline())) throw new Error('The device is offline')
    return services.billing[getBillingSource()]
  }

  function queryBilling(query) {
    return withTimeout(getOnlineBilling().then(query), CHECK_TIMEOUT_MS, services.clock)
  }

  function recordTransaction(entitlement) {
    latestRequestId += 1
    recordCheck(entitlement)
  }

  async function refreshEntitlement() {
    latestRequestId += 1
    const requestId = latestRequestId
    try {
      const entitlement = await queryBilling((billing) => billing.getEntitlement())
      if (requestId === latestRequestId) recordCheck(entitlement)
    } catch {
      if (requestId === latestRequestId) evaluateCache({ hasCheckFailed: true })
    }
  }

  services.lifecycle.subscribe((isForeground) => {
    if (isForeground) refreshEntitlement()
  })
  for (const billing of Object.values(services.billing)) billing.subscribe(refreshEntitlement)
  refreshEntitlement()

  return {
    getBillingSource,

    selectBillingSource(billingSource) {
      stores.settings.getState().updateFields({ billingSource })
      refreshEntitlement()
    },

    canUse(feature) {
      if (!PREMIUM_FEATURES.includes(feature)) throw new Error(`Unknown feature: ${feature}`)
      return stores.entitlement.getState().isPremium
    },

    /** Resolves to `{ productId, price, period, legalLinks }`, or rejects without an answer. */
    getOffer() {
      return queryBilling((billing) => billing.getOffer())
    },

    /** Resolves to `purchased`, `pending`, `cancelled` or `failed`. It has no timeout. */
    async purchase(productId) {
      try {
        const billing = await getOnlineBilling()
        const { status, entitlement } = await billing.purchase(productId)
        if (status === 'purchased') recordTransaction(entitlement)
        return status
      } catch {
        return 'failed'
      }
    },

    /** Resolves to `restored`, `nothingToRestore` or `failed`. It may wait for a sign-in. */
    async restore() {
      try {
        const billing = await getOnlineBilling()
        const entitlement = await billing.restore()
        recordTransaction(entitlement)
        return entitlement.premium ? 'restored' : 'nothingToRestore'
      } catch {
        return 'failed'
      }
    },
  }
}
