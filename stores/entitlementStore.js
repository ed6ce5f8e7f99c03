import { z } from 'zod'
import { createStore } from 'zustand/vanilla'

const RECORD_PATH = 'entitlement'
const CACHE_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000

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
export function selectCacheExpiryMs({ entitlement }) {
  return entitlement.lastCheckedAt + CACHE_LIFETIME_MS - entitlement.clockRollbackMs
}

/** The app store's last answer as `entitlement`, and whether it still holds as `isPremium`. */
export async function loadEntitlementStore(repository, { clock }) {
  const cached = await repository.loadRecord(RECORD_PATH, entitlementSchema)

  const store = createStore((set, get) => {
    function saveEntitlement(fields) {
      const timeMs = clock.getTimeMs()
      const entitlement = entitlementSchema.parse({ ...fields, lastEvaluatedAt: timeMs })
      repository.saveRecord(RECORD_PATH, entitlement)
      const isPremium = entitlement.premium && timeMs <= selectCacheExpiryMs({ entitlement })
      set({ entitlement, isPremium })
    }

    return {
      entitlement: cached ?? entitlementSchema.parse({}),
      isPremium: false,

      /** Replaces the cache with a definite answer from the app store. */
      recordCheck({ premium, productId, expiresAt }) {
        saveEntitlement({ premium, productId, expiresAt, lastCheckedAt: clock.getTimeMs() })
      },

      /** Updates `isPremium` from the age of the cache. */
      evaluateCache() {
        const { entitlement } = get()
        if (!entitlement.premium) return
        const rollbackMs = Math.max(0, entitlement.lastEvaluatedAt - clock.getTimeMs())
        saveEntitlement({
          ...entitlement,
          clockRollbackMs: entitlement.clockRollbackMs + rollbackMs,
        })
      },
    }
  })

  store.getState().evaluateCache()
  return store
}
