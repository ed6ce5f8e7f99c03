import { createStore } from 'zustand/vanilla'

/** Records in `stateStore` what the app asks of the screen, which a browser cannot do. */
export function createLocalDisplay() {
  const stateStore = createStore(() => ({ isDimmed: false, orientationLock: 'auto' }))

  return {
    stateStore,
    setDimmed: (isDimmed) => stateStore.setState({ isDimmed }),
    setOrientationLock: (orientationLock) => stateStore.setState({ orientationLock }),
  }
}
