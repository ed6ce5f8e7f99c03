import { useState } from 'react'
import { useRuntime } from './useRuntime'

/** Buying and restoring. `activeRequest` names the one under way; `outcome` is the last result. */
export function usePurchases() {
  const { premium } = useRuntime()
  const [state, setState] = useState({ activeRequest: null, outcome: null })

  async function trackRequest(activeRequest, outcomePromise) {
    setState({ activeRequest, outcome: null })
    setState({ activeRequest: null, outcome: await outcomePromise })
  }

  return {
    ...state,
    purchase: (productId) => trackRequest('purchase', premium.purchase(productId)),
    restore: () => trackRequest('restore', premium.restore()),
  }
}
