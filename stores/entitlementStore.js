import { z } from 'zod'
import { createStore } from 'zustand/vanilla'
import { MS_PER_DAY } from '../utils/units'

export const PREMIUM_FEATURES = ['bestTonight', 'servers', 'background', 'unlimitedUserObjects']
const RECORD_PATH = 'entitlement'
const CACHE_LIFETIME_MS = 30 * MS_PER_DAY

const entitlementSchema = z.object({
  premium: z.boolean().default(false),
  productId: z.string().nullable().default(null),
  expiresAt: z.number().nullable().default(null),
  lastCheckedAt: z.number().default(0),
  lastEvaluatedAt: z.number().default(0),
  // The sum of the clock's backward jumps since `lastCheckedAt`, which must not extend the cache.
  clockRollbackMs: z.number().default(0),
})

/** Returns the device time after which the cached entitlement is no longer honored. */
function getCacheExpiryMs(entitlement) {
  return entitlement.lastCheckedAt + CACHE_LIFETIME_MS - entitlement.clockRollbackMs
}

/** The app store's last answer as `entitlement`, and whether it still holds as `isPremium`. */
export async function loadEntitlementStore(repository, { clock }) {
  const cached = await repository.loadRecord(RECORD_PATH, entitlementSchema)

  const store = createStore((set, get) => {
    function saveEntitlement(fields, hasCheckFailed) {
      const timeMs = clock.getTimeMs()
      const entitlement = entitlementSchema.parse({ ...fields, lastEvaluatedAt: timeMs })
      repository.saveRecord(RECORD_PATH, entitlement)
      const isPremium = entitlement.premium && timeMs <= getCacheExpiryMs(entitlement)
      set({ entitlement, isPremium, hasCheckFailed })
    }

    return {
      entitlement: cached ?? entitlementSchema.parse({}),
      isPremium: false,
      hasCheckFailed: false,

      /** Replaces the cache with a definite answer from the app store. */
      recordCheck({ premium, productId, expiresAt }) {
        // The stores do not list an ended subscription, so its product is kept here.
        const lastProductId = productId ?? get().entitlement.productId
        const lastCheckedAt = clock.getTimeMs()
        saveEntitlement({ premium, productId: lastProductId, expiresAt, lastCheckedAt }, false)
      },

      /** Updates `isPremium` from the age of the cache. */
      evaluateCache({ hasCheckFailed }) {
        const { entitlement } = get()
        if (!entitlement.premium) return
        const rollbackMs = Math.max(0, entitlement.lastEvaluatedAt - clock.getTimeMs())
        const clockRollbackMs = entitlement.clockRollbackMs + rollbackMs
        saveEntitlement({ ...entitlement, clockRollbackMs }, hasCheckFailed)
      },
    }
  })

  store.getState().evaluateCache({ hasCheckFailed: false })
  return store
}

/** Describes the subscription as `{ status, statusTimeMs }`; the time is when that status ends. */
export function selectSubscriptionStatus({ entitlement, isPremium, hasCheckFailed }) {
  const { premium, productId, expiresAt } = entitlement
  if (!premium) return { status: productId ? 'ended' : 'free', statusTimeMs: null }
  if (!isPremium) return { status: 'unconfirmed', statusTimeMs: null }
  if (hasCheckFailed) return { status: 'cached', statusTimeMs: getCacheExpiryMs(entitlement) }
  // Google Play does not tell the app when a subscription ends.
  return { status: expiresAt ? 'paid' : 'active', statusTimeMs: expiresAt }
}
