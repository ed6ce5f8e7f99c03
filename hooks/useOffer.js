import { useEffect, useState } from 'react'
import { useRuntime } from './useRuntime'

const LOADING = { status: 'loading', offer: null }

/** Loads the premium offer from the app store. `status` is `loading`, `loaded` or `failed`. */
export function useOffer() {
  const { premium } = useRuntime()
  const [state, setState] = useState(LOADING)

  useEffect(() => {
    if (state !== LOADING) return
    premium.getOffer().then(
      (offer) => setState({ status: 'loaded', offer }),
      () => setState({ status: 'failed', offer: null })
    )
  }, [premium, state])

  return { ...state, reloadOffer: () => setState(LOADING) }
}
