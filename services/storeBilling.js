const FREE_ENTITLEMENT = { premium: false, productId: null, expiresAt: null }

/**
 * Billing through the phone's app store. `nativeModule` is modules/store-billing, which lists only
 * verified purchases that are neither expired nor refunded. Every method rejects unless the store
 * gives a definite answer.
 */
export function createStoreBilling(nativeModule, { premiumProductId, termsUrl, privacyUrl }) {
  const legalLinks = [
    { name: 'terms', url: termsUrl },
    { name: 'privacy', url: privacyUrl },
  ].filter(({ url }) => url)

  function getModule() {
    if (!nativeModule) throw new Error('This build has no StoreBilling module')
    return nativeModule
  }

  async function createEntitlement(purchases) {
    const purchase = purchases.find(
      ({ productId, isPending }) => productId === premiumProductId && !isPending
    )
    if (!purchase) return FREE_ENTITLEMENT

    // Google Play refunds a purchase left unacknowledged for 3 days. The next check tries again.
    if (!purchase.isFinished) {
      await getModule()
        .finishPurchaseAsync(purchase.token)
        .catch(() => {})
    }
    return { premium: true, productId: purchase.productId, expiresAt: purchase.expiresAt ?? null }
  }

  async function getEntitlement() {
    return createEntitlement(await getModule().getPurchasesAsync())
  }

  return {
    getEntitlement,

    async getOffer() {
      const { price, period } = await getModule().getProductAsync(premiumProductId)
      return { productId: premiumProductId, price, period, legalLinks }
    },

    async purchase(productId) {
      const { status, purchases } = await getModule().purchaseAsync(productId)
      if (status !== 'completed') return { status }

      const entitlement = await createEntitlement(purchases)
      if (entitlement.premium) return { status: 'purchased', entitlement }
      if (purchases.some(({ isPending }) => isPending)) return { status: 'pending' }
      throw new Error(`The store returned no verified purchase of ${productId}`)
    },

    async restore() {
      await getModule().syncPurchasesAsync()
      return getEntitlement()
    },

    /** Calls `listener` when a purchase is approved, renewed or refunded outside the Paywall. */
    subscribe(listener) {
      const subscription = nativeModule?.addListener('onPurchasesChanged', listener)
      return () => subscription?.remove()
    },
  }
}
