/** Calls `onFirstAcquire` when a resource gains its first holder, and `onLastRelease` at none. */
export function createReferenceCounter({ onFirstAcquire, onLastRelease }) {
  const holders = new Set()

  /** Returns the function that releases this hold. Calling that again does nothing. */
  function acquire() {
    function release() {
      if (holders.delete(release) && holders.size === 0) onLastRelease()
    }

    holders.add(release)
    if (holders.size === 1) onFirstAcquire()
    return release
  }

  return { acquire, isHeld: () => holders.size > 0 }
}
