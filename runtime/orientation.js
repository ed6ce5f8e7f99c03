import { createReferenceCounter } from '../utils/referenceCounter'

/** Applies the screen orientation from Settings. While held, "auto" keeps the current one. */
export function createOrientation({ services, stores }) {
  const holders = createReferenceCounter({ onFirstAcquire: applyLock, onLastRelease: applyLock })
  let appliedLock = null

  function applyLock() {
    const { screenOrientation } = stores.settings.getState()
    const lock = screenOrientation === 'auto' && holders.isHeld() ? 'current' : screenOrientation
    if (lock === appliedLock) return
    appliedLock = lock
    services.display.setOrientationLock(lock)
  }

  stores.settings.subscribe(applyLock)
  applyLock()

  return { holdOrientation: holders.acquire }
}
