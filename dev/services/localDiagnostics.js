import { createStore } from 'zustand/vanilla'

/** Appends each event to `events` in `stateStore`, in memory. */
export function createLocalDiagnostics() {
  const stateStore = createStore(() => ({ events: [] }))

  return {
    stateStore,
    async sendDiagnostics(event) {
      stateStore.setState(({ events }) => ({ events: [...events, event] }))
    },
  }
}
