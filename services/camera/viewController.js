import { createStore } from 'zustand/vanilla'

/**
 * Lets code outside React mount expo-camera's view, which holds the camera for as long as it is
 * mounted. `store.viewProps` is null, or the props that AutoCameraHost gives the view.
 */
export function createViewController() {
  const store = createStore(() => ({ viewKey: 0, viewProps: null }))
  let view = null
  let resolveUnmount = null

  function setView(instance) {
    view = instance
    if (!view) resolveUnmount?.()
  }

  return {
    store,

    /** Resolves to the view once its camera is ready. */
    mountView() {
      return new Promise((resolve, reject) => {
        const viewProps = {
          ref: setView,
          onCameraReady: () => resolve(view),
          onMountError: ({ message }) => reject(new Error(message)),
        }
        // A new key forces a new view, since iOS reports readiness only once for each.
        store.setState(({ viewKey }) => ({ viewKey: viewKey + 1, viewProps }))
      })
    },

    /** Resolves once the view is gone. */
    unmountView() {
      return new Promise((resolve) => {
        resolveUnmount = resolve
        store.setState({ viewProps: null })
        if (!view) resolve()
      })
    },
  }
}
