/** Starts or ends the subscription of a runtime built on `createTestServices`, without a delay. */
export async function setPremium({ services, stores }, isPremium) {
  await services.billing.local.setSubscription(isPremium ? 'premium' : 'free')
  stores.entitlement.getState().recordCheck({ premium: isPremium })
}
