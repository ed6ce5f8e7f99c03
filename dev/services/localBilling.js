import { MS_PER_DAY } from '../../utils/units'

export const BILLING_STORAGE_KEY = 'skytiller-dev/entitlement'
const REPLY_DELAY_MS = 300
const TIMEOUT_MS = 10000
const OFFER = { productId: 'local.premium', price: '$14.99', period: 'P1Y', legalLinks: [] }
const FREE_ENTITLEMENT = { premium: false, productId: null, expiresAt: null }

export const SUBSCRIPTION_STATES = ['free', 'premium', 'expired']
export const BILLING_BEHAVIORS = ['succeed', 'cancel', 'pending', 'fail', 'timeout']

/** A billing stand-in that keeps the entitlement in `storage` and replies as `setBehavior` says. */
export function createLocalBilling({ clock, storage }) {
  const listeners = new Set()
  let behavior = 'succeed'

  function saveSubscription(state) {
    const expiresAt = clock.getTimeMs() + (state === 'premium' ? 365 : -1) * MS_PER_DAY
    const entitlement =
      state === 'free'
        ? FREE_ENTITLEMENT
        : { premium: state === 'premium', productId: OFFER.productId, expiresAt }
    return storage.setItem(BILLING_STORAGE_KEY, JSON.stringify(entitlement))
  }

  async function loadEntitlement() {
    const [[, text]] = await storage.multiGet([BILLING_STORAGE_KEY])
    return text === null ? FREE_ENTITLEMENT : JSON.parse(text)
  }

  function waitForReply() {
    return new Promise((resolve, reject) => {
      const error = new Error(`Local billing is set to ${behavior}`)
      const settle = ['fail', 'timeout'].includes(behavior) ? () => reject(error) : resolve
      clock.setTimeout(settle, behavior === 'timeout' ? TIMEOUT_MS : REPLY_DELAY_MS)
    })
  }

  return {
    getOffer: () => waitForReply().then(() => OFFER),
    getEntitlement: () => waitForReply().then(loadEntitlement),
    restore: () => waitForReply().then(loadEntitlement),

    async purchase() {
      await waitForReply()
      if (behavior === 'cancel') return { status: 'cancelled' }
      if (behavior === 'pending') return { status: 'pending' }
      await saveSubscription('premium')
      return { status: 'purchased', entitlement: await loadEntitlement() }
    },

    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },

    /** Sets one of SUBSCRIPTION_STATES, as a change made outside the app would. */
    async setSubscription(state) {
      await saveSubscription(state)
      for (const listener of listeners) listener()
    },

    getBehavior: () => behavior,

    /** Sets one of BILLING_BEHAVIORS for later requests. */
    setBehavior(nextBehavior) {
      behavior = nextBehavior
    },
  }
}
