/** The permission half of a service. Only an undetermined permission shows a prompt. */
export function createPermission(store, conditionKey) {
  return {
    getPermission: async () => store.getState()[conditionKey],

    async requestPermission() {
      const { [conditionKey]: permission, permissionAnswer } = store.getState()
      if (permission === 'undetermined') store.setState({ [conditionKey]: permissionAnswer })
      return store.getState()[conditionKey]
    },
  }
}

/** The phone's simple services. What the app asks them to do is recorded in `outputStore`. */
export function createDeviceServices({ clock, store, outputStore }) {
  return {
    location: {
      ...createPermission(store, 'locationPermission'),

      async getFix() {
        const { locationPermission, hasGpsFix, site } = store.getState()
        if (locationPermission !== 'granted') {
          throw new Error(`Location permission is ${locationPermission}`)
        }
        if (!hasGpsFix) throw new Error('No GPS fix is available')
        return { ...site, timeMs: clock.getTimeMs() }
      },
    },

    lifecycle: {
      isForeground: () => store.getState().isForeground,
      subscribe: (listener) =>
        store.subscribe(({ isForeground }, previous) => {
          if (isForeground !== previous.isForeground) listener(isForeground)
        }),
    },

    haptics: {
      signalArrival: async () =>
        outputStore.setState(({ hapticCount }) => ({ hapticCount: hapticCount + 1 })),
    },

    keepAwake: {
      activate: async () => outputStore.setState({ isKeptAwake: true }),
      deactivate: async () => outputStore.setState({ isKeptAwake: false }),
    },
  }
}
