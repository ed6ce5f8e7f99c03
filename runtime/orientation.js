/** Applies the screen orientation from Settings. While held, "auto" keeps the current one. */
export function createOrientation({ services, stores }) {
  let holdCount = 0
  let appliedLock = null

  function applyLock() {
    const { screenOrientation } = stores.settings.getState()
    const lock = screenOrientation === 'auto' && holdCount > 0 ? 'current' : screenOrientation
    if (lock === appliedLock) return
    appliedLock = lock
    services.display.setOrientationLock(lock)
  }

  stores.settings.subscribe(applyLock)
  applyLock()

  return {
    /** Returns the function that releases the hold. */
    holdOrientation() {
      holdCount += 1
      applyLock()
      return () => {
        holdCount -= 1
        applyLock()
      }
    },
  }
}
