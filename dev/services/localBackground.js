import { createStore } from 'zustand/vanilla'

/**
 * Stands in for Android's foreground service. `stateStore` holds the notification's `status`,
 * which is null while the service is stopped, and the conditions that the panel and tests set.
 */
export function createLocalBackground() {
  const stateStore = createStore(() => ({ isSupported: true, hasPermission: true, status: null }))
  const stopListeners = new Set()
  const showStatus = async (status) => stateStore.setState({ status })

  return {
    stateStore,
    isSupported: () => stateStore.getState().isSupported,
    hasPermission: async () => stateStore.getState().hasPermission,
    start: showStatus,
    update: showStatus,
    stop: () => showStatus(null),
    pressStop: () => Promise.all([...stopListeners].map((listener) => listener())),

    async requestPermission() {
      stateStore.setState({ hasPermission: true })
      return true
    },

    subscribe(listener) {
      stopListeners.add(listener)
      return () => stopListeners.delete(listener)
    },
  }
}
