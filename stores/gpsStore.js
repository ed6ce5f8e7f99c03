import { createStore } from 'zustand/vanilla'

/** The live state of the GPS. Only `runtime.gps` writes it. */
export function createGpsStore() {
  return createStore(() => ({
    // 'granted', 'denied' or 'undetermined'.
    permission: 'undetermined',
    // 'idle', 'locating', 'fixed' or 'noFix'.
    fixStatus: 'idle',
  }))
}
