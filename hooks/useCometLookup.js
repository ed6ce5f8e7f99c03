import { useRef, useState } from 'react'
import { useRuntime } from './useRuntime'

/**
 * Looks a comet up by name and hands the match, or the user's choice among several, to `onFound`.
 * `status` is `idle`, `noName`, `loading`, `found`, `several`, `notFound` or `unavailable`.
 */
export function useCometLookup(onFound) {
  const { comets } = useRuntime().services
  const [lookup, setLookup] = useState({ status: 'idle' })
  const pendingRequestRef = useRef(null)

  function chooseComet(comet) {
    pendingRequestRef.current = null
    onFound(comet)
    setLookup({ status: 'found' })
  }

  async function lookUpComet(name) {
    if (name.trim() === '') {
      setLookup({ status: 'noName' })
      return
    }
    setLookup({ status: 'loading' })
    const request = comets.fetchCometElements(name).catch(() => null)
    pendingRequestRef.current = request
    const matches = await request
    // A late response must not replace elements that were pasted meanwhile.
    if (pendingRequestRef.current !== request) return
    if (matches === null) setLookup({ status: 'unavailable' })
    else if (matches.length === 0) setLookup({ status: 'notFound' })
    else if (matches.length === 1) chooseComet(matches[0])
    else setLookup({ status: 'several', matches })
  }

  return { ...lookup, lookUpComet, chooseComet, cancelChoice: () => setLookup({ status: 'idle' }) }
}
